import type { BuyerPortal, Portal, SellerPortal } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { i18n } from '@/lib/i18n';

/** A longer chip would push the next one off a small screen. */
const MAX_ADDRESS_LENGTH = 24;

/** One home that the client sells, or their search with one agent. */
export type PortalView = SellerPortal | BuyerPortal;

export function listPortalViews({ selling, buying }: Portal): PortalView[] {
  return [...selling, ...buying];
}

export function isSellerView(view: PortalView): view is SellerPortal {
  return 'activity' in view;
}

/** The agent's name is added if another of `views` would have the same label. */
export function formatViewLabel(view: PortalView, views: PortalView[]): string {
  const name = getViewName(view);
  const isAmbiguous = views.some((other) => other !== view && getViewName(other) === name);
  return joinDetails(name, isAmbiguous && view.agent.name);
}

function getViewName(view: PortalView): string {
  return isSellerView(view)
    ? shortenAddress(view.activity.listing.address)
    : i18n.t('portal:buyer.label');
}

/** Cuts the middle, because the house and unit numbers are what tell two homes apart. */
function shortenAddress(address: string): string {
  if (address.length <= MAX_ADDRESS_LENGTH) return address;
  const partLength = MAX_ADDRESS_LENGTH / 2;
  return `${address.slice(0, partLength).trim()}…${address.slice(-partLength).trim()}`;
}

import type { Showing } from '@/lib/api/schema';
import { getListingHref } from '@/lib/listing/routes';

import { isActionAllowed } from './state';

/** In order of precedence. */
const LINKED_ACTIONS = [
  { name: 'reschedule', route: 'reschedule', isWrite: true },
  { name: 'propose', route: 'propose', isWrite: true },
  // The form opens offline, where it saves a draft.
  { name: 'giveFeedback', route: 'feedback', isWrite: false },
  { name: 'viewFeedback', route: 'feedback', isWrite: false },
] as const;

interface NextStep {
  name: (typeof LINKED_ACTIONS)[number]['name'] | 'requestAgain' | 'findListing' | 'updateTour';
  href: string;
  isWrite: boolean;
}

/** The screen that the main button of Showing detail opens, unless that button is Approve. */
export function getNextStep(showing: Showing): NextStep | undefined {
  const { id, status, listing, isShowingAgent, tourId } = showing;
  if (isActionAllowed(showing, 'approve')) return undefined;

  if (isShowingAgent && (status === 'declined' || status === 'cancelled')) {
    // A request from the listing would leave the stop off its tour's route.
    if (tourId) return { name: 'updateTour', href: `/tour/${tourId}`, isWrite: false };
    const requestHref = `${getListingHref(listing.mlsNumber, 'request')}?previousShowingId=${id}`;
    return listing.status === 'active'
      ? { name: 'requestAgain', href: requestHref, isWrite: true }
      : { name: 'findListing', href: '/listings', isWrite: false };
  }
  const action = LINKED_ACTIONS.find(({ name }) => isActionAllowed(showing, name));
  return action && { ...action, href: `/showing/${id}/${action.route}` };
}

export function hasPrimaryAction(showing: Showing): boolean {
  const actions = ['approve', 'cancel', 'finish'] as const;
  return (
    actions.some((action) => isActionAllowed(showing, action)) || getNextStep(showing) !== undefined
  );
}

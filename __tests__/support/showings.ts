import { screen } from '@testing-library/react-native';

import type { Proposal, Showing } from '@/lib/api/schema';

import { showings } from './api/routes/showings';
import { buildListingReference, buildShowing } from './builders';
import { renderApp } from './renderApp';

export const LATER_TODAY = '2027-06-15T19:00:00Z';

export const AS_LISTING_AGENT = { isShowingAgent: false, isListingAgent: true };

export const INCOMING_REQUEST = {
  ...AS_LISTING_AGENT,
  status: 'requested',
  allowedActions: ['approve', 'decline'],
} satisfies Partial<Showing>;

export const PROPOSAL: Proposal = {
  start: '2027-06-16T19:00:00Z',
  end: '2027-06-16T19:30:00Z',
  proposerName: 'Marcus Chen',
  isOwn: false,
};

export const INCOMING_PROPOSAL = {
  proposal: PROPOSAL,
  allowedActions: ['acceptProposal', 'declineProposal'],
} satisfies Partial<Showing>;

/** Adds a showing to the in-memory API. Changes to the result apply to later responses. */
export function addShowing({
  address,
  ...overrides
}: Partial<Showing> & { address?: string } = {}) {
  const listing = buildListingReference(address ? { address } : {});
  const showing = buildShowing({ listing, ...overrides });
  showings.push(showing);
  return showing;
}

/** Adds a showing and cold-starts the app on its detail screen. */
export async function renderShowing(
  overrides: Partial<Showing> = {},
  options: Parameters<typeof renderApp>[0] = {},
) {
  const showing = addShowing(overrides);
  await renderApp({ url: `/showing/${showing.id}`, ...options });
  await screen.findByRole('heading', { name: 'Progress' });
  return showing;
}

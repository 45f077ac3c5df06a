import type { Feedback, Showing } from '@/lib/api/schema';

import type { Account } from './accounts';
import { callApi } from './api';
import { getTomorrowAt } from './environment';
import type { TestListing } from './listings';

/** Requests 30 minutes from `start`. */
export function requestShowing(
  showingAgent: Account,
  { mlsNumber }: TestListing,
  start = getTomorrowAt('10:00'),
): Promise<Showing> {
  return callApi(showingAgent, 'post', '/showings', {
    body: { mlsNumber, start, durationMin: 30 },
  });
}

export function approveShowing(listingAgent: Account, { id }: Showing): Promise<Showing> {
  return callApi(listingAgent, 'post', '/showings/{id}/decision', {
    path: { id },
    body: { decision: 'yes' },
  });
}

/** Requests a showing, and approves it as the listing's agent. */
export async function createConfirmedShowing(
  showingAgent: Account,
  listing: TestListing,
  start?: string,
): Promise<Showing> {
  return approveShowing(listing.agent, await requestShowing(showingAgent, listing, start));
}

export function rescheduleShowing(
  showingAgent: Account,
  { id, durationMin }: Showing,
  start: string,
): Promise<Showing> {
  return callApi(showingAgent, 'post', '/showings/{id}/reschedule', {
    path: { id },
    body: { start, durationMin },
  });
}

export function cancelShowing(agent: Account, { id }: Showing): Promise<Showing> {
  return callApi(agent, 'post', '/showings/{id}/cancel', { path: { id }, body: {} });
}

export async function listUpcomingShowings(agent: Account): Promise<Showing[]> {
  return (await callApi(agent, 'get', '/showings', { query: { view: 'upcoming' } })).items;
}

/** Rates interest 4, price 3 and condition 5. */
export function giveFeedback(
  showingAgent: Account,
  showing: Showing,
  comments: string,
): Promise<Feedback> {
  return callApi(showingAgent, 'post', '/feedback', {
    body: { showingId: showing.id, interest: 4, price: 3, condition: 5, comments },
  });
}

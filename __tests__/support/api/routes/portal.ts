import { randomUUID } from 'node:crypto';

import type {
  AnonymousShowing,
  BuyerPortal,
  ListingActivity,
  SellerPortal,
} from '@/lib/api/schema';
import { addDays } from '@/lib/format/date';

import { buildAgent, buildListingReference } from '../../builders';
import { createRecords, findRecord } from '../records';
import { defineRoute } from '../router';

export const activities = createRecords<ListingActivity>();
export const sellerViews = createRecords<SellerPortal>();
export const buyerViews = createRecords<BuyerPortal>();

/** The 14 days that end today. A date that is not in `countsByDate` has no showing. */
export function buildShowingsPerDay(countsByDate: Record<string, number> = {}) {
  return Array.from({ length: 14 }, (_, index) => {
    const date = addDays('2027-06-02', index);
    return { date, count: countsByDate[date] ?? 0 };
  });
}

/** By default a listing with no showings and no feedback. */
export function buildActivity(overrides: Partial<ListingActivity> = {}): ListingActivity {
  return {
    listing: buildListingReference(),
    daysListed: 19,
    totals: { completed: 0, upcoming: 0, declined: 0, cancelled: 0, noShow: 0, feedback: 0 },
    showingsPerDay: buildShowingsPerDay(),
    feedback: [],
    upcomingShowings: [],
    pastShowings: [],
    ...overrides,
  };
}

/** By default requested for tomorrow at 2:00 PM. */
export function buildAnonymousShowing(overrides: Partial<AnonymousShowing> = {}): AnonymousShowing {
  return {
    id: randomUUID(),
    start: '2027-06-16T18:00:00Z',
    end: '2027-06-16T18:30:00Z',
    status: 'requested',
    isNoShow: false,
    ...overrides,
  };
}

export function buildSellerView(activity: Partial<ListingActivity> = {}): SellerPortal {
  return { linkId: randomUUID(), agent: buildAgent(), activity: buildActivity(activity) };
}

export function buildBuyerView(overrides: Partial<BuyerPortal> = {}): BuyerPortal {
  return { linkId: randomUUID(), agent: buildAgent(), showings: [], tours: [], ...overrides };
}

defineRoute('get', '/listings/{mls}/activity', ({ path }) =>
  findRecord(activities, ({ listing }) => listing.mlsNumber === path.mls),
);

defineRoute('get', '/portal', () => ({ selling: sellerViews, buying: buyerViews }));

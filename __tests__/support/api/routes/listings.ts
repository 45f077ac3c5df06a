import type { Listing } from '@/lib/api/schema';

import { createRecords, findRecord, getPage } from '../records';
import { defineRoute } from '../router';

export const listings = createRecords<Listing>();

export function findListing(mlsNumber: string) {
  return findRecord(listings, (listing) => listing.mlsNumber === mlsNumber);
}

function containsText({ mlsNumber, address, city }: Listing, text = '') {
  return `${mlsNumber} ${address} ${city}`.toLowerCase().includes(text.toLowerCase());
}

defineRoute('get', '/listings', ({ query }) => {
  const matches = listings
    .filter((listing) => containsText(listing, query.query))
    .filter((listing) => query.mine !== 'true' || listing.isListingAgent)
    .filter((listing) => query.status === undefined || listing.status === query.status);
  return { ...getPage(matches, query), syncedAt: '2027-06-15T12:55:00Z', syncFailed: false };
});

defineRoute('get', '/listings/{mls}', ({ path }) => findListing(path.mls));

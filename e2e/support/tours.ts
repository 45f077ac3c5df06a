import type { Showing, Tour } from '@/lib/api/schema';

import { type Account, inviteClient } from './accounts';
import { callApi } from './api';
import { getTomorrowAt } from './environment';
import { createListing, type TestListing } from './listings';

const ORIGIN = { startLat: 42.37, startLng: -71.1 };

/** Northwest of `ORIGIN`, numbered by distance, and listed in an order that doubles back. */
const HOMES = [
  { mlsNumber: '73000013', address: '3 Third St', fields: { Latitude: 42.4, Longitude: -71.19 } },
  { mlsNumber: '73000011', address: '1 First St', fields: { Latitude: 42.38, Longitude: -71.13 } },
  { mlsNumber: '73000014', address: '4 Fourth St', fields: { Latitude: 42.41, Longitude: -71.22 } },
  { mlsNumber: '73000012', address: '2 Second St', fields: { Latitude: 42.39, Longitude: -71.16 } },
];

export const SHORTEST_ROUTE = ['1 First St', '2 Second St', '3 Third St', '4 Fourth St'];

export async function createTourListings(listingAgent: Account): Promise<TestListing[]> {
  const listings = [];
  for (const home of HOMES) listings.push(await createListing(listingAgent, home));
  return listings;
}

/** Saves a tour that leaves tomorrow at 9:00. A stop is a showing, or a listing without one. */
export async function createTour(agent: Account, stops: (Showing | TestListing)[]): Promise<Tour> {
  const buyer = await inviteClient(agent, { kind: 'buyer' });
  return callApi(agent, 'post', '/tours', {
    body: {
      ...ORIGIN,
      buyerClientId: buyer.clientId,
      departure: getTomorrowAt('09:00'),
      stops: stops.map((stop) => ({
        mlsNumber: stop.mlsNumber,
        durationMin: 30,
        showingId: 'id' in stop ? stop.id : undefined,
      })),
    },
  });
}

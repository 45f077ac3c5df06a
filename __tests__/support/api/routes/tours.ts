import { randomUUID } from 'node:crypto';

import type {
  AddressSuggestion,
  StopDelay,
  StopRequestResult,
  Tour,
  TourDelayInput,
  TourInput,
  TourPlanInput,
  TourStop,
} from '@/lib/api/schema';
import { getToday, toLocalTime } from '@/lib/format/zone';

import { buildListingReference } from '../../builders';
import { addMinutes } from '../../clock';
import { createRecords, findRecord, getPage } from '../records';
import { defineRoute } from '../router';
import { findListing } from './listings';
import { showings } from './showings';

const TIME_ZONE = 'America/New_York';
const DRIVE_MIN = 10;
/** What Optimize saves. It always reverses the order. */
const SAVED_DRIVE_MIN = 14;

export const tours = createRecords<Tour>();
export const addresses = createRecords<AddressSuggestion>();

export function buildTourStop(overrides: Partial<TourStop> = {}): TourStop {
  const {
    listing = buildListingReference(),
    start = '2027-06-16T14:00:00Z',
    durationMin = 30,
  } = overrides;
  return {
    mlsNumber: listing.mlsNumber,
    listing,
    isLocationApproximate: false,
    durationMin,
    start,
    end: addMinutes(start, durationMin),
    driveMin: DRIVE_MIN,
    ...overrides,
  };
}

/** By default a tour that departs tomorrow at 9:50 AM. */
export function buildTour(overrides: Partial<Tour> = {}): Tour {
  const { stops = [], departure = '2027-06-16T13:50:00Z' } = overrides;
  return {
    id: randomUUID(),
    agentId: randomUUID(),
    buyerClientId: randomUUID(),
    buyerName: 'Jordan Lee',
    date: toLocalTime(departure, TIME_ZONE).date,
    timeZone: TIME_ZONE,
    departure,
    startLat: 42.37,
    startLng: -71.12,
    startAddress: '1 Brattle Sq, Cambridge',
    stopOrder: stops.map((stop) => stop.mlsNumber),
    stops,
    droppedStops: [],
    totalDriveMin: stops.length * DRIVE_MIN,
    allowedActions: ['edit', 'requestAll', 'delete'],
    ...overrides,
  };
}

function findTour(id: string) {
  return findRecord(tours, (tour) => tour.id === id);
}

/** A stop without a start begins on arrival. */
function scheduleStops({ departure, stops }: TourPlanInput) {
  let previousEnd = departure;
  return stops.map(({ mlsNumber, start = addMinutes(previousEnd, DRIVE_MIN), ...input }) => {
    const showing = showings.find(({ id }) => id === input.showingId);
    const stop = buildTourStop({
      ...input,
      listing: findListing(mlsNumber),
      start,
      showingStatus: showing?.status,
      showingStart: showing?.start,
    });
    previousEnd = stop.end;
    return stop;
  });
}

function requestStop(stop: TourStop): StopRequestResult {
  if (stop.showingId) return { mlsNumber: stop.mlsNumber, outcome: 'unchanged' };
  Object.assign(stop, { showingId: randomUUID(), showingStatus: 'requested' });
  return { mlsNumber: stop.mlsNumber, outcome: 'requested' };
}

function buildSavedTour(id: string, input: TourInput) {
  return buildTour({ id, startAddress: undefined, ...input, stops: scheduleStops(input) });
}

function listStopDelays(id: string, { delayMin }: TourDelayInput) {
  const items = findTour(id).stops.flatMap(({ listing, showingId, start }): StopDelay[] => {
    const expectedStart = addMinutes(start, delayMin);
    return showingId
      ? [{ listing, showingId, effect: 'moved', start, expectedStart, delayMin }]
      : [];
  });
  return { items };
}

defineRoute('get', '/tours', ({ query }) => {
  const today = getToday(TIME_ZONE);
  const matches = tours.filter(({ date }) =>
    query.view === 'past' ? date < today : date >= today,
  );
  return getPage(matches, query);
});

defineRoute('post', '/tours', ({ body }) => {
  const tour = buildSavedTour(randomUUID(), body);
  tours.push(tour);
  return tour;
});

defineRoute('post', '/tours/optimize', ({ body }) => {
  const stops = body.keepOrder ? body.stops : [...body.stops].reverse();
  const totalDriveMin = stops.length * DRIVE_MIN;
  return {
    stops: scheduleStops({ ...body, stops }),
    totalDriveMin,
    originalDriveMin: totalDriveMin + (body.keepOrder ? 0 : SAVED_DRIVE_MIN),
  };
});

defineRoute('get', '/tours/{id}', ({ path }) => findTour(path.id));

defineRoute('put', '/tours/{id}', ({ path, body }) =>
  Object.assign(findTour(path.id), buildSavedTour(path.id, body)),
);

defineRoute('delete', '/tours/{id}', ({ path }) => {
  tours.splice(tours.indexOf(findTour(path.id)), 1);
});

defineRoute('post', '/tours/{id}/request', ({ path }) => {
  const tour = findTour(path.id);
  tour.allowedActions = ['edit', 'delete'];
  return { tour, results: tour.stops.map(requestStop) };
});

defineRoute('post', '/tours/{id}/late-preview', ({ path, body }) => listStopDelays(path.id, body));

defineRoute('post', '/tours/{id}/late', ({ path, body }) => listStopDelays(path.id, body));

defineRoute('get', '/addresses', ({ query: { query = '' } }) => ({
  items: addresses.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase())),
}));

import type {
  Showing,
  Tour,
  TourInput,
  TourPlanInput,
  TourStop,
  TourStopInput,
} from '@/lib/api/schema';
import { toLocalTime } from '@/lib/format/zone';
import { isShowingActive } from '@/lib/showing/state';

import {
  type DraftStop,
  findStop,
  getDeparture,
  MAX_STOP_COUNT,
  MIN_STOP_COUNT,
  type TourDraft,
} from './draft';
import { isDeclinedOrCancelled } from './stop';

/** The server plans a start for a stop that has none. */
type SavedStop = DraftStop & Partial<Pick<TourStop, 'start'>>;

/**
 * Gives `stop` the showing that the agent has already booked there for the draft's day and buyer.
 * Without it, "Request all" would book the home a second time.
 */
export function linkShowing(stop: DraftStop, draft: TourDraft, showings: Showing[]): DraftStop {
  const showing = showings
    .filter(isShowingActive)
    .find(
      ({ mlsNumber, start, listing, tourId, buyerClientId }) =>
        mlsNumber === stop.listing.mlsNumber &&
        toLocalTime(start, listing.timeZone).date === draft.date &&
        tourId === undefined &&
        (buyerClientId === undefined || buyerClientId === draft.buyer?.clientId),
    );
  return { ...stop, showingId: stop.showingId ?? showing?.id };
}

/** Returns undefined while `draft` lacks a start point or has too few stops. */
export function buildPlanInput(draft: TourDraft, showings: Showing[]): TourPlanInput | undefined {
  if (!draft.origin || draft.stops.length < MIN_STOP_COUNT) return undefined;
  return {
    departure: getDeparture(draft),
    startLat: draft.origin.lat,
    startLng: draft.origin.lng,
    stops: draft.stops.map((stop) => buildStopInput(linkShowing(stop, draft, showings))),
  };
}

/** Returns undefined while `draft` lacks a buyer or a start point. */
export function buildTourInput(
  draft: TourDraft,
  stops: SavedStop[],
  droppedStops: TourStop[],
): TourInput | undefined {
  if (!draft.buyer || !draft.origin) return undefined;
  return {
    buyerClientId: draft.buyer.clientId,
    departure: getDeparture(draft),
    startLat: draft.origin.lat,
    startLng: draft.origin.lng,
    startAddress: draft.origin.address,
    stops: buildStopInputs(stops, droppedStops),
  };
}

/** Returns `tour` with `stop` in order of `start`, or last without one. Other stops keep their times. */
export function buildInputWithStop(tour: Tour, stop: SavedStop): TourInput {
  const startMs = stop.start ? Date.parse(stop.start) : Infinity;
  const earlierStops = tour.stops.filter(({ start }) => Date.parse(start) <= startMs);
  const laterStops = tour.stops.filter(({ start }) => Date.parse(start) > startMs);
  const stops = [...earlierStops, stop, ...laterStops];
  return replaceStops(tour, buildStopInputs(stops, tour.droppedStops));
}

/** Returns `tour` without one listing. Every other stop keeps its time. */
export function buildInputWithoutStop(tour: Tour, mlsNumber: string): TourInput {
  const stops = buildStopInputs(tour.stops, tour.droppedStops);
  return replaceStops(
    tour,
    stops.filter((stop) => stop.mlsNumber !== mlsNumber),
  );
}

function replaceStops(tour: Tour, stops: TourStopInput[]): TourInput {
  const { buyerClientId, departure, startLat, startLng, startAddress } = tour;
  return { buyerClientId, departure, startLat, startLng, startAddress, stops };
}

/**
 * Appends the dropped stops that fit, because an omitted one is removed. One whose showing moved to
 * another day is left out: the server refuses it.
 */
function buildStopInputs(stops: SavedStop[], droppedStops: TourStop[]): TourStopInput[] {
  const keptStops = droppedStops.filter(
    (stop) => isDeclinedOrCancelled(stop) && !findStop(stops, stop.mlsNumber),
  );
  return [...stops, ...keptStops].slice(0, MAX_STOP_COUNT).map(buildStopInput);
}

function buildStopInput({ listing, durationMin, showingId, start }: SavedStop): TourStopInput {
  return { mlsNumber: listing.mlsNumber, durationMin, showingId, start };
}

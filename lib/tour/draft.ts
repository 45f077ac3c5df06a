import type { Coordinate } from '@/lib/adapters/types';
import { DEFAULT_DURATION_MIN } from '@/lib/api/limits';
import type { ClientLink, ListingReference, Showing, Tour, TourStop } from '@/lib/api/schema';
import { addDays } from '@/lib/format/date';
import { getPhoneTimeZone, getToday, MINUTE_MS, toInstant, toLocalTime } from '@/lib/format/zone';

import { isTimeMoved } from './stop';

export const MIN_STOP_COUNT = 2;
export const MAX_STOP_COUNT = 12;
export const DEPARTURE_STEP_MIN = 5;

const DEFAULT_DEPARTURE_MINUTE = 9 * 60 + 30;
/** How long before a booked showing the tour departs, if it would otherwise depart after it. */
const DEPARTURE_LEAD_MIN = 30;

export interface TourOrigin extends Coordinate {
  /** Undefined for a location that came from the phone. */
  address?: string;
}

export type DraftStop = Pick<TourStop, 'listing' | 'durationMin' | 'showingId'>;

/** What the agent has entered. The server plans the times from it. */
export interface TourDraft {
  buyer?: Pick<ClientLink, 'clientId' | 'name'>;
  /** `YYYY-MM-DD`. Like `departureMinute`, it is in the zone of the first stop. */
  date: string;
  departureMinute: number;
  origin?: TourOrigin;
  stops: DraftStop[];
  /** True until Optimize, which may move requested showings to close the gaps between them. */
  keepRequestedTimes: boolean;
}

export function createEmptyDraft(): TourDraft {
  return {
    date: addDays(getToday(getPhoneTimeZone()), 1),
    departureMinute: DEFAULT_DEPARTURE_MINUTE,
    stops: [],
    keepRequestedTimes: true,
  };
}

export function createDraftFromTour(tour: Tour): TourDraft {
  const { date, minuteOfDay } = toLocalTime(tour.departure, getTourTimeZone(tour));
  return {
    buyer: { clientId: tour.buyerClientId, name: tour.buyerName },
    date,
    departureMinute: minuteOfDay,
    origin: { lat: tour.startLat, lng: tour.startLng, address: tour.startAddress },
    stops: tour.stops.map(({ listing, durationMin, showingId }) => ({
      listing,
      durationMin,
      showingId,
    })),
    keepRequestedTimes: !tour.stops.some(isTimeMoved),
  };
}

export function getTourTimeZone({ stops }: Pick<TourDraft, 'stops'>): string {
  return stops[0]?.listing.timeZone ?? getPhoneTimeZone();
}

export function getDeparture(draft: TourDraft): string {
  const localTime = { date: draft.date, minuteOfDay: draft.departureMinute };
  return toInstant(localTime, getTourTimeZone(draft));
}

/** For today, also moves a departure that has passed to the next mark of `DEPARTURE_STEP_MIN`. */
export function setDate(draft: TourDraft, date: string): TourDraft {
  const stepMs = DEPARTURE_STEP_MIN * MINUTE_MS;
  const earliest = toLocalTime(Math.ceil(Date.now() / stepMs) * stepMs, getTourTimeZone(draft));
  const earliestMinute = earliest.date === date ? earliest.minuteOfDay : 0;
  return { ...draft, date, departureMinute: Math.max(draft.departureMinute, earliestMinute) };
}

export function findStop<Stop extends DraftStop>(
  stops: Stop[] | undefined,
  mlsNumber: string | undefined,
): Stop | undefined {
  return stops?.find(({ listing }) => listing.mlsNumber === mlsNumber);
}

export function createStop(listing: ListingReference): DraftStop {
  return { listing, durationMin: DEFAULT_DURATION_MIN };
}

export function addListingStop(draft: TourDraft, listing: ListingReference): TourDraft {
  return { ...draft, stops: [...draft.stops, createStop(listing)] };
}

/** Also takes the showing's buyer if `draft` has none, and departs early enough for the showing. */
export function addShowingStop(draft: TourDraft, showing: Showing): TourDraft {
  const { id, listing, durationMin, start, buyerClientId, buyerName } = showing;
  const startMinute = toLocalTime(start, listing.timeZone).minuteOfDay;
  const buyer =
    buyerClientId && buyerName ? { clientId: buyerClientId, name: buyerName } : undefined;
  return {
    ...draft,
    buyer: draft.buyer ?? buyer,
    departureMinute:
      startMinute > draft.departureMinute
        ? draft.departureMinute
        : Math.max(startMinute - DEPARTURE_LEAD_MIN, 0),
    stops: [...draft.stops, { listing, durationMin, showingId: id }],
  };
}

export function removeStop(draft: TourDraft, mlsNumber: string): TourDraft {
  return { ...draft, stops: draft.stops.filter(({ listing }) => listing.mlsNumber !== mlsNumber) };
}

export function setStopDuration(
  draft: TourDraft,
  mlsNumber: string,
  durationMin: DraftStop['durationMin'],
): TourDraft {
  const stops = draft.stops.map((stop) =>
    stop.listing.mlsNumber === mlsNumber ? { ...stop, durationMin } : stop,
  );
  return { ...draft, stops };
}

export function moveStop(draft: TourDraft, fromIndex: number, toIndex: number): TourDraft {
  const stops = [...draft.stops];
  const movedStops = stops.splice(fromIndex, 1);
  stops.splice(toIndex, 0, ...movedStops);
  return { ...draft, stops };
}

export function applyOptimizedOrder(draft: TourDraft, optimizedStops: TourStop[]): TourDraft {
  const stops = optimizedStops.flatMap(({ mlsNumber }) => findStop(draft.stops, mlsNumber) ?? []);
  return { ...draft, stops, keepRequestedTimes: false };
}

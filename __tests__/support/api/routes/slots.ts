import type { Slot, UnavailableRange } from '@/lib/api/schema';
import { MINUTE_MS, toLocalTime } from '@/lib/format/zone';

import { createRecords } from '../records';
import { defineRoute } from '../router';
import { listings } from './listings';

/** The starts that every listing offers, in chronological order. */
export const openSlots = createRecords<Pick<Slot, 'start'> & Partial<Slot>>();
export const unavailableRanges = createRecords<UnavailableRange>();

defineRoute('get', '/listings/{mls}/slots', ({ path, query }) => {
  const listing = listings.find(({ mlsNumber }) => mlsNumber === path.mls);
  const getDate = ({ start }: { start: string }) =>
    toLocalTime(start, listing?.timeZone ?? 'America/New_York').date;

  const offeredSlots = openSlots
    .filter((slot) => !slot.overridesBlock || query.overrideBlock === 'true')
    .map((slot) => ({
      end: new Date(Date.parse(slot.start) + Number(query.durationMin) * MINUTE_MS).toISOString(),
      overlapsOwnShowing: false,
      overridesBlock: false,
      ...slot,
    }));
  const items = offeredSlots.filter((slot) => getDate(slot) === query.date);
  const laterSlot = offeredSlots.find((slot) => getDate(slot) > String(query.date));

  return {
    items,
    unavailable: unavailableRanges.filter((range) => getDate(range) === query.date),
    nextOpening: items.length === 0 ? laterSlot?.start : undefined,
  };
});

import type { Slot, SlotList, UnavailableRange } from '@/lib/api/schema';
import { toLocalTime } from '@/lib/format/zone';

const AFTERNOON_START_MINUTE = 12 * 60;
const EVENING_START_MINUTE = 17 * 60;

type PartOfDay = 'morning' | 'afternoon' | 'evening';

/** Slots in one part of the day, with no unavailable range between them. */
export interface SlotGroup {
  start: string;
  partOfDay: PartOfDay;
  isFirstInPartOfDay: boolean;
  slots: Slot[];
}

type TimelineEntry = SlotGroup | UnavailableRange;

/** Merges a day's slots and unavailable ranges in chronological order. */
export function buildTimeline({ items, unavailable }: SlotList, timeZone: string): TimelineEntry[] {
  const intervals = [...unavailable, ...items].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
  const entries: TimelineEntry[] = [];
  let group: SlotGroup | undefined;

  for (const interval of intervals) {
    if ('reason' in interval) {
      entries.push(interval);
      continue;
    }
    const partOfDay = getPartOfDay(interval.start, timeZone);
    const isFirstInPartOfDay = partOfDay !== group?.partOfDay;
    if (!group || isFirstInPartOfDay || entries.at(-1) !== group) {
      group = { start: interval.start, partOfDay, isFirstInPartOfDay, slots: [] };
      entries.push(group);
    }
    group.slots.push(interval);
  }
  return entries;
}

function getPartOfDay(instant: string, timeZone: string): PartOfDay {
  const { minuteOfDay } = toLocalTime(instant, timeZone);
  if (minuteOfDay < AFTERNOON_START_MINUTE) return 'morning';
  return minuteOfDay < EVENING_START_MINUTE ? 'afternoon' : 'evening';
}

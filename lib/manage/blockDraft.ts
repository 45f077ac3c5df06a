import type { BlockedTimeInput } from '@/lib/api/schema';
import { addDays } from '@/lib/format/date';
import { getToday, toInstant } from '@/lib/format/zone';

const MINUTES_PER_DAY = 24 * 60;
const DEFAULT_START_MINUTE = 12 * 60;
const DEFAULT_DURATION_MIN = 120;

/** A block as the form holds it: calendar dates and minutes after midnight in the listing's zone. */
export interface BlockDraft {
  firstDate: string;
  /** Inclusive. Unset while the calendar waits for a second tap. */
  lastDate?: string;
  startMinute: number;
  endMinute: number;
  isAllDay: boolean;
  repeatsWeekly: boolean;
  reason: string;
}

export function createBlockDraft(timeZone: string): BlockDraft {
  const tomorrow = addDays(getToday(timeZone), 1);
  return {
    firstDate: tomorrow,
    // A complete range makes the first tap on the calendar start a new one.
    lastDate: tomorrow,
    startMinute: DEFAULT_START_MINUTE,
    endMinute: DEFAULT_START_MINUTE + DEFAULT_DURATION_MIN,
    isAllDay: false,
    repeatsWeekly: false,
    reason: '',
  };
}

/** Moves the end of a one-day block too, if `startMinute` would reach it. */
export function moveBlockStart(draft: BlockDraft, startMinute: number): BlockDraft {
  const { firstDate, lastDate = firstDate, endMinute } = draft;
  const reachesEnd = firstDate === lastDate && endMinute !== 0 && startMinute >= endMinute;
  if (!reachesEnd) return { ...draft, startMinute };
  const movedEnd = startMinute + DEFAULT_DURATION_MIN;
  return { ...draft, startMinute, endMinute: movedEnd < MINUTES_PER_DAY ? movedEnd : 0 };
}

export function toBlockInput(draft: BlockDraft, timeZone: string): BlockedTimeInput {
  const { firstDate, lastDate = firstDate, isAllDay, repeatsWeekly, reason } = draft;
  const startMinute = isAllDay ? 0 : draft.startMinute;
  const endMinute = isAllDay ? 0 : draft.endMinute;
  // An end at 12:00 AM means the midnight that closes `lastDate`.
  const endDate = endMinute === 0 ? addDays(lastDate, 1) : lastDate;
  return {
    start: toInstant({ date: firstDate, minuteOfDay: startMinute }, timeZone),
    end: toInstant({ date: endDate, minuteOfDay: endMinute }, timeZone),
    repeatsWeekly,
    reason,
  };
}

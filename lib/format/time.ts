import { i18n } from '@/lib/i18n';

import { type DateStyle, formatDate, formatRelativeDate } from './date';
import {
  DAY_MS,
  getPhoneTimeZone,
  getZoneLabel,
  type Instant,
  MINUTE_MS,
  toLocalTime,
} from './zone';

const NO_BREAK_SPACE = '\u00A0';

interface TimeParts {
  /** "10:00" */
  clock: string;
  /** "AM" */
  period: string;
  /** Set only if the zone's clock differs from the phone's. */
  zoneLabel?: string;
}

interface TimeRange {
  start: Instant;
  end: Instant;
}

function splitClockTime(minuteOfDay: number): TimeParts {
  const hour = Math.floor(minuteOfDay / 60) % 24;
  const minute = String(minuteOfDay % 60).padStart(2, '0');
  return {
    clock: `${hour % 12 || 12}:${minute}`,
    period: i18n.t(hour < 12 ? 'time.am' : 'time.pm'),
  };
}

function joinTimeParts({ clock, period, zoneLabel }: TimeParts): string {
  return [`${clock}${NO_BREAK_SPACE}${period}`, zoneLabel].filter(Boolean).join(' ');
}

export function getTimeParts(instant: Instant, timeZone: string): TimeParts {
  const { minuteOfDay } = toLocalTime(instant, timeZone);
  return { ...splitClockTime(minuteOfDay), zoneLabel: getZoneLabel(instant, timeZone) };
}

/** 870 → "2:30 PM" */
export function formatClockTime(minuteOfDay: number): string {
  return joinTimeParts(splitClockTime(minuteOfDay));
}

/** 18 → "6 PM" */
export function formatHour(hour: number): string {
  return formatClockTime(hour * 60).replace(':00', '');
}

/** "2:30 PM", or "2:30 PM PDT" on a phone in another zone. */
export function formatTime(instant: Instant, timeZone: string): string {
  return joinTimeParts(getTimeParts(instant, timeZone));
}

/** "10:00 – 10:30 AM" or "11:55 AM – 12:25 PM" */
export function formatTimeRange({ start, end }: TimeRange, timeZone: string): string {
  const startParts = splitClockTime(toLocalTime(start, timeZone).minuteOfDay);
  const endParts = getTimeParts(end, timeZone);
  const durationMs = new Date(end).getTime() - new Date(start).getTime();
  const isInOnePeriod = startParts.period === endParts.period && durationMs < DAY_MS / 2;
  const startText = isInOnePeriod ? startParts.clock : joinTimeParts(startParts);
  return `${startText} – ${joinTimeParts(endParts)}`;
}

/** "Tomorrow" or "Sat, Jun 19" */
export function formatDay(instant: Instant, timeZone: string, style?: DateStyle): string {
  return formatRelativeDate(toLocalTime(instant, timeZone).date, timeZone, style);
}

/** "Today, 11:45 AM" */
export function formatDayAndTime(instant: Instant, timeZone: string): string {
  return `${formatDay(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Tomorrow, 2:00 – 2:30 PM". A range that continues past midnight names both days. */
export function formatDayAndTimeRange(range: TimeRange, timeZone: string): string {
  const lastInstant = new Date(range.end).getTime() - 1;
  if (toLocalTime(range.start, timeZone).date === toLocalTime(lastInstant, timeZone).date) {
    return `${formatDay(range.start, timeZone)}, ${formatTimeRange(range, timeZone)}`;
  }
  return `${formatDayAndTime(range.start, timeZone)} – ${formatDayAndTime(range.end, timeZone)}`;
}

/** "45 min", "1 hr 15 min", "24 hours" or "3 days" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('duration.minutes', { count: minutes });
  if (minutes > 0) return i18n.t('duration.hoursAndMinutes', { hours, minutes });
  if (hours > 48 && hours % 24 === 0) return i18n.t('duration.days', { count: hours / 24 });
  return i18n.t('duration.hours', { count: hours });
}

/** The age of a list entry: "Now", "26 min", "3 hours", "Fri" or "Jun 2". */
export function formatAge(instant: Instant, nowMs: number): string {
  const ageMs = nowMs - new Date(instant).getTime();
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (minutes < 1) return i18n.t('time.now');
  if (minutes < 60) return formatDuration(minutes);
  if (ageMs < DAY_MS) return formatDuration(minutes - (minutes % 60));
  const { date } = toLocalTime(instant, getPhoneTimeZone());
  return formatDate(date, ageMs < 6 * DAY_MS ? 'weekdayShort' : 'monthDay');
}

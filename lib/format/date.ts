import { i18n } from '@/lib/i18n';

import { DAY_MS, formatWithIntl, getToday } from './zone';

// A `date` is a calendar day as `YYYY-MM-DD`. It parses as midnight UTC and is formatted in UTC,
// so no time zone can shift it.

const DATE_STYLES = {
  /** Saturday, June 12 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Sat, Jun 12 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Jun 12, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  month: { month: 'long' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  day: { day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const REFERENCE_SUNDAY = '2023-01-01';

export type DateStyle = keyof typeof DATE_STYLES;

export function formatDate(date: string, style: DateStyle = 'short'): string {
  return formatWithIntl(date, { ...DATE_STYLES[style], timeZone: 'UTC' });
}

/** `weekday` is 0 for Sunday. */
export function getWeekdayName(weekday: number, style: 'weekday' | 'weekdayShort'): string {
  return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** "Today", "Tomorrow" or "Yesterday" in `timeZone`; otherwise the date, with its year if distant. */
export function formatRelativeDate(
  date: string,
  timeZone: string,
  style: DateStyle = 'short',
): string {
  const dayCount = countDaysBetween(getToday(timeZone), date);
  if (dayCount === -1) return i18n.t('day.yesterday');
  if (dayCount === 0) return i18n.t('day.today');
  if (dayCount === 1) return i18n.t('day.tomorrow');
  return formatDate(date, Math.abs(dayCount) > 180 ? 'withYear' : style);
}

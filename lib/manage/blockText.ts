import type { BlockedTimeInput } from '@/lib/api/schema';
import { countDaysBetween, formatDate, formatRelativeDate } from '@/lib/format/date';
import { formatTime, formatTimeRange } from '@/lib/format/time';
import { getToday, toLocalTime } from '@/lib/format/zone';
import { i18n } from '@/lib/i18n';

type Block = Pick<BlockedTimeInput, 'start' | 'end' | 'repeatsWeekly'>;

/** Returns the first and last date that the block covers. Its `end` is exclusive. */
function getDates({ start, end }: Block, timeZone: string): [string, string] {
  return [toLocalTime(start, timeZone).date, toLocalTime(Date.parse(end) - 1, timeZone).date];
}

/** "Tomorrow", "Fri, Jun 18 – Sun, Jun 20", "Every Tuesday" or "Every Sat – Sun from Jul 3" */
export function formatBlockDays(block: Block, timeZone: string): string {
  const [firstDate, lastDate] = getDates(block, timeZone);
  const dates = lastDate > firstDate ? [firstDate, lastDate] : [firstDate];
  if (!block.repeatsWeekly) {
    return dates.map((date) => formatRelativeDate(date, timeZone)).join(' – ');
  }
  const style = dates.length === 1 ? 'weekday' : 'weekdayShort';
  const days = dates.map((date) => formatDate(date, style)).join(' – ');
  const startsWithinWeek = countDaysBetween(getToday(timeZone), firstDate) < 7;
  return startsWithinWeek
    ? i18n.t('manage:blocks.every', { days })
    : i18n.t('manage:blocks.everyFrom', { days, date: formatDate(firstDate, 'monthDay') });
}

/** "All day", "12:00 – 2:00 PM" or "Fri 5:00 PM – Sun 11:00 AM" */
export function formatBlockTimes(block: Block, timeZone: string): string {
  const instants = [block.start, block.end];
  if (instants.every((instant) => toLocalTime(instant, timeZone).minuteOfDay === 0)) {
    return i18n.t('manage:blocks.allDay');
  }
  const [firstDate, lastDate] = getDates(block, timeZone);
  if (firstDate === lastDate) return formatTimeRange(block, timeZone);
  return instants.map((instant) => formatWeekdayAndTime(instant, timeZone)).join(' – ');
}

function formatWeekdayAndTime(instant: string, timeZone: string): string {
  const weekday = formatDate(toLocalTime(instant, timeZone).date, 'weekdayShort');
  return `${weekday} ${formatTime(instant, timeZone)}`;
}

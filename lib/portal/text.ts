import type { BuyerTour, ListingActivity } from '@/lib/api/schema';
import { formatRelativeDate } from '@/lib/format/date';
import { joinDetails } from '@/lib/format/text';
import { formatTimeRange } from '@/lib/format/time';
import { i18n } from '@/lib/i18n';

/** "19 days listed", or undefined for a listing that is off the market. */
export function formatDaysListed({ daysListed }: ListingActivity): string | undefined {
  return daysListed === undefined ? undefined : i18n.t('portal:daysListed', { count: daysListed });
}

/** "Tomorrow" or "Saturday, June 19" */
export function formatTourDate({ date, timeZone }: BuyerTour): string {
  return formatRelativeDate(date, timeZone, 'long');
}

/** "4 homes · 10:00 AM – 12:25 PM" */
export function formatTourSummary({ stops, timeZone }: BuyerTour): string {
  const start = stops[0]?.start;
  const end = stops.at(-1)?.end;
  return joinDetails(
    i18n.t('portal:tour.homeCount', { count: stops.length }),
    start && end && formatTimeRange({ start, end }, timeZone),
  );
}

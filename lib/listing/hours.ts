import type { Listing } from '@/lib/api/schema';
import { formatHour } from '@/lib/format/time';
import { getZoneLabel } from '@/lib/format/zone';
import { i18n } from '@/lib/i18n';

type ShowingHours = Pick<Listing, 'openHour' | 'closeHour' | 'timeZone'>;

/** "9 AM – 6 PM", "9 AM – 6 PM PDT" on a phone in another zone, or "Any time". */
export function formatShowingHours({ openHour, closeHour, timeZone }: ShowingHours): string {
  if (closeHour - openHour === 24) return i18n.t('listing:instructions.allDay');
  const hours = `${formatHour(openHour)} – ${formatHour(closeHour)}`;
  const zoneLabel = getZoneLabel(Date.now(), timeZone);
  return zoneLabel ? `${hours} ${zoneLabel}` : hours;
}

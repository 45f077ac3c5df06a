import { formatZoneName } from '@/lib/format/zone';
import { i18n } from '@/lib/i18n';

const ARIZONA = 'America/Phoenix';

// Hermes has no `Intl.supportedValuesOf`.
const US_TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  ARIZONA,
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
];

/** The `timeZone` input that removes the listing agent's override. */
export const AUTOMATIC_TIME_ZONE = '';

/** Includes `currentOverride`, because the API accepts any IANA name. */
export function listTimeZones(currentOverride: string): string[] {
  return [...new Set([AUTOMATIC_TIME_ZONE, ...US_TIME_ZONES, currentOverride])];
}

export function formatTimeZoneOption(timeZone: string): string {
  if (timeZone === AUTOMATIC_TIME_ZONE) return i18n.t('manage:timeZone.automatic');
  // Intl gives Phoenix the same name as Denver, although it has no daylight saving time.
  return timeZone === ARIZONA ? i18n.t('manage:timeZone.arizona') : formatZoneName(timeZone);
}

import { MINUTE_MS } from '@/lib/format/zone';

const getSystemTime = Date.now;

/** Tuesday, June 15, 2027, 9:00 AM in the phone's zone, America/New_York. */
export const TEST_START_TIME = '2027-06-15T13:00:00Z';

/** Moves `Date.now()` to `instant`, from where it keeps running. Timers stay real. */
export function setCurrentTime(instant: string) {
  const offsetMs = Date.parse(instant) - getSystemTime();
  Date.now = () => getSystemTime() + offsetMs;
}

export function addMinutes(instant: string, minutes: number) {
  return new Date(Date.parse(instant) + minutes * MINUTE_MS).toISOString();
}

/** An RFC 3339 string or epoch milliseconds. */
export type Instant = string | number;

/** What a clock and a calendar show in some time zone. */
interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  minuteOfDay: number;
}

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

// Constructing a formatter costs far more than using one, and lists format hundreds of times.
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Uses `format` alone, because Hermes has no `formatRange` and an incomplete `formatToParts`. */
export function formatWithIntl(instant: Instant, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', options);
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

let phoneZone: { name: string; offsetMin: number } | undefined;

/** List rows call this, so it constructs a formatter only when the phone's UTC offset changes. */
export function getPhoneTimeZone(): string {
  const offsetMin = new Date(Date.now()).getTimezoneOffset();
  if (phoneZone?.offsetMin !== offsetMin) {
    phoneZone = { name: new Intl.DateTimeFormat().resolvedOptions().timeZone, offsetMin };
  }
  return phoneZone.name;
}

export function toLocalTime(instant: Instant, timeZone: string): LocalTime {
  const text = formatWithIntl(instant, {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  const [month, day, year, hour, minute] = text.split(/\D+/);
  // With `hour12: false`, some engines write midnight as hour 24.
  return {
    date: `${year}-${month}-${day}`,
    minuteOfDay: (Number(hour) % 24) * 60 + Number(minute),
  };
}

export function getToday(timeZone: string): string {
  return toLocalTime(Date.now(), timeZone).date;
}

/**
 * Returns the RFC 3339 instant of a local time. A time that daylight saving repeats resolves to
 * its first occurrence, and a time that it skips moves forward by the length of the gap.
 */
export function toInstant(localTime: LocalTime, timeZone: string): string {
  const wallClockMs = getWallClockMs(localTime);
  const offsetBefore = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const offsetAfter = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getOffsetMs(wallClockMs - offset, timeZone) === offset,
  );
  return new Date(wallClockMs - (validOffset ?? offsetBefore)).toISOString();
}

/** Returns "PDT" or the like, or undefined if the phone's clock shows the same time. */
export function getZoneLabel(instant: Instant, timeZone: string): string | undefined {
  const time = new Date(instant);
  const phoneOffsetMs = -time.getTimezoneOffset() * MINUTE_MS;
  if (getOffsetMs(time.getTime(), timeZone) === phoneOffsetMs) return undefined;
  return readZoneName(instant, timeZone, 'short');
}

/** "America/New_York" → "Eastern time" */
export function formatZoneName(timeZone: string): string {
  return readZoneName(Date.now(), timeZone, 'long').replace(/ (Standard|Daylight) Time$/, ' time');
}

function readZoneName(instant: Instant, timeZone: string, timeZoneName: 'short' | 'long'): string {
  const text = formatWithIntl(instant, {
    timeZone,
    timeZoneName,
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  });
  return text.replace(/^\d+:\d+\s*/, '');
}

function getWallClockMs({ date, minuteOfDay }: LocalTime): number {
  return Date.parse(date) + minuteOfDay * MINUTE_MS;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  return getWallClockMs(toLocalTime(epochMs, timeZone)) - (epochMs - (epochMs % MINUTE_MS));
}

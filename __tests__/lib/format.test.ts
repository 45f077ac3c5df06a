import { setCurrentTime } from '@/__tests__/support/clock';
import { addDays, formatRelativeDate } from '@/lib/format/date';
import { formatDollars } from '@/lib/format/number';
import { formatPhone } from '@/lib/format/phone';
import { getInitials, joinDetails } from '@/lib/format/text';
import {
  formatAge,
  formatDayAndTime,
  formatDayAndTimeRange,
  formatDuration,
  formatHour,
  formatTime,
} from '@/lib/format/time';
import { formatZoneName, toInstant, toLocalTime } from '@/lib/format/zone';

const NEW_YORK = 'America/New_York';
const CHICAGO = 'America/Chicago';
const LOS_ANGELES = 'America/Los_Angeles';

describe('toInstant', () => {
  it.each([
    ['before daylight saving', '2027-03-13', 540, '2027-03-13T15:00:00.000Z'],
    ['on its first day', '2027-03-14', 540, '2027-03-14T14:00:00.000Z'],
    ['in the skipped hour', '2027-03-14', 150, '2027-03-14T08:30:00.000Z'],
    ['in the repeated hour', '2027-11-07', 90, '2027-11-07T06:30:00.000Z'],
    ['at the end of a day', '2027-06-15', 1440, '2027-06-16T05:00:00.000Z'],
  ])('converts a time %s', (_, date, minuteOfDay, expected) => {
    expect(toInstant({ date, minuteOfDay }, CHICAGO)).toBe(expected);
  });
});

it('reads midnight as minute 0 of the new day', () => {
  expect(toLocalTime('2027-06-16T04:00:00Z', NEW_YORK)).toEqual({
    date: '2027-06-16',
    minuteOfDay: 0,
  });
});

it.each([
  [NEW_YORK, '12:05\u00A0PM'],
  ['America/Detroit', '12:05\u00A0PM'],
  [LOS_ANGELES, '9:05\u00A0AM PDT'],
])('shows a time in %s as %s on a phone in New York', (timeZone, expected) => {
  expect(formatTime('2027-06-15T16:05:31.250Z', timeZone)).toBe(expected);
});

it("uses the listing's day when the phone is already in the next one", () => {
  setCurrentTime('2027-07-01T05:00:00Z');

  expect(formatDayAndTime('2027-07-01T00:30:00Z', LOS_ANGELES)).toBe('Today, 5:30\u00A0PM PDT');
});

it.each([
  ['2027-06-16T14:00:00Z', '2027-06-16T14:30:00Z', 'Tomorrow, 10:00 – 10:30\u00A0AM'],
  ['2027-06-15T15:55:00Z', '2027-06-15T16:25:00Z', 'Today, 11:55\u00A0AM – 12:25\u00A0PM'],
  ['2027-06-15T13:00:00Z', '2027-06-16T04:00:00Z', 'Today, 9:00\u00A0AM – 12:00\u00A0AM'],
  [
    '2027-06-15T22:00:00Z',
    '2027-06-18T13:00:00Z',
    'Today, 6:00\u00A0PM – Fri, Jun 18, 9:00\u00A0AM',
  ],
])('formats the range from %s to %s as %s', (start, end, expected) => {
  expect(formatDayAndTimeRange({ start, end }, NEW_YORK)).toBe(expected);
});

it.each([
  ['2027-06-14', 'Yesterday'],
  ['2027-06-19', 'Sat, Jun 19'],
  ['2026-06-19', 'Jun 19, 2026'],
])('formats the date %s as %s', (date, expected) => {
  expect(formatRelativeDate(date, NEW_YORK)).toBe(expected);
});

it('adds days across a change of daylight saving', () => {
  expect(addDays('2027-10-31', 8)).toBe('2027-11-08');
});

it.each([
  [0, '12\u00A0AM'],
  [12, '12\u00A0PM'],
  [18, '6\u00A0PM'],
  [24, '12\u00A0AM'],
])('formats hour %d as %s', (hour, expected) => {
  expect(formatHour(hour)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [60, '1 hour'],
  [75, '1 hr 15 min'],
  [1440, '24 hours'],
  [4320, '3 days'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-06-15T13:00:20Z', 'Now'],
  ['2027-06-15T12:34:00Z', '26 min'],
  ['2027-06-15T09:40:00Z', '3 hours'],
  ['2027-06-11T20:00:00Z', 'Fri'],
  ['2027-06-02T20:00:00Z', 'Jun 2'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant, Date.parse('2027-06-15T13:00:00Z'))).toBe(expected);
});

it('names a zone without its season', () => {
  expect(formatZoneName(NEW_YORK)).toBe('Eastern time');
});

it('formats whole dollars', () => {
  expect(formatDollars(1_249_000)).toBe('$1,249,000');
});

it.each([
  ['+16175550142', '(617) 555-0142'],
  ['+442079460958', '+442079460958'],
])('formats the phone number %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

it.each([
  [" mary ann  o'brien ", 'MO'],
  ['Cher', 'C'],
  ['Élodie 𠮷田', 'É𠮷'],
  ['', ''],
])('takes the initials of "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('omits unknown values from a detail line', () => {
  expect(joinDetails('30 min', undefined, '', 'Dana Ortiz')).toBe('30 min · Dana Ortiz');
});

import { buildShowing } from '@/__tests__/support/builders';
import type { HistoryEntry, Showing } from '@/lib/api/schema';
import {
  describeHistoryEntry,
  describeOutcome,
  describeTiming,
  formatHistoryTime,
} from '@/lib/showing/text';

const AT = '2027-06-14T20:12:00Z';

it.each<[Partial<Showing>, string]>([
  [{ declineReason: 'Too early' }, '“Too early”'],
  [{ cancelReason: 'agent', cancelNote: 'My buyer is ill' }, '“My buyer is ill”'],
  [{ cancelReason: 'agent' }, 'No reason was given.'],
  [{ cancelReason: 'expired' }, 'Nobody answered before the start time.'],
  [{ cancelReason: 'listingPending' }, 'The listing is now pending.'],
])('describes the outcome %j', (overrides, expected) => {
  expect(describeOutcome(buildShowing(overrides))).toBe(expected);
});

it.each<[Omit<HistoryEntry, 'at'>, string]>([
  [{ kind: 'approved', isOwn: true, actorName: 'Marcus Chen' }, 'You approved'],
  [{ kind: 'approved', isOwn: false, actorName: 'Marcus Chen' }, 'Marcus Chen approved'],
  [{ kind: 'contactConfirmed', isOwn: false, contactKind: 'occupant' }, 'Occupant confirmed'],
  [
    { kind: 'declined', isOwn: false, contactKind: 'owner', actorName: "Pat O'Brien" },
    "Pat O'Brien (owner) declined",
  ],
  [{ kind: 'late', isOwn: true, delayMin: 10 }, 'You reported running 10 min late'],
  [{ kind: 'cancelled', isOwn: false }, 'Keyhour cancelled'],
  [{ kind: 'expired', isOwn: false }, 'Expired without an answer'],
])('describes the history entry %j', (entry, expected) => {
  expect(describeHistoryEntry({ ...entry, at: AT })).toBe(expected);
});

it.each([
  ['2027-06-15T12:05:00Z', '8:05\u00A0AM'],
  ['2027-06-09T20:12:00Z', 'Wed 4:12\u00A0PM'],
  ['2027-06-08T20:12:00Z', 'Jun 8, 4:12\u00A0PM'],
])('formats the history time %s', (instant, expected) => {
  expect(formatHistoryTime(instant, 'America/New_York')).toBe(expected);
});

it.each([
  ['2027-06-16T10:59:00Z', undefined],
  ['2027-06-16T13:41:00Z', 'starts in 19 min'],
  ['2027-06-16T14:00:00Z', 'in progress'],
  ['2027-06-16T14:30:00Z', undefined],
])('describes the timing of a 14:00Z showing at %s', (now, expected) => {
  expect(describeTiming(buildShowing(), Date.parse(now))).toBe(expected);
});

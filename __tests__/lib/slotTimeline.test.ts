import type { UnavailableRange } from '@/lib/api/schema';
import { buildTimeline } from '@/lib/booking/timeline';

function buildInterval(chicagoTime: string) {
  const startMs = Date.parse(`2027-06-15T${chicagoTime}:00-05:00`);
  return {
    start: new Date(startMs).toISOString(),
    end: new Date(startMs + 30 * 60_000).toISOString(),
  };
}

function buildDayTimeline(slotTimes: string[], unavailable: UnavailableRange[] = []) {
  const items = slotTimes.map((time) => ({
    ...buildInterval(time),
    overlapsOwnShowing: false,
    overridesBlock: false,
  }));
  return buildTimeline({ items, unavailable }, 'America/Chicago');
}

const block: UnavailableRange = { ...buildInterval('10:00'), reason: 'slot_blocked' };

it("splits slots at noon and 5 PM in the listing's time zone", () => {
  expect(buildDayTimeline(['11:45', '12:00', '16:45', '17:00'])).toMatchObject([
    { partOfDay: 'morning', slots: [buildInterval('11:45')] },
    { partOfDay: 'afternoon', slots: [buildInterval('12:00'), buildInterval('16:45')] },
    { partOfDay: 'evening', slots: [buildInterval('17:00')] },
  ]);
});

it('places an unavailable range between the slots around it', () => {
  expect(buildDayTimeline(['09:30', '10:30'], [block])).toMatchObject([
    { slots: [buildInterval('09:30')] },
    block,
    { slots: [buildInterval('10:30')] },
  ]);
});

it('starts a part of the day once when a range interrupts it', () => {
  expect(buildDayTimeline(['09:30', '10:30'], [block])).toMatchObject([
    { isFirstInPartOfDay: true },
    block,
    { isFirstInPartOfDay: false },
  ]);
});

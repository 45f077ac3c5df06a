import {
  type BlockDraft,
  createBlockDraft,
  moveBlockStart,
  toBlockInput,
} from '@/lib/manage/blockDraft';
import { formatBlockDays, formatBlockTimes } from '@/lib/manage/blockText';

const NEW_YORK = 'America/New_York';

function buildInput(overrides: Partial<BlockDraft>) {
  return toBlockInput(
    { ...createBlockDraft(NEW_YORK), lastDate: undefined, ...overrides },
    NEW_YORK,
  );
}

describe('toBlockInput', () => {
  it('covers the 23 hours of the day on which daylight saving starts', () => {
    expect(buildInput({ firstDate: '2027-03-14', isAllDay: true })).toMatchObject({
      start: '2027-03-14T05:00:00.000Z',
      end: '2027-03-15T04:00:00.000Z',
    });
  });

  it('reads an end at 12:00 AM as the end of the last day', () => {
    expect(buildInput({ firstDate: '2027-06-18', endMinute: 0 }).end).toBe(
      '2027-06-19T04:00:00.000Z',
    );
  });
});

describe('moveBlockStart', () => {
  const noonDraft = createBlockDraft(NEW_YORK);

  it.each([
    ['keeps an end that is still later', noonDraft, 13, 14],
    ['moves an end that the start passes', noonDraft, 16, 18],
    ['moves the end no further than midnight', noonDraft, 23, 0],
    ['keeps the end of a block of several days', { ...noonDraft, lastDate: '2027-06-20' }, 16, 14],
  ])('%s', (_name, draft, startHour, expectedEndHour) => {
    expect(moveBlockStart(draft, startHour * 60).endMinute).toBe(expectedEndHour * 60);
  });
});

describe('formatBlockDays', () => {
  it.each([
    ['Tomorrow', { isAllDay: true }],
    ['Fri, Jun 18 – Sun, Jun 20', { firstDate: '2027-06-18', lastDate: '2027-06-20' }],
    ['Every Tuesday', { firstDate: '2027-05-04', repeatsWeekly: true }],
    ['Every Sat – Sun', { firstDate: '2027-06-19', lastDate: '2027-06-20', repeatsWeekly: true }],
    ['Every Tuesday from Jun 22', { firstDate: '2027-06-22', repeatsWeekly: true }],
  ])('returns "%s"', (expected, draft) => {
    expect(formatBlockDays(buildInput(draft), NEW_YORK)).toBe(expected);
  });
});

describe('formatBlockTimes', () => {
  it.each([
    ['All day', { isAllDay: true }],
    ['12:00 – 2:00\u00A0PM', {}],
    ['6:00\u00A0PM – 12:00\u00A0AM', { startMinute: 18 * 60, endMinute: 0 }],
    ['Fri 12:00\u00A0PM – Sun 2:00\u00A0PM', { firstDate: '2027-06-18', lastDate: '2027-06-20' }],
  ])('returns "%s"', (expected, draft) => {
    expect(formatBlockTimes(buildInput(draft), NEW_YORK)).toBe(expected);
  });
});

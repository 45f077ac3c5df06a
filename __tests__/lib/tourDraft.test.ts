import { buildTour, buildTourStop } from '@/__tests__/support/api/routes/tours';
import { buildListingReference, buildShowing } from '@/__tests__/support/builders';
import { setCurrentTime } from '@/__tests__/support/clock';
import type { Showing } from '@/lib/api/schema';
import {
  addListingStop,
  addShowingStop,
  createDraftFromTour,
  createEmptyDraft,
  createStop,
  getDeparture,
  setDate,
} from '@/lib/tour/draft';
import { buildInputWithStop, linkShowing } from '@/lib/tour/input';

describe('getDeparture', () => {
  it('uses the time zone of the first stop', () => {
    const listing = buildListingReference({ timeZone: 'America/Los_Angeles' });

    expect(getDeparture(addListingStop(createEmptyDraft(), listing))).toBe(
      '2027-06-16T16:30:00.000Z',
    );
  });
});

describe('setDate', () => {
  it('moves a departure that has passed to the next 5-minute mark', () => {
    setCurrentTime('2027-06-15T18:02:00Z');

    expect(setDate(createEmptyDraft(), '2027-06-15').departureMinute).toBe(14 * 60 + 5);
  });

  it('keeps the departure time on a later date', () => {
    setCurrentTime('2027-06-15T18:02:00Z');

    expect(setDate(createEmptyDraft(), '2027-06-17').departureMinute).toBe(9 * 60 + 30);
  });
});

describe('addShowingStop', () => {
  it('departs before an earlier showing', () => {
    const showing = buildShowing({ start: '2027-06-16T13:00:00Z' });

    expect(addShowingStop(createEmptyDraft(), showing).departureMinute).toBe(8 * 60 + 30);
  });

  it("takes the showing's buyer if the draft has none", () => {
    const showing = buildShowing({ buyerClientId: 'maya', buyerName: 'Maya Patel' });

    expect(addShowingStop(createEmptyDraft(), showing).buyer).toEqual({
      clientId: 'maya',
      name: 'Maya Patel',
    });
  });
});

describe('createDraftFromTour', () => {
  it('does not restore requested times that a saved Optimize has moved', () => {
    const tour = buildTour({ stops: [buildTourStop({ showingStart: '2027-06-16T18:00:00Z' })] });

    expect(createDraftFromTour(tour).keepRequestedTimes).toBe(false);
  });
});

describe('linkShowing', () => {
  const stop = createStop(buildListingReference());

  it("links the showing that is booked at the stop on the draft's date", () => {
    const showing = buildShowing();

    expect(linkShowing(stop, createEmptyDraft(), [showing]).showingId).toBe(showing.id);
  });

  it.each<[string, Partial<Showing>]>([
    ['on another date', { start: '2027-06-17T14:00:00Z' }],
    ['at another listing', { mlsNumber: 'other' }],
    ['for another buyer', { buyerClientId: 'other' }],
    ['in another tour', { tourId: 'other' }],
    ['that was declined', { status: 'declined' }],
  ])('ignores a showing %s', (_, overrides) => {
    expect(
      linkShowing(stop, createEmptyDraft(), [buildShowing(overrides)]).showingId,
    ).toBeUndefined();
  });
});

describe('buildInputWithStop', () => {
  it('omits a stop whose showing moved to another day', () => {
    const tour = buildTour({ droppedStops: [buildTourStop({ showingStatus: 'confirmed' })] });

    const input = buildInputWithStop(
      tour,
      createStop(buildListingReference({ mlsNumber: 'added' })),
    );

    expect(input.stops).toEqual([{ mlsNumber: 'added', durationMin: 30 }]);
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { getRequests } from '@/__tests__/support/api/router';
import { listings } from '@/__tests__/support/api/routes/listings';
import { openSlots } from '@/__tests__/support/api/routes/slots';
import { buildTourStop } from '@/__tests__/support/api/routes/tours';
import { buildListing } from '@/__tests__/support/builders';
import {
  fillField,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  toggleCheckbox,
} from '@/__tests__/support/renderApp';
import { addShowing } from '@/__tests__/support/showings';
import {
  addNumberedStops,
  addTour,
  buildStops,
  CLARK,
  expectStopOrder,
  FIRST_START,
  HURON,
  LARCH,
  openDraft,
  openTour,
  pressEnabledButton,
  SECOND_START,
  waitForTourUpdate,
} from '@/__tests__/support/tourFixtures';
import type { ShowingStatus } from '@/lib/api/schema';

async function saveStops() {
  await pressEnabledButton('Save');
  return (await waitForTourUpdate())?.stops;
}

describe('adding stops', () => {
  it('adds a home from search', async () => {
    await openTour();
    await pressButton('Add stops');
    await fillField('Search listings', 'clark');
    await screen.findByRole('heading', { name: 'Results' });

    await toggleCheckbox(/24 Clark St/);
    await pressButton('Done');

    await expectStopOrder(LARCH, HURON, CLARK);
  });

  it("adds one of the day's showings", async () => {
    const showing = addShowing({ listing: CLARK, durationMin: 45 });
    await openTour();
    await pressButton('Add stops');

    await toggleCheckbox(/10:00 – 10:45 AM/);
    await pressButton('Done');

    expect((await saveStops())?.[2]).toMatchObject({ showingId: showing.id, durationMin: 45 });
  });

  it('does not offer a showing that is in another tour', async () => {
    addShowing({ listing: CLARK, tourId: addTour().id });
    await openTour();

    await pressButton('Add stops');

    expect(await screen.findByRole('checkbox', { name: /In another tour/ })).toBeDisabled();
  });

  it('does not offer a listing that cannot be booked', async () => {
    listings.push(buildListing({ unbookableReason: 'paused' }));
    await openTour();

    await pressButton('Add stops');

    expect(await screen.findByRole('checkbox', { name: /Not taking showings/ })).toBeDisabled();
  });

  it('refuses a 13th stop', async () => {
    await openTour({ stops: addNumberedStops(12) });
    await pressButton('Add stops');

    await toggleCheckbox(/24 Clark St/);

    expect(await screen.findByText(/A tour can have up to 12 stops/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /24 Clark St/ })).not.toBeChecked();
  });
});

describe('changing stops', () => {
  it.each(['Move 9 Larch Rd later', 'Move 207 Huron Ave earlier'])(
    'reorders with %s',
    async (name) => {
      await openTour();

      await pressButton('Reorder');
      await pressButton(name);

      await expectStopOrder(HURON, LARCH);
    },
  );

  it('plans the later stops again after a change of length', async () => {
    await openTour();

    await pressButton('9 Larch Rd');
    await selectOption('45 min');
    await pressButton('Close');

    expect(await screen.findByText('10:55 – 11:25 AM')).toBeOnTheScreen();
  });

  it('keeps requested times when it plans a change', async () => {
    await openTour();

    await pressButton('Reorder');
    await pressButton('Move 9 Larch Rd later');

    await waitFor(() =>
      expect(getRequests('post', '/tours/optimize')[0]?.body.keepRequestedTimes).toBe(true),
    );
  });

  it('offers no length for a confirmed stop', async () => {
    await openTour({ stops: buildStops({ showingStatus: 'confirmed' }) });

    await pressButton('9 Larch Rd');

    expect(await screen.findByText(/This time is fixed/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('removes a stop', async () => {
    await openTour();

    await pressButton('9 Larch Rd');
    await pressButton('Remove from tour');

    await expectStopOrder(HURON);
  });

  it("says that a removed stop's showing stays booked", async () => {
    await openTour({ stops: buildStops({ showingId: addShowing({ listing: LARCH }).id }) });

    await pressButton('9 Larch Rd');
    await pressButton('Remove from tour');

    expect(await screen.findByText(/Your showing at 9 Larch Rd stays booked/)).toBeOnTheScreen();
  });
});

describe('dropped stops', () => {
  const KEPT_STOPS = [
    { mlsNumber: LARCH.mlsNumber, durationMin: 30, start: FIRST_START },
    { mlsNumber: HURON.mlsNumber, durationMin: 30, start: SECOND_START },
  ];

  function addDroppedStop(status: ShowingStatus, start = '2027-06-16T16:00:00Z') {
    const showingId = addShowing({ listing: CLARK, status, start }).id;
    return buildTourStop({ listing: CLARK, start, showingId, showingStatus: status });
  }

  it.each([
    ['declined', undefined, '12:00 PM was declined'],
    ['cancelled', undefined, '12:00 PM was cancelled'],
    ['confirmed', '2027-06-18T16:00:00Z', 'Moved to Fri, Jun 18, 12:00 PM'],
  ] as const)('says why a %s stop left the route', async (status, start, expectedText) => {
    await openTour({ droppedStops: [addDroppedStop(status, start)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('finds another time and keeps the other times', async () => {
    await openTour({ droppedStops: [addDroppedStop('declined')] });

    await pressButton('Find another time for 24 Clark St');
    await pressButton('Make it the last stop');

    const expectedStops = [...KEPT_STOPS, { mlsNumber: CLARK.mlsNumber, durationMin: 30 }];
    expect((await waitForTourUpdate())?.stops).toEqual(expectedStops);
  });

  it('inserts a stop at the position of the selected slot', async () => {
    const start = '2027-06-16T13:15:00Z';
    openSlots.push({ start });
    await openTour({ droppedStops: [addDroppedStop('declined')] });

    await pressButton('Find another time for 24 Clark St');
    await selectOption('9:15 AM');

    const expectedStops = [{ mlsNumber: CLARK.mlsNumber, durationMin: 30, start }, ...KEPT_STOPS];
    expect((await waitForTourUpdate())?.stops).toEqual(expectedStops);
  });

  it('offers no slot that overlaps another showing', async () => {
    openSlots.push({ start: FIRST_START, overlapsOwnShowing: true });
    await openTour({ droppedStops: [addDroppedStop('declined')] });

    await pressButton('Find another time for 24 Clark St');

    expect(await screen.findByText(/^No other open time/)).toBeOnTheScreen();
  });

  it('removes one and keeps the other times', async () => {
    await openTour({ droppedStops: [addDroppedStop('cancelled')] });

    await pressButton('Remove 24 Clark St');

    expect((await waitForTourUpdate())?.stops).toEqual(KEPT_STOPS);
  });

  it('keeps one when another change is saved', async () => {
    const droppedStop = addDroppedStop('declined');
    await openTour({ droppedStops: [droppedStop] });

    await pressButton('Optimize');

    expect((await saveStops())?.[2]?.showingId).toBe(droppedStop.showingId);
  });
});

describe('Add to tour', () => {
  const LISTING_URL = `/listing/${CLARK.mlsNumber}`;

  it('starts a new tour', async () => {
    await renderApp({ url: LISTING_URL });

    await pressButton('Add to tour');
    await pressButton('New tour');

    expect(await screen.findByText('Add one more stop to see times')).toBeOnTheScreen();
    await expectStopOrder(CLARK);
  });

  it('adds to a draft', async () => {
    await openDraft();
    await restartApp({ url: LISTING_URL });

    await pressButton('Add to tour');
    await pressButton('Draft tour');

    await restartApp({ url: '/tours' });
    expect(await screen.findByText('Tomorrow · 3 stops')).toBeOnTheScreen();
  });

  it('adds to a saved tour and keeps its times', async () => {
    addTour();
    await renderApp({ url: LISTING_URL });

    await pressButton('Add to tour');
    await pressEnabledButton('Tour for Jordan Lee');

    expect((await waitForTourUpdate())?.stops).toMatchObject([
      { start: FIRST_START },
      { start: SECOND_START },
      { mlsNumber: CLARK.mlsNumber },
    ]);
  });

  it('does not add a listing twice', async () => {
    addTour({ stops: buildStops({ listing: CLARK }) });
    await renderApp({ url: LISTING_URL });

    await pressButton('Add to tour');

    expect(await screen.findByText('Added')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tour for Jordan Lee' })).not.toBeOnTheScreen();
  });

  it('does not add to a full tour', async () => {
    addTour({ stops: addNumberedStops(12) });
    await renderApp({ url: LISTING_URL });

    await pressButton('Add to tour');

    expect(await screen.findByText('Full')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Tour for Jordan Lee' })).not.toBeOnTheScreen();
  });
});

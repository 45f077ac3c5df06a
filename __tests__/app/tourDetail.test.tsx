import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getRequests, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { setCurrentTime } from '@/__tests__/support/clock';
import {
  pressButton,
  renderApp,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import { addShowing } from '@/__tests__/support/showings';
import {
  addTour,
  buildStops,
  expectStopOrder,
  FIRST_START,
  HURON,
  LARCH,
  openTour,
  pressEnabledButton,
  SECOND_START,
} from '@/__tests__/support/tourFixtures';
import type { Showing, TourConflict } from '@/lib/api/schema';

describe('saved tour', () => {
  it('shows each leg as an estimate', async () => {
    await openTour({ stops: buildStops({ driveMin: 7 }, { driveMin: 6 }) });

    expect(screen.getByText('about 7 min')).toBeOnTheScreen();
    expect(screen.getByText('about 6 min')).toBeOnTheScreen();
  });

  it('shows a long gap between two stops', async () => {
    await openTour({ stops: buildStops({}, { start: '2027-06-16T15:25:00Z' }) });

    expect(screen.getByText('about 10 min · 45 min to spare')).toBeOnTheScreen();
  });

  it('deducts a late arrival from the gap after it', async () => {
    await openTour({
      stops: buildStops(
        { conflict: { reason: 'late', lateMin: 15 } },
        { start: '2027-06-16T15:25:00Z' },
      ),
    });

    expect(screen.getByText('about 10 min · 30 min to spare')).toBeOnTheScreen();
  });

  it('marks an approximate location', async () => {
    await openTour({ stops: buildStops({ isLocationApproximate: true }) });

    expect(screen.getByText('Approximate location')).toBeOnTheScreen();
  });

  it.each<[TourConflict, RegExp]>([
    [{ reason: 'late', lateMin: 5 }, /5 min late.*You'd arrive 5 min after the start/],
    [{ reason: 'minimum_notice' }, /Too soon.*needs more notice/],
    [{ reason: 'slot_full' }, /Time taken.*Another showing has this time/],
  ])('flags %j with its reason', async (conflict, expectedText) => {
    await openTour({ stops: buildStops({ conflict }) });

    expect(screen.getByRole('button', { name: '9 Larch Rd' })).toHaveTextContent(expectedText);
  });

  it('opens directions to a stop', async () => {
    await openTour();

    await pressButton('207 Huron Ave');
    await pressButton('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('207%20Huron%20Ave'));
  });

  it("opens a stop's showing", async () => {
    const showing = addShowing({ listing: LARCH });
    await openTour({ stops: buildStops({ showingId: showing.id }) });

    await pressButton('9 Larch Rd');
    await pressButton('Showing');

    await waitForPathname(`/showing/${showing.id}`);
  });

  it("opens a stop's listing", async () => {
    await openTour();

    await pressButton('9 Larch Rd');
    await pressButton('Listing');

    await waitForPathname(`/listing/${LARCH.mlsNumber}`);
  });

  it('shows an answer as it arrives', async () => {
    const tour = await openTour();
    tour.stops = buildStops({ showingStatus: 'confirmed' });

    await emitLiveEvent({ topic: 'tour', id: tour.id });

    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  it('cannot be changed once it is over', async () => {
    await openTour({ allowedActions: ['delete'] });

    expect(
      screen.queryByRole('button', { name: /Optimize|Add|Reorder|Buyer/ }),
    ).not.toBeOnTheScreen();
  });

  it('is deleted after a question', async () => {
    addTour();
    await renderApp({ url: '/tours' });
    await pressButton(/Tour for Jordan Lee/);

    await pressButton('Delete tour');
    await pressButton('Delete');

    expect(await screen.findByText('No tours planned')).toBeOnTheScreen();
  });

  it('says when it does not exist', async () => {
    await renderApp({ url: '/tour/missing' });

    expect(await screen.findByText('Tour not found')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('opens a stop from its pin', async () => {
    await openTour();

    await pressButton('2. 207 Huron Ave');

    expect(await screen.findByRole('heading', { name: 'Stop 2 of 2' })).toBeOnTheScreen();
  });

  it.each(['2. 207 Huron Ave', 'Next stop'])(
    'selects a stop on the full map with %s',
    async (name) => {
      await openTour();
      await pressButton('Open the full map');
      await screen.findByText('Stop 1 of 2');

      await pressButton(name);

      await expectStopOrder(HURON);
    },
  );
});

describe('on the day', () => {
  function openTodaysTour(firstShowing: Partial<Showing> = {}) {
    setCurrentTime('2027-06-16T13:55:00Z');
    return openTour({
      allowedActions: ['edit', 'reportLate', 'delete'],
      stops: buildStops(
        {
          showingId: addShowing({ listing: LARCH, ...firstShowing }).id,
          showingStatus: 'confirmed',
        },
        { showingId: addShowing({ listing: HURON }).id, showingStatus: 'confirmed' },
      ),
    });
  }

  it('opens directions to the next stop', async () => {
    await openTodaysTour();

    await pressButton('Directions');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('9%20Larch%20Rd'));
  });

  it('skips a finished stop', async () => {
    await openTodaysTour({ finishedAt: FIRST_START });

    expect(
      await screen.findByRole('button', { name: 'Next stop · 10:40 – 11:10 AM' }),
    ).toBeOnTheScreen();
  });

  it('marks a stop that has had a late notice', async () => {
    await openTodaysTour({ delayMin: 15 });

    expect(await screen.findByText('They expect you 15 min late')).toBeOnTheScreen();
  });

  it('offers Running late only when the server allows it', async () => {
    await openTour({ stops: buildStops({ showingId: addShowing({ listing: LARCH }).id }) });

    expect(screen.queryByRole('button', { name: 'Running late' })).not.toBeOnTheScreen();
  });

  it('previews the chosen delay without reporting it', async () => {
    await openTodaysTour();

    await pressButton('Running late');
    await selectOption('30 min');

    expect(await screen.findByText('From 10:40 AM to 11:10 AM')).toBeOnTheScreen();
    expect(getRequests('post', '/tours/{id}/late')).toEqual([]);
  });

  it.each([
    ['lateNotice', "Stays at 10:00 AM. They'll expect you at 10:40 AM."],
    ['unaffected', 'Stays at 10:00 AM'],
  ] as const)('explains the effect %s', async (effect, expectedText) => {
    overrideRoute('post', '/tours/{id}/late-preview', () => ({
      items: [
        {
          listing: LARCH,
          showingId: 'first',
          effect,
          start: FIRST_START,
          expectedStart: SECOND_START,
          delayMin: 40,
        },
      ],
    }));
    await openTodaysTour();

    await pressButton('Running late');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('cannot report a delay before its preview is displayed', async () => {
    await openTodaysTour();
    await pressButton('Running late');
    await screen.findByText('From 10:00 AM to 10:10 AM');
    hangRoute('post', '/tours/{id}/late-preview');

    await selectOption('30 min');

    expect(screen.getByRole('button', { name: /30 min late/ })).toBeDisabled();
  });

  it('handles every stop in one action', async () => {
    await openTodaysTour();
    await pressButton('Running late');
    await selectOption('15 min');

    await pressEnabledButton("Tell everyone I'm 15 min late");

    await screen.findByText('Everyone affected has been told');
    expect(getRequests('post', '/tours/{id}/late')).toMatchObject([{ body: { delayMin: 15 } }]);
  });
});

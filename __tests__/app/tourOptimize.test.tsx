import { screen, waitFor } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import { buildTour } from '@/__tests__/support/api/routes/tours';
import { pressButton } from '@/__tests__/support/renderApp';
import { addShowing } from '@/__tests__/support/showings';
import {
  buildStops,
  expectStopOrder,
  FIRST_START,
  HURON,
  LARCH,
  openTour,
  pressEnabledButton,
  SECOND_START,
  waitForTourUpdate,
} from '@/__tests__/support/tourFixtures';
import type { StopRequestResult, TourPlan } from '@/lib/api/schema';

function overridePlan(overrides: Partial<TourPlan>) {
  overrideRoute('post', '/tours/optimize', () => ({
    stops: buildStops(),
    totalDriveMin: 20,
    originalDriveMin: 20,
    ...overrides,
  }));
}

describe('Optimize', () => {
  it('shows progress while loading', async () => {
    hangRoute('post', '/tours/optimize');
    await openTour();

    await pressButton('Optimize');

    expect(
      await screen.findByRole('progressbar', { name: 'Finding the best route' }),
    ).toBeOnTheScreen();
  });

  it('reorders the stops and shows the minutes saved', async () => {
    await openTour();

    await pressButton('Optimize');

    expect(await screen.findByText('14 min saved')).toBeOnTheScreen();
    await expectStopOrder(HURON, LARCH);
  });

  it('saves nothing', async () => {
    await openTour();

    await pressButton('Optimize');

    expect(await screen.findByText('Unsaved changes')).toBeOnTheScreen();
    expect(getRequests('put', '/tours/{id}')).toEqual([]);
  });

  it('shows the requested times that would move', async () => {
    const showing = addShowing({ listing: LARCH, status: 'requested', start: FIRST_START });
    await openTour({ stops: buildStops({ showingId: showing.id }) });

    await pressButton('Optimize');

    expect(await screen.findByText('Would move from 10:00 AM')).toBeOnTheScreen();
  });

  it('leaves a tour unchanged if it already has the best order', async () => {
    overridePlan({});
    await openTour();

    await pressButton('Optimize');

    expect(await screen.findByText('Best order')).toBeOnTheScreen();
    expect(screen.queryByText('Unsaved changes')).not.toBeOnTheScreen();
  });

  it('hides the minutes saved after another change', async () => {
    await openTour();
    await pressButton('Optimize');
    await screen.findByText('14 min saved');

    await pressButton('Reorder');
    await pressButton('Move 9 Larch Rd earlier');

    expect(screen.queryByText('14 min saved')).not.toBeOnTheScreen();
  });

  it('keeps a change that was made while it was loading', async () => {
    const resumeRoute = hangRoute('post', '/tours/optimize');
    await openTour();
    await pressButton('Optimize');
    await pressButton('9 Larch Rd');
    await pressButton('Remove from tour');

    resumeRoute();

    await screen.findByText('Unsaved changes');
    await expectStopOrder(HURON);
  });

  it('can be tried again after a failure', async () => {
    const restoreRoute = failRoute('post', '/tours/optimize');
    await openTour();
    await pressButton('Optimize');
    await screen.findByRole('button', { name: 'Try again' });
    restoreRoute();

    await pressButton('Try again');

    await expectStopOrder(HURON, LARCH);
  });
});

describe('alternative order', () => {
  const alternative = {
    stops: buildStops({ listing: HURON }, { listing: LARCH }),
    totalDriveMin: 24,
  };
  const lateStops = buildStops({}, { conflict: { reason: 'late', lateMin: 5 } });

  it('is offered when it has no conflict', async () => {
    overridePlan({ stops: lateStops, alternative });
    await openTour();

    await pressButton('Optimize');

    expect(
      await screen.findByText(/everywhere on time, with 4 more minutes of driving/),
    ).toBeOnTheScreen();
  });

  it('is offered when it finishes earlier', async () => {
    overridePlan({ stops: buildStops({}, { start: '2027-06-16T18:00:00Z' }), alternative });
    await openTour();

    await pressButton('Optimize');

    expect(await screen.findByText(/Another order is done by 11:10 AM/)).toBeOnTheScreen();
  });

  it('is applied with one tap', async () => {
    overridePlan({ stops: lateStops, alternative });
    await openTour();
    await pressButton('Optimize');

    await pressButton('Use it');

    await expectStopOrder(HURON, LARCH);
    expect(screen.queryByRole('button', { name: 'Use it' })).not.toBeOnTheScreen();
  });
});

describe('Request all', () => {
  function overrideRequestResults(results: StopRequestResult[]) {
    overrideRoute('post', '/tours/{id}/request', ({ path }) => ({
      tour: buildTour({ id: path.id, stops: buildStops() }),
      results,
    }));
  }

  const failedResult: StopRequestResult = {
    mlsNumber: HURON.mlsNumber,
    outcome: 'failed',
    error: { code: 'slot_full', message: 'That time has been taken.' },
  };

  it('saves the displayed times first', async () => {
    await openTour();
    await pressButton('Optimize');
    await screen.findByText('14 min saved');

    await pressEnabledButton('Request all');

    await screen.findByText('Requests sent');
    expect((await waitForTourUpdate())?.stops).toMatchObject([
      { mlsNumber: HURON.mlsNumber, start: FIRST_START },
      { mlsNumber: LARCH.mlsNumber, start: SECOND_START },
    ]);
  });

  it('requests nothing if the save fails', async () => {
    failRoute('put', '/tours/{id}');
    await openTour();
    await pressButton('Optimize');
    await screen.findByText('14 min saved');

    await pressEnabledButton('Request all');

    await screen.findByRole('button', { name: 'Try again' });
    expect(getRequests('post', '/tours/{id}/request')).toEqual([]);
  });

  it('is disabled until the times of the last change are displayed', async () => {
    await openTour();
    await pressButton('Optimize');
    await screen.findByText('14 min saved');
    hangRoute('post', '/tours/optimize');

    await pressButton('Reorder');
    await pressButton('Move 9 Larch Rd earlier');

    expect(screen.getByRole('button', { name: 'Request all' })).toBeDisabled();
  });

  it('is disabled with the reason when the times are refused', async () => {
    const message = 'That date has passed. Choose today or a later date.';
    failRoute('post', '/tours/optimize', 'invalid_input', { message });
    await openTour();

    await pressButton('Reorder');
    await pressButton('Move 9 Larch Rd later');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Request all' })).toBeDisabled();
  });

  it('shows the result of each stop', async () => {
    overrideRequestResults([{ mlsNumber: LARCH.mlsNumber, outcome: 'confirmed' }, failedResult]);
    await openTour();

    await pressButton('Request all');

    expect(await screen.findByLabelText("1 stop wasn't requested")).toHaveTextContent(
      /9 Larch Rd.*Confirmed.*207 Huron Ave.*Not sent.*That time has been taken/,
    );
  });

  it('offers new times after a refused stop', async () => {
    overrideRequestResults([failedResult]);
    await openTour();
    await pressButton('Request all');

    await pressButton('Find new times');

    await expectStopOrder(HURON, LARCH);
  });

  it('is disabled once every stop is requested', async () => {
    await openTour();

    await pressButton('Request all');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'All requested' })).toBeDisabled();
  });

  it('asks for the notification permission', async () => {
    await openTour();

    await pressButton('Request all');

    await waitFor(() => expect(device.notificationPermission).toBe('granted'));
  });
});

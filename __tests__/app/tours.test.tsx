import { screen, userEvent } from '@testing-library/react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { buildTourStop } from '@/__tests__/support/api/routes/tours';
import {
  goOffline,
  goOnline,
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import {
  addTour,
  buildStops,
  CLARK,
  expectStopOrder,
  HURON,
  LARCH,
  openTour,
} from '@/__tests__/support/tourFixtures';

describe('Tours tab', () => {
  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/tours');
    await renderApp({ url: '/tours' });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers to plan a tour when there is none', async () => {
    await renderApp({ url: '/tours' });

    await pressButton('Plan a tour');

    expect(await screen.findByRole('heading', { name: 'New tour' })).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    addTour();
    const restoreRoute = failRoute('get', '/tours');
    await renderApp({ url: '/tours' });
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    restoreRoute();

    await userEvent.press(retryButton);

    expect(await screen.findByText('Tour for Jordan Lee')).toBeOnTheScreen();
  });

  it('summarizes a tour under its day', async () => {
    addTour({ stops: buildStops({ showingStatus: 'confirmed' }) });
    await renderApp({ url: '/tours' });

    expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Tour for Jordan Lee/ })).toHaveTextContent(
      /9:50 – 11:10 AM.*2 stops · 20 min driving.*1 not requested.*1 confirmed/,
    );
  });

  it('says when every stop is confirmed', async () => {
    addTour({ stops: buildStops({ showingStatus: 'confirmed' }, { showingStatus: 'confirmed' }) });
    await renderApp({ url: '/tours' });

    expect(await screen.findByText('All confirmed')).toBeOnTheScreen();
  });

  it('counts conflicts and dropped stops as needing attention', async () => {
    addTour({
      stops: buildStops({ conflict: { reason: 'slot_full' } }),
      droppedStops: [buildTourStop({ listing: CLARK, showingStatus: 'declined' })],
    });
    await renderApp({ url: '/tours' });

    expect(await screen.findByText('2 need attention')).toBeOnTheScreen();
  });

  it('lists past tours separately', async () => {
    addTour();
    addTour({ buyerName: 'Ben Okafor', departure: '2027-06-10T14:00:00Z' });
    await renderApp({ url: '/tours' });

    await selectOption('Past');

    expect(await screen.findByText('Tour for Ben Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Tour for Jordan Lee')).not.toBeOnTheScreen();
  });

  it('opens a tour', async () => {
    const tour = addTour();
    await renderApp({ url: '/tours' });

    await pressButton(/Tour for Jordan Lee/);

    await waitForPathname(`/tour/${tour.id}`);
  });
});

describe('offline', () => {
  it('opens an upcoming tour after a restart, although it was never opened before', async () => {
    const tour = addTour();
    await renderApp();
    await waitUntilStored(`"detail","${tour.id}"`);
    await goOffline();

    await restartApp({ url: `/tour/${tour.id}` });

    expect(await screen.findByText('10:40 – 11:10 AM')).toBeOnTheScreen();
  });

  it.each(['Optimize', 'Request all', 'Add stops', 'Delete tour'])('disables %s', async (name) => {
    await openTour();

    await goOffline();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('does not credit the saved tour with the minutes of an unsaved Optimize', async () => {
    await openTour();
    await pressButton('Optimize');
    await screen.findByText('14 min saved');

    await goOffline();

    expect(screen.queryByText('14 min saved')).not.toBeOnTheScreen();
  });

  it('shows the saved tour, and its unsaved changes again once online', async () => {
    await openTour();
    await pressButton('Optimize');
    await expectStopOrder(HURON, LARCH);

    await goOffline();
    await expectStopOrder(LARCH, HURON);

    await goOnline();
    await expectStopOrder(HURON, LARCH);
  });
});

import { screen, waitFor } from '@testing-library/react-native';

import { getRequests, overrideRoute } from '@/__tests__/support/api/router';
import { setCurrentTime } from '@/__tests__/support/clock';
import { pressButton, waitForPathname } from '@/__tests__/support/renderApp';
import { addShowing } from '@/__tests__/support/showings';
import { buildStops, HURON, LARCH, openTour } from '@/__tests__/support/tourFixtures';

it('finishes the current stop from the tour', async () => {
  setCurrentTime('2027-06-16T14:20:00Z');
  const { id } = addShowing({ listing: LARCH, allowedActions: ['finish'] });
  await openTour({
    allowedActions: ['reportLate'],
    stops: buildStops({ showingId: id, showingStatus: 'confirmed' }),
  });

  await pressButton('Finished');

  await waitFor(() =>
    expect(getRequests('post', '/showings/{id}/finish')).toMatchObject([{ path: { id } }]),
  );
});

describe('a completed stop', () => {
  async function openCompletedStop() {
    const { id } = addShowing({
      listing: LARCH,
      status: 'completed',
      allowedActions: ['giveFeedback'],
    });
    await openTour({ stops: buildStops({ showingId: id, showingStatus: 'completed' }) });
    await pressButton('9 Larch Rd');
    await screen.findByRole('heading', { name: 'Stop 1 of 2' });
    return id;
  }

  it('opens its feedback form', async () => {
    const showingId = await openCompletedStop();

    await pressButton('Give feedback');

    await waitForPathname(`/showing/${showingId}/feedback`);
  });

  it('does not suggest changing its time', async () => {
    await openCompletedStop();

    expect(screen.queryByText(/Open the showing to change it/)).not.toBeOnTheScreen();
  });
});

it('omits unchanged stops from the result of Request all', async () => {
  const tour = await openTour();
  overrideRoute('post', '/tours/{id}/request', () => ({
    tour,
    results: [
      { mlsNumber: LARCH.mlsNumber, outcome: 'unchanged' as const },
      { mlsNumber: HURON.mlsNumber, outcome: 'requested' as const },
    ],
  }));

  await pressButton('Request all');

  await screen.findByText('Requests sent');
  expect(screen.getByText('Requested')).toBeOnTheScreen();
  expect(screen.queryByText('No change')).not.toBeOnTheScreen();
});

import { screen, waitFor } from '@testing-library/react-native';

import { getRequests } from '@/__tests__/support/api/router';
import { listings } from '@/__tests__/support/api/routes/listings';
import { buildListing } from '@/__tests__/support/builders';
import { pressButton } from '@/__tests__/support/renderApp';
import { renderShowing } from '@/__tests__/support/showings';

describe('Request another time', () => {
  beforeEach(async () => {
    listings.push(buildListing());
    await renderShowing({
      status: 'declined',
      start: '2027-06-19T14:00:00Z',
      durationMin: 45,
      buyerClientId: 'ava',
      buyerName: 'Ava Lin',
    });
    await pressButton('Request another time');
  });

  it('keeps the buyer', async () => {
    expect(
      await screen.findByRole('button', { name: 'Buyer (optional), Ava Lin' }),
    ).toBeOnTheScreen();
  });

  it('loads the slots of the same day and length', async () => {
    await waitFor(() =>
      expect(getRequests('get', '/listings/{mls}/slots')[0]?.query).toMatchObject({
        date: '2027-06-19',
        durationMin: '45',
      }),
    );
  });
});

import { screen } from '@testing-library/react-native';

import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { showings } from '@/__tests__/support/api/routes/showings';
import { buildShowing } from '@/__tests__/support/builders';
import { MANAGE_URL, renderManage } from '@/__tests__/support/manage';
import { fillField, pressButton, waitForPathname } from '@/__tests__/support/renderApp';

const TEXT = 'Offers are due Monday at noon.';

async function sendUpdate() {
  await renderManage();
  await pressButton('Send an update');
  await fillField('Your update', TEXT);
  await pressButton('Send update');
}

it('says how many agents received the update', async () => {
  showings.push(buildShowing(), buildShowing());

  await sendUpdate();

  expect(await screen.findByText('Sent to 2 agents')).toBeOnTheScreen();
  expect(getRequests('post', '/listings/{mls}/updates')).toMatchObject([{ body: { text: TEXT } }]);
});

it('keeps the text if nobody received it', async () => {
  await sendUpdate();

  expect(await screen.findByText(/nobody got this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your update')).toHaveDisplayValue(TEXT);
});

it('retries with the same idempotency key', async () => {
  showings.push(buildShowing());
  const restoreRoute = failRoute('post', '/listings/{mls}/updates');
  await sendUpdate();
  await screen.findByRole('button', { name: 'Try again' });
  restoreRoute();

  await pressButton('Try again');

  await waitForPathname(MANAGE_URL);
  const requests = getRequests('post', '/listings/{mls}/updates');
  const [firstKey, secondKey] = requests.map(({ headers }) => headers['idempotency-key']);
  expect(firstKey).toBeDefined();
  expect(secondKey).toBe(firstKey);
});

import { screen } from '@testing-library/react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { listings } from '@/__tests__/support/api/routes/listings';
import {
  buildListingSettings,
  listingSettings,
} from '@/__tests__/support/api/routes/listingSettings';
import { buildListing } from '@/__tests__/support/builders';
import { buildFieldError, renderManage } from '@/__tests__/support/manage';
import { fillField, pressButton } from '@/__tests__/support/renderApp';

async function selectSource() {
  const mlsNumber = '73210311';
  listings.push(buildListing({ mlsNumber, address: '42 Lakeview Ave', isListingAgent: true }));
  listingSettings.push(buildListingSettings({ mlsNumber, minNoticeMin: 1440 }));
  await renderManage();
  await pressButton('Copy rules');
  await pressButton(/42 Lakeview Ave/);
}

it('does not offer the listing itself', async () => {
  await renderManage();

  await pressButton('Copy rules');

  expect(await screen.findByText('No other listings')).toBeOnTheScreen();
});

it('previews the rules of the source', async () => {
  await selectSource();

  expect(await screen.findByLabelText('Minimum notice: 24 hours')).toBeOnTheScreen();
});

it('shows the copied rules in the overview', async () => {
  await selectSource();

  await pressButton('Use these rules');

  expect(await screen.findByRole('button', { name: 'Minimum notice, 24 hours' })).toBeOnTheScreen();
});

it('returns to the copy after adding the contact that it needs', async () => {
  failRoute(
    'post',
    '/listings/{mls}/settings/copy',
    'invalid_input',
    buildFieldError('approvalMode', 'Add a contact first.'),
  );
  await selectSource();
  await pressButton('Use these rules');
  await pressButton('Add one');
  await fillField('Name', 'Olivia Park');

  await pressButton('Turn on occupant approval');

  expect(await screen.findByRole('button', { name: 'Use these rules' })).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { listingSettings } from '@/__tests__/support/api/routes/listingSettings';
import {
  buildFieldError,
  MANAGE_URL,
  renderManage,
  waitForSettingsChange,
} from '@/__tests__/support/manage';
import {
  dumpAsyncStorage,
  fillField,
  pressButton,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import { listings } from '@/__tests__/support/api/routes/listings';
import { buildListing } from '@/__tests__/support/builders';

async function editAccessNotes(text: string) {
  await renderManage();
  await pressButton('Access notes, Shown once confirmed');
  await fillField('Access notes', text);
}

it('saves the showing instructions', async () => {
  await renderManage();
  await pressButton(/^Showing instructions/);
  await fillField('Showing instructions', 'Park in the driveway.');

  await pressButton('Save');

  expect(await waitForSettingsChange()).toEqual({ showingInstructions: 'Park in the driveway.' });
});

it('saves the access notes', async () => {
  await editAccessNotes('Alarm 7734');

  await pressButton('Save');

  expect(await waitForSettingsChange()).toEqual({ accessNotes: 'Alarm 7734' });
});

it('returns to the overview after saving', async () => {
  await editAccessNotes('Alarm 7734');

  await pressButton('Save');

  await waitForPathname(MANAGE_URL);
});

it('never writes access notes to AsyncStorage', async () => {
  await editAccessNotes('Alarm 7734');
  // Saving refetches the listing, so this text marks a cache write that follows the save.
  listings[0] = buildListing({ description: 'Refetched listing' });

  await pressButton('Save');
  await waitUntilStored('Refetched listing');

  expect(await dumpAsyncStorage()).not.toMatch(/Lockbox|Alarm/);
});

it('keeps refused text beside its error', async () => {
  const text = 'a'.repeat(501);
  const message = 'Use at most 500 characters.';
  failRoute(
    'patch',
    '/listings/{mls}/settings',
    'invalid_input',
    buildFieldError('accessNotes', message),
  );
  await editAccessNotes(text);

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('Access notes')).toHaveDisplayValue(text);
});

it('retries a failed save', async () => {
  const restoreRoute = failRoute('patch', '/listings/{mls}/settings');
  await editAccessNotes('Alarm 7734');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Try again' });
  restoreRoute();

  await pressButton('Try again');

  await waitForPathname(MANAGE_URL);
  expect(listingSettings).toMatchObject([{ accessNotes: 'Alarm 7734' }]);
});

it('asks before discarding an edit', async () => {
  await editAccessNotes('Alarm 7734');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

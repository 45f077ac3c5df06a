import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import { failRoute } from '@/__tests__/support/api/router';
import { calendarLinks } from '@/__tests__/support/api/routes/profile';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildUser } from '@/__tests__/support/builders';
import {
  dumpAsyncStorage,
  goOffline,
  pressButton,
  renderApp,
  waitUntilStored,
} from '@/__tests__/support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const FEED_URL = 'https://keyhour.example.com/calendar/secret';
const url = '/profile/calendar';

async function renderExistingLink(user = buildUser()) {
  calendarLinks.push({ url: FEED_URL });
  await renderApp({ url, user });
  await screen.findByText(FEED_URL);
}

it('creates a link', async () => {
  await renderApp({ url });

  await pressButton('Create my link');

  expect(await screen.findByText(/^https:.*\/calendar\//)).toBeOnTheScreen();
});

it('does not offer a new link when loading fails, because it would revoke the current one', async () => {
  failRoute('get', '/me/calendar-link');
  await renderApp({ url });
  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.queryByRole('button', { name: 'Create my link' })).not.toBeOnTheScreen();
});

it("subscribes through the platform's calendar", async () => {
  await renderExistingLink();

  await pressButton('Subscribe');

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'webcal://keyhour.example.com/calendar/secret',
      android:
        'https://calendar.google.com/calendar/render?cid=webcal%3A%2F%2Fkeyhour.example.com%2Fcalendar%2Fsecret',
    }),
  );
});

it('copies the link', async () => {
  await renderExistingLink();

  await pressButton('Copy link');

  expect(setStringAsync).toHaveBeenCalledWith(FEED_URL);
});

it('replaces the link after a confirmation', async () => {
  await renderExistingLink();

  await pressButton('Replace link');
  await pressButton('Replace');

  await waitFor(() => expect(screen.getByText(/^https:/)).not.toHaveTextContent(FEED_URL));
});

it('turns the link off after a confirmation', async () => {
  await renderExistingLink();

  await pressButton('Turn off link');
  await pressButton('Turn off');

  expect(await screen.findByRole('button', { name: 'Create my link' })).toBeOnTheScreen();
});

it.each(['Replace link', 'Turn off link'])('disables "%s" offline', async (name) => {
  await renderExistingLink();

  await goOffline();

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

it('keeps the link out of AsyncStorage', async () => {
  const user = buildUser();
  await renderExistingLink(user);

  user.officeName = 'Changed after the link loaded';
  await emitLiveEvent({ topic: 'profile' });
  await waitUntilStored(user.officeName);

  expect(await dumpAsyncStorage()).not.toContain(FEED_URL);
});

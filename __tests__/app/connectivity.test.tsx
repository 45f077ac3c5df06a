import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { failRoute, getRequests, overrideRoute } from '@/__tests__/support/api/router';
import {
  closeEventConnections,
  emitLiveEvent,
  setServerReachable,
  waitForSubscriber,
} from '@/__tests__/support/api/server';
import { sessions } from '@/__tests__/support/api/sessions';
import { EXAMPLE, EXAMPLE_ADDRESS, serveExample } from '@/__tests__/support/exampleRoutes';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';

beforeEach(async () => {
  serveExample();
  await renderApp(EXAMPLE);
  await screen.findByText(EXAMPLE_ADDRESS);
});

describe('offline', () => {
  it('shows the banner when the server is unreachable', async () => {
    setServerReachable(false);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('shows the banner when the phone has no network', () => {
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall!;

    act(() => listener({ isConnected: false } as NetInfoState));

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('disables write controls only', async () => {
    await goOffline();

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Back' })).toBeEnabled();
  });

  it('clears by itself when the server is back', async () => {
    await goOffline();

    setServerReachable(true);

    await waitFor(() => expect(screen.queryByText("You're offline")).not.toBeOnTheScreen());
  });

  it('shows cached data after a restart', async () => {
    await waitUntilStored(EXAMPLE_ADDRESS);
    setServerReachable(false);

    await restartApp(EXAMPLE);

    await screen.findByText("You're offline");
    expect(screen.getByText(EXAMPLE_ADDRESS)).toBeOnTheScreen();
  });

  it('says so if the content was never cached', async () => {
    setServerReachable(false);

    await restartApp({ ...EXAMPLE, url: '/example/99' });

    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
  });

  it('discards a corrupt cache, and keeps the session and the draft', async () => {
    await fillField('Draft', 'Loved the kitchen');
    await waitUntilStored(EXAMPLE_ADDRESS);
    const cacheKey = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith(':queries'))!;
    setServerReachable(false);

    await restartApp({
      ...EXAMPLE,
      beforeLaunch: () => AsyncStorage.setItem(cacheKey, '{"clientState":'),
    });

    expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
    expect(screen.getByLabelText('Draft')).toHaveDisplayValue('Loved the kitchen');
  });
});

describe('the idempotency key', () => {
  async function sendAgainAndGetKeys() {
    await pressButton('Send');
    await waitFor(() => expect(getRequests('post', '/listings/{mls}/updates')).toHaveLength(2));
    return getRequests('post', '/listings/{mls}/updates').map(
      ({ headers }) => headers['idempotency-key'],
    );
  }

  it('is reused after an unknown outcome', async () => {
    failRoute('post', '/listings/{mls}/updates', 'unavailable');
    await pressButton('Send');
    await screen.findByText(/busy right now/);

    const [firstKey, secondKey] = await sendAgainAndGetKeys();

    expect(secondKey).toEqual(expect.any(String));
    expect(secondKey).toBe(firstKey);
  });

  it('changes after a success', async () => {
    await pressButton('Send');
    await screen.findByText('Sent');

    const [firstKey, secondKey] = await sendAgainAndGetKeys();

    expect(secondKey).not.toBe(firstKey);
  });
});

describe('live updates', () => {
  it('authenticates with the first message', async () => {
    expect(await waitForSubscriber()).toEqual({ token: sessions[0]?.token });
  });

  it('refetches the data that an event names', async () => {
    serveExample('2 Changed St');

    await emitLiveEvent({ topic: 'listing', id: '73210458' });

    expect(await screen.findByText('2 Changed St')).toBeOnTheScreen();
  });

  it('reconnects after a gap and refetches', async () => {
    await closeEventConnections(1001);
    serveExample('2 Changed St');

    await emitLiveEvent({ topic: 'ready' });

    expect(await screen.findByText('2 Changed St')).toBeOnTheScreen();
  });

  it('replaces the connection on returning to the foreground', async () => {
    const firstCredentials = await waitForSubscriber();

    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      act(() => listener('background'));
      act(() => listener('active'));
    }

    await waitFor(async () => expect(await waitForSubscriber()).not.toBe(firstCredentials));
  });

  it('returns to Sign in when the session is revoked', async () => {
    await closeEventConnections(4401);

    await waitForPathname('/sign-in');
  });

  it('applies a changed role to the route guards', async () => {
    overrideRoute('get', '/me', ({ user }) => ({ ...user, role: 'client' as const }));

    await emitLiveEvent({ topic: 'profile' });

    await waitForPathname('/portal');
  });
});

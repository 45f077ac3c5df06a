import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { accounts } from '@/__tests__/support/api/routes/auth';
import { setServerReachable } from '@/__tests__/support/api/server';
import { createSession, revokeSessions, sessions } from '@/__tests__/support/api/sessions';
import { buildUser } from '@/__tests__/support/builders';
import { EXAMPLE, EXAMPLE_ADDRESS, serveExample } from '@/__tests__/support/exampleRoutes';
import {
  dumpAsyncStorage,
  fillField,
  goOffline,
  goOnline,
  pressButton,
  renderApp,
  restartApp,
  waitForPathname,
  waitUntilStored,
} from '@/__tests__/support/renderApp';
import { apiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/schema';
import { startActing, startSession, stopActing, useSessionStore } from '@/lib/stores/session';

const user = buildUser();
const otherUser = buildUser({ name: 'Tom Becker', email: 'tom@example.com' });

beforeEach(() => serveExample());

async function signIn(account: User) {
  accounts.push({ user: account, password: 'password' });
  await fillField('Email', account.email);
  await fillField('Password', 'password');
  await pressButton('Sign in');
}

describe('a deep link', () => {
  it('opens from a cold start, with the tabs behind it', async () => {
    await renderApp(EXAMPLE);

    await pressButton('Back');

    await waitForPathname('/showings');
  });

  it('opens after signing in', async () => {
    await renderApp({ ...EXAMPLE, user: null });

    await signIn(user);

    await waitForPathname(EXAMPLE.url);
    expect(router.canGoBack()).toBe(true);
  });

  it('opens after signing in if it arrives at Sign in', async () => {
    await renderApp({ routes: EXAMPLE.routes, user: null });
    await waitForPathname('/sign-in');

    await act(async () => router.navigate(EXAMPLE.url));
    await signIn(user);

    await waitForPathname(EXAMPLE.url);
  });

  it('says so if it matches no screen', async () => {
    await renderApp({ url: '/no/such/screen' });

    expect(await screen.findByText("We couldn't find that")).toBeOnTheScreen();
  });

  it.each([
    ['client', '/portal'],
    ['operator', '/operator'],
  ] as const)("to an agent's screen takes the role %s to %s", async (role, expectedPathname) => {
    await renderApp({ ...EXAMPLE, user: buildUser({ role }) });

    await waitForPathname(expectedPathname);
  });
});

describe('a 401 in the middle of a form', () => {
  beforeEach(async () => {
    await renderApp({ ...EXAMPLE, user });
    await fillField('Draft', 'Loved the kitchen');
    await waitUntilStored(EXAMPLE_ADDRESS);
    failRoute('post', '/listings/{mls}/updates', 'unauthenticated');
    await pressButton('Send');
  });

  it('returns to Sign in with the reason', async () => {
    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('erases the cached data', async () => {
    await waitFor(async () => expect(await dumpAsyncStorage()).not.toContain(EXAMPLE_ADDRESS));
  });

  it.each([
    ['keeps the draft for the same user', user, 'Loved the kitchen'],
    ['hides the draft from another user', otherUser, ''],
  ])('%s', async (_, account, expectedDraft) => {
    await signIn(account);
    await waitForPathname('/showings');

    await act(async () => router.navigate(EXAMPLE.url));

    expect(await screen.findByLabelText('Draft')).toHaveProp('value', expectedDraft);
  });
});

it('ignores a late 401 for an earlier session', async () => {
  await renderApp({ user });
  revokeSessions();

  await act(async () => {
    const request = apiClient.get('/me');
    startSession(createSession(otherUser));
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  expect(useSessionStore.getState().session?.user).toEqual(otherUser);
});

it('opens Sign in if the stored session is corrupt', async () => {
  device.secureItems.set('session', '{"token":');

  await renderApp({ user: null });

  await waitForPathname('/sign-in');
});

describe('signing out', () => {
  it('revokes the session on the server', async () => {
    await renderApp(EXAMPLE);

    await pressButton('Sign out');

    await waitForPathname('/sign-in');
    await waitFor(() => expect(sessions).toHaveLength(0));
  });

  describe('while offline', () => {
    beforeEach(async () => {
      await renderApp({ url: '/profile', user });
      await goOffline();
      await pressButton('Sign out');
      await screen.findByText("You'll need a connection to sign in again.");
      await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)!);
      await waitForPathname('/sign-in');
    });

    it('stays signed out after a restart', async () => {
      await restartApp();

      await waitForPathname('/sign-in');
    });

    it('revokes the session when the connection returns', async () => {
      await goOnline();

      await waitFor(() => expect(sessions).toHaveLength(0));
    });

    it("revokes the session at the next start, and not the next user's", async () => {
      await restartApp({
        beforeLaunch: async () => {
          device.secureItems.set('session', JSON.stringify(createSession(otherUser)));
          setServerReachable(true);
        },
      });

      await waitFor(() => expect(sessions.map((session) => session.user)).toEqual([otherUser]));
    });
  });

  it('leaves nothing of the account on the phone', async () => {
    await renderApp({ ...EXAMPLE, user });
    await fillField('Draft', 'Loved the kitchen');
    await pressButton('Store secret');
    await waitUntilStored(EXAMPLE_ADDRESS);

    await pressButton('Sign out');

    await waitFor(() => expect(device.secureItems.size).toBe(0));
    expect(await dumpAsyncStorage()).not.toContain(user.id);
  });
});

describe('an operator who acts for an agent', () => {
  beforeEach(async () => {
    await renderApp({ ...EXAMPLE, actingAgent: user });
    await screen.findByText(EXAMPLE_ADDRESS);
  });

  it("sends the agent's id with the operator's token", () => {
    expect(getRequests('get', '/listings/{mls}')[0]?.headers).toMatchObject({
      authorization: `Bearer ${sessions[0]?.token}`,
      'x-on-behalf-of': user.id,
    });
  });

  it("erases the agent's data on ending", async () => {
    await waitUntilStored(EXAMPLE_ADDRESS);

    await act(async () => stopActing());

    await waitForPathname('/operator');
    expect(await dumpAsyncStorage()).not.toContain(EXAMPLE_ADDRESS);
  });

  it('sees nothing of the previous agent after switching', async () => {
    hangRoute('get', '/listings/{mls}');

    await act(async () => startActing(otherUser, EXAMPLE.url));

    await waitFor(() => expect(getRequests('get', '/listings/{mls}')).toHaveLength(2));
    expect(screen.queryByText(EXAMPLE_ADDRESS)).not.toBeOnTheScreen();
  });
});

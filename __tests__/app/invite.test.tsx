import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { failRoute, getRequests } from '@/__tests__/support/api/router';
import { type InviteRecord, invites } from '@/__tests__/support/api/routes/invites';
import { buildSellerView, sellerViews } from '@/__tests__/support/api/routes/portal';
import { sessions } from '@/__tests__/support/api/sessions';
import { buildUser } from '@/__tests__/support/builders';
import { goOffline, pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';

const url = '/invite/invite-token';
const client = buildUser({ role: 'client', name: 'Helen Park', email: 'helen@example.com' });

let record: InviteRecord;

beforeEach(() => {
  record = {
    token: 'invite-token',
    user: client,
    invite: {
      clientName: client.name,
      kind: 'seller',
      agentName: 'Marcus Chen',
      address: '64 Standish St',
    },
  };
  invites.push(record);
  sellerViews.push(buildSellerView());
});

async function acceptInvite() {
  await pressButton('Open my portal');
  expect(await screen.findByRole('heading', { name: '64 Standish St' })).toBeOnTheScreen();
}

describe('signed out', () => {
  it('shows who sent the invite, without consuming it', async () => {
    await renderApp({ url, user: null });

    expect(await screen.findByText('Welcome, Helen Park')).toBeOnTheScreen();
    expect(screen.getByText('Marcus Chen')).toBeOnTheScreen();
    expect(getRequests('post', '/auth/invite/accept')).toEqual([]);
  });

  it('opens the portal with one tap from a cold start', async () => {
    await renderApp({ url, user: null });

    await acceptInvite();
  });

  it('retries a failed acceptance', async () => {
    const restoreRoute = failRoute('post', '/auth/invite/accept');
    await renderApp({ url, user: null });
    await pressButton('Open my portal');
    await screen.findByRole('alert');
    restoreRoute();

    await pressButton('Try again');

    await waitForPathname('/portal');
  });

  it('cannot be accepted offline', async () => {
    await renderApp({ url, user: null });
    await screen.findByText('Welcome, Helen Park');

    await goOffline();

    expect(screen.getByRole('button', { name: 'Open my portal' })).toBeDisabled();
  });
});

describe('signed in as someone else', () => {
  it('warns that the current account will be replaced', async () => {
    await renderApp({ url });

    expect(
      await screen.findByText(/You're signed in as priya@example\.com.*Helen Park/),
    ).toBeOnTheScreen();
  });

  it('revokes the previous session', async () => {
    await renderApp({ url });

    await acceptInvite();

    await waitFor(() => expect(sessions.map(({ user }) => user)).toEqual([client]));
  });

  it.each(['internal', 'unauthenticated'] as const)(
    'opens the portal when revoking the previous session fails with %s',
    async (code) => {
      failRoute('post', '/auth/logout', code);
      await renderApp({ url });

      await acceptInvite();
    },
  );

  it.each(['agent', 'client'] as const)(
    'leaves no screen of the previous %s to go back to',
    async (role) => {
      await renderApp({ user: buildUser({ role }) });
      await waitForPathname(role === 'agent' ? '/showings' : '/portal');
      act(() => router.navigate(url));

      await acceptInvite();

      expect(router.canGoBack()).toBe(false);
    },
  );

  it('keeps the current account on "Not now"', async () => {
    await renderApp({ url });

    await pressButton('Not now');

    await waitForPathname('/showings');
  });
});

describe('an unusable invite', () => {
  it.each([
    ['token_used', /Sign in with your email, and we'll send you a code/],
    ['token_expired', /^Ask your agent to send a new one/],
    ['token_voided', /Look for a newer email/],
  ] as const)('says what to do after %s', async (failureCode, expectedMessage) => {
    record.failureCode = failureCode;
    await renderApp({ url, user: null });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says what to do with an unknown link', async () => {
    await renderApp({ url: '/invite/unknown', user: null });

    expect(await screen.findByText(/Open the link straight from your email/)).toBeOnTheScreen();
  });

  it('is reported when it was revoked after the screen opened', async () => {
    failRoute('post', '/auth/invite/accept', 'token_voided');
    await renderApp({ url });

    await pressButton('Open my portal');

    expect(await screen.findByText('You need a newer invite')).toBeOnTheScreen();
    expect(getRequests('post', '/auth/logout')).toEqual([]);
  });

  it.each([
    ['Sign in', '/sign-in', null],
    ['Continue to Keyhour', '/portal', client],
  ])('leads from "%s" to %s', async (buttonName, expectedPathname, user) => {
    record.failureCode = 'token_used';
    await renderApp({ url, user });

    await pressButton(buttonName);

    await waitForPathname(expectedPathname);
  });
});

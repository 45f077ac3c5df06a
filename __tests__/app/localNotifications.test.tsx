import { act, screen, waitFor } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { getRequests, overrideRoute } from '@/__tests__/support/api/router';
import { buildInboxEntry, inboxEntries } from '@/__tests__/support/api/routes/inbox';
import { listings } from '@/__tests__/support/api/routes/listings';
import { openSlots } from '@/__tests__/support/api/routes/slots';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildListing, buildShowing, buildUser } from '@/__tests__/support/builders';
import {
  pressButton,
  renderApp,
  restartApp,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { LiveEvent } from '@/lib/api/schema';
import { endSession } from '@/lib/stores/session';

const CONTENT = { title: 'Showing confirmed', body: '64 Standish St' };

function emitPush(overrides: Partial<LiveEvent> = {}) {
  return emitLiveEvent({ topic: 'push', ...CONTENT, ...overrides });
}

function getRegisteredTokens() {
  return getRequests('put', '/me/push-token').map(({ body }) => body.token);
}

describe('with permission', () => {
  async function renderRegisteredApp(url = '/inbox') {
    device.notificationPermission = 'granted';
    await renderApp({ url });
    await waitFor(() => expect(getRegisteredTokens()).toHaveLength(1));
  }

  it.each<[Partial<LiveEvent>, string]>([
    [{ kind: 'confirmed', id: 's1' }, '/showing/s1'],
    [{ kind: 'message', id: 's1' }, '/showing/s1/messages'],
    [{ kind: 'feedbackRequested', id: 's1' }, '/showing/s1/feedback'],
    [{ kind: 'listingUpdate' }, '/inbox'],
  ])('the push %j shows a notification for %s', async (event, href) => {
    await renderRegisteredApp();

    await emitPush(event);

    await waitFor(() => expect(device.shownNotifications).toEqual([{ ...CONTENT, href }]));
  });

  it('a message is announced only if its thread is not on screen', async () => {
    await renderRegisteredApp('/showing/s1/messages');

    await emitPush({ kind: 'message', id: 's1' });
    await emitPush({ kind: 'message', id: 's2' });

    await waitFor(() =>
      expect(device.shownNotifications).toMatchObject([{ href: '/showing/s2/messages' }]),
    );
  });

  it('a tapped notification opens its screen', async () => {
    await renderRegisteredApp();

    act(() => device.notificationTapListeners.forEach((listener) => listener('/showing/s1')));

    await waitForPathname('/showing/s1');
  });

  it('signing out removes the shown notifications', async () => {
    await renderRegisteredApp();
    await emitPush();
    await waitFor(() => expect(device.shownNotifications).toHaveLength(1));

    act(endSession);

    expect(device.shownNotifications).toEqual([]);
  });

  it('each launch registers the same installation', async () => {
    await renderRegisteredApp();
    const [token] = getRegisteredTokens();

    await restartApp({ url: '/inbox' });

    await waitFor(() => expect(getRegisteredTokens()).toEqual([token, token]));
  });
});

it('a notification that launches the app opens its screen', async () => {
  device.launchNotificationHref = '/showing/s1/messages';

  await renderApp();

  await waitForPathname('/showing/s1/messages');
});

it('without permission, a push only updates the badge', async () => {
  device.notificationPermission = 'denied';
  await renderApp({ url: '/profile' });
  await screen.findByRole('button', { name: 'Open settings' });

  inboxEntries.push(buildInboxEntry({ isUnread: true }));
  await emitPush();

  expect(await screen.findByLabelText('Inbox, 1 unread')).toBeOnTheScreen();
  expect(device.shownNotifications).toEqual([]);
});

describe('permission prompt', () => {
  async function bookShowing(options: Parameters<typeof renderApp>[0] = {}) {
    const showing = buildShowing();
    listings.push(buildListing({ nextOpening: showing.start }));
    openSlots.push({ start: showing.start });
    overrideRoute('post', '/showings', () => showing);
    await renderApp({ url: '/listing/73210458/request', ...options });
    await selectOption(/^10:00/);
    await pressButton(/^Request Wed/);
    await waitForPathname(`/showing/${showing.id}`);
  }

  it('is not shown at launch', async () => {
    await renderApp({ url: '/inbox' });
    await screen.findByText('Nothing here yet');

    expect(device.notificationPermission).toBe('undetermined');
  });

  it('is shown after the first booking', async () => {
    await bookShowing();

    await waitFor(() => expect(device.notificationPermission).toBe('granted'));
  });

  it('is not repeated after a refusal', async () => {
    device.notificationPermission = 'denied';

    await bookShowing();

    expect(device.notificationPermission).toBe('denied');
  });

  it('is not shown to an agent who disabled push', async () => {
    await bookShowing({ user: buildUser({ notifyPush: false }) });

    expect(device.notificationPermission).toBe('undetermined');
  });

  it('is not shown to an operator', async () => {
    await bookShowing({ actingAgent: buildUser() });

    expect(device.notificationPermission).toBe('undetermined');
  });
});

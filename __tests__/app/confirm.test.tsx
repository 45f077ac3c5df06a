import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { failRoute, hangRoute } from '@/__tests__/support/api/router';
import { confirmationLinks } from '@/__tests__/support/api/routes/confirmations';
import { createSession } from '@/__tests__/support/api/sessions';
import { buildUser } from '@/__tests__/support/builders';
import { goOffline, pressButton, renderApp, waitForPathname } from '@/__tests__/support/renderApp';
import type { ConfirmationLink } from '@/lib/api/schema';
import { startSession, useSessionStore } from '@/lib/stores/session';

const LINK_URL = '/confirm/secret';
const QUESTION = 'Can an agent show your home tomorrow?';
const SHOWING = {
  start: '2027-06-16T18:00:00Z',
  end: '2027-06-16T18:30:00Z',
  timeZone: 'America/New_York',
  address: '42 Lakeview Ave',
  showingAgentName: 'Priya Nair',
  listingAgentPhone: '+16175550177',
};

function addLink(overrides: Partial<ConfirmationLink> = {}) {
  const link: ConfirmationLink = {
    state: 'pending',
    decision: 'pending',
    showing: SHOWING,
    ...overrides,
  };
  confirmationLinks.push({ token: 'secret', link });
  return link;
}

async function renderLink(overrides?: Partial<ConfirmationLink>) {
  const link = addLink(overrides);
  await renderApp({ user: null, url: LINK_URL });
  return link;
}

describe('a pending link', () => {
  it('opens from a cold start without an account', async () => {
    await renderLink();

    expect(await screen.findByRole('heading', { name: QUESTION })).toBeOnTheScreen();
    expect(screen.getByText('2:00 – 2:30 PM')).toBeOnTheScreen();
  });

  it.each([
    ['2027-06-15T18:00:00Z', 'today'],
    ['2027-06-21T18:00:00Z', 'on Monday'],
    ['2027-06-22T18:00:00Z', 'on Jun 22'],
  ])('describes %s as %s', async (start, expectedDay) => {
    await renderLink({ showing: { ...SHOWING, start } });

    expect(
      await screen.findByText(`Can an agent show your home ${expectedDay}?`),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Confirm', 'This showing is confirmed'],
    ['Decline', 'This showing was declined'],
  ])('takes %s in one tap', async (name, expectedTitle) => {
    await renderLink();

    await pressButton(name);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('shows the current state if the showing was cancelled in the meantime', async () => {
    const link = await renderLink();
    await screen.findByText(QUESTION);

    link.state = 'cancelled';
    await pressButton('Confirm');

    expect(await screen.findByText('This showing was cancelled')).toBeOnTheScreen();
  });

  it('retries a failed answer', async () => {
    const restoreRoute = failRoute('post', '/confirm/{token}');
    await renderLink();
    await pressButton('Decline');
    await screen.findByRole('alert');

    restoreRoute();
    await pressButton('Try again');

    expect(await screen.findByText('This showing was declined')).toBeOnTheScreen();
  });

  it('takes no answer offline', async () => {
    await renderLink();
    await screen.findByText(QUESTION);

    await goOffline();

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('calls the listing agent', async () => {
    await renderLink();

    await pressButton('Call your agent');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550177');
  });

  it('stays open when a session starts', async () => {
    await renderLink();
    await screen.findByText(QUESTION);

    act(() => startSession(createSession(buildUser())));
    await pressButton('Confirm');

    expect(await screen.findByText('This showing is confirmed')).toBeOnTheScreen();
  });

  it('loads although the stored session has expired', async () => {
    addLink();
    failRoute('get', '/me', 'unauthenticated');
    const sendResponses = hangRoute('get', '/confirm/{token}');
    await renderApp({ url: LINK_URL });
    await waitFor(() => expect(useSessionStore.getState().isExpired).toBe(true));

    sendResponses();

    expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
  });

  it('lets a signed-in agent continue to Showings', async () => {
    addLink();
    await renderApp({ url: LINK_URL });
    await screen.findByText(QUESTION);

    await pressButton('Close');

    await waitForPathname('/showings');
  });
});

describe('a link that takes no answer', () => {
  it.each([
    ['answered', 'Thanks for your answer'],
    ['confirmed', 'This showing is confirmed'],
    ['declined', 'This showing was declined'],
    ['cancelled', 'This showing was cancelled'],
    ['moved', 'This showing has moved'],
    ['revoked', 'This link is no longer active'],
    ['passed', 'This showing has passed.'],
  ] as const)('explains the state %s', async (state, expectedTitle) => {
    await renderLink({ state });

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it('repeats the earlier decision', async () => {
    await renderLink({ state: 'moved', decision: 'yes' });

    expect(await screen.findByText(/^You said yes to the previous time\./)).toBeOnTheScreen();
  });

  it('explains an unknown token', async () => {
    await renderApp({ user: null, url: LINK_URL });

    expect(await screen.findByText("We don't recognize this link")).toBeOnTheScreen();
  });

  it('offers a retry when it fails to load', async () => {
    failRoute('get', '/confirm/{token}');
    await renderLink();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

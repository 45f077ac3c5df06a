import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { device } from '@/__tests__/support/adapters';
import { failRoute, getRequests, hangRoute } from '@/__tests__/support/api/router';
import { buildInboxEntry, inboxEntries } from '@/__tests__/support/api/routes/inbox';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildUser } from '@/__tests__/support/builders';
import {
  goOffline,
  pressButton,
  renderApp,
  selectOption,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { InboxEntry, NoticeKind } from '@/lib/api/schema';

const THREAD = { kind: 'message', title: 'Marcus Chen' } as const;
const LISTING_UPDATE = {
  kind: 'listingUpdate',
  title: 'Listing update',
  showingId: undefined,
} as const;

async function renderInbox(...entries: Partial<InboxEntry>[]) {
  inboxEntries.push(...entries.map(buildInboxEntry));
  await renderApp({ url: '/inbox' });
}

async function openSheet(title: string) {
  await pressButton(new RegExp(title));
  return within(await screen.findByLabelText(title));
}

describe('list', () => {
  it('shows the title, address, text and age of an entry', async () => {
    await renderInbox({});

    const name = 'Showing confirmed, 64 Standish St, Wednesday, 10:00 – 10:30 AM., 4 min';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('shows an entry of a kind that only a newer server knows', async () => {
    await renderInbox({ kind: 'offerReceived' as NoticeKind, title: 'New offer' });

    expect(await screen.findByText('New offer')).toBeOnTheScreen();
  });

  it.each([
    ['Messages', 'Marcus Chen', 'Showing confirmed'],
    ['Notifications', 'Showing confirmed', 'Marcus Chen'],
  ])('the %s filter keeps only its own entries', async (filter, keptTitle, removedTitle) => {
    await renderInbox({}, THREAD);
    await screen.findByText(removedTitle);

    await selectOption(filter);

    expect(await screen.findByText(keptTitle)).toBeOnTheScreen();
    expect(screen.queryByText(removedTitle)).not.toBeOnTheScreen();
  });

  it('requests the next page at the end of the list', async () => {
    await renderInbox(...Array.from({ length: 26 }, (_, index) => ({ title: `Entry ${index}` })));

    fireEvent(await screen.findByText('Entry 0'), 'endReached');

    await waitFor(() => expect(getRequests('get', '/inbox').at(-1)?.query.cursor).toBe('25'));
  });

  it('shows a new entry without a refresh', async () => {
    await renderInbox();
    await screen.findByText('Nothing here yet');

    inboxEntries.push(buildInboxEntry());
    await emitLiveEvent({ topic: 'inbox' });

    expect(await screen.findByText('Showing confirmed')).toBeOnTheScreen();
  });

  it('shows a placeholder while loading', async () => {
    hangRoute('get', '/inbox');
    await renderInbox();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('leads to Showings when empty', async () => {
    await renderInbox();

    await pressButton('Go to Showings');

    await waitForPathname('/showings');
  });

  it('loads on retry after a failure', async () => {
    const restoreRoute = failRoute('get', '/inbox');
    await renderInbox({});
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    restoreRoute();
    fireEvent.press(retryButton);

    expect(await screen.findByText('Showing confirmed')).toBeOnTheScreen();
  });
});

describe('opening an entry', () => {
  it.each<[NoticeKind, string]>([
    ['confirmed', '/showing/s1'],
    ['message', '/showing/s1/messages'],
    ['feedbackRequested', '/showing/s1/feedback'],
  ])('%s opens %s', async (kind, expectedPathname) => {
    await renderInbox({ kind, showingId: 's1' });

    await pressButton(/64 Standish St/);

    await waitForPathname(expectedPathname);
  });

  it('a listing update shows its text untruncated', async () => {
    const body = 'Offers are due on Monday. '.repeat(76).trim();
    await renderInbox({ ...LISTING_UPDATE, body });

    const sheet = await openSheet('Listing update');

    expect(sheet.getByText(body)).not.toHaveProp('numberOfLines');
  });

  it('a listing update leads to its listing', async () => {
    await renderInbox(LISTING_UPDATE);
    await openSheet('Listing update');

    await pressButton('View listing');

    await waitForPathname('/listing/73210458');
  });

  it('an operator action without a listing offers none', async () => {
    await renderInbox({
      kind: 'operatorAction',
      title: 'Call center',
      showingId: undefined,
      mlsNumber: undefined,
      address: undefined,
    });

    const sheet = await openSheet('Call center');

    expect(sheet.queryByRole('button', { name: 'View listing' })).not.toBeOnTheScreen();
  });
});

describe('unread state', () => {
  it('the tab counts unread entries when notifications are denied', async () => {
    device.notificationPermission = 'denied';
    await renderInbox({ isUnread: true }, { isUnread: true }, {});

    expect(await screen.findByLabelText('Inbox, 2 unread')).toBeOnTheScreen();
  });

  it('opening an entry marks only that entry read', async () => {
    await renderInbox({ ...LISTING_UPDATE, isUnread: true }, { isUnread: true });

    await pressButton(/^Unread, Listing update/);
    await pressButton('Close');

    expect(await screen.findByLabelText('Inbox, 1 unread')).toBeOnTheScreen();
  });

  it('"Mark all read" marks every entry read', async () => {
    await renderInbox({ isUnread: true }, { ...THREAD, isUnread: true });
    await screen.findAllByRole('button', { name: /^Unread/ });

    await pressButton('Mark all read');

    await waitFor(() => expect(screen.queryAllByLabelText(/unread/i)).toHaveLength(0));
  });

  it('"Mark all read" is disabled offline', async () => {
    await renderInbox({ isUnread: true });
    const button = await screen.findByRole('button', { name: 'Mark all read' });

    await goOffline();

    expect(button).toBeDisabled();
  });
});

describe('as an operator', () => {
  beforeEach(async () => {
    inboxEntries.push(buildInboxEntry({ ...THREAD, isUnread: true }));
    await renderApp({ url: '/inbox', actingAgent: buildUser() });
    await screen.findByLabelText('Inbox, 1 unread');
  });

  it('"Mark all read" is not offered', () => {
    expect(screen.queryByRole('button', { name: 'Mark all read' })).not.toBeOnTheScreen();
  });

  it('an opened entry stays unread', async () => {
    await pressButton(/^Unread/);
    await screen.findByText('No messages yet');

    expect(getRequests('post', '/inbox/read')).toEqual([]);
  });
});

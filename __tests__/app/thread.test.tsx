import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ErrorResponse } from '@/__tests__/support/api/errors';
import { failRoute, getRequests, hangRoute, overrideRoute } from '@/__tests__/support/api/router';
import {
  buildInboxEntry,
  buildMessage,
  inboxEntries,
  messages,
} from '@/__tests__/support/api/routes/inbox';
import { showings } from '@/__tests__/support/api/routes/showings';
import { emitLiveEvent } from '@/__tests__/support/api/server';
import { buildShowing } from '@/__tests__/support/builders';
import {
  fillField,
  goOffline,
  pressButton,
  renderApp,
  restartApp,
  waitForPathname,
} from '@/__tests__/support/renderApp';
import type { Message } from '@/lib/api/schema';

const MESSAGES_PATH = '/showings/{id}/messages';
const showing = buildShowing();
const url = `/showing/${showing.id}/messages`;

function addMessage(overrides: Partial<Message>) {
  messages.unshift(buildMessage({ showingId: showing.id, ...overrides }));
}

async function renderThread(...oldestFirst: Partial<Message>[]) {
  showings.push(showing);
  oldestFirst.forEach(addMessage);
  await renderApp({ url });
}

async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

describe('reading', () => {
  it('calls the other agent from the header', async () => {
    await renderThread();

    await pressButton('Call Marcus Chen');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:+16175550177');
  });

  it('opens its showing', async () => {
    await renderThread();

    await pressButton(/^View showing: 64 Standish St/);

    await waitForPathname(`/showing/${showing.id}`);
  });

  it("separates days at the phone's midnight", async () => {
    await renderThread({ sentAt: '2027-06-15T03:59:00Z' }, { sentAt: '2027-06-15T04:00:00Z' }, {});

    expect(await screen.findAllByRole('heading', { name: 'Yesterday' })).toHaveLength(1);
    expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
  });

  it('shows one time for consecutive messages of a sender', async () => {
    await renderThread({ sentAt: '2027-06-15T12:30:00Z' }, { sentAt: '2027-06-15T12:31:00Z' });

    expect(await screen.findByText(/^Marcus Chen · /)).toHaveTextContent(/8:31 AM/);
  });

  it('names the operator who sent a message', async () => {
    await renderThread({ operatorName: 'Sam Rivera' });

    expect(await screen.findByText(/Sent by Sam Rivera at the call center/)).toBeOnTheScreen();
  });

  it('requests older messages at the top', async () => {
    await renderThread(...Array.from({ length: 26 }, (_, index) => ({ text: `Text ${index}` })));

    fireEvent(await screen.findByText('Text 25'), 'endReached');

    await waitFor(() => expect(getRequests('get', MESSAGES_PATH).at(-1)?.query.cursor).toBe('25'));
  });

  it('shows a new message without a refresh', async () => {
    await renderThread();
    await screen.findByText('No messages yet');

    addMessage({ text: 'Door is open.' });
    await emitLiveEvent({ topic: 'message', id: showing.id });

    expect(await screen.findByText('Door is open.')).toBeOnTheScreen();
  });

  it('shows a placeholder while loading', async () => {
    hangRoute('get', MESSAGES_PATH);
    await renderThread();

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  it('offers a retry after a failure', async () => {
    failRoute('get', MESSAGES_PATH);
    await renderThread();

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  it("has no composer for another agent's thread", async () => {
    failRoute('get', MESSAGES_PATH, 'not_found');
    await renderApp({ url });
    await screen.findByText('Conversation not found');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('unread state', () => {
  function addUnreadEntry() {
    const entry = buildInboxEntry({ kind: 'message', showingId: showing.id, isUnread: true });
    inboxEntries.push(entry);
    return entry;
  }

  it('is cleared on opening', async () => {
    const entry = addUnreadEntry();

    await renderThread({});

    await waitFor(() => expect(entry.isUnread).toBe(false));
  });

  it('is cleared when a message arrives in the open thread', async () => {
    await renderThread();
    await screen.findByText('No messages yet');

    const entry = addUnreadEntry();
    addMessage({});
    await emitLiveEvent({ topic: 'message', id: showing.id });

    await waitFor(() => expect(entry.isUnread).toBe(false));
  });
});

describe('composer', () => {
  beforeEach(() => renderThread());

  it('adds a sent message to the thread once', async () => {
    await sendMessage('On my way');
    await screen.findByText('9:00 AM');

    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });

  it('is emptied by sending', async () => {
    await sendMessage('On my way');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('marks a message as sending until the server answers', async () => {
    hangRoute('post', MESSAGES_PATH);

    await sendMessage('On my way');

    expect(await screen.findByText('Sending…')).toBeOnTheScreen();
  });

  it('refuses blank text', async () => {
    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('accepts 2,000 emoji', async () => {
    await fillField('Message', '🏠'.repeat(2000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('refuses 2,001 characters, with the reason', async () => {
    await fillField('Message', 'a'.repeat(2001));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 2,000 characters/);
  });

  it('cannot send offline', async () => {
    await fillField('Message', 'On my way');

    await goOffline();

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps a draft across a restart', async () => {
    await fillField('Message', 'On my');

    await restartApp({ url });

    expect(await screen.findByDisplayValue('On my')).toBeOnTheScreen();
  });
});

describe('failed send', () => {
  async function sendFailingMessage() {
    const restoreRoute = failRoute('post', MESSAGES_PATH);
    await sendMessage('On my way');
    await screen.findByText('Not sent');
    restoreRoute();
  }

  it('is retried with the same idempotency key', async () => {
    await renderThread();
    await sendFailingMessage();

    await pressButton('Try again');
    await screen.findByText('9:00 AM');

    const keys = getRequests('post', MESSAGES_PATH).map(
      ({ headers }) => headers['idempotency-key'],
    );
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('can be moved back to the composer', async () => {
    await renderThread();
    await sendFailingMessage();

    await pressButton('Edit');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('On my way');
    expect(screen.queryByText('Not sent')).not.toBeOnTheScreen();
  });

  it('stays unsent after a restart', async () => {
    await renderThread();
    await sendFailingMessage();

    await restartApp({ url });

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
    expect(messages).toEqual([]);
  });

  it('is not mistaken for an earlier message with the same text', async () => {
    await renderThread({ isOwn: true, text: 'On my way' });

    await sendFailingMessage();

    expect(screen.getAllByText('On my way')).toHaveLength(2);
  });

  it('is shown once, as sent, if only the response was lost', async () => {
    overrideRoute('post', MESSAGES_PATH, ({ body }) => {
      addMessage({ isOwn: true, text: body.text, sentAt: '2027-06-15T13:00:00Z' });
      throw new ErrorResponse('unavailable');
    });
    await renderThread();

    await sendMessage('On my way');
    await screen.findByText('9:00 AM');

    expect(screen.getAllByText('On my way')).toHaveLength(1);
  });
});

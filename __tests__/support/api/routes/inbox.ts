import { randomUUID } from 'node:crypto';

import type { InboxEntry, Message } from '@/lib/api/schema';

import { createRecords, getPage } from '../records';
import { defineRoute } from '../router';

/** Newest first. */
export const inboxEntries = createRecords<InboxEntry>();
/** Newest first. */
export const messages = createRecords<Message>();

export function buildInboxEntry(overrides: Partial<InboxEntry> = {}): InboxEntry {
  return {
    id: randomUUID(),
    kind: 'confirmed',
    title: 'Showing confirmed',
    body: 'Wednesday, 10:00 – 10:30 AM.',
    address: '64 Standish St',
    mlsNumber: '73210458',
    showingId: randomUUID(),
    isUnread: false,
    at: '2027-06-15T12:56:00Z',
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> & Pick<Message, 'showingId'>): Message {
  return {
    id: randomUUID(),
    senderId: overrides.isOwn ? 'priya' : 'marcus',
    senderName: overrides.isOwn ? 'Priya Nair' : 'Marcus Chen',
    isOwn: false,
    text: 'The side gate sticks.',
    sentAt: '2027-06-15T12:30:00Z',
    ...overrides,
  };
}

function countUnread() {
  return { count: inboxEntries.filter((entry) => entry.isUnread).length };
}

defineRoute('get', '/inbox', ({ query }) => {
  const matches = inboxEntries.filter(
    ({ kind }) => !query.filter || (kind === 'message') === (query.filter === 'messages'),
  );
  return getPage(matches, query);
});

defineRoute('get', '/inbox/unread-count', countUnread);

defineRoute('post', '/inbox/read', ({ body: { entryId, threadShowingId, noticeShowingId } }) => {
  const matches = inboxEntries
    .filter(({ id }) => !entryId || id === entryId)
    .filter(
      ({ kind, showingId }) =>
        !threadShowingId || (kind === 'message' && showingId === threadShowingId),
    )
    .filter(
      ({ kind, showingId }) =>
        !noticeShowingId || (kind !== 'message' && showingId === noticeShowingId),
    );
  for (const entry of matches) entry.isUnread = false;
  return countUnread();
});

defineRoute('get', '/showings/{id}/messages', ({ path, query }) =>
  getPage(
    messages.filter(({ showingId }) => showingId === path.id),
    query,
  ),
);

defineRoute('post', '/showings/{id}/messages', ({ path, body }) => {
  const sentAt = new Date(Date.now()).toISOString();
  const message = buildMessage({ showingId: path.id, isOwn: true, text: body.text, sentAt });
  messages.unshift(message);
  return message;
});

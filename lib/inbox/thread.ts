import type { Message } from '@/lib/api/schema';
import { getPhoneTimeZone, MINUTE_MS, toLocalTime } from '@/lib/format/zone';
import type { UnsentMessage } from '@/lib/stores/messageDrafts';

const MAX_GROUP_GAP_MS = 5 * MINUTE_MS;

/**
 * True if `messages`, newest first, already contains `unsentMessage`. A live update can deliver a
 * message before the response to its request, and that response can be lost.
 */
export function isDelivered(unsentMessage: UnsentMessage, messages: Message[]): boolean {
  const precedingIndex = messages.findIndex(({ id }) => id === unsentMessage.precedingMessageId);
  const laterMessages = precedingIndex === -1 ? messages : messages.slice(0, precedingIndex);
  return laterMessages.some(({ isOwn, text }) => isOwn && text === unsentMessage.text);
}

export function isSameDay(first: Message, second: Message): boolean {
  const timeZone = getPhoneTimeZone();
  return toLocalTime(first.sentAt, timeZone).date === toLocalTime(second.sentAt, timeZone).date;
}

/** Consecutive messages of one group share a single caption with the time. */
export function isSameGroup(older: Message, newer: Message): boolean {
  return (
    older.senderId === newer.senderId &&
    older.operatorName === newer.operatorName &&
    Date.parse(newer.sentAt) - Date.parse(older.sentAt) <= MAX_GROUP_GAP_MS &&
    isSameDay(older, newer)
  );
}

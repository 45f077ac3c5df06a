import { apiClient } from '@/lib/api/client';
import type { Message, MessagePage } from '@/lib/api/schema';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';
import { useReadMarker } from './useReadMarker';

export const threadKeys = {
  messages: (showingId: string) => ['messages', showingId] as const,
};

/** Newest first. Not persisted, because agents send each other lockbox codes. */
export function useThreadQuery(showingId: string): PagedQuery<MessagePage> {
  return usePagedQuery({
    queryKey: threadKeys.messages(showingId),
    fetchPage: (cursor, signal) =>
      apiClient.get('/showings/{id}/messages', {
        path: { id: showingId },
        query: { cursor },
        signal,
      }),
  });
}

/** Marks the thread read whenever its newest received message is on screen. */
export function useThreadReadMarker(showingId: string, messages: Message[]): void {
  const receivedMessageId = messages.find((message) => !message.isOwn)?.id;
  useReadMarker(receivedMessageId ? { threadShowingId: showingId } : undefined, receivedMessageId);
}

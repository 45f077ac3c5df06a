import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { apiClient } from '@/lib/api/client';
import type { Message, MessagePage } from '@/lib/api/schema';

import { useCanMarkRead, useMarkReadMutation } from './useInbox';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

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
  const { mutate } = useMarkReadMutation('silent');
  const canMarkRead = useCanMarkRead();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const receivedMessageId = messages.find((message) => !message.isOwn)?.id;
  const markThreadRead = useEffectEvent(() => mutate({ threadShowingId: showingId }));

  useEffect(() => {
    if (receivedMessageId && canMarkRead && isScreenFocused && isAppActive) markThreadRead();
  }, [receivedMessageId, canMarkRead, isScreenFocused, isAppActive]);
}

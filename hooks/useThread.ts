import { focusManager, type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { apiClient } from '@/lib/api/client';
import type { Message, MessagePage } from '@/lib/api/schema';
import { isDelivered } from '@/lib/inbox/thread';
import {
  addUnsentMessage,
  removeUnsentMessage,
  type UnsentMessage,
  useMessageDraftStore,
} from '@/lib/stores/messageDrafts';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useCanMarkRead, useMarkReadMutation } from './useInbox';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const threadKeys = {
  messages: (showingId: string) => ['messages', showingId] as const,
};

export interface Outbox {
  /** Oldest first. Each has failed, except the one with `sendingId`. */
  unsentMessages: UnsentMessage[];
  sendingId: string | undefined;
  sendText: (text: string) => void;
  resendMessage: (message: UnsentMessage) => void;
}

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

export function useOutbox(showingId: string, messages: Message[]): Outbox {
  const { mutate, isPending, variables } = useSendMessageMutation();
  const storedMessages = useMessageDraftStore((state) => state.unsentMessages).filter(
    (message) => message.showingId === showingId,
  );
  const deliveredMessage = storedMessages.find((message) => isDelivered(message, messages));

  useEffect(() => {
    if (deliveredMessage) removeUnsentMessage(deliveredMessage);
  }, [deliveredMessage]);

  function sendText(text: string): void {
    const message = { id: randomUUID(), showingId, text, precedingMessageId: messages[0]?.id };
    addUnsentMessage(message);
    mutate(message);
  }

  return {
    unsentMessages: storedMessages.filter((message) => !isDelivered(message, messages)),
    sendingId: isPending ? variables?.id : undefined,
    sendText,
    resendMessage: mutate,
  };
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

function useSendMessageMutation(): ApiMutation<Message, UnsentMessage> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ id, showingId, text }) =>
      apiClient.post('/showings/{id}/messages', {
        path: { id: showingId },
        body: { text },
        idempotencyKey: id,
      }),
    onSuccess: (message, unsentMessage) => {
      queryClient.setQueryData<InfiniteData<MessagePage>>(
        threadKeys.messages(message.showingId),
        (thread) => thread && prependMessage(thread, message),
      );
      removeUnsentMessage(unsentMessage);
    },
    invalidates: ['messages', 'inbox'],
  });
}

function prependMessage(
  thread: InfiniteData<MessagePage>,
  message: Message,
): InfiniteData<MessagePage> {
  if (thread.pages.some(({ items }) => items.some(({ id }) => id === message.id))) return thread;
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...thread, pages };
}

import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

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
import { threadKeys } from './useThread';

export interface Outbox {
  /** Oldest first. Each has failed, except the one with `sendingId`. */
  unsentMessages: UnsentMessage[];
  sendingId: string | undefined;
  sendText: (text: string) => void;
  resendMessage: (message: UnsentMessage) => void;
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

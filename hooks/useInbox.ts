import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { InboxFilter, InboxPage, InboxReadInput, UnreadCount } from '@/lib/api/schema';
import { useIsOffline } from '@/lib/stores/connectivity';
import { useIsOperator } from '@/lib/stores/session';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const inboxKeys = {
  list: (filter: InboxFilter | undefined) => ['inbox', 'list', { filter }] as const,
  unreadCount: ['inbox', 'unreadCount'] as const,
};

export function useInboxQuery(filter: InboxFilter | undefined): PagedQuery<InboxPage> {
  return usePagedQuery({
    queryKey: inboxKeys.list(filter),
    fetchPage: (cursor, signal) => apiClient.get('/inbox', { query: { filter, cursor }, signal }),
  });
}

export function useUnreadCountQuery(): UseQueryResult<UnreadCount> {
  return useQuery({
    queryKey: inboxKeys.unreadCount,
    queryFn: ({ signal }) => apiClient.get('/inbox/unread-count', { signal }),
  });
}

/** What an operator opens stays unread, because the agent has not seen it. */
export function useCanMarkRead(): boolean {
  const isOffline = useIsOffline();
  return !useIsOperator() && !isOffline;
}

export function useMarkReadMutation(
  reporting: 'toast' | 'silent',
): ApiMutation<UnreadCount, InboxReadInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/inbox/read', { body }),
    onSuccess: (unreadCount) => queryClient.setQueryData(inboxKeys.unreadCount, unreadCount),
    invalidates: ['inbox'],
    reporting,
  });
}

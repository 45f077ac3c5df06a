import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { UnreadCount } from '@/lib/api/schema';

export const inboxKeys = {
  unreadCount: ['inbox', 'unreadCount'] as const,
};

export function useUnreadCountQuery(): UseQueryResult<UnreadCount> {
  return useQuery({
    queryKey: inboxKeys.unreadCount,
    queryFn: ({ signal }) => apiClient.get('/inbox/unread-count', { signal }),
  });
}

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { CalendarLink } from '@/lib/api/schema';

import { type ApiMutation, useApiMutation } from './useApiMutation';

const CALENDAR_LINK_KEY = ['profile', 'calendarLink'] as const;

/** Not persisted, because the URL is a credential. */
export function useCalendarLinkQuery(): UseQueryResult<CalendarLink> {
  return useQuery({
    queryKey: CALENDAR_LINK_KEY,
    queryFn: ({ signal }) => apiClient.get('/me/calendar-link', { signal }),
  });
}

/** Also revokes the previous link. */
export function useCreateCalendarLinkMutation(successMessage?: string): ApiMutation<CalendarLink> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => apiClient.post('/me/calendar-link'),
    onSuccess: (link) => queryClient.setQueryData(CALENDAR_LINK_KEY, link),
    invalidates: ['profile'],
    successMessage,
  });
}

export function useRevokeCalendarLinkMutation(): ApiMutation<void> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => apiClient.delete('/me/calendar-link'),
    onSuccess: () => queryClient.setQueryData(CALENDAR_LINK_KEY, {}),
    invalidates: ['profile'],
  });
}

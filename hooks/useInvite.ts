import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { Invite, Session } from '@/lib/api/schema';
import { startSession } from '@/lib/stores/session';

import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useInviteQuery(
  token: string,
  { enabled }: { enabled: boolean },
): UseQueryResult<Invite> {
  return useQuery({
    queryKey: ['clients', 'invite', token],
    queryFn: ({ signal }) => apiClient.get('/invite/{token}', { path: { token }, signal }),
    staleTime: 0,
    enabled,
  });
}

/** Starts a portal-only session, in place of the current session if there is one. */
export function useAcceptInviteMutation(token: string): ApiMutation<Session> {
  return useApiMutation({
    mutationFn: () => apiClient.post('/auth/invite/accept', { body: { token } }),
    onSuccess: startSession,
    reporting: 'inline',
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { Invite, Session } from '@/lib/api/schema';
import { startSession, useSessionStore } from '@/lib/stores/session';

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
    mutationFn: () => acceptInvite(token),
    onSuccess: startSession,
    reporting: 'inline',
  });
}

async function acceptInvite(token: string): Promise<Session> {
  const session = await apiClient.post('/auth/invite/accept', { body: { token } });
  // `token` is consumed, so a failure to revoke the old session must not discard the new one.
  if (useSessionStore.getState().session)
    await Promise.allSettled([apiClient.post('/auth/logout')]);
  return session;
}

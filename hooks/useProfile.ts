import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '@/lib/api/client';
import type { PasswordInput, ProfileInput, User } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import { PERSISTED } from '@/lib/query/persistence';
import { updateSessionUser } from '@/lib/stores/session';

import { type ApiMutation, useApiMutation } from './useApiMutation';

const profileKeys = {
  user: ['profile', 'user'] as const,
};

/** The signed-in user, or the agent that an operator acts for. */
export function useProfileQuery(): UseQueryResult<User> {
  return useQuery({
    queryKey: profileKeys.user,
    queryFn: ({ signal }) => apiClient.get('/me', { signal }),
    ...PERSISTED,
  });
}

/** Copies profile changes, such as a new role, into the session that the route guards read. */
export function useSessionUserSync(): void {
  const { data: user } = useProfileQuery();
  useEffect(() => {
    if (user) updateSessionUser(user);
  }, [user]);
}

export function useUpdateProfileMutation(options?: {
  successMessage: string;
  reporting: 'inline';
}): ApiMutation<User, ProfileInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    mutationFn: (body) => apiClient.patch('/me', { body }),
    onSuccess: (user) => queryClient.setQueryData(profileKeys.user, user),
    invalidates: ['profile'],
  });
}

export function useSetPasswordMutation(): ApiMutation<void, PasswordInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.put('/me/password', { body }),
    invalidates: ['profile'],
    successMessage: i18n.t('profile:password.saved'),
    reporting: 'inline',
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { apiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/schema';
import { PERSISTED } from '@/lib/query/persistence';
import { updateSessionUser } from '@/lib/stores/session';

export const profileKeys = {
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

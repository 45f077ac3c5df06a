import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { ListingManager, ListingManagerInput, ListingManagerList } from '@/lib/api/schema';

import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useManagersQuery(mls: string): UseQueryResult<ListingManagerList> {
  return useQuery({
    queryKey: ['listings', 'managers', mls],
    queryFn: ({ signal }) => apiClient.get('/listings/{mls}/managers', { path: { mls }, signal }),
  });
}

export function useAddManagerMutation(
  mls: string,
): ApiMutation<ListingManager, ListingManagerInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/listings/{mls}/managers', { path: { mls }, body }),
    invalidates: ['listings'],
    reporting: 'inline',
  });
}

export function useRemoveManagerMutation(mls: string, agentId: string): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () =>
      apiClient.delete('/listings/{mls}/managers/{id}', { path: { mls, id: agentId } }),
    invalidates: ['listings', 'showings'],
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { ListingManager, ListingManagerInput, ListingManagerList } from '@/lib/api/schema';

import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useManagersQuery(mlsNumber: string): UseQueryResult<ListingManagerList> {
  return useQuery({
    queryKey: ['listings', 'managers', mlsNumber],
    queryFn: ({ signal }) =>
      apiClient.get('/listings/{mls}/managers', { path: { mls: mlsNumber }, signal }),
  });
}

export function useAddManagerMutation(
  mlsNumber: string,
): ApiMutation<ListingManager, ListingManagerInput> {
  return useApiMutation({
    mutationFn: (body) =>
      apiClient.post('/listings/{mls}/managers', { path: { mls: mlsNumber }, body }),
    invalidates: ['listings'],
    reporting: 'inline',
  });
}

export function useRemoveManagerMutation(mlsNumber: string, agentId: string): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () =>
      apiClient.delete('/listings/{mls}/managers/{id}', { path: { mls: mlsNumber, id: agentId } }),
    invalidates: ['listings', 'showings'],
  });
}

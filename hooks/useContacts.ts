import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { ListingContact, ListingContactInput, ListingContactList } from '@/lib/api/schema';

import { type ApiMutation, useApiMutation } from './useApiMutation';

export function useContactsQuery(mlsNumber: string): UseQueryResult<ListingContactList> {
  return useQuery({
    queryKey: ['listings', 'contacts', mlsNumber],
    queryFn: ({ signal }) =>
      apiClient.get('/listings/{mls}/contacts', { path: { mls: mlsNumber }, signal }),
  });
}

/** Replaces the contact with `id`, or creates one if `id` is undefined. */
export function useSaveContactMutation(
  mlsNumber: string,
  id: string | undefined,
): ApiMutation<ListingContact, ListingContactInput> {
  return useApiMutation({
    mutationFn: (body) =>
      id
        ? apiClient.put('/listings/{mls}/contacts/{id}', { path: { mls: mlsNumber, id }, body })
        : apiClient.post('/listings/{mls}/contacts', { path: { mls: mlsNumber }, body }),
    invalidates: ['listings', 'showings'],
    reporting: 'inline',
  });
}

export function useDeleteContactMutation(mlsNumber: string): ApiMutation<void, string> {
  return useApiMutation({
    mutationFn: (id) =>
      apiClient.delete('/listings/{mls}/contacts/{id}', { path: { mls: mlsNumber, id } }),
    invalidates: ['listings', 'showings'],
    reporting: 'inline',
  });
}

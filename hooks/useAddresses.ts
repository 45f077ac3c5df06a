import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { AddressSuggestionList } from '@/lib/api/schema';

export function useAddressSuggestionsQuery(query: string): UseQueryResult<AddressSuggestionList> {
  return useQuery({
    queryKey: ['addresses', query],
    queryFn: ({ signal }) => apiClient.get('/addresses', { query: { query }, signal }),
    enabled: query !== '',
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { AgentList } from '@/lib/api/schema';
import { countCharacters } from '@/lib/format/text';

const MIN_QUERY_LENGTH = 2;

/** Finds agents by name, license number or phone. `isEnabled` is false while `query` is too short. */
export function useAgentSearchQuery(query: string): UseQueryResult<AgentList> {
  return useQuery({
    queryKey: ['agents', 'search', query],
    queryFn: ({ signal }) => apiClient.get('/agents', { query: { query }, signal }),
    enabled: countCharacters(query) >= MIN_QUERY_LENGTH,
  });
}

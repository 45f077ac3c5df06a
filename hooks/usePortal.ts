import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { Portal } from '@/lib/api/schema';
import { PERSISTED } from '@/lib/query/persistence';

export function usePortalQuery(): UseQueryResult<Portal> {
  return useQuery({
    queryKey: ['portal'],
    queryFn: ({ signal }) => apiClient.get('/portal', { signal }),
    ...PERSISTED,
  });
}

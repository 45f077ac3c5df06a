import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { ListingActivity } from '@/lib/api/schema';

export function useListingActivityQuery(mlsNumber: string): UseQueryResult<ListingActivity> {
  return useQuery({
    queryKey: ['listings', 'activity', mlsNumber],
    queryFn: ({ signal }) =>
      apiClient.get('/listings/{mls}/activity', { path: { mls: mlsNumber }, signal }),
  });
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { Listing, ListingPage } from '@/lib/api/schema';
import type { ListingFilters } from '@/lib/listing/filters';
import { PERSISTED } from '@/lib/query/persistence';

import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export interface ListingSearch extends ListingFilters {
  /** MLS number, address or area. */
  query?: string;
  /** Only the listings that the agent manages. */
  mine?: boolean;
}

const listingKeys = {
  list: (search: ListingSearch) => ['listings', 'list', search] as const,
  detail: (mlsNumber: string) => ['listings', 'detail', mlsNumber] as const,
};

export function useListingsQuery(search: ListingSearch): PagedQuery<ListingPage> {
  return usePagedQuery({
    queryKey: listingKeys.list(search),
    fetchPage: (cursor, signal) =>
      apiClient.get('/listings', { query: { ...search, cursor }, signal }),
    // Each pause in typing is a query, and those would evict opened listings from the offline cache.
    ...(search.query ? {} : PERSISTED),
  });
}

export function useListingQuery(mlsNumber: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: listingKeys.detail(mlsNumber),
    queryFn: ({ signal }) => apiClient.get('/listings/{mls}', { path: { mls: mlsNumber }, signal }),
    ...PERSISTED,
  });
}

import { QueryClient } from '@tanstack/react-query';
import { create } from 'zustand';

import { persistQueries } from './persistence';

interface QueryCacheState {
  queryClient: QueryClient;
  stopPersisting?: () => void;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failure shows a retry button at once, instead of a spinner for several timeouts.
      queries: { staleTime: 30_000, retry: false },
      // The default network mode would queue a mutation while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  });
}

export const useQueryCacheStore = create<QueryCacheState>()(() => ({
  queryClient: createQueryClient(),
}));

/** Replaces the cache with an empty one. A late response for the old scope cannot reach it. */
export function openQueryCache(scope: string | null): QueryClient {
  const previous = useQueryCacheStore.getState();
  previous.stopPersisting?.();
  previous.queryClient.clear();

  const queryClient = createQueryClient();
  useQueryCacheStore.setState({ queryClient, stopPersisting: persistQueries(queryClient, scope) });
  return queryClient;
}

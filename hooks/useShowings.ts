import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import { MAX_PAGE_SIZE } from '@/lib/api/limits';
import type {
  Showing,
  ShowingInput,
  ShowingPage,
  ShowingRole,
  ShowingView,
} from '@/lib/api/schema';
import { replacePagedItem } from '@/lib/query/pages';
import { PERSISTED } from '@/lib/query/persistence';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

export interface ShowingFilters {
  view?: ShowingView;
  role?: ShowingRole;
  mlsNumber?: string;
  /** `YYYY-MM-DD` in the zone of each listing. */
  date?: string;
}

type ShowingMutationOptions<Variables> = Omit<
  Parameters<typeof useApiMutation<Showing, Variables>>[0],
  'invalidates'
>;

const showingKeys = {
  lists: ['showings', 'list'] as const,
  list: (filters: ShowingFilters) => ['showings', 'list', filters] as const,
  detail: (id: string) => ['showings', 'detail', id] as const,
};

export function useShowingsQuery(
  filters: ShowingFilters,
  { enabled = true } = {},
): PagedQuery<ShowingPage> {
  const queryClient = useQueryClient();
  // Past showings accumulate without bound. Every other view usually fits in one large page.
  const limit = filters.view === 'past' ? undefined : MAX_PAGE_SIZE;
  return usePagedQuery({
    queryKey: showingKeys.list(filters),
    fetchPage: async (cursor, signal) => {
      const page = await apiClient.get('/showings', {
        query: { ...filters, cursor, limit },
        signal,
      });
      // Offline, a detail that was opened earlier must not be older than its row in the list.
      for (const showing of page.items) {
        queryClient.setQueryData<Showing>(
          showingKeys.detail(showing.id),
          (cachedShowing) => cachedShowing && showing,
        );
      }
      return page;
    },
    enabled,
    ...PERSISTED,
  });
}

/** Starts from the showing's row in a cached list, so it opens at once, and offline. */
export function useShowingQuery(id: string): UseQueryResult<Showing> {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: showingKeys.detail(id),
    queryFn: ({ signal }) => apiClient.get('/showings/{id}', { path: { id }, signal }),
    initialData: () => findListedShowing(queryClient, id)?.showing,
    initialDataUpdatedAt: () => findListedShowing(queryClient, id)?.updatedAtMs,
    refetchOnMount: 'always',
    ...PERSISTED,
  });
}

/** Returns a showing that an earlier screen has loaded, without a request or a subscription. */
export function useCachedShowing(id: string | undefined): Showing | undefined {
  const queryClient = useQueryClient();
  return id ? queryClient.getQueryData<Showing>(showingKeys.detail(id)) : undefined;
}

export function useRequestShowingMutation(
  options?: Omit<ShowingMutationOptions<ShowingInput>, 'mutationFn'>,
): ApiMutation<Showing, ShowingInput> {
  return useShowingMutation({
    ...options,
    mutationFn: (body, idempotencyKey) => apiClient.post('/showings', { body, idempotencyKey }),
  });
}

/** The base of every mutation that responds with the showing. Screens update before the refetch. */
export function useShowingMutation<Variables = void>(
  options: ShowingMutationOptions<Variables>,
): ApiMutation<Showing, Variables> {
  const queryClient = useQueryClient();
  return useApiMutation({
    ...options,
    invalidates: ['showings', 'listings', 'tours'],
    onSuccess: (showing, variables) => {
      cacheShowing(queryClient, showing);
      options.onSuccess?.(showing, variables);
    },
  });
}

function cacheShowing(queryClient: QueryClient, showing: Showing): void {
  queryClient.setQueryData(showingKeys.detail(showing.id), showing);
  queryClient.setQueriesData<InfiniteData<ShowingPage>>(
    { queryKey: showingKeys.lists, type: 'active' },
    (list) => replacePagedItem(list, showing),
  );
}

/** Returns the showing from the most recently updated list that contains it. */
function findListedShowing(
  queryClient: QueryClient,
  id: string,
): { showing: Showing; updatedAtMs: number } | undefined {
  return queryClient
    .getQueriesData<InfiniteData<ShowingPage>>({ queryKey: showingKeys.lists })
    .flatMap(([queryKey, list]) => {
      const showing = list?.pages.flatMap((page) => page.items).find((item) => item.id === id);
      const updatedAtMs = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return showing ? [{ showing, updatedAtMs }] : [];
    })
    .sort((first, second) => second.updatedAtMs - first.updatedAtMs)[0];
}

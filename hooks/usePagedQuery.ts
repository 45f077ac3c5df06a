import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { RootedQueryKey } from '@/lib/query/roots';

type Cursor = string | undefined;

interface CursorPage {
  items: unknown[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Page> extends Omit<
  UseInfiniteQueryOptions<Page, Error, Page, RootedQueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> {
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Page>;
}

/** `data` has the shape of one page, with the `items` of all loaded pages. */
export type PagedQuery<Page> = UseInfiniteQueryResult<Page>;

/** The base of every query hook for a keyset-paginated list. */
export function usePagedQuery<Page extends CursorPage>({
  fetchPage,
  ...options
}: PagedQueryOptions<Page>): PagedQuery<Page> {
  return useInfiniteQuery<Page, Error, Page, RootedQueryKey, Cursor>({
    ...options,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
  });
}

function mergePages<Page extends CursorPage>({ pages }: InfiniteData<Page>): Page {
  return { ...pages.at(-1)!, items: pages.flatMap((page) => page.items) };
}

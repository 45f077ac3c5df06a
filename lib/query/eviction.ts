import type { DehydratedState, InfiniteData } from '@tanstack/react-query';

export type SavedQuery = DehydratedState['queries'][number];

/** The unit of eviction: one page of a paginated query, or the whole of any other query. */
interface Segment {
  query: SavedQuery;
  pageIndex: number;
  /** What the segment adds to the length of the JSON text. */
  length: number;
}

/** Returns as much of `queries` as fits in `maxLength` of JSON. A list keeps its first pages. */
export function fitQueries(queries: SavedQuery[], maxLength: number): SavedQuery[] {
  const pageCounts = new Map<SavedQuery, number>();
  let remainingLength = maxLength;
  for (const { query, pageIndex, length } of queries.flatMap(listSegments).sort(comparePriority)) {
    const hasPrecedingPages = pageIndex === (pageCounts.get(query) ?? 0);
    if (!hasPrecedingPages || length > remainingLength) continue;
    pageCounts.set(query, pageIndex + 1);
    remainingLength -= length;
  }
  return [...pageCounts].map(([query, pageCount]) => truncatePages(query, pageCount));
}

/**
 * Listings come last, so that browsing cannot evict the day's schedule. Earlier pages come first,
 * so that one long list cannot evict the others. Then the newest data comes first.
 */
function comparePriority(first: Segment, second: Segment): number {
  return (
    Number(isListingQuery(first.query)) - Number(isListingQuery(second.query)) ||
    first.pageIndex - second.pageIndex ||
    second.query.state.dataUpdatedAt - first.query.state.dataUpdatedAt
  );
}

function isListingQuery({ queryKey }: SavedQuery): boolean {
  return queryKey[0] === 'listings';
}

function isPaginated(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function listSegments(query: SavedQuery): Segment[] {
  const { data } = query.state;
  const laterPages = isPaginated(data)
    ? data.pages.map((page, index) => [page, data.pageParams[index]]).slice(1)
    : [];
  return [truncatePages(query, 1), ...laterPages].map((value, pageIndex) => ({
    query,
    pageIndex,
    length: JSON.stringify(value).length + ','.length,
  }));
}

function truncatePages(query: SavedQuery, pageCount: number): SavedQuery {
  const { data } = query.state;
  if (!isPaginated(data)) return query;
  const pages = data.pages.slice(0, pageCount);
  const pageParams = data.pageParams.slice(0, pageCount);
  return { ...query, state: { ...query.state, data: { pages, pageParams } } };
}

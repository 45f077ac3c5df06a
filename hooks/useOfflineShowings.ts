import { useEffect } from 'react';

import { GROUP_RULES } from '@/lib/account/access';
import { useSessionStore } from '@/lib/stores/session';

import { useAccessNotesStorage } from './useAccessNotes';
import { useShowingsQuery } from './useShowings';
import { useShowingTimeRefetch } from './useShowingTimeRefetch';

/** About as many as fit in `MAX_CACHE_LENGTH`. Later pages would not be saved. */
const MAX_PREFETCHED_SHOWING_COUNT = 300;

/** Keeps a current copy of an agent's upcoming showings and their access notes on the phone. */
export function useOfflineShowings(): void {
  const isAgent = useSessionStore(GROUP_RULES.agent);
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = useShowingsQuery(
    { view: 'upcoming' },
    { enabled: isAgent },
  );
  const showings = data?.items ?? [];
  const showingCount = showings.length;
  const canFetchNextPage = hasNextPage && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (canFetchNextPage && showingCount < MAX_PREFETCHED_SHOWING_COUNT) void fetchNextPage();
  }, [canFetchNextPage, showingCount, fetchNextPage]);

  useAccessNotesStorage(showings);
  useShowingTimeRefetch(data?.items);
}

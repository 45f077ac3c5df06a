import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Showing } from '@/lib/api/schema';
import { DAY_MS } from '@/lib/format/zone';
import { invalidateRoots } from '@/lib/query/roots';
import { isShowingActive } from '@/lib/showing/state';

/** Allows for a phone whose clock is slightly ahead of the server's. */
const CLOCK_SKEW_MS = 2000;

/** Refetches when a showing starts or ends, which changes its state without any live event. */
export function useShowingTimeRefetch(showings: Showing[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const instants = new Set(
      showings?.filter(isShowingActive).flatMap(({ start, end }) => [start, end]),
    );
    const timers = [...instants]
      .map((instant) => Date.parse(instant) + CLOCK_SKEW_MS - Date.now())
      .filter((delayMs) => delayMs > 0 && delayMs < DAY_MS)
      .map((delayMs) => setTimeout(() => invalidateRoots(queryClient, ['showings']), delayMs));
    return () => timers.forEach(clearTimeout);
  }, [queryClient, showings]);
}

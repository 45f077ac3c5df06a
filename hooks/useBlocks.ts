import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { BlockedTime, BlockedTimeInput, BlockedTimeList, ShowingList } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { type ApiMutation, useApiMutation } from './useApiMutation';

/** One-time blocks come before weekly ones, each group in the server's order. */
export function useBlocksQuery(mlsNumber: string): UseQueryResult<BlockedTimeList> {
  return useQuery({
    queryKey: ['listings', 'blocks', mlsNumber],
    queryFn: ({ signal }) =>
      apiClient.get('/listings/{mls}/blocks', { path: { mls: mlsNumber }, signal }),
    select: groupByRecurrence,
  });
}

function groupByRecurrence({ items }: BlockedTimeList): BlockedTimeList {
  const oneTimeBlocks = items.filter((block) => !block.repeatsWeekly);
  const weeklyBlocks = items.filter((block) => block.repeatsWeekly);
  return { items: [...oneTimeBlocks, ...weeklyBlocks] };
}

/** Validates a block and returns the showings that it would overlap. It stores nothing. */
export function usePreviewBlockMutation(
  mlsNumber: string,
): ApiMutation<ShowingList, BlockedTimeInput> {
  return useApiMutation({
    mutationFn: (body) =>
      apiClient.post('/listings/{mls}/block-preview', { path: { mls: mlsNumber }, body }),
    reporting: 'silent',
  });
}

export function useCreateBlockMutation(
  mlsNumber: string,
): ApiMutation<BlockedTime, BlockedTimeInput> {
  return useApiMutation({
    mutationFn: (body) =>
      apiClient.post('/listings/{mls}/blocks', { path: { mls: mlsNumber }, body }),
    invalidates: ['listings', 'showings'],
    successMessage: i18n.t('manage:blocks.created'),
    reporting: 'inline',
  });
}

export function useDeleteBlockMutation({ mlsNumber, id }: BlockedTime): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () =>
      apiClient.delete('/listings/{mls}/blocks/{id}', { path: { mls: mlsNumber, id } }),
    invalidates: ['listings'],
  });
}

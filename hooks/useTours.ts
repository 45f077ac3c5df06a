import {
  keepPreviousData,
  type QueryClient,
  skipToken,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { GROUP_RULES } from '@/lib/account/access';
import { apiClient } from '@/lib/api/client';
import { MAX_PAGE_SIZE } from '@/lib/api/limits';
import type {
  StopDelayList,
  Tour,
  TourDelayInput,
  TourInput,
  TourPage,
  TourPlan,
  TourPlanInput,
  TourRequestResult,
  TourView,
} from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import { PERSISTED } from '@/lib/query/persistence';
import { useSessionStore } from '@/lib/stores/session';
import { discardDraft, isNewTourId } from '@/lib/stores/tourDrafts';
import type { TourSchedule } from '@/lib/tour/stop';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

interface TourUpdate {
  tourId: string;
  body: TourInput;
}

export const tourKeys = {
  list: (view: TourView) => ['tours', 'list', view] as const,
  details: ['tours', 'detail'] as const,
  detail: (id: string) => ['tours', 'detail', id] as const,
  schedule: (input: TourPlanInput | undefined, keepRequestedTimes: boolean) =>
    ['tours', 'schedule', input, keepRequestedTimes] as const,
  delay: (id: string, input: TourDelayInput) => ['tours', 'delay', id, input] as const,
};

function cacheTour(queryClient: QueryClient, tour: Tour): void {
  queryClient.setQueryDefaults(tourKeys.details, PERSISTED);
  queryClient.setQueryData(tourKeys.detail(tour.id), tour);
}

/** The upcoming view also caches each of its tours, so that all of them open offline. */
export function useToursQuery(view: TourView, { enabled = true } = {}): PagedQuery<TourPage> {
  const queryClient = useQueryClient();
  const limit = view === 'upcoming' ? MAX_PAGE_SIZE : undefined;
  return usePagedQuery({
    queryKey: tourKeys.list(view),
    fetchPage: async (cursor, signal) => {
      const page = await apiClient.get('/tours', { query: { view, cursor, limit }, signal });
      if (view === 'upcoming') page.items.forEach((tour) => cacheTour(queryClient, tour));
      return page;
    },
    enabled,
    ...PERSISTED,
  });
}

/** Downloads an agent's upcoming tours without waiting for the Tours tab to be opened. */
export function useOfflineTours(): void {
  useToursQuery('upcoming', { enabled: useSessionStore(GROUP_RULES.agent) });
}

/** Stays disabled for the id of a tour that has never been saved. */
export function useTourQuery(id: string): UseQueryResult<Tour> {
  return useQuery({
    queryKey: tourKeys.detail(id),
    queryFn: ({ signal }) => apiClient.get('/tours/{id}', { path: { id }, signal }),
    enabled: !isNewTourId(id),
    ...PERSISTED,
  });
}

/** Plans times for the stops in their given order. The last result is the placeholder data. */
export function useTourScheduleQuery(
  input: TourPlanInput | undefined,
  keepRequestedTimes: boolean,
): UseQueryResult<TourSchedule> {
  const body = input && { ...input, keepOrder: true, keepRequestedTimes };
  return useQuery({
    queryKey: tourKeys.schedule(input, keepRequestedTimes),
    queryFn: body ? ({ signal }) => apiClient.post('/tours/optimize', { body, signal }) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useOptimizeTourMutation(): ApiMutation<TourPlan, TourPlanInput> {
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/tours/optimize', { body }),
    reporting: 'inline',
  });
}

/** Creates or replaces the tour, and discards its draft once the server has it. */
export function useSaveTourMutation(options: {
  reporting?: 'inline';
  successMessage?: string;
}): ApiMutation<Tour, TourUpdate> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: ({ tourId, body }: TourUpdate, idempotencyKey) =>
      isNewTourId(tourId)
        ? apiClient.post('/tours', { body, idempotencyKey })
        : apiClient.put('/tours/{id}', { path: { id: tourId }, body }),
    invalidates: ['tours', 'showings'],
    onSuccess: (tour, { tourId }) => {
      cacheTour(queryClient, tour);
      discardDraft(tourId);
    },
    ...options,
  });
}

export function useDeleteTourMutation(id: string): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () => apiClient.delete('/tours/{id}', { path: { id } }),
    invalidates: ['tours', 'showings'],
    onSuccess: () => discardDraft(id),
    successMessage: i18n.t('tour:delete.done'),
  });
}

/** Its variable is the tour id. */
export function useRequestStopsMutation(): ApiMutation<TourRequestResult, string> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (id: string) => apiClient.post('/tours/{id}/request', { path: { id } }),
    invalidates: ['tours', 'showings', 'listings'],
    onSuccess: ({ tour }) => cacheTour(queryClient, tour),
    reporting: 'inline',
  });
}

export function useDelayPreviewQuery(
  id: string,
  body: TourDelayInput,
): UseQueryResult<StopDelayList> {
  return useQuery({
    queryKey: tourKeys.delay(id, body),
    queryFn: ({ signal }) =>
      apiClient.post('/tours/{id}/late-preview', { path: { id }, body, signal }),
    placeholderData: keepPreviousData,
    // The effect depends on the current time, so an earlier preview is never reused.
    gcTime: 0,
  });
}

export function useReportTourDelayMutation(id: string): ApiMutation<StopDelayList, TourDelayInput> {
  return useApiMutation({
    mutationFn: (body, idempotencyKey) =>
      apiClient.post('/tours/{id}/late', { path: { id }, body, idempotencyKey }),
    invalidates: ['tours', 'showings', 'listings'],
    successMessage: i18n.t('tour:delay.sent'),
    reporting: 'inline',
  });
}

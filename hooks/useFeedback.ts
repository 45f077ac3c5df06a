import {
  type InfiniteData,
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { Feedback, FeedbackInput, FeedbackPage, FeedbackSharingInput } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import { replacePagedItem } from '@/lib/query/pages';
import { PERSISTED } from '@/lib/query/persistence';
import { deleteFeedbackDraft } from '@/lib/stores/feedbackDrafts';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const feedbackKeys = {
  lists: ['feedback', 'list'] as const,
  list: (mlsNumber: string) => ['feedback', 'list', mlsNumber] as const,
  detail: (showingId: string) => ['feedback', 'detail', showingId] as const,
};

export function useShowingFeedbackQuery(showingId: string): UseQueryResult<Feedback> {
  return useQuery({
    queryKey: feedbackKeys.detail(showingId),
    queryFn: ({ signal }) =>
      apiClient.get('/showings/{id}/feedback', { path: { id: showingId }, signal }),
    ...PERSISTED,
  });
}

export function useListingFeedbackQuery(mlsNumber: string): PagedQuery<FeedbackPage> {
  return usePagedQuery({
    queryKey: feedbackKeys.list(mlsNumber),
    fetchPage: (cursor, signal) =>
      apiClient.get('/listings/{mls}/feedback', {
        path: { mls: mlsNumber },
        query: { cursor },
        signal,
      }),
  });
}

export function useSendFeedbackMutation(): ApiMutation<Feedback, FeedbackInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/feedback', { body }),
    invalidates: ['feedback', 'showings', 'listings'],
    onSuccess: (feedback) => {
      cacheFeedback(queryClient, feedback);
      deleteFeedbackDraft(feedback.showingId);
    },
    successMessage: i18n.t('feedback:sent'),
    reporting: 'inline',
  });
}

export function useShareFeedbackMutation(id: string): ApiMutation<Feedback, FeedbackSharingInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => apiClient.patch('/feedback/{id}', { path: { id }, body }),
    invalidates: ['feedback'],
    onSuccess: (feedback) => cacheFeedback(queryClient, feedback),
  });
}

function cacheFeedback(queryClient: QueryClient, feedback: Feedback): void {
  queryClient.setQueryData(feedbackKeys.detail(feedback.showingId), feedback);
  queryClient.setQueriesData<InfiniteData<FeedbackPage>>({ queryKey: feedbackKeys.lists }, (list) =>
    replacePagedItem(list, feedback),
  );
}

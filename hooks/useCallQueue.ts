import { apiClient } from '@/lib/api/client';
import type { CallQueuePage, DecisionInput } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';

import { type ApiMutation, useApiMutation } from './useApiMutation';
import { type PagedQuery, usePagedQuery } from './usePagedQuery';

const POLL_INTERVAL_MS = 15_000;

/** Polled, because the live events of a showing go only to its own agents. */
export function useCallQueueQuery(): PagedQuery<CallQueuePage> {
  return usePagedQuery({
    queryKey: ['operator', 'queue'],
    fetchPage: (cursor, signal) => apiClient.get('/operator/queue', { query: { cursor }, signal }),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useRecordCallMutation(callId: string): ApiMutation<void> {
  return useApiMutation({
    mutationFn: () => apiClient.post('/operator/queue/{id}/call', { path: { id: callId } }),
    invalidates: ['operator'],
    successMessage: i18n.t('operator:notice.recorded'),
  });
}

export function useRecordDecisionMutation(
  confirmationId: string,
): ApiMutation<void, DecisionInput> {
  return useApiMutation({
    mutationFn: (body) =>
      apiClient.post('/operator/confirmations/{id}/decision', {
        path: { id: confirmationId },
        body,
      }),
    invalidates: ['operator'],
    successMessage: i18n.t('operator:answer.recorded'),
  });
}

import { useTranslation } from 'react-i18next';

import { apiClient } from '@/lib/api/client';
import type {
  CancellationInput,
  Decision,
  DecisionInput,
  DelayInput,
  Showing,
  ShowingTimeInput,
} from '@/lib/api/schema';

import type { ApiMutation } from './useApiMutation';
import { useShowingMutation } from './useShowings';

/** `expectedStart` is required here, so that nobody answers for a time that they have not seen. */
export type DecisionVariables = Pick<DecisionInput, 'reason'> & { expectedStart: string };

export type TimeChangeAction = 'reschedule' | 'propose';

export function useApproveShowingMutation(id: string): ApiMutation<Showing, DecisionVariables> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: (variables) => postDecision(id, { ...variables, decision: 'yes' }),
    successMessage: t('success.approved'),
  });
}

export function useDeclineShowingMutation(id: string): ApiMutation<Showing, DecisionVariables> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: (variables) => postDecision(id, { ...variables, decision: 'no' }),
    successMessage: t('success.declined'),
    reporting: 'inline',
  });
}

export function useDecideProposalMutation(
  id: string,
  decision: Decision,
): ApiMutation<Showing, DecisionVariables> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: (variables) =>
      apiClient.post('/showings/{id}/proposal/decision', {
        path: { id },
        body: { ...variables, decision },
      }),
    successMessage: t(decision === 'yes' ? 'success.proposalAccepted' : 'success.timeKept'),
  });
}

export function useChangeTimeMutation(
  id: string,
  action: TimeChangeAction,
): ApiMutation<Showing, ShowingTimeInput> {
  const { t } = useTranslation('showing');
  const isProposal = action === 'propose';
  return useShowingMutation({
    mutationFn: (body) =>
      apiClient.post(isProposal ? '/showings/{id}/proposal' : '/showings/{id}/reschedule', {
        path: { id },
        body,
      }),
    successMessage: t(isProposal ? 'success.proposed' : 'success.rescheduled'),
    reporting: 'inline',
  });
}

export function useCancelShowingMutation(id: string): ApiMutation<Showing, CancellationInput> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: (body) => apiClient.post('/showings/{id}/cancel', { path: { id }, body }),
    successMessage: t('success.cancelled'),
    reporting: 'inline',
  });
}

export function useReportLateMutation(id: string): ApiMutation<Showing, DelayInput> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: (body) => apiClient.post('/showings/{id}/late', { path: { id }, body }),
    successMessage: t('success.late'),
    reporting: 'inline',
  });
}

export function useFinishShowingMutation(id: string): ApiMutation<Showing> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: () => apiClient.post('/showings/{id}/finish', { path: { id } }),
    successMessage: t('success.finished'),
  });
}

export function useMarkNoShowMutation(id: string): ApiMutation<Showing> {
  const { t } = useTranslation('showing');
  return useShowingMutation({
    mutationFn: () => apiClient.post('/showings/{id}/no-show', { path: { id } }),
    successMessage: t('success.noShow'),
    reporting: 'inline',
  });
}

function postDecision(id: string, body: DecisionInput): Promise<Showing> {
  return apiClient.post('/showings/{id}/decision', { path: { id }, body });
}

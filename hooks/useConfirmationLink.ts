import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import { ApiError, hasErrorCode } from '@/lib/api/errors';
import type { ConfirmationLink, ConfirmationLinkError, Decision } from '@/lib/api/schema';

import { type ApiMutation, useApiMutation } from './useApiMutation';

const confirmationLinkKeys = {
  detail: (token: string) => ['showings', 'confirmationLink', token] as const,
};

export function useConfirmationLinkQuery(token: string): UseQueryResult<ConfirmationLink> {
  return useQuery({
    queryKey: confirmationLinkKeys.detail(token),
    queryFn: ({ signal }) =>
      apiClient.get('/confirm/{token}', { path: { token }, signal }).catch(getLinkFromError),
    // A visitor without an account receives no live events.
    staleTime: 0,
  });
}

export function useDecideConfirmationMutation(
  token: string,
): ApiMutation<ConfirmationLink, Decision> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (decision) =>
      apiClient.post('/confirm/{token}', { path: { token }, body: { decision } }),
    onSuccess: (link) => queryClient.setQueryData(confirmationLinkKeys.detail(token), link),
    invalidates: ['showings'],
    reporting: 'inline',
  });
}

/** A 410 response carries the state of the link, which the screen shows like any other. */
function getLinkFromError(error: unknown): ConfirmationLink {
  const isGone = hasErrorCode(error, 'token_used', 'token_voided', 'token_expired');
  if (isGone && error instanceof ApiError) return (error.body as ConfirmationLinkError).link;
  throw error;
}

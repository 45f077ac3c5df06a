import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { ListingSettings, ListingSettingsInput, SettingsCopyInput } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import type { RootedQueryKey } from '@/lib/query/roots';

import { type ApiMutation, useApiMutation } from './useApiMutation';

function getSettingsKey(mls: string): RootedQueryKey {
  return ['listings', 'settings', mls];
}

/** Never persisted: the response contains the access notes. */
export function useListingSettingsQuery(mls: string): UseQueryResult<ListingSettings> {
  return useQuery({
    queryKey: getSettingsKey(mls),
    queryFn: ({ signal }) => apiClient.get('/listings/{mls}/settings', { path: { mls }, signal }),
  });
}

export function useUpdateSettingsMutation(
  mls: string,
  reporting: 'toast' | 'inline' = 'toast',
): ApiMutation<ListingSettings, ListingSettingsInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => apiClient.patch('/listings/{mls}/settings', { path: { mls }, body }),
    onSuccess: (settings) => queryClient.setQueryData(getSettingsKey(mls), settings),
    invalidates: ['listings', 'showings'],
    reporting,
  });
}

export function useCopySettingsMutation(
  mls: string,
): ApiMutation<ListingSettings, SettingsCopyInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) => apiClient.post('/listings/{mls}/settings/copy', { path: { mls }, body }),
    onSuccess: (settings) => queryClient.setQueryData(getSettingsKey(mls), settings),
    invalidates: ['listings', 'showings'],
    successMessage: i18n.t('manage:copy.done'),
    reporting: 'inline',
  });
}

/** For a control that saves on tap. The returned settings include a change that is in flight. */
export function useOptimisticSettings(
  settings: ListingSettings,
): [ListingSettings, (changes: ListingSettingsInput) => void] {
  const { isPending, variables, mutate } = useUpdateSettingsMutation(settings.mlsNumber);
  return [isPending ? { ...settings, ...variables } : settings, mutate];
}

import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from '@/lib/api/client';
import type { ListingSettings, ListingSettingsInput, SettingsCopyInput } from '@/lib/api/schema';
import { i18n } from '@/lib/i18n';
import type { RootedQueryKey } from '@/lib/query/roots';

import { type ApiMutation, useApiMutation } from './useApiMutation';

function getSettingsKey(mlsNumber: string): RootedQueryKey {
  return ['listings', 'settings', mlsNumber];
}

/** Never persisted: the response contains the access notes. */
export function useListingSettingsQuery(mlsNumber: string): UseQueryResult<ListingSettings> {
  return useQuery({
    queryKey: getSettingsKey(mlsNumber),
    queryFn: ({ signal }) =>
      apiClient.get('/listings/{mls}/settings', { path: { mls: mlsNumber }, signal }),
  });
}

export function useUpdateSettingsMutation(
  mlsNumber: string,
  reporting: 'toast' | 'inline' = 'toast',
): ApiMutation<ListingSettings, ListingSettingsInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) =>
      apiClient.patch('/listings/{mls}/settings', { path: { mls: mlsNumber }, body }),
    onSuccess: (settings) => queryClient.setQueryData(getSettingsKey(mlsNumber), settings),
    invalidates: ['listings', 'showings'],
    reporting,
  });
}

export function useCopySettingsMutation(
  mlsNumber: string,
): ApiMutation<ListingSettings, SettingsCopyInput> {
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: (body) =>
      apiClient.post('/listings/{mls}/settings/copy', { path: { mls: mlsNumber }, body }),
    onSuccess: (settings) => queryClient.setQueryData(getSettingsKey(mlsNumber), settings),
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

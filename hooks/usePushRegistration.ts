import { useEffect, useEffectEvent } from 'react';

import { apiClient } from '@/lib/api/client';
import { getInstallationId } from '@/lib/installation';
import { useIsOffline } from '@/lib/stores/connectivity';

import { useApiMutation } from './useApiMutation';
import { useNotificationPermission } from './useNotificationPermission';

/** Registers this installation with the push gateway, once it can show notifications. */
export function usePushRegistration(): void {
  const permission = useNotificationPermission();
  const isOffline = useIsOffline();
  const { mutate, isSuccess } = useApiMutation({
    mutationFn: async () =>
      apiClient.put('/me/push-token', { body: { token: await getInstallationId() } }),
    reporting: 'silent',
  });
  const registerInstallation = useEffectEvent(() => mutate());

  useEffect(() => {
    if (permission === 'granted' && !isOffline && !isSuccess) registerInstallation();
  }, [permission, isOffline, isSuccess]);
}

import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/lib/adapters/context';
import type { PermissionState } from '@/lib/adapters/types';
import { useSessionUser } from '@/lib/stores/session';

const PERMISSION_KEY = ['profile', 'notificationPermission'] as const;

/** Read again on each return to the foreground, because it can change in the phone's settings. */
export function useNotificationPermission(): PermissionState | undefined {
  const { notifications } = useAdapters();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: notifications.getPermission,
    staleTime: 0,
    networkMode: 'always',
  }).data;
}

/** Returns a function that shows the system prompt, unless the user has already answered it. */
export function useNotificationPrompt(): () => Promise<void> {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  return async () => {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    queryClient.setQueryData(PERMISSION_KEY, await notifications.requestPermission());
  };
}

/** Returns a function to call after a booking. It prompts only an agent who has push enabled. */
export function useBookingNotificationPrompt(): () => void {
  const user = useSessionUser();
  const promptForPermission = useNotificationPrompt();
  return () => {
    if (user?.role === 'agent' && user.notifyPush) void promptForPermission();
  };
}

import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/lib/adapters/context';
import { checkReachability } from '@/lib/api/reachability';
import { connectToEvents } from '@/lib/realtime/connection';
import { dispatchLiveEvent } from '@/lib/realtime/events';
import { useIsOffline } from '@/lib/stores/connectivity';
import { expireSession, stopActing, useSessionStore } from '@/lib/stores/session';

/** Keeps the query cache current while a user is signed in. */
export function useLiveUpdates(): void {
  const { apiUrl } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSessionStore((state) => state.session?.token);
  const onBehalfOf = useSessionStore((state) => state.actingAgent?.id);
  const isOffline = useIsOffline();
  const [foregroundCount, setForegroundCount] = useState(0);

  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) setForegroundCount((count) => count + 1);
      }),
    [],
  );

  // `foregroundCount` forces a new connection: a suspended socket can die without a close event.
  useEffect(() => {
    if (!token || isOffline) return;
    return connectToEvents({
      apiUrl,
      credentials: { token, onBehalfOf },
      onEvent: (event) => dispatchLiveEvent(queryClient, event),
      onInterrupted: () => void checkReachability(),
      onSessionRevoked: expireSession,
      onActingRefused: stopActing,
    });
  }, [apiUrl, queryClient, token, onBehalfOf, isOffline, foregroundCount]);
}

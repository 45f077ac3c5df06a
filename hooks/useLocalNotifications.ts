import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '@/lib/adapters/context';
import type { LiveEvent } from '@/lib/api/schema';
import { getNoticeHref } from '@/lib/inbox/routes';
import { addLiveEventListener } from '@/lib/realtime/events';
import { getAccountScope, useSessionStore } from '@/lib/stores/session';

import { useNotificationPermission } from './useNotificationPermission';

/** Shows each `push` event as a local notification, and opens its screen on a tap. */
export function useLocalNotifications(): void {
  const { notifications } = useAdapters();
  const permission = useNotificationPermission();
  const pathname = usePathname();

  const showNotification = useEffectEvent(({ id, kind, title = '', body = '' }: LiveEvent) => {
    const href = id ? getNoticeHref(id, kind) : '/inbox';
    const isThreadOnScreen = kind === 'message' && href === pathname && focusManager.isFocused();
    if (permission !== 'granted' || isThreadOnScreen) return;
    void notifications.show({ title, body, href });
  });

  useEffect(
    () =>
      addLiveEventListener((event) => {
        if (event.topic === 'push') showNotification(event);
      }),
    [],
  );

  useEffect(() => notifications.addTapListener((href) => router.navigate(href)), [notifications]);

  // Notifications name addresses and clients, so they do not outlive the account's session.
  useEffect(
    () =>
      useSessionStore.subscribe((state, previousState) => {
        if (getAccountScope(state) !== getAccountScope(previousState)) {
          void notifications.dismissAll();
        }
      }),
    [notifications],
  );
}

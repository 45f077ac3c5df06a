import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type { InboxReadInput, Showing } from '@/lib/api/schema';

import { useCanMarkRead, useMarkReadMutation, useUnreadCountQuery } from './useInbox';

/** Marks `selection` read while the screen is visible, and again each time `version` changes. */
export function useReadMarker(
  selection: InboxReadInput | undefined,
  version: string | number | undefined,
): void {
  const { mutate } = useMarkReadMutation('silent');
  const canMarkRead = useCanMarkRead();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isEnabled = selection !== undefined && canMarkRead && isScreenFocused && isAppActive;
  const markSelectionRead = useEffectEvent(() => selection && mutate(selection));

  useEffect(() => {
    if (isEnabled) markSelectionRead();
  }, [isEnabled, version]);
}

/** Marks the notices about `showing` read, however the user reached its screen. */
export function useNoticeReadMarker(showing: Showing | undefined): void {
  const unreadCount = useUnreadCountQuery().data?.count ?? 0;
  const selection = showing && unreadCount > 0 ? { noticeShowingId: showing.id } : undefined;
  useReadMarker(selection, unreadCount);
}

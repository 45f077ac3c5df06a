import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '@/lib/i18n';

import type { LocalNotification, LocalNotifications, PermissionState } from './types';

const CHANNEL_ID = 'showings';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Android 13 reports `denied` before its first prompt, so only `canAskAgain` tells the two apart. */
function toPermissionState({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  return !granted && canAskAgain ? 'undetermined' : status;
}

async function getPermission(): Promise<PermissionState> {
  return toPermissionState(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionState> {
  // Android 13 shows its prompt only after the app has created a channel.
  await createAndroidChannel();
  return toPermissionState(await Notifications.requestPermissionsAsync());
}

async function showNotification({ title, body, href }: LocalNotification): Promise<void> {
  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await createAndroidChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data: { href } },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

function addTapListener(listener: (href: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const href = response?.notification.request.content.data?.href;
    if (typeof href !== 'string') return;
    Notifications.clearLastNotificationResponse();
    listener(href);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export const nativeNotifications: LocalNotifications = {
  getPermission,
  requestPermission,
  openSettings: () => Linking.openSettings(),
  show: showNotification,
  dismissAll: Notifications.dismissAllNotificationsAsync,
  addTapListener,
};

import type { LocalNotifications, PermissionState } from '@/lib/adapters/types';

const tapListeners = new Set<(href: string) => void>();
const shownNotifications: Notification[] = [];

function toPermissionState(permission: NotificationPermission): PermissionState {
  return permission === 'default' ? 'undetermined' : permission;
}

export const browserNotifications: LocalNotifications = {
  getPermission: async () => toPermissionState(Notification.permission),
  requestPermission: async () => toPermissionState(await Notification.requestPermission()),
  openSettings: async () => alert("Allow notifications in the browser's site settings."),
  show: async ({ title, body, href }) => {
    const notification = new Notification(title, { body });
    shownNotifications.push(notification);
    notification.addEventListener('click', () =>
      tapListeners.forEach((listener) => listener(href)),
    );
  },
  dismissAll: async () =>
    shownNotifications.splice(0).forEach((notification) => notification.close()),
  addTapListener: (listener) => {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

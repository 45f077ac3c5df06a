import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';

/** The profile field of each channel. */
export const NOTIFICATION_CHANNELS = ['notifyPush', 'notifyEmail', 'notifySms'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

export const CHANNEL_ICONS: Record<NotificationChannel, LucideIcon> = {
  notifyPush: Bell,
  notifyEmail: Mail,
  notifySms: MessageSquareText,
};

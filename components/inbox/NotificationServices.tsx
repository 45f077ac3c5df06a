import { useLocalNotifications } from '@/hooks/useLocalNotifications';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** Runs the push channel of a signed-in agent. An operator acting for one does not mount it. */
export function NotificationServices(): null {
  useLocalNotifications();
  usePushRegistration();
  return null;
}

import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useOfflineShowings } from '@/hooks/useOfflineShowings';
import { useSessionUserSync } from '@/hooks/useProfile';

/** Runs the background work of a signed-in user. It is mounted once per account scope. */
export function SessionServices(): null {
  useLiveUpdates();
  useSessionUserSync();
  useOfflineShowings();
  return null;
}

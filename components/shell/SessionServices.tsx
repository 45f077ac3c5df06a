import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useOfflineShowings } from '@/hooks/useOfflineShowings';
import { useSessionUserSync } from '@/hooks/useProfile';
import { useOfflineTours } from '@/hooks/useTours';

/** Runs the background work of a signed-in user. It is mounted once per account scope. */
export function SessionServices(): null {
  useLiveUpdates();
  useSessionUserSync();
  useOfflineShowings();
  useOfflineTours();
  return null;
}

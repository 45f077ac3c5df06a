import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useSessionUserSync } from '@/hooks/useProfile';

/** Runs the background work of a signed-in user. It is mounted once per account scope. */
export function SessionServices(): null {
  useLiveUpdates();
  useSessionUserSync();
  return null;
}

import { useConnectivityStore } from '@/lib/stores/connectivity';

export interface DisablingProps {
  disabled?: boolean;
  /** Marks a control that sends or starts a change on the server. It is disabled while offline. */
  isWrite?: boolean;
}

/** Every control takes its disabled state from here, which makes the app read-only offline. */
export function useIsDisabled({ disabled = false, isWrite = false }: DisablingProps): boolean {
  const isBlockedOffline = useConnectivityStore((state) => isWrite && state.isOffline);
  return disabled || isBlockedOffline;
}

import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOffline: false }));

/** True while the phone has no network or the server is unreachable. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}

/** Also pauses queries while offline; they resume and refetch when the connection returns. */
export function setOffline(isOffline: boolean): void {
  useConnectivityStore.setState({ isOffline });
  onlineManager.setOnline(!isOffline);
}

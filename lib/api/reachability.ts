import NetInfo from '@react-native-community/netinfo';

import { setOffline, useConnectivityStore } from '@/lib/stores/connectivity';

import { apiClient } from './client';

const OFFLINE_POLL_INTERVAL_MS = 3_000;

/** Sends a request whose outcome updates the offline flag, as that of any request does. */
export async function checkReachability(): Promise<void> {
  await Promise.allSettled([apiClient.get('/healthz')]);
}

/** Keeps the offline flag current between requests. Returns a function that stops. */
export function watchReachability(apiUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    useNativeReachability: false,
  });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      if (isConnected === false || isInternetReachable === false) setOffline(true);
      else if (isInternetReachable) setOffline(false);
    },
  );
  // NetInfo reports changes only, so it never announces the end of an outage that it missed.
  let pollTimer: ReturnType<typeof setInterval> | undefined;
  const unsubscribeFromStore = useConnectivityStore.subscribe(({ isOffline }) => {
    clearInterval(pollTimer);
    if (isOffline) pollTimer = setInterval(checkReachability, OFFLINE_POLL_INTERVAL_MS);
  });

  return () => {
    unsubscribeFromNetInfo();
    unsubscribeFromStore();
    clearInterval(pollTimer);
  };
}

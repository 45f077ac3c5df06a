import { router } from 'expo-router';

/** Goes back, or to the home screen if a link opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Drops the whole navigation history and starts again from the index route. */
export const RESET_ACTION = { type: 'RESET', payload: { routes: [{ name: 'index' }] } };

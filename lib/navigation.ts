import { router } from 'expo-router';

/** Goes back, or to the home screen if a link opened the current screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

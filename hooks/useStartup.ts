import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { FONT_FAMILIES } from '@/constants/theme';
import { restoreAccount, watchAccount } from '@/lib/account/lifecycle';
import { watchRevocations } from '@/lib/account/revocation';
import { useAdapters } from '@/lib/adapters/context';
import { http } from '@/lib/api/http';
import { watchReachability } from '@/lib/api/reachability';
import { watchAppFocus } from '@/lib/query/focus';
import { useAppearanceStore } from '@/lib/stores/appearance';

const FONT_FILES = {
  [FONT_FAMILIES.regular]: PlusJakartaSans_400Regular,
  [FONT_FAMILIES.medium]: PlusJakartaSans_500Medium,
  [FONT_FAMILIES.semibold]: PlusJakartaSans_600SemiBold,
  [FONT_FAMILIES.bold]: PlusJakartaSans_700Bold,
  [FONT_FAMILIES.extrabold]: PlusJakartaSans_800ExtraBold,
};

/** Loads fonts and stored data behind the splash screen. Returns true once routes can render. */
export function useStartup(): boolean {
  const { apiUrl, secureStore } = useAdapters();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    http.defaults.baseURL = apiUrl;
    return watchReachability(apiUrl);
  }, [apiUrl]);

  useEffect(() => watchAppFocus(), []);
  useEffect(() => watchRevocations(secureStore), [secureStore]);

  useEffect(() => {
    // The app is usable after any of these fails: with the system font, or at Sign in.
    void Promise.allSettled([
      loadFonts(FONT_FILES),
      useAppearanceStore.persist.rehydrate(),
      restoreAccount(secureStore),
    ]).then(() => setIsReady(true));
  }, [secureStore]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    return watchAccount(secureStore);
  }, [isReady, secureStore]);

  return isReady;
}

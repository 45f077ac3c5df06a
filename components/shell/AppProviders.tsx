import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { useAdapters } from '@/lib/adapters/context';
import { i18n } from '@/lib/i18n';
import { useQueryCacheStore } from '@/lib/query/cache';
import { useSchemeName } from '@/lib/theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: LIGHT_COLORS.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.page } },
};

interface AppProvidersProps {
  children: ReactNode;
}

export function AppProviders({ children }: AppProvidersProps): ReactElement {
  const { DeviceFrame } = useAdapters();
  const queryClient = useQueryCacheStore((state) => state.queryClient);
  const navigationTheme = NAVIGATION_THEMES[useSchemeName()];

  // The window's background shows while a screen or the keyboard slides in.
  useEffect(() => {
    void setBackgroundColorAsync(navigationTheme.colors.background);
  }, [navigationTheme]);

  return (
    <GestureHandlerRootView>
      <DeviceFrame>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider value={navigationTheme}>
            <QueryClientProvider client={queryClient}>
              <SheetHost>{children}</SheetHost>
            </QueryClientProvider>
          </ThemeProvider>
        </I18nextProvider>
        <ToastHost />
      </DeviceFrame>
    </GestureHandlerRootView>
  );
}

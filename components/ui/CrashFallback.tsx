import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';

import { i18n } from '@/lib/i18n';
import { useColors } from '@/lib/theme';

import { EmptyPlaceholder } from './EmptyPlaceholder';
import { Column } from './Flex';

/** Replaces the app after a render error. It is outside the root layout's providers. */
export function CrashFallback({ retry }: ErrorBoundaryProps): ReactElement {
  const colors = useColors();

  // After an error during startup, the splash screen is still on top.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Column fill style={{ backgroundColor: colors.page }}>
      <EmptyPlaceholder
        icon={TriangleAlert}
        tone="error"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
        action={{ label: i18n.t('retry'), onPress: () => void retry() }}
      />
    </Column>
  );
}

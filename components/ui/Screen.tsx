import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { useAdapters } from '@/lib/adapters/context';
import { useIsOffline } from '@/lib/stores/connectivity';
import { useColors, useSchemeName } from '@/lib/theme';

import { BannerHeightContext } from './BannerFrame';
import { Column } from './Flex';
import { OfflineBanner } from './OfflineBanner';
import { ConsumedInsets } from './ScreenInsets';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

interface ScreenProps {
  /** A `TabHeader` or `StackHeader`. Without one, the content starts behind the status bar. */
  header?: ReactNode;
  /** An `ActionBar`. It stays above the keyboard. */
  footer?: ReactNode;
  background?: 'page' | 'surface';
  /** Set when a photo or gradient is behind the status bar, which then needs light text. */
  hasDarkTop?: boolean;
  /** A sentence after "You're offline". */
  offlineDetail?: string;
  children: ReactNode;
}

/** The root of every route: safe areas, status bar, keyboard avoidance and the offline banner. */
export function Screen({
  header,
  footer,
  background = 'page',
  hasDarkTop = false,
  offlineDetail,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const schemeName = useSchemeName();
  const { StatusBar } = useAdapters();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const bannerHeight = use(BannerHeightContext);
  const isTopDark = schemeName === 'dark' || (hasDarkTop && !isOffline);
  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={bannerHeight}
      style={[styles.screen, { backgroundColor: colors[background] }]}
    >
      {header}
      <ConsumedInsets top={Boolean(header)} bottom={isKeyboardVisible}>
        {isOffline && <OfflineBanner detail={offlineDetail} />}
        <ConsumedInsets top={isOffline} bottom={Boolean(footer)}>
          <Column fill>{children}</Column>
        </ConsumedInsets>
        {footer}
      </ConsumedInsets>
      {isFocused && bannerHeight === 0 && <StatusBar style={isTopDark ? 'light' : 'dark'} />}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

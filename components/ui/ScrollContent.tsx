import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';

import { useScreenInsets } from './ScreenInsets';
import { useRefreshControl } from './useRefreshControl';

interface ScrollContentProps extends ScrollViewProps {
  /** `vertical` suits `ListSection` rows, and `none` a photo that reaches the edges. */
  padding?: 'all' | 'vertical' | 'none';
  gap?: keyof typeof SPACING;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a `Screen`. Use `PagedList` for rows of unbounded number. */
export function ScrollContent({
  padding = 'all',
  gap = 'lg',
  onRefresh,
  contentContainerStyle,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...scrollProps}
      contentContainerStyle={[
        styles.content,
        styles[padding],
        { gap: SPACING[gap], paddingBottom: insets.bottom + SPACING.xxl },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  all: { paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  vertical: { paddingTop: SPACING.lg },
  none: {},
});

import { type ReactElement, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, StyleSheet, TextInput } from 'react-native';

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
  ref,
  ...scrollProps
}: ScrollContentProps): ReactElement {
  const insets = useScreenInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollRef = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scrollRef.current!);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (scrollRef.current) revealFocusedInput(scrollRef.current);
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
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

/** Android does this by itself when the keyboard shrinks a scroll view, and iOS does not. */
function revealFocusedInput(scrollView: ScrollView): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  // The margin leaves room for the field's hint or error.
  const inputBottom = input.getBoundingClientRect().bottom + SPACING.xxxl;
  const hiddenHeight = inputBottom - viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: viewport.scrollTop + hiddenHeight });
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  all: { paddingTop: SPACING.lg, paddingHorizontal: SCREEN_MARGIN },
  vertical: { paddingTop: SPACING.lg },
  none: {},
});

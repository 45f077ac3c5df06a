import type { ReactElement } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space in the parent. */
  fill?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  wrap,
  fill,
  style,
  ...viewProps
}: FlexProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  style,
  ...flexProps
}: FlexProps): ReactElement {
  return <Column {...flexProps} gap={gap} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

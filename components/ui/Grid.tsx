import { Children, createContext, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

const LARGE_FONT_SCALE = 1.5;

/** True in a cell of a grid with several columns. */
export const SharesRowContext = createContext(false);

interface GridProps extends Pick<ViewProps, 'role' | 'aria-label'> {
  /** Defaults to the number of children. It is halved at large text sizes. */
  columnCount?: number;
  gap?: keyof typeof SPACING;
  children: ReactNode;
}

/** Lays out its direct children in columns of equal width. */
export function Grid({ columnCount, gap = 'sm', children, ...viewProps }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cells = Children.toArray(children).filter(isValidElement);
  const fullCount = columnCount ?? cells.length;
  const fittedCount = fontScale >= LARGE_FONT_SCALE ? Math.ceil(fullCount / 2) : fullCount;
  const padding = SPACING[gap] / 2;
  return (
    <View {...viewProps} style={[styles.grid, { margin: -padding }]}>
      {cells.map((cell) => (
        // Rounding down keeps a rounding error from wrapping the last column.
        <View
          key={cell.key}
          style={{ width: `${Math.floor(10_000 / fittedCount) / 100}%`, padding }}
        >
          <SharesRowContext value={fittedCount > 1}>{cell}</SharesRowContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});

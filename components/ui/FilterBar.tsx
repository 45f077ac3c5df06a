import type { ReactElement, ReactNode } from 'react';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { Column } from './Flex';

interface FilterBarProps {
  children: ReactNode;
}

/** Holds the search field or the chips of a list, below a `StackHeader`. */
export function FilterBar({ children }: FilterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.bar}>
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

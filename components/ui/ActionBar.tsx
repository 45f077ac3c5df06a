import type { ReactElement, ReactNode } from 'react';

import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { Column } from './Flex';
import { Grid } from './Grid';
import { useScreenInsets } from './ScreenInsets';

interface ActionBarProps {
  /** Buttons as direct children, outlined before solid. They share the width equally. */
  children: ReactNode;
  /** Shown above the buttons, for example the error of a failed submit. */
  notice?: ReactNode;
}

export function ActionBar({ children, notice }: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useScreenInsets();
  return (
    <Column gap="md" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {notice}
      <Grid gap="md">{children}</Grid>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

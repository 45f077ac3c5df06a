import type { ComponentProps, ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { RADII } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

/** A round control that floats over a map. */
export function MapButton({
  style,
  ...buttonProps
}: ComponentProps<typeof IconButton>): ReactElement {
  const styles = useStyles();
  return <IconButton {...buttonProps} color="text" iconSize={20} style={[styles.button, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: '0 2px 6px rgba(15, 15, 20, 0.2)',
  },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** `raised` goes on the page background, `sunken` on a surface. */
  variant?: 'raised' | 'sunken';
  /** Removes the padding, for content that reaches the edges, such as a photo. */
  isFlush?: boolean;
  gap?: keyof typeof SPACING;
  onPress?: () => void;
}

export function Card({
  variant = 'raised',
  isFlush = false,
  gap,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles[variant], isFlush && styles.flush, gap && { gap: SPACING[gap] }, style];
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createThemedStyles((colors) => ({
  raised: {
    padding: 14,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  sunken: { padding: SPACING.md, borderRadius: RADII.control, backgroundColor: colors.sunken },
  flush: { padding: 0, overflow: 'hidden' },
}));

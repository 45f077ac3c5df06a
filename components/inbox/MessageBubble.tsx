import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

interface MessageBubbleProps {
  text: string;
  variant: 'received' | 'own' | 'failed';
  /** Replaces `text` as the accessible name. */
  label?: string;
  /** Shown below the bubble. It ends a group of bubbles. */
  footer: ReactNode;
}

export function MessageBubble({ text, variant, label, footer }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  return (
    <Column
      gap="xs"
      align={variant === 'received' ? 'flex-start' : 'flex-end'}
      style={footer ? styles.groupEnd : styles.groupMember}
    >
      <View style={[styles.bubble, styles[variant]]}>
        <AppText selectable aria-label={label} color={variant === 'own' ? 'onFill' : 'text'}>
          {text}
        </AppText>
      </View>
      {footer}
    </Column>
  );
}

const TAIL_RADIUS = 6;

const useStyles = createThemedStyles((colors) => ({
  groupMember: { paddingBottom: SPACING.xs },
  groupEnd: { paddingBottom: SPACING.md },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.card,
    borderWidth: 1,
  },
  received: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.brandFill,
    backgroundColor: colors.brandFill,
  },
  failed: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.error,
    backgroundColor: colors.errorTint,
  },
}));

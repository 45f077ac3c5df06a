import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING, type Tone } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useColors } from '@/lib/theme';

import type { ButtonAction } from './ActionButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
}

export function Notice({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  useAnnouncement(tone === 'error' && message);
  return (
    <Row
      wrap={isNarrow}
      justify="flex-end"
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Row fill align="flex-start" style={[styles.content, isNarrow && styles.narrowContent]}>
        {icon && <AppIcon icon={icon} size={title ? 20 : 18} color={tone} />}
        <Column fill accessible role={tone === 'error' ? 'alert' : undefined} aria-live="polite">
          {title !== undefined && (
            <AppText variant="bodyStrong" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="detail" color={title ? 'text' : tone}>
            {message}
          </AppText>
        </Column>
      </Row>
      {action && (
        <Touchable
          aria-label={action.label}
          aria-busy={action.isLoading}
          disabled={action.disabled}
          isWrite={action.isWrite}
          onPress={() => action.onPress()}
          style={[styles.action, isNarrow && styles.narrowAction]}
        >
          {action.isLoading ? (
            <ActivityIndicator aria-hidden color={colors[tone]} />
          ) : (
            <AppText variant="detail" weight="bold" color={tone} align="center">
              {action.label}
            </AppText>
          )}
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.control },
  content: { paddingVertical: SPACING.md },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  // The action moves below the message, and its touch target overlaps the padding between them.
  narrowContent: { minWidth: '100%' },
  narrowAction: { maxWidth: '100%', marginTop: -SPACING.xxl },
});

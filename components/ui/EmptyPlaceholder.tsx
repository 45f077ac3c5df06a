import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import { ActionButton, type ButtonAction } from './ActionButton';
import { AppText } from './AppText';
import { IconAvatar } from './Avatar';
import { Column } from './Flex';

interface EmptyPlaceholderProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonAction;
}

export function EmptyPlaceholder({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyPlaceholderProps): ReactElement {
  return (
    // Scrolls so that the button stays reachable at large text sizes.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconAvatar icon={icon} tone={tone} size={96} />
      <Column gap="sm" style={styles.text}>
        <AppText role="heading" variant="lead" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
      {action && <ActionButton {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
  },
  text: { width: '100%', maxWidth: 320 },
  action: { minWidth: 160, paddingHorizontal: SPACING.xxl },
});

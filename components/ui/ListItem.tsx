import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CONTROL_HEIGHT, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { DisablingProps } from '@/hooks/useIsDisabled';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { DisclosureIcon } from './DisclosureIcon';
import { Column } from './Flex';
import { Touchable } from './Touchable';

export interface ListItemProps extends DisablingProps, Pick<ViewProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** Shown before the label, for example an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function ListItem({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  ...touchableProps
}: ListItemProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      {icon && <AppIcon icon={icon} color={isDestructive ? 'error' : 'textSecondary'} />}
      <Column fill style={styles.labels}>
        <AppText variant={leading ? 'bodyStrong' : 'body'} color={isDestructive ? 'error' : 'text'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="detail" color="textTertiary">
            {description}
          </AppText>
        )}
      </Column>
      {Boolean(value) && (
        <AppText
          variant="detail"
          color="textTertiary"
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing ?? (onPress && !isDestructive && <DisclosureIcon />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      {...touchableProps}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  labels: { paddingVertical: SPACING.sm },
  value: { maxWidth: '50%' },
}));

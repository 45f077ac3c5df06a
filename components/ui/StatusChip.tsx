import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

interface StatusChipProps {
  label: string;
  /** `overlay` is white on translucent black, for use on a photo. */
  tone: Tone | 'overlay';
  icon?: LucideIcon;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const styles: Record<string, ViewStyle> = useStyles();
  const styleNames = clsx('chip', tone, { withIcon: icon }).split(' ');
  const color = tone === 'overlay' ? 'onFill' : tone;
  return (
    <View style={styles.container}>
      <View style={styleNames.map((name) => styles[name])}>
        {icon && <AppIcon icon={icon} size={13} color={color} />}
        <AppText variant="caption" weight="semibold" color={color}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The chip keeps its own width in a column, and follows the alignment of a row.
  container: { flexDirection: 'row' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  withIcon: { paddingLeft: SPACING.sm },
  brand: { backgroundColor: colors.brandTint },
  success: { backgroundColor: colors.successTint },
  warning: { backgroundColor: colors.warningTint },
  error: { backgroundColor: colors.errorTint },
  info: { backgroundColor: colors.infoTint },
  neutral: { backgroundColor: colors.neutralTint },
  overlay: { backgroundColor: colors.scrim },
}));

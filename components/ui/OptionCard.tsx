import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { CONTROL_HEIGHT, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Selectable, type SelectionProps } from './Selectable';

export interface OptionContent {
  label: string;
  description?: string;
  icon?: LucideIcon;
}

export function OptionCard({
  label,
  description,
  icon,
  ...selectionProps
}: OptionContent & SelectionProps): ReactElement {
  const styles = useStyles();
  const { isSelected } = selectionProps;
  return (
    <Selectable
      aria-label={label}
      accessibilityHint={description}
      {...selectionProps}
      style={[styles.card, isSelected && styles.selected]}
    >
      {icon && <AppIcon icon={icon} size={22} color="brand" />}
      <Column fill>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(description) && (
          <AppText variant="detail" color="textTertiary">
            {description}
          </AppText>
        )}
      </Column>
      {isSelected && <AppIcon icon={CircleCheck} size={22} color="brand" />}
    </Selectable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
}));

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { CARD_SHADOW, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import type { ButtonAction } from './ActionButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ActionTileProps extends Omit<ButtonAction, 'isLoading'> {
  icon: LucideIcon;
}

/** A shortcut with its icon above its label, for use in a `Grid`. */
export function ActionTile({
  icon,
  label,
  onPress,
  ...disablingProps
}: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}

      {...disablingProps}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <AppIcon icon={icon} color="brand" />

      <AppText variant="caption" weight="semibold" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));

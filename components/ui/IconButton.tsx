import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { type ColorName, MIN_TOUCH_TARGET, RADII } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/lib/theme';

import type { ButtonAction } from './ActionButton';
import { AppIcon } from './AppIcon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'brand',
  tinted: 'brand',
  solid: 'onFill',
  overlay: 'onFill',
} as const;

interface IconButtonProps extends ButtonAction {
  icon: LucideIcon;
  /** `overlay` is a dark circle for use on a photo or map. */
  variant?: keyof typeof ICON_COLORS;
  color?: ColorName;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  iconSize = 22,
  isLoading = false,
  style,
  ...disablingProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...disablingProps}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <AppIcon icon={icon} size={iconSize} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  plain: {},
  tinted: { backgroundColor: colors.brandTint },
  solid: { backgroundColor: colors.brandFill },
  overlay: { borderRadius: RADII.pill, backgroundColor: colors.scrim },
}));

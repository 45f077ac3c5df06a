import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, use } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/theme';
import type { DisablingProps } from '@/hooks/useIsDisabled';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createThemedStyles, useColors } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Flex';
import { SharesRowContext } from './Grid';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  solid: 'onFill',
  outlined: 'brand',
  text: 'brand',
  destructive: 'error',
} as const;

/** A button that another component renders, such as the next step of an empty state. */
export interface ButtonAction extends DisablingProps {
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

interface ActionButtonProps extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  /** Replaces `label` as the accessible name where several buttons have the same label. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'solid',
  icon,
  isCompact = false,
  isLoading = false,
  style,
  ...touchableProps
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const sharesRow = use(SharesRowContext);
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      {...touchableProps}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        sharesRow && styles.inRow,
        styles[variant],
        style,
      ]}
    >
      {/* The hidden label keeps the button's width while the spinner shows. */}
      <Row justify="center" style={isLoading && styles.hidden}>
        {icon && <AppIcon icon={icon} size={isCompact ? 16 : 20} color={labelColor} />}
        <AppText
          variant={isCompact || (sharesRow && isNarrow) ? 'label' : 'button'}
          weight="semibold"
          color={labelColor}
          align="center"
        >
          {label}
        </AppText>
      </Row>
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  // Grows to the height of a neighbor whose label wraps.
  inRow: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  solid: { backgroundColor: colors.brandFill },
  outlined: { borderWidth: 1.5, borderColor: colors.brand },
  text: { paddingHorizontal: SPACING.xs },
  destructive: { borderWidth: 1.5, borderColor: colors.error },
  hidden: { opacity: 0 },
}));

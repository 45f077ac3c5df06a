import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/lib/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Grid } from './Grid';
import { type ChoiceGroupProps, Selectable, type SelectionProps } from './Selectable';

interface TileContent {
  label: string;
  /** Small text above the label, such as a weekday. */
  caption?: string;
  /** A warning mark beside the label. Explain it in `aria-label`. */
  icon?: LucideIcon;
  'aria-label'?: string;
}

interface ChoiceTileProps extends TileContent, SelectionProps {
  style?: StyleProp<ViewStyle>;
}

export function ChoiceTile({
  label,
  caption,
  icon,
  style,
  ...selectionProps
}: ChoiceTileProps): ReactElement {
  const styles = useStyles();
  const { isSelected } = selectionProps;
  const color = isSelected ? 'onFill' : 'text';
  return (
    <Selectable
      aria-label={caption ? `${caption} ${label}` : label}
      {...selectionProps}
      style={[styles.tile, isSelected && styles.selected, style]}
    >
      {caption !== undefined && (
        <AppText variant="caption" weight="medium" color={color}>
          {caption}
        </AppText>
      )}
      <Row gap="xs">
        {icon && <AppIcon icon={icon} size={13} color={isSelected ? 'onFill' : 'warning'} />}
        <AppText
          variant={caption ? 'button' : 'label'}
          weight="semibold"
          color={color}
          align="center"
        >
          {label}
        </AppText>
      </Row>
    </Selectable>
  );
}

interface ChoiceGridProps<Value> extends ChoiceGroupProps<Value, TileContent & { value: Value }> {
  /** Defaults to the number of options. */
  columnCount?: number;
  gap?: keyof typeof SPACING;
}

export function ChoiceGrid<Value>({
  label,
  options,
  value,
  onChange,
  columnCount,
  gap,
  ...disablingProps
}: ChoiceGridProps<Value>): ReactElement {
  return (
    <Grid role="radiogroup" aria-label={label} columnCount={columnCount} gap={gap}>
      {options.map(({ value: optionValue, ...content }) => (
        <ChoiceTile
          key={String(optionValue)}
          {...content}
          {...disablingProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Grid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
}));

import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_TOUCH_TARGET, RADII, SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { createThemedStyles } from '@/lib/theme';

import { AppText } from './AppText';
import { type ChoiceGroupProps, Selectable, type SelectionProps } from './Selectable';

interface ChoiceChipProps extends SelectionProps {
  label: string;
}

export function ChoiceChip({ label, ...selectionProps }: ChoiceChipProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { isSelected } = selectionProps;
  return (
    <Selectable aria-label={label} {...selectionProps} style={styles.touchTarget}>
      <View style={[styles.chip, isNarrow && styles.narrow, isSelected && styles.selected]}>
        <AppText variant="detail" weight="semibold" color={isSelected ? 'onFill' : 'text'}>
          {label}
        </AppText>
      </View>
    </Selectable>
  );
}

/** One line of single-choice chips that scrolls to the edges of the screen. */
export function ChoiceChipRow<Value>({
  label,
  options,
  value,
  onChange,
  ...disablingProps
}: ChoiceGroupProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {options.map((option) => (
        <ChoiceChip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          {...disablingProps}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  narrow: { paddingHorizontal: 10 },
  selected: { borderColor: colors.brandFill, backgroundColor: colors.brandFill },
  row: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -SPACING.xs },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
}));

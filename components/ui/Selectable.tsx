import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { DisablingProps } from '@/hooks/useIsDisabled';
import { playSelectionHaptic } from '@/lib/haptics';

import { Touchable } from './Touchable';

interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export interface ChoiceGroupProps<Value, Option = ChoiceOption<Value>> extends DisablingProps {
  /** Accessible name of the group. */
  label: string;
  options: readonly Option[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export interface SelectionProps extends DisablingProps {
  isSelected: boolean;
  onPress: () => void;
  /** Use `checkbox` where several can be selected. */
  role?: 'radio' | 'checkbox';
  'aria-label'?: string;
}

interface SelectableProps extends SelectionProps {
  children: ReactNode;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of chips, tiles and option cards: a checked state and a selection haptic. */
export function Selectable({
  isSelected,
  onPress,
  role = 'radio',
  ...touchableProps
}: SelectableProps): ReactElement {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable {...touchableProps} role={role} aria-checked={isSelected} onPress={handlePress} />
  );
}

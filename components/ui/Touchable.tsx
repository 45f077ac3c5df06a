import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type DisablingProps, useIsDisabled } from '@/hooks/useIsDisabled';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'>, DisablingProps {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, pressed and disabled looks, and the offline rule. */
export function Touchable({
  disabled,
  isWrite,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isDisabled = useIsDisabled({ disabled, isWrite });
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={isDisabled || pressableProps['aria-busy']}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

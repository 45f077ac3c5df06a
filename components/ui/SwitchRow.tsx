import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import type { DisablingProps } from '@/hooks/useIsDisabled';
import { useColors } from '@/lib/theme';

import { ListItem, type ListItemProps } from './ListItem';

interface SwitchRowProps
  extends Pick<ListItemProps, 'label' | 'description' | 'icon'>, DisablingProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the platform's switch is under 44 points high. */
export function SwitchRow({ value, onChange, ...itemProps }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListItem
      {...itemProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onFill}
            trackColor={{ false: colors.inputBorder, true: colors.brandFill }}
            ios_backgroundColor={colors.inputBorder}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});

import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { type DisablingProps, useIsDisabled } from '@/hooks/useIsDisabled';
import { useColors } from '@/lib/theme';

import { ListItem, type ListItemProps } from './ListItem';

interface SwitchRowProps
  extends Pick<ListItemProps, 'label' | 'description' | 'icon'>, DisablingProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  value,
  onChange,
  disabled,
  isWrite,
  ...itemProps
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  const isDisabled = useIsDisabled({ disabled, isWrite });
  return (
    <ListItem
      {...itemProps}
      trailing={
        <Switch
          aria-label={itemProps.label}
          aria-disabled={isDisabled}
          disabled={isDisabled}
          value={value}
          onValueChange={onChange}
          hitSlop={10}
          thumbColor={colors.onFill}
          trackColor={{ false: colors.inputBorder, true: colors.brandFill }}
          ios_backgroundColor={colors.inputBorder}
        />
      }
    />
  );
}

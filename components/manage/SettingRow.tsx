import type { ReactElement } from 'react';

import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { useIsDisabled } from '@/hooks/useIsDisabled';
import { useIsOperator } from '@/lib/stores/session';

/** A row that opens an editor. For an operator, and offline, it is only a legible value. */
export function SettingRow({ onPress, ...itemProps }: ListItemProps): ReactElement {
  const isOperator = useIsOperator();
  const isReadOnly = useIsDisabled({ isWrite: true, disabled: isOperator });
  return <ListItem {...itemProps} onPress={isReadOnly ? undefined : onPress} />;
}

import type { ReactElement } from 'react';

import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { useActingAgent } from '@/lib/stores/session';

/** A row that opens an editor. An operator sees only its value. */
export function SettingRow({ onPress, ...itemProps }: ListItemProps): ReactElement {
  const isOperator = useActingAgent() !== null;
  return <ListItem isWrite {...itemProps} onPress={isOperator ? undefined : onPress} />;
}

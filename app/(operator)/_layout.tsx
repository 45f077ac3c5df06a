import type { ReactElement } from 'react';

import { GuardedStack } from '@/components/shell/GuardedStack';

export default function OperatorStack(): ReactElement {
  return <GuardedStack group="operator" />;
}

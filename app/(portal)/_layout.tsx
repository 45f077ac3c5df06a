import type { ReactElement } from 'react';

import { GuardedStack } from '@/components/shell/GuardedStack';

export default function PortalStack(): ReactElement {
  return <GuardedStack group="portal" />;
}

import type { ReactElement } from 'react';

import { GuardedStack } from '@/components/shell/GuardedStack';

/** Puts the tabs under a screen that a deep link opens, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AgentStack(): ReactElement {
  return <GuardedStack group="agent" />;
}

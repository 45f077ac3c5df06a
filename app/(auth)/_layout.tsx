import type { ReactElement } from 'react';

import { GuardedStack } from '@/components/shell/GuardedStack';

export const unstable_settings = { anchor: 'sign-in' };

export default function AuthStack(): ReactElement {
  return <GuardedStack group="auth" />;
}

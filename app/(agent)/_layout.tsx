import type { ReactElement } from 'react';

import { NotificationServices } from '@/components/inbox/NotificationServices';
import { ActingBanner } from '@/components/operator/ActingBanner';
import { GuardedStack } from '@/components/shell/GuardedStack';
import { BannerFrame } from '@/components/ui/BannerFrame';
import { useActingAgent, useSessionUser } from '@/lib/stores/session';

/** Puts the tabs under a screen that a deep link opens, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };

export default function AgentStack(): ReactElement {
  const user = useSessionUser();
  const actingAgent = useActingAgent();
  return (
    <BannerFrame banner={actingAgent && <ActingBanner agentName={actingAgent.name} />}>
      <GuardedStack group="agent" />
      {user?.role === 'agent' && <NotificationServices />}
    </BannerFrame>
  );
}

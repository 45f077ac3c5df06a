import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditLog } from '@/components/operator/AuditLog';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { dialPhone } from '@/lib/links';
import { useSessionUser } from '@/lib/stores/session';

export default function CallCenterActivityScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const user = useSessionUser();
  const supportAction =
    user?.role === 'agent'
      ? { label: t('auth:support.call'), onPress: () => dialPhone(user.supportPhone) }
      : undefined;
  return (
    <Screen header={<StackHeader title={t('callCenter.title')} />}>
      <AuditLog viewer="agent" emptyAction={supportAction} />
    </Screen>
  );
}

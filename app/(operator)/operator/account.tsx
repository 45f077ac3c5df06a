import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSection } from '@/components/profile/AccountSection';
import { ProfileSummary } from '@/components/profile/ProfileSummary';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useSessionUser } from '@/lib/stores/session';

export default function OperatorAccountScreen(): ReactElement {
  const { t } = useTranslation('operator');
  const user = useSessionUser();
  return (
    <Screen header={<StackHeader title={t('account')} />}>
      {user && (
        <ScrollContent padding="none" gap="xl">
          <ProfileSummary user={user} />
          <AccountSection user={user} passwordHref="/operator/password" />
        </ScrollContent>
      )}
    </Screen>
  );
}

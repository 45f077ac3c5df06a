import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OwnProfile } from '@/components/profile/OwnProfile';
import { ReadOnlyProfile } from '@/components/profile/ReadOnlyProfile';
import { QueryView } from '@/components/ui/QueryView';
import { RowsPlaceholder } from '@/components/ui/RowsPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { useProfileQuery } from '@/hooks/useProfile';
import { useIsOperator, useSessionUser } from '@/lib/stores/session';

export default function AgentAgentProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const query = useProfileQuery();
  const sessionUser = useSessionUser();
  const isOperator = useIsOperator();
  // The session's copy keeps "Call support" available while the server fails.
  const data = isOperator ? query.data : (query.data ?? sessionUser);
  return (
    <Screen header={<TabHeader title={t('title')} />}>
      <QueryView query={{ ...query, data }} loading={<RowsPlaceholder />}>
        {(user) => (
          <ScrollContent padding="none" gap="xl" onRefresh={query.refetch}>
            {isOperator ? <ReadOnlyProfile user={user} /> : <OwnProfile user={user} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

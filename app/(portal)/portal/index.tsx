import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityPlaceholder } from '@/components/activity/ActivityPlaceholder';
import { AccountButton } from '@/components/portal/AccountButton';
import { PortalHome } from '@/components/portal/PortalHome';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { TabHeader } from '@/components/ui/TabHeader';
import { usePortalQuery } from '@/hooks/usePortal';
import { dialPhone } from '@/lib/links';
import { listPortalViews } from '@/lib/portal/views';
import { useSelectedLinkId } from '@/lib/stores/portalSelection';
import { useSessionUser } from '@/lib/stores/session';

export default function PortalScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const user = useSessionUser();
  const portalQuery = usePortalQuery();
  const selectedLinkId = useSelectedLinkId();
  const views = portalQuery.data ? listPortalViews(portalQuery.data) : [];
  const selectedView = views.find(({ linkId }) => linkId === selectedLinkId) ?? views[0];

  if (selectedView)
    return <PortalHome query={portalQuery} views={views} selectedView={selectedView} />;
  return (
    <Screen
      header={
        user?.role === 'agent' ? (
          <StackHeader title={t('title')} />
        ) : (
          <TabHeader title={t('title')} trailing={<AccountButton variant="tinted" />} />
        )
      }
    >
      <QueryView query={portalQuery} loading={<ActivityPlaceholder />}>
        {() => (
          <ScrollContent padding="none" onRefresh={portalQuery.refetch}>
            <EmptyPlaceholder
              icon={House}
              title={t('noLinks.title')}
              message={t('noLinks.message', { email: user?.email })}
              action={
                user && { label: t('noLinks.action'), onPress: () => dialPhone(user.supportPhone) }
              }
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

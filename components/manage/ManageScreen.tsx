import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useListingQuery } from '@/hooks/useListings';
import { useListingSettingsQuery } from '@/hooks/useListingSettings';
import { hasErrorCode } from '@/lib/api/errors';
import type { ListingSettings } from '@/lib/api/schema';
import { goBack } from '@/lib/navigation';
import { useActingAgent } from '@/lib/stores/session';

interface ManageScreenProps {
  /** Shown above the address. The overview has none, and is titled "Manage <address>". */
  title?: string;
  background?: 'page' | 'surface';
  /** Refuses an operator, who can reach such a screen only through a link. */
  isAgentOnly?: boolean;
  loading?: ReactElement;
  children: (settings: ListingSettings) => ReactNode;
}

/** The root of every Manage route. It renders `children` only for a manager of the listing. */
export function ManageScreen({
  title,
  background,
  isAgentOnly = false,
  loading,
  children,
}: ManageScreenProps): ReactElement {
  const { t } = useTranslation('manage');
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const actingAgent = useActingAgent();
  const address = useListingQuery(mls).data?.address;
  const settingsQuery = useListingSettingsQuery(mls);
  const header = title ? (
    <StackHeader title={title} subtitle={address} />
  ) : (
    <StackHeader title={address ? t('titleWithAddress', { address }) : t('title')} />
  );

  function renderContent(): ReactElement {
    if (hasErrorCode(settingsQuery.error, 'forbidden')) {
      return <ForbiddenPlaceholder title={t('forbidden.title')} message={t('forbidden.message')} />;
    }
    if (isAgentOnly && actingAgent) {
      const { name } = actingAgent;
      return (
        <ForbiddenPlaceholder
          title={t('operator.title', { name })}
          message={t('operator.message')}
        />
      );
    }
    return (
      <QueryView query={settingsQuery} notFoundTitle={t('notFound')} loading={loading}>
        {children}
      </QueryView>
    );
  }

  return (
    <Screen header={header} background={background}>
      {renderContent()}
    </Screen>
  );
}

function ForbiddenPlaceholder(textProps: { title: string; message: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      {...textProps}
      icon={Lock}
      action={{ label: t('notFound.action'), onPress: goBack }}
    />
  );
}

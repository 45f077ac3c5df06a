import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuditLog } from '@/components/operator/AuditLog';
import { CallerResults } from '@/components/operator/CallerResults';
import { CallQueue } from '@/components/operator/CallQueue';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { useAgentSearchQuery } from '@/hooks/useAgents';
import { useSessionUser } from '@/lib/stores/session';

const VIEWS = ['queue', 'actions'] as const;

export default function OperatorHomeScreen(): ReactElement {
  const { t } = useTranslation('operator');
  const user = useSessionUser();
  const [view, setView] = useState<(typeof VIEWS)[number]>('queue');
  const [searchText, setSearchText] = useState('');
  const searchQuery = useAgentSearchQuery(searchText);
  const isSearching = searchQuery.isEnabled;

  const header = (
    <TabHeader
      title={t('title')}
      subtitle={user?.name}
      trailing={
        <IconButton
          variant="tinted"
          icon={UserRound}
          label={t('account')}
          onPress={() => router.navigate('/operator/account')}
        />
      }
    >
      <SearchField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        maxLength={100}
        query={searchText}
        onSearch={setSearchText}
      />
      {!isSearching && (
        <ChoiceChipRow
          label={t('views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
    </TabHeader>
  );
  const selectedView = view === 'queue' ? <CallQueue /> : <AuditLog viewer="operator" />;
  return (
    <Screen header={header}>
      {isSearching ? <CallerResults query={searchQuery} /> : selectedView}
    </Screen>
  );
}

import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientRow } from '@/components/client/ClientRow';
import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { FilterBar } from '@/components/ui/FilterBar';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { RowsPlaceholder } from '@/components/ui/RowsPlaceholder';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { useClientsQuery } from '@/hooks/useClients';
import type { ClientKind } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';

const KIND_FILTERS = ['all', 'buyer', 'seller'] as const;

export default function ClientsScreen(): ReactElement {
  const { t } = useTranslation('client');
  const [query, setQuery] = useState('');
  const [kindFilter, setKindFilter] = useState<ClientKind | 'all'>('all');
  const kind = kindFilter === 'all' ? undefined : kindFilter;
  const clientsQuery = useClientsQuery({ kind, query });
  const addAction = {
    label: t('add'),
    isWrite: true,
    onPress: () => router.navigate({ pathname: '/clients/new', params: { kind } }),
  };

  return (
    <Screen
      header={
        <StackHeader title={t('title')} trailing={<IconButton icon={Plus} {...addAction} />} />
      }
    >
      <FilterBar>
        <SearchField
          label={t('list.search')}
          placeholder={t('list.searchPlaceholder')}
          maxLength={100}
          query={query}
          onSearch={setQuery}
        />
        <ChoiceChipRow
          label={t('list.filterLabel')}
          options={KIND_FILTERS.map((value) => ({ value, label: t(`list.filter.${value}`) }))}
          value={kindFilter}
          onChange={setKindFilter}
        />
      </FilterBar>
      <PagedList
        label={t('title')}
        layout="rows"
        query={clientsQuery}
        getKey={(link) => link.id}
        renderItem={(link) => (
          <ClientRow link={link} description={joinDetails(t(`kind.${link.kind}`), link.address)} />
        )}
        loading={<RowsPlaceholder />}
        empty={
          <EmptyPlaceholder
            icon={query ? SearchX : Users}
            title={t(query ? 'list.noMatchTitle' : `list.emptyTitle.${kindFilter}`)}
            message={t(query ? 'list.noMatchMessage' : 'list.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

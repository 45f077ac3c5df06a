import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingCard, ListingCardsPlaceholder } from '@/components/listing/ListingCard';
import { ListingSearchControls } from '@/components/listing/ListingSearchControls';
import { NoListingsPlaceholder } from '@/components/listing/NoListingsPlaceholder';
import { SyncStatus } from '@/components/listing/SyncStatus';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { type ListingSearch, useListingsQuery } from '@/hooks/useListings';

export default function ListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<ListingSearch>({});
  const query = useListingsQuery(search);

  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.listings')}
          trailing={query.data && <SyncStatus page={query.data} />}
        >
          <ListingSearchControls search={search} onChange={setSearch} />
        </TabHeader>
      }
    >
      <PagedList
        // Resets the scroll position when the search changes.
        key={JSON.stringify(search)}
        label={t('tabs.listings')}
        query={query}
        getKey={(listing) => listing.mlsNumber}
        renderItem={(listing) => <ListingCard listing={listing} />}
        loading={<ListingCardsPlaceholder />}
        empty={
          <NoListingsPlaceholder search={search} onChange={setSearch} onRefresh={query.refetch} />
        }
      />
    </Screen>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListingRow } from '@/components/listing/ListingRow';
import { AppText } from '@/components/ui/AppText';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { Column } from '@/components/ui/Flex';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useListingsQuery } from '@/hooks/useListings';
import type { ListingSummary } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatDuration } from '@/lib/format/time';

import { CopyRulesSheet } from './CopyRulesSheet';
import type { SettingsProps } from './settingsProps';

export function CopySourceList({ settings: { mlsNumber } }: SettingsProps): ReactElement {
  const { t } = useTranslation('manage');
  const [query, setQuery] = useState('');
  const [source, setSource] = useState<ListingSummary>();
  const listingsQuery = useListingsQuery({ mine: true, query });
  const items = listingsQuery.data?.items.filter((listing) => listing.mlsNumber !== mlsNumber);

  function renderListing(listing: ListingSummary): ReactElement {
    const { approvalMode, minNoticeMin } = listing;
    const notice =
      minNoticeMin > 0 ? t('copy.notice', { duration: formatDuration(minNoticeMin) }) : undefined;
    return (
      <ListingRow
        listing={listing}
        caption={joinDetails(t(`approval.${approvalMode}.label`), notice)}
        onPress={() => setSource(listing)}
      />
    );
  }

  return (
    <>
      <Column gap="sm" style={styles.search}>
        <AppText role="heading" variant="heading">
          {t('copy.prompt')}
        </AppText>
        <SearchField
          label={t('copy.search')}
          placeholder={t('copy.search')}
          maxLength={100}
          query={query}
          onSearch={setQuery}
        />
      </Column>
      <PagedList
        label={t('copy.prompt')}
        query={{ ...listingsQuery, data: items && { items } }}
        getKey={(listing) => listing.mlsNumber}
        renderItem={renderListing}
        empty={
          query ? (
            <EmptyPlaceholder
              icon={SearchX}
              title={t('copy.noMatchTitle')}
              message={t('copy.noMatchMessage')}
            />
          ) : (
            <EmptyPlaceholder
              icon={Copy}
              title={t('copy.emptyTitle')}
              message={t('copy.emptyMessage')}
            />
          )
        }
      />
      {source && (
        <CopyRulesSheet
          mlsNumber={mlsNumber}
          source={source}
          onClose={() => setSource(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.lg, paddingBottom: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});

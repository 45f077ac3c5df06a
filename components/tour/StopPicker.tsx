import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import { useListingsQuery } from '@/hooks/useListings';
import type { TourEditor } from '@/hooks/useTourEditor';
import type { ListingSummary } from '@/lib/api/schema';
import { describeListing } from '@/lib/listing/text';
import { goBack } from '@/lib/navigation';
import { MAX_STOP_COUNT } from '@/lib/tour/draft';

import { ShowingOptions } from './ShowingOptions';
import { StopOption } from './StopOption';

interface StopPickerProps {
  editor: TourEditor;
}

/** Adds stops from the agent's showings on the tour's day, or from any listing. */
export function StopPicker({ editor }: StopPickerProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const [query, setQuery] = useState('');
  const listingsQuery = useListingsQuery(query ? { query } : { status: 'active' });
  const subtitle = t('picker.subtitle', { count: editor.draft.stops.length, max: MAX_STOP_COUNT });

  function renderListing(listing: ListingSummary): ReactElement {
    return (
      <StopOption
        editor={editor}
        listing={listing}
        caption={describeListing(listing)}
        unavailableReason={listing.unbookableReason && t('picker.unbookable')}
      />
    );
  }

  return (
    <Screen
      background="surface"
      header={<StackHeader title={t('builder.addStops')} subtitle={subtitle} />}
      footer={
        <ActionBar>
          <ActionButton label={t('common:done')} onPress={goBack} />
        </ActionBar>
      }
    >
      <View style={styles.search}>
        <SearchField
          label={t('picker.search')}
          placeholder={t('picker.placeholder')}
          maxLength={100}
          query={query}
          onSearch={setQuery}
        />
      </View>
      <PagedList
        label={t('picker.results')}
        query={listingsQuery}
        getKey={(listing) => listing.mlsNumber}
        getSectionTitle={() => t(query ? 'picker.results' : 'picker.listings')}
        renderItem={renderListing}
        header={query ? undefined : <ShowingOptions editor={editor} />}
        empty={
          <EmptyPlaceholder
            icon={SearchX}
            title={t('picker.emptyTitle')}
            message={t('picker.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});

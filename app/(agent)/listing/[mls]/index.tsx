import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListingActionBar } from '@/components/listing/ListingActionBar';
import { ListingDetails, ListingDetailsPlaceholder } from '@/components/listing/ListingDetails';
import { PAGER_HEIGHT } from '@/components/listing/ListingPhotoPager';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { FloatingBackButton, StackHeader } from '@/components/ui/StackHeader';
import { useListingQuery } from '@/hooks/useListings';
import { isNotFound } from '@/lib/api/errors';

/** From this scroll offset an opaque header keeps the text out of the status bar. */
const HEADER_SCROLL_OFFSET = PAGER_HEIGHT / 2;

export default function ListingDetailScreen(): ReactElement {
  const { t } = useTranslation('listing');
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const query = useListingQuery(mls);
  const [isScrolled, setIsScrolled] = useState(false);
  const listing = isNotFound(query.error) ? undefined : query.data;

  return (
    <Screen
      background="surface"
      hasDarkTop={Boolean(listing?.photos.length) && !isScrolled}
      footer={listing && <ListingActionBar listing={listing} />}
    >
      <QueryView
        query={query}
        notFoundTitle={t('notFound')}
        loading={<ListingDetailsPlaceholder />}
      >
        {(data) => (
          <ScrollContent
            padding="none"
            onRefresh={query.refetch}
            scrollEventThrottle={32}
            onScroll={({ nativeEvent }) =>
              setIsScrolled(nativeEvent.contentOffset.y > HEADER_SCROLL_OFFSET)
            }
          >
            <ListingDetails listing={data} />
          </ScrollContent>
        )}
      </QueryView>
      {listing && isScrolled ? (
        <View style={styles.header}>
          <StackHeader title={listing.address} />
        </View>
      ) : (
        <FloatingBackButton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, right: 0, left: 0 },
});

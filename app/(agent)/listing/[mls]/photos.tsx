import { useLocalSearchParams } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGallery } from '@/components/listing/PhotoGallery';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useListingQuery } from '@/hooks/useListings';
import { isNotFound } from '@/lib/api/errors';

export default function ListingPhotosScreen(): ReactElement {
  const { t } = useTranslation('listing');
  const { mls, index } = useLocalSearchParams<{ mls: string; index?: string }>();
  const query = useListingQuery(mls);

  if (query.data?.photos.length && !isNotFound(query.error)) {
    return (
      <Screen hasDarkTop>
        <PhotoGallery listing={query.data} initialIndex={Number(index)} />
      </Screen>
    );
  }

  return (
    <Screen header={<StackHeader title={t('photos.title')} />}>
      <QueryView
        query={query}
        notFoundTitle={t('notFound')}
        loading={
          <LoadingPlaceholder>
            <PlaceholderBlock height={260} />
          </LoadingPlaceholder>
        }
      >
        {() => (
          <EmptyPlaceholder
            icon={Images}
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
          />
        )}
      </QueryView>
    </Screen>
  );
}

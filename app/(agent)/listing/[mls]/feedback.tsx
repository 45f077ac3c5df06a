import { router, useLocalSearchParams } from 'expo-router';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackCard } from '@/components/feedback/FeedbackCard';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { RADII } from '@/constants/theme';
import { useListingFeedbackQuery } from '@/hooks/useFeedback';
import { useListingQuery } from '@/hooks/useListings';
import { formatDayAndTime } from '@/lib/format/time';
import { getListingHref } from '@/lib/listing/routes';

export default function ListingFeedbackScreen(): ReactElement {
  const { t } = useTranslation('feedback');
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const { data: listing } = useListingQuery(mls);
  const feedbackQuery = useListingFeedbackQuery(mls);

  return (
    <Screen header={<StackHeader title={t('title')} subtitle={listing?.address} />}>
      <PagedList
        label={t('title')}
        query={feedbackQuery}
        getKey={(feedback) => feedback.id}
        renderItem={(feedback) => (
          <FeedbackCard
            feedback={feedback}
            caption={listing && formatDayAndTime(feedback.showingStart, listing.timeZone)}
            onAuthorPress={() => router.navigate(`/showing/${feedback.showingId}`)}
          />
        )}
        loading={
          <LoadingPlaceholder repeatCount={3}>
            <PlaceholderBlock height={240} radius={RADII.card} />
          </LoadingPlaceholder>
        }
        empty={
          <EmptyPlaceholder
            icon={Star}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.emptyAction'),
              onPress: () => router.navigate(getListingHref(mls, 'showings')),
            }}
          />
        }
      />
    </Screen>
  );
}

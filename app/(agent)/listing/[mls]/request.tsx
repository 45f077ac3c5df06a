import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowingRequestForm } from '@/components/booking/ShowingRequestForm';
import { EmptyPlaceholder } from '@/components/ui/EmptyPlaceholder';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { useListingQuery } from '@/hooks/useListings';
import { useCachedShowing } from '@/hooks/useShowings';
import { isNotFound } from '@/lib/api/errors';
import { describeUnbookableReason } from '@/lib/listing/unbookable';
import { goBack } from '@/lib/navigation';

export default function RequestShowingScreen(): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const { mls, previousShowingId } = useLocalSearchParams<{
    mls: string;
    previousShowingId?: string;
  }>();
  const previousShowing = useCachedShowing(previousShowingId);
  const query = useListingQuery(mls);
  const listing = isNotFound(query.error) ? undefined : query.data;
  const title = t(listing?.isListingAgent ? 'actions.book' : 'actions.request');
  const refusal = listing && describeUnbookableReason(listing);

  if (listing && !refusal) {
    return <ShowingRequestForm title={title} listing={listing} previousShowing={previousShowing} />;
  }

  return (
    <Screen background="surface" header={<StackHeader title={title} />}>
      <QueryView query={query} notFoundTitle={t('notFound')} loading={<FormPlaceholder />}>
        {() =>
          refusal && (
            <EmptyPlaceholder
              {...refusal}
              icon={CalendarOff}
              tone="warning"
              action={{ label: t('common:notFound.action'), onPress: goBack }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function FormPlaceholder(): ReactElement {
  return (
    <LoadingPlaceholder repeatCount={3}>
      <PlaceholderBlock height={64} />
      <PlaceholderBlock width={88} height={18} />
    </LoadingPlaceholder>
  );
}

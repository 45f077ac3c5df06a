import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityPlaceholder } from '@/components/activity/ActivityPlaceholder';
import { ActivityReport } from '@/components/activity/ActivityReport';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useListingActivityQuery } from '@/hooks/useListingActivity';
import type { ListingActivity } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { getListingHref } from '@/lib/listing/routes';
import { formatDaysListed } from '@/lib/portal/text';

export default function ListingActivityScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { mls } = useLocalSearchParams<{ mls: string }>();
  const activityQuery = useListingActivityQuery(mls);
  const feedbackFooter = (
    <>
      <ActionButton
        isCompact
        variant="outlined"
        label={t('activity.shareFeedback')}
        onPress={() => router.navigate(getListingHref(mls, 'feedback'))}
      />
      <AppText variant="caption" color="textTertiary" align="center">
        {t('activity.includesHidden')}
      </AppText>
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={t('activity.title')}
          subtitle={activityQuery.data && formatSubtitle(activityQuery.data)}
        />
      }
    >
      <QueryView
        query={activityQuery}
        notFoundTitle={t('activity.notFound')}
        loading={<ActivityPlaceholder />}
      >
        {(activity) => (
          <ScrollContent gap="md" onRefresh={activityQuery.refetch}>
            <ActivityReport activity={activity} feedbackFooter={feedbackFooter} />
            <ActionButton
              variant="outlined"
              label={t('activity.openShowings')}
              onPress={() => router.navigate(getListingHref(mls, 'showings'))}
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function formatSubtitle(activity: ListingActivity): string {
  return joinDetails(activity.listing.address, formatDaysListed(activity));
}

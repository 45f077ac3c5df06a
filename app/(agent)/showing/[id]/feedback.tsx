import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackForm } from '@/components/feedback/FeedbackForm';
import { FeedbackUnavailable } from '@/components/feedback/FeedbackUnavailable';
import { SubmittedFeedback } from '@/components/feedback/SubmittedFeedback';
import { ListingRow } from '@/components/listing/ListingRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionButton } from '@/components/ui/ActionButton';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useFeedbackForm } from '@/hooks/useFeedbackForm';
import { useNoticeReadMarker } from '@/hooks/useReadMarker';
import { useShowingQuery } from '@/hooks/useShowings';
import { hasErrorCode } from '@/lib/api/errors';
import type { Showing } from '@/lib/api/schema';
import { formatDayAndTime } from '@/lib/format/time';
import { isActionAllowed } from '@/lib/showing/state';

export default function ShowingFeedbackScreen(): ReactElement {
  const { t } = useTranslation('feedback');
  const { id } = useLocalSearchParams<{ id: string }>();
  const showingQuery = useShowingQuery(id);
  useNoticeReadMarker(showingQuery.data);
  const form = useFeedbackForm(id, openShowing);
  const { formError, isPending } = form.mutation;
  const isEditable =
    showingQuery.data !== undefined && isActionAllowed(showingQuery.data, 'giveFeedback');

  function openShowing(): void {
    router.dismissTo(`/showing/${id}`);
  }

  function renderContent(showing: Showing): ReactElement {
    const { listing, start } = showing;
    const listingRow = (
      <ListingRow listing={listing} caption={formatDayAndTime(start, listing.timeZone)} />
    );
    if (isEditable) return <FeedbackForm form={form} header={listingRow} />;
    return (
      <ScrollContent onRefresh={showingQuery.refetch}>
        {listingRow}
        {hasErrorCode(formError, 'invalid_status') && <ErrorNotice error={formError} />}
        {isActionAllowed(showing, 'viewFeedback') ? (
          <SubmittedFeedback showing={showing} />
        ) : (
          <FeedbackUnavailable showing={showing} onOpenShowing={openShowing} />
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen
      background="surface"
      offlineDetail={isEditable ? t('draftSaved') : undefined}
      header={<StackHeader title={t('title')} />}
      footer={
        isEditable && (
          <ActionBar notice={<ErrorNotice error={formError} onRetry={form.submit} />}>
            <ActionButton isWrite label={t('submit')} isLoading={isPending} onPress={form.submit} />
          </ActionBar>
        )
      }
    >
      <QueryView
        query={showingQuery}
        notFoundTitle={t('notFound')}
        loading={
          <LoadingPlaceholder repeatCount={4}>
            <PlaceholderBlock width="55%" />
            <PlaceholderBlock height={52} />
          </LoadingPlaceholder>
        }
      >
        {renderContent}
      </QueryView>
    </Screen>
  );
}

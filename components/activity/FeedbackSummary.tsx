import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingBars } from '@/components/feedback/RatingBars';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import type { AnonymousFeedback, ListingActivity } from '@/lib/api/schema';
import { QUESTIONS } from '@/lib/feedback/questions';
import { joinDetails } from '@/lib/format/text';
import { formatDay } from '@/lib/format/time';

import { ExpandableList } from './ExpandableList';

interface FeedbackSummaryProps {
  activity: ListingActivity;
  /** Shown below the comments, if there is any feedback. */
  footer?: ReactNode;
}

export function FeedbackSummary({ activity, footer }: FeedbackSummaryProps): ReactElement {
  const { t } = useTranslation('portal');
  const { averageRatings, feedback, listing } = activity;

  return (
    <Card gap="sm">
      <AppText role="heading" variant="bodyStrong">
        {t('feedback.title')}
      </AppText>
      {averageRatings ? (
        <>
          <RatingBars ratings={averageRatings} fractionDigits={1} />
          <ExpandableList
            label={t('totals.feedback')}
            items={feedback}
            initialCount={1}
            renderItem={(item) => (
              <FeedbackQuote key={item.id} feedback={item} timeZone={listing.timeZone} />
            )}
          />
          {footer}
        </>
      ) : (
        <AppText variant="detail" color="textTertiary">
          {t('feedback.empty')}
        </AppText>
      )}
    </Card>
  );
}

interface FeedbackQuoteProps {
  feedback: AnonymousFeedback;
  timeZone: string;
}

function FeedbackQuote({ feedback, timeZone }: FeedbackQuoteProps): ReactElement {
  const { t } = useTranslation(['portal', 'feedback']);
  const { comments, showingStart } = feedback;
  const ratingLabels = QUESTIONS.map(
    (question) => `${t(`feedback:questions.${question}.label`)} ${feedback[question]}`,
  );

  return (
    <Card accessible variant="sunken" gap="xs">
      {comments !== '' && (
        <AppText variant="label" weight="regular">
          {t('feedback:comments.quoted', { comments })}
        </AppText>
      )}
      <Column>
        <AppText variant="caption" weight="medium" color="textSecondary">
          {joinDetails(...ratingLabels)}
        </AppText>
        <AppText variant="caption" color="textTertiary">
          {joinDetails(t('feedback.author'), formatDay(showingStart, timeZone))}
        </AppText>
      </Column>
    </Card>
  );
}

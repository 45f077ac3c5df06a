import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingPlaceholder, PlaceholderBlock } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useShowingFeedbackQuery } from '@/hooks/useFeedback';
import type { Feedback, Showing } from '@/lib/api/schema';
import { QUESTIONS } from '@/lib/feedback/questions';
import { joinDetails } from '@/lib/format/text';
import { formatDayAndTime } from '@/lib/format/time';

import { FeedbackCard } from './FeedbackCard';
import { ReadOnlyRating } from './RatingField';

interface SubmittedFeedbackProps {
  showing: Showing;
}

export function SubmittedFeedback({ showing }: SubmittedFeedbackProps): ReactElement {
  const { t } = useTranslation('feedback');
  const feedbackQuery = useShowingFeedbackQuery(showing.id);
  const placeholder = (
    <LoadingPlaceholder repeatCount={4} isFlush>
      <PlaceholderBlock height={84} />
    </LoadingPlaceholder>
  );

  return (
    <QueryView query={feedbackQuery} loading={placeholder}>
      {(feedback) =>
        showing.isListingAgent ? (
          <FeedbackCard
            feedback={feedback}
            caption={joinDetails(t('author'), feedback.showingAgent.officeName)}
          />
        ) : (
          <ReadOnlyForm feedback={feedback} timeZone={showing.listing.timeZone} />
        )
      }
    </QueryView>
  );
}

interface ReadOnlyFormProps {
  feedback: Feedback;
  timeZone: string;
}

function ReadOnlyForm({ feedback, timeZone }: ReadOnlyFormProps): ReactElement {
  const { t } = useTranslation('feedback');
  const { comments, createdAt } = feedback;
  return (
    <>
      <Notice
        tone="success"
        icon={CircleCheck}
        title={t('submitted.title')}
        message={t('submitted.message', { time: formatDayAndTime(createdAt, timeZone) })}
      />
      {QUESTIONS.map((question) => (
        <ReadOnlyRating key={question} question={question} value={feedback[question]} />
      ))}
      <Card variant="sunken">
        <AppText selectable color={comments ? 'text' : 'textTertiary'}>
          {comments || t('comments.none')}
        </AppText>
      </Card>
    </>
  );
}

import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, TextInput } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { TextField } from '@/components/ui/TextField';
import type { FeedbackFormState } from '@/hooks/useFeedbackForm';
import { MAX_COMMENT_LENGTH, QUESTIONS } from '@/lib/feedback/questions';

import { RatingField } from './RatingField';

interface FeedbackFormProps {
  form: FeedbackFormState;
  /** Scrolls above the questions. */
  header: ReactNode;
}

export function FeedbackForm({ form, header }: FeedbackFormProps): ReactElement {
  const { t } = useTranslation('feedback');
  const scrollRef = useRef<ScrollView>(null);
  const commentsRef = useRef<TextInput>(null);
  const { answers, updateAnswers, fieldErrors } = form;

  // The comments come last, so scrolling to the end keeps them and the counter above the keyboard.
  function revealFocusedComments(): void {
    if (commentsRef.current?.isFocused()) scrollRef.current?.scrollToEnd();
  }

  return (
    <ScrollContent
      ref={scrollRef}
      onLayout={revealFocusedComments}
      onContentSizeChange={revealFocusedComments}
    >
      {header}
      {QUESTIONS.map((question) => (
        <RatingField
          key={question}
          question={question}
          value={answers[question]}
          onChange={(rating) => updateAnswers({ [question]: rating })}
          error={fieldErrors[question]}
        />
      ))}
      <TextField
        ref={commentsRef}
        multiline
        isLabelHidden
        label={t('comments.label')}
        placeholder={t('comments.placeholder')}
        hint={t('comments.hint')}
        characterLimit={MAX_COMMENT_LENGTH}
        value={answers.comments ?? ''}
        onChangeText={(comments) => updateAnswers({ comments })}
        error={fieldErrors.comments}
      />
    </ScrollContent>
  );
}

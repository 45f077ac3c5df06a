import { useState } from 'react';
import { Keyboard } from 'react-native';

import { omitEditedFields } from '@/lib/api/errors';
import type { Feedback, FeedbackInput, FieldErrors } from '@/lib/api/schema';
import { type FeedbackAnswers, hasAllRatings, QUESTIONS } from '@/lib/feedback/questions';
import { playErrorHaptic } from '@/lib/haptics';
import { i18n } from '@/lib/i18n';
import { updateFeedbackDraft, useFeedbackDraft } from '@/lib/stores/feedbackDrafts';

import type { ApiMutation } from './useApiMutation';
import { useSendFeedbackMutation } from './useFeedback';

export interface FeedbackFormState {
  answers: FeedbackAnswers;
  updateAnswers: (changes: FeedbackAnswers) => void;
  fieldErrors: FieldErrors;
  mutation: ApiMutation<Feedback, FeedbackInput>;
  submit: () => void;
}

/** Every change is saved to the showing's draft, which only a successful submit deletes. */
export function useFeedbackForm(showingId: string, onSent: () => void): FeedbackFormState {
  const draft = useFeedbackDraft(showingId);
  const mutation = useSendFeedbackMutation();
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);

  function submitDraft(): void {
    // The keyboard would hide the error of a question above the comments.
    Keyboard.dismiss();
    setIsSubmitAttempted(true);
    if (hasAllRatings(draft)) mutation.mutate({ ...draft, showingId }, { onSuccess: onSent });
    else playErrorHaptic();
  }

  // The sent answers stay on screen while it slides away.
  const answers = mutation.data ?? draft;
  return {
    answers,
    updateAnswers: (changes) => updateFeedbackDraft(showingId, changes),
    fieldErrors: {
      ...omitEditedFields(mutation.fieldErrors, mutation.variables, draft),
      ...(isSubmitAttempted && getMissingRatingErrors(answers)),
    },
    mutation,
    submit: submitDraft,
  };
}

function getMissingRatingErrors(answers: FeedbackAnswers): FieldErrors {
  const missingQuestions = QUESTIONS.filter((question) => answers[question] === undefined);
  return Object.fromEntries(
    missingQuestions.map((question) => [question, i18n.t('feedback:ratingRequired')]),
  );
}

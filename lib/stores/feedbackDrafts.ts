import { createAccountStore } from '@/lib/account/createAccountStore';
import type { FeedbackAnswers } from '@/lib/feedback/questions';

const EMPTY_DRAFT: FeedbackAnswers = {};

/** Drafts by showing id. */
const useFeedbackDraftStore = createAccountStore<Record<string, FeedbackAnswers | undefined>>(
  'feedbackDrafts',
  {},
);

export function useFeedbackDraft(showingId: string): FeedbackAnswers {
  return useFeedbackDraftStore((drafts) => drafts[showingId] ?? EMPTY_DRAFT);
}

export function updateFeedbackDraft(showingId: string, changes: FeedbackAnswers): void {
  useFeedbackDraftStore.setState((drafts) => ({
    [showingId]: { ...drafts[showingId], ...changes },
  }));
}

export function deleteFeedbackDraft(showingId: string): void {
  useFeedbackDraftStore.setState({ [showingId]: undefined });
}

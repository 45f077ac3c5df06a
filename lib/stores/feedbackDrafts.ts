import { createAccountStore } from '@/lib/account/createAccountStore';
import type { FeedbackAnswers } from '@/lib/feedback/questions';

const EMPTY_DRAFT: FeedbackAnswers = {};

/** Drafts by showing id. */
const useDraftStore = createAccountStore<Record<string, FeedbackAnswers | undefined>>(
  'feedbackDrafts',
  {},
);

export function useFeedbackDraft(showingId: string): FeedbackAnswers {
  return useDraftStore((drafts) => drafts[showingId] ?? EMPTY_DRAFT);
}

export function updateFeedbackDraft(showingId: string, changes: FeedbackAnswers): void {
  useDraftStore.setState((drafts) => ({ [showingId]: { ...drafts[showingId], ...changes } }));
}

export function deleteFeedbackDraft(showingId: string): void {
  useDraftStore.setState({ [showingId]: undefined });
}

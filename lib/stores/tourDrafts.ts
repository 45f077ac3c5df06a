import { createAccountStore } from '@/lib/account/createAccountStore';
import { isNewTourId, type TourDraft } from '@/lib/tour/draft';

interface TourDraftState {
  /** New tours, and unsaved changes to saved tours, by tour id. */
  drafts: Record<string, TourDraft>;
}

const useTourDraftStore = createAccountStore<TourDraftState>('tour-drafts', { drafts: {} });

export function useStoredDraft(tourId: string): TourDraft | undefined {
  return useTourDraftStore(({ drafts }) => drafts[tourId]);
}

/** Returns the drafts of tours that have never been saved, newest first. */
export function useNewTourDrafts(): [tourId: string, draft: TourDraft][] {
  const drafts = useTourDraftStore((state) => state.drafts);
  return Object.entries(drafts)
    .filter(([tourId]) => isNewTourId(tourId))
    .reverse();
}

export function getStoredDraft(tourId: string): TourDraft | undefined {
  return useTourDraftStore.getState().drafts[tourId];
}

export function storeDraft(tourId: string, draft: TourDraft): void {
  useTourDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [tourId]: draft } }));
}

export function discardDraft(tourId: string): void {
  useTourDraftStore.setState(({ drafts }) => ({
    drafts: Object.fromEntries(Object.entries(drafts).filter(([id]) => id !== tourId)),
  }));
}

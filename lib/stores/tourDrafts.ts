import { createAccountStore } from '@/lib/account/createAccountStore';
import type { TourDraft } from '@/lib/tour/draft';

const NEW_TOUR_ID_PREFIX = 'new-';

interface TourDraftState {
  /** New tours, and unsaved changes to saved tours, by tour id. */
  drafts: Record<string, TourDraft>;
}

const useTourDraftStore = createAccountStore<TourDraftState>('tourDrafts', { drafts: {} });

/**
 * Returns the id that the next new tour has until it is saved. It stays the same until a draft is
 * stored under it, so a double tap opens one screen.
 */
export function getNewTourId(): string {
  let number = 1;
  while (getStoredDraft(NEW_TOUR_ID_PREFIX + number)) number += 1;
  return NEW_TOUR_ID_PREFIX + number;
}

export function isNewTourId(tourId: string): boolean {
  return tourId.startsWith(NEW_TOUR_ID_PREFIX);
}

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

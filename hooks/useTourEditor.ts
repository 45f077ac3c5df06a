import type { UseQueryResult } from '@tanstack/react-query';

import { isNotFound } from '@/lib/api/errors';
import type { ShowingPage, Tour, TourPlanInput } from '@/lib/api/schema';
import { useIsOffline } from '@/lib/stores/connectivity';
import { isNewTourId, storeDraft, useStoredDraft } from '@/lib/stores/tourDrafts';
import { createDraftFromTour, createEmptyDraft, type TourDraft } from '@/lib/tour/draft';
import { buildPlanInput } from '@/lib/tour/input';
import type { TourSchedule } from '@/lib/tour/stop';

import type { PagedQuery } from './usePagedQuery';
import { useShowingsQuery } from './useShowings';
import { useTourQuery, useTourScheduleQuery } from './useTours';

export interface TourEditor {
  tourId: string;
  tourQuery: UseQueryResult<Tour>;
  /** Undefined until the tour is saved. */
  tour: Tour | undefined;
  /** False while a saved tour is loading or missing. */
  isReady: boolean;
  isEditable: boolean;
  /** The agent's unsaved changes if `hasChanges`, and otherwise the saved tour. */
  draft: TourDraft;
  hasChanges: boolean;
  setDraft: (draft: TourDraft) => void;
  /** The showings that the agent attends on the draft's date. */
  showingsQuery: PagedQuery<ShowingPage>;
  planInput: TourPlanInput | undefined;
  /** The times to display. While `isPlanning`, they are those from before the last change. */
  schedule: TourSchedule | undefined;
  isPlanning: boolean;
  scheduleQuery: UseQueryResult<TourSchedule>;
}

/** A new or saved tour with its unsaved changes, whose times are planned again after each change. */
export function useTourEditor(tourId: string): TourEditor {
  const isOffline = useIsOffline();
  const storedDraft = useStoredDraft(tourId);
  const tourQuery = useTourQuery(tourId);
  const tour = tourQuery.data;
  const isEditable = tour ? tour.allowedActions.includes('edit') : isNewTourId(tourId);

  // Changes cannot be planned offline, and an agent on the road needs the saved times.
  const changes = isEditable && !(tour && isOffline) ? storedDraft : undefined;
  const draft = changes ?? (tour ? createDraftFromTour(tour) : createEmptyDraft());

  const showingsQuery = useShowingsQuery(
    { role: 'showingAgent', date: draft.date },
    { enabled: isEditable },
  );
  const planInput = buildPlanInput(draft, showingsQuery.data?.items ?? []);
  const scheduleQuery = useTourScheduleQuery(changes && planInput, draft.keepRequestedTimes);
  const isPlanned = scheduleQuery.isSuccess && !scheduleQuery.isPlaceholderData;
  const isPlanning = scheduleQuery.isFetching && !isPlanned;
  const plannedSchedule = isPlanned || isPlanning ? scheduleQuery.data : undefined;

  return {
    tourId,
    tourQuery,
    tour,
    isReady: isNewTourId(tourId) || (tour !== undefined && !isNotFound(tourQuery.error)),
    isEditable,
    draft,
    hasChanges: changes !== undefined,
    setDraft: (nextDraft) => storeDraft(tourId, nextDraft),
    showingsQuery,
    planInput,
    schedule: changes ? plannedSchedule : tour,
    isPlanning,
    scheduleQuery,
  };
}

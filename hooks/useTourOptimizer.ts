import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { TourAlternative, TourPlan, TourPlanInput } from '@/lib/api/schema';
import { getStoredDraft, useStoredDraft } from '@/lib/stores/tourDrafts';
import { applyOptimizedOrder, type TourDraft } from '@/lib/tour/draft';
import { buildPlanInput } from '@/lib/tour/input';
import { isSameSchedule } from '@/lib/tour/stop';

import type { TourEditor } from './useTourEditor';
import { tourKeys, useOptimizeTourMutation } from './useTours';

export interface TourOptimizer {
  optimize: (input: TourPlanInput) => void;
  acceptAlternative: (alternative: TourAlternative) => void;
  isPending: boolean;
  /** The last result, until the agent changes the draft. */
  plan: TourPlan | undefined;
}

export function useTourOptimizer(
  editor: TourEditor,
  onError: (error: Error) => void,
): TourOptimizer {
  const { tourId, tour, draft, hasChanges } = editor;
  const queryClient = useQueryClient();
  const storedDraft = useStoredDraft(tourId);
  const optimizeMutation = useOptimizeTourMutation();
  const [result, setResult] = useState<{ plan: TourPlan; storedDraft?: TourDraft }>();

  /** Also caches `plan` as the schedule of the new order, which saves a second request. */
  function reorderDraft(plan: TourPlan): void {
    const nextDraft = applyOptimizedOrder(draft, plan.stops);
    const input = buildPlanInput(nextDraft, editor.showingsQuery.data?.items ?? []);
    queryClient.setQueryData(tourKeys.schedule(input, nextDraft.keepRequestedTimes), plan);
    editor.setDraft(nextDraft);
  }

  function applyPlan(plan: TourPlan): void {
    const isAlreadySaved = tour && !hasChanges && isSameSchedule(plan, tour);
    if (!isAlreadySaved) reorderDraft(plan);
    setResult({ plan, storedDraft: getStoredDraft(tourId) });
  }

  function optimizeTour(input: TourPlanInput): void {
    optimizeMutation.mutate(input, {
      onSuccess: (plan) => {
        // A plan for an earlier draft would undo what the agent changed while it was loading.
        if (getStoredDraft(tourId) === storedDraft) applyPlan(plan);
      },
      onError,
    });
  }

  function acceptAlternative(alternative: TourAlternative): void {
    if (result) applyPlan({ ...alternative, originalDriveMin: result.plan.originalDriveMin });
  }

  // Offline, the editor displays the saved tour instead of its stored draft.
  const displayedDraft = hasChanges ? storedDraft : undefined;
  return {
    optimize: optimizeTour,
    acceptAlternative,
    isPending: optimizeMutation.isPending,
    plan: result?.storedDraft === displayedDraft ? result?.plan : undefined,
  };
}

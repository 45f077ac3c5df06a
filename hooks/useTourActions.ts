import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tour, TourRequestResult } from '@/lib/api/schema';
import { getStoredDraft, useStoredDraft } from '@/lib/stores/tourDrafts';
import { showToast } from '@/lib/toast';
import { MIN_STOP_COUNT, type TourDraft } from '@/lib/tour/draft';
import { buildTourInput } from '@/lib/tour/input';

import { useBookingNotificationPrompt } from './useNotificationPermission';
import type { TourEditor } from './useTourEditor';
import { type TourOptimizer, useTourOptimizer } from './useTourOptimizer';
import { useRequestStopsMutation, useSaveTourMutation } from './useTours';

export type TourActionName = 'optimize' | 'save' | 'requestAll';

interface ActionFailure {
  actionName: TourActionName;
  error: Error;
  storedDraft?: TourDraft;
}

interface TourActionCallbacks {
  /** Called instead of an action that needs `field`. */
  onMissingField: (field: 'buyer' | 'origin') => void;
  onSaved: (tour: Tour) => void;
}

export interface TourActions extends Record<TourActionName, () => void> {
  optimizer: TourOptimizer;
  pendingActionName: TourActionName | undefined;
  /** The last failure, until the agent changes the draft or tries again. */
  failure: ActionFailure | undefined;
  requestResult: TourRequestResult | undefined;
  clearRequestResult: () => void;
}

/** Optimize, Save and "Request all". A failure leaves the draft as it is. */
export function useTourActions(
  editor: TourEditor,
  { onMissingField, onSaved }: TourActionCallbacks,
): TourActions {
  const { t } = useTranslation('tour');
  const { tourId, tour, draft, schedule, planInput } = editor;
  const storedDraft = useStoredDraft(tourId);
  const [lastActionName, setLastActionName] = useState<TourActionName>();
  const [failure, setFailure] = useState<ActionFailure>();
  const optimizer = useTourOptimizer(editor, (error) => recordFailure('optimize', error));
  const saveMutation = useSaveTourMutation({ reporting: 'inline' });
  const requestMutation = useRequestStopsMutation();
  const promptForNotifications = useBookingNotificationPrompt();

  function startAction(actionName: TourActionName): void {
    setLastActionName(actionName);
    setFailure(undefined);
  }

  function recordFailure(actionName: TourActionName, error: Error): void {
    setFailure({ actionName, error, storedDraft: getStoredDraft(tourId) });
  }

  function promptForMissingInput(): void {
    if (draft.stops.length >= MIN_STOP_COUNT) onMissingField(draft.origin ? 'buyer' : 'origin');
    else showToast('error', t('tooFewStops', { count: MIN_STOP_COUNT }));
  }

  function optimizeTour(): void {
    if (!planInput) return promptForMissingInput();
    startAction('optimize');
    optimizer.optimize(planInput);
  }

  function saveDraft(actionName: TourActionName, onSuccess: (savedTourId: string) => void): void {
    // Sending the displayed starts keeps the server from planning others.
    const body = schedule && buildTourInput(draft, schedule.stops, tour?.droppedStops ?? []);
    if (!body) return promptForMissingInput();
    startAction(actionName);
    saveMutation.mutate(
      { tourId, body },
      {
        onSuccess: (savedTour) => {
          onSaved(savedTour);
          onSuccess(savedTour.id);
        },
        onError: (error) => recordFailure(actionName, error),
      },
    );
  }

  function requestStops(savedTourId: string): void {
    startAction('requestAll');
    requestMutation.mutate(savedTourId, {
      onSuccess: promptForNotifications,
      onError: (error) => recordFailure('requestAll', error),
    });
  }

  const isPending = optimizer.isPending || saveMutation.isPending || requestMutation.isPending;
  return {
    optimize: optimizeTour,
    save: () => saveDraft('save', () => showToast('success', t('builder.saved'))),
    requestAll: () =>
      tour && !editor.hasChanges ? requestStops(tourId) : saveDraft('requestAll', requestStops),
    optimizer,
    pendingActionName: isPending ? lastActionName : undefined,
    failure: failure?.storedDraft === storedDraft ? failure : undefined,
    requestResult: requestMutation.data,
    clearRequestResult: requestMutation.reset,
  };
}

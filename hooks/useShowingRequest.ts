import { router } from 'expo-router';

import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import type { ShowingInput, SlotReason } from '@/lib/api/schema';
import { hideToast, showToast } from '@/lib/toast';

import { useBookingNotificationPrompt } from './useNotificationPermission';
import { useRequestShowingMutation } from './useShowings';

const SLOT_REASONS: SlotReason[] = [
  'listing_not_bookable',
  'minimum_notice',
  'outside_hours',
  'slot_blocked',
  'slot_full',
];

interface ShowingRequest {
  /** Replaces the screen with the new showing, or shows a toast if the slot is refused. */
  send: (input: ShowingInput) => void;
  isSending: boolean;
  /** Any other failure, with the input to send again. */
  failure?: { error: Error; input: ShowingInput };
}

export function useShowingRequest(): ShowingRequest {
  const promptForNotifications = useBookingNotificationPrompt();
  const { mutate, isPending, isSuccess, error, variables } = useRequestShowingMutation({
    reporting: 'inline',
    onSuccess: promptForNotifications,
  });

  function sendRequest(input: ShowingInput): void {
    // The toast of an earlier refusal would stay on top of the new showing.
    hideToast();
    mutate(input, {
      onSuccess: ({ id }) => router.replace(`/showing/${id}`),
      onError: (failure) => {
        if (isSlotRefusal(failure)) showToast('error', getErrorMessage(failure));
      },
    });
  }

  return {
    send: sendRequest,
    // Stays set during the transition to the showing, so that the form cannot be sent twice.
    isSending: isPending || isSuccess,
    failure: error && variables && !isSlotRefusal(error) ? { error, input: variables } : undefined,
  };
}

function isSlotRefusal(error: Error): boolean {
  return hasErrorCode(error, ...SLOT_REASONS);
}

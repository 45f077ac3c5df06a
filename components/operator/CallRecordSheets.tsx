import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallbackSheet } from '@/components/showing/CallbackSheet';
import { ReasonField } from '@/components/showing/ReasonField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRecordCallMutation, useRecordDecisionMutation } from '@/hooks/useCallQueue';
import { hasErrorCode, omitEditedFields } from '@/lib/api/errors';
import type { CallQueueItem } from '@/lib/api/schema';
import { summarizeShowing } from '@/lib/showing/text';

export interface CallSheetProps {
  call: CallQueueItem;
  onClose: () => void;
}

interface DecisionSheetProps extends CallSheetProps {
  confirmationId: string;
}

/** Closes the sheet on success, and when the call is out of date, where a retry cannot succeed. */
function getCloseCallbacks(onClose: () => void): {
  onSuccess: () => void;
  onError: (error: Error) => void;
} {
  return {
    onSuccess: onClose,
    onError: (error) => {
      if (hasErrorCode(error, 'invalid_status', 'not_found')) onClose();
    },
  };
}

export function RecordYesSheet({
  call,
  confirmationId,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { mutate, isPending } = useRecordDecisionMutation(confirmationId);
  return (
    <CallbackSheet
      isOpen
      onClose={onClose}
      name={call.name}
      phone={call.phone}
      summary={summarizeShowing(call)}
      isLoading={isPending}
      onConfirm={() =>
        mutate({ decision: 'yes', expectedStart: call.start }, getCloseCallbacks(onClose))
      }
    />
  );
}

export function RecordNoSheet({ call, confirmationId, onClose }: DecisionSheetProps): ReactElement {
  const { t } = useTranslation('operator');
  const [reason, setReason] = useState('');
  const mutation = useRecordDecisionMutation(confirmationId);
  const input = { decision: 'no', reason: reason.trim(), expectedStart: call.start } as const;
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, input);
  return (
    <ConfirmSheet
      isOpen
      isDestructive
      onClose={onClose}
      title={t('answer.declineTitle', { name: call.name })}
      message={summarizeShowing(call)}
      confirmLabel={t('answer.declineConfirm')}
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(input, getCloseCallbacks(onClose))}
    >
      <ReasonField value={reason} error={fieldErrors.reason} onChangeText={setReason} />
    </ConfirmSheet>
  );
}

export function RecordCallSheet({ call, onClose }: CallSheetProps): ReactElement {
  const { t } = useTranslation('operator');
  const { mutate, isPending } = useRecordCallMutation(call.id);
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('notice.title', { name: call.name })}
      message={summarizeShowing(call)}
      confirmLabel={t('notice.confirm')}
      isLoading={isPending}
      onConfirm={() => mutate(undefined, getCloseCallbacks(onClose))}
    />
  );
}

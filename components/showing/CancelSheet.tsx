import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useCancelShowingMutation } from '@/hooks/useShowingActions';
import { omitEditedFields } from '@/lib/api/errors';
import { summarizeShowing } from '@/lib/showing/text';

import { ReasonField } from './ReasonField';
import type { ShowingSheetProps } from './sheetProps';

export function CancelSheet({ showing, onClose }: ShowingSheetProps): ReactElement {
  const { t } = useTranslation('showing');
  const [reason, setReason] = useState('');
  const mutation = useCancelShowingMutation(showing.id);
  const input = { reason: reason.trim() };
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, input);

  function submitCancellation(): void {
    mutation.mutate(input, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('cancel.title')}
      message={t('cancel.message', { summary: summarizeShowing(showing) })}
      confirmLabel={t('cancel.confirm')}
      cancelLabel={t('cancel.keep')}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={submitCancellation}
    >
      <ReasonField value={reason} error={fieldErrors.reason} onChangeText={setReason} />
      <ErrorNotice error={mutation.formError} onRetry={submitCancellation} />
    </ConfirmSheet>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChipRow } from '@/components/ui/ChoiceChip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useDeclineShowingMutation } from '@/hooks/useShowingActions';
import { omitEditedFields } from '@/lib/api/errors';
import { summarizeShowing } from '@/lib/showing/text';

import { ReasonField } from './ReasonField';
import type { ShowingSheetProps } from './sheetProps';

const SUGGESTED_REASONS = ['time', 'notice', 'offer'] as const;

export function DeclineSheet({ showing, onClose }: ShowingSheetProps): ReactElement {
  const { t } = useTranslation('showing');
  const [reason, setReason] = useState('');
  const mutation = useDeclineShowingMutation(showing.id);
  const input = { reason: reason.trim(), expectedStart: showing.start };
  const fieldErrors = omitEditedFields(mutation.fieldErrors, mutation.variables, input);
  const suggestions = SUGGESTED_REASONS.map((key) => t(`decline.suggestions.${key}`));

  function submitDecline(): void {
    mutation.mutate(input, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('decline.title')}
      message={summarizeShowing(showing)}
      confirmLabel={t('decline.confirm')}
      isDestructive
      isLoading={mutation.isPending}
      onConfirm={submitDecline}
    >
      <ChoiceChipRow
        label={t('reason.suggestions')}
        options={suggestions.map((text) => ({ value: text, label: text }))}
        value={reason}
        onChange={setReason}
      />
      <ReasonField value={reason} error={fieldErrors.reason} onChangeText={setReason} />
      <ErrorNotice error={mutation.formError} onRetry={submitDecline} />
    </ConfirmSheet>
  );
}

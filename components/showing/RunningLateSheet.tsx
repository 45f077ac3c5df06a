import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useReportLateMutation } from '@/hooks/useShowingActions';
import type { DelayMin } from '@/lib/api/schema';
import { formatDuration } from '@/lib/format/time';

import type { ShowingSheetProps } from './sheetProps';

const DELAYS_MIN: DelayMin[] = [5, 10, 15, 30];

export function RunningLateSheet({ showing, onClose }: ShowingSheetProps): ReactElement {
  const { t } = useTranslation('showing');
  const [delayMin, setDelayMin] = useState<DelayMin>(10);
  const mutation = useReportLateMutation(showing.id);

  function submitDelay(): void {
    mutation.mutate({ delayMin }, { onSuccess: onClose });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('late.title')}
      message={t('late.message')}
      confirmLabel={t('late.confirm')}
      isLoading={mutation.isPending}
      onConfirm={submitDelay}
    >
      <ChoiceGrid
        label={t('late.delay')}
        options={DELAYS_MIN.map((value) => ({ value, label: formatDuration(value) }))}
        value={delayMin}
        onChange={setDelayMin}
      />
      <ErrorNotice error={mutation.error} onRetry={submitDelay} />
    </ConfirmSheet>
  );
}

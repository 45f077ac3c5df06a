import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TourDelaySheet } from '@/components/tour/TourDelaySheet';
import { ChoiceGrid } from '@/components/ui/ChoiceTile';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useReportLateMutation } from '@/hooks/useShowingActions';
import { DEFAULT_DELAY_MIN, DELAYS_MIN } from '@/lib/api/limits';
import { formatDuration } from '@/lib/format/time';

import type { ShowingSheetProps } from './sheetProps';

/** A delay on a tour also affects the later stops, which the tour's own sheet previews. */
export function RunningLateSheet({ showing, onClose }: ShowingSheetProps): ReactElement {
  return showing.tourId ? (
    <TourDelaySheet isOpen onClose={onClose} tourId={showing.tourId} showingId={showing.id} />
  ) : (
    <ShowingDelaySheet showing={showing} onClose={onClose} />
  );
}

function ShowingDelaySheet({ showing, onClose }: ShowingSheetProps): ReactElement {
  const { t } = useTranslation('showing');
  const [delayMin, setDelayMin] = useState(DEFAULT_DELAY_MIN);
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

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Grid } from '@/components/ui/Grid';
import { FactTile } from '@/components/ui/ValueTiles';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Slot } from '@/lib/api/schema';
import { formatDayAndTime } from '@/lib/format/time';

import type { ShowingSheetProps } from './sheetProps';

interface RescheduleWarningSheetProps extends ShowingSheetProps {
  slot: Slot;
  onConfirm: () => void;
}

export function RescheduleWarningSheet({
  showing,
  slot,
  onClose,
  onConfirm,
}: RescheduleWarningSheetProps): ReactElement {
  const { t } = useTranslation('showing', { keyPrefix: 'timeChange.warning' });
  const isNarrow = useIsNarrow();
  const { timeZone } = showing.listing;
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      cancelLabel={t('keep')}
      onConfirm={onConfirm}
    >
      <Grid columnCount={isNarrow ? 1 : 2}>
        <FactTile label={t('from')} value={formatDayAndTime(showing.start, timeZone)} />
        <FactTile label={t('to')} value={formatDayAndTime(slot.start, timeZone)} />
      </Grid>
    </ConfirmSheet>
  );
}

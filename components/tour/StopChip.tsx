import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { StatusChip } from '@/components/ui/StatusChip';
import type { TourStop } from '@/lib/api/schema';
import { describeConflict } from '@/lib/tour/stop';

interface StopChipProps {
  stop: TourStop;
}

/** The stop's conflict if it has one, and otherwise the status of its showing. */
export function StopChip({ stop: { conflict, showingStatus } }: StopChipProps): ReactElement {
  const { t } = useTranslation('tour');
  if (conflict) {
    const label = describeConflict(conflict, 'label');
    return <StatusChip label={label} tone="error" icon={TriangleAlert} />;
  }
  if (showingStatus) return <ShowingStatusChip status={showingStatus} />;
  return <StatusChip label={t('stop.notRequested')} tone="neutral" />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { StatusChip } from '@/components/ui/StatusChip';
import type { BuyerTourStop } from '@/lib/api/schema';

/** A tour stop has no `status` until the agent requests it. */
export function VisitStatusChip({ status }: Pick<BuyerTourStop, 'status'>): ReactElement {
  const { t } = useTranslation('portal');
  return status ? (
    <ShowingStatusChip status={status} />
  ) : (
    <StatusChip tone="neutral" label={t('tour.planned')} />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import type { Tone } from '@/constants/theme';
import type { ListingLabel, ListingStatus, ListingSummary } from '@/lib/api/schema';

const TONES: Record<ListingStatus | ListingLabel, Tone> = {
  active: 'success',
  comingSoon: 'info',
  underContract: 'warning',
  pending: 'warning',
  sold: 'neutral',
  withdrawn: 'neutral',
};

interface ListingStatusChipProps {
  listing: Pick<ListingSummary, 'status' | 'label'>;
}

export function ListingStatusChip({ listing }: ListingStatusChipProps): ReactElement {
  const { t } = useTranslation('listing');
  const status = listing.label ?? listing.status;
  return <StatusChip label={t(`status.${status}`)} tone={TONES[status]} />;
}

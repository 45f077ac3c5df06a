import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-check';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/ui/StatusChip';
import type { ListingSummary } from '@/lib/api/schema';
import { formatDuration } from '@/lib/format/time';

interface BookingTermsChipProps {
  listing: Pick<ListingSummary, 'unbookableReason' | 'approvalMode' | 'minNoticeMin'>;
}

/** The most important fact about booking a listing, for use on its photo. */
export function BookingTermsChip({ listing }: BookingTermsChipProps): ReactElement {
  const { t } = useTranslation('listing');
  const { unbookableReason, approvalMode, minNoticeMin } = listing;

  if (unbookableReason) {
    const label = t(`unbookable.${unbookableReason}.title`);
    return <StatusChip tone="overlay" icon={CalendarOff} label={label} />;
  }
  if (approvalMode === 'auto') {
    return <StatusChip tone="overlay" icon={Zap} label={t('approval.auto')} />;
  }
  if (minNoticeMin > 0) {
    const label = t('notice', { duration: formatDuration(minNoticeMin) });
    return <StatusChip tone="overlay" icon={Clock} label={label} />;
  }
  return <StatusChip tone="overlay" icon={UserCheck} label={t(`approval.${approvalMode}`)} />;
}

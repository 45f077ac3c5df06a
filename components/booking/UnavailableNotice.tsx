import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import type { SlotReason, UnavailableRange } from '@/lib/api/schema';
import { formatTimeRange } from '@/lib/format/time';
import { MINUTE_MS } from '@/lib/format/zone';

const SLOT_STEP_MS = 15 * MINUTE_MS;

const REASON_ICONS: Record<SlotReason, LucideIcon> = {
  listing_not_bookable: CalendarOff,
  minimum_notice: Hourglass,
  outside_hours: Clock,
  slot_blocked: Ban,
  slot_full: Users,
};

interface UnavailableNoticeProps {
  range: UnavailableRange;
  timeZone: string;
}

export function UnavailableNotice({ range, timeZone }: UnavailableNoticeProps): ReactElement {
  const { t } = useTranslation('booking');
  const nowMs = useNow();
  // The server reports past starts as `minimum_notice`, also for a listing that needs no notice.
  const lastStartMs = Date.parse(range.end) - SLOT_STEP_MS;
  const cause = range.reason === 'minimum_notice' && lastStartMs < nowMs ? 'passed' : range.reason;

  return (
    <Notice
      icon={REASON_ICONS[range.reason]}
      message={t(`unavailable.${cause}`, { range: formatTimeRange(range, timeZone) })}
    />
  );
}

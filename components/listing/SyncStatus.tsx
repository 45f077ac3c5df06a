import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Flex';
import { useNow } from '@/hooks/useNow';
import type { ListingPage } from '@/lib/api/schema';
import { formatDate } from '@/lib/format/date';
import { formatClockTime } from '@/lib/format/time';
import { getPhoneTimeZone, toLocalTime } from '@/lib/format/zone';

interface SyncStatusProps {
  page: Pick<ListingPage, 'syncedAt' | 'syncFailed'>;
}

export function SyncStatus({
  page: { syncedAt, syncFailed },
}: SyncStatusProps): ReactElement | null {
  const { t } = useTranslation('listing');
  const nowMs = useNow();
  if (syncedAt === null) return null;

  const color = syncFailed ? 'warning' : 'textTertiary';
  return (
    <Row gap="xs">
      <AppIcon icon={syncFailed ? TriangleAlert : RefreshCw} size={13} color={color} />
      <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
        {t(syncFailed ? 'sync.failed' : 'sync.updated', { time: formatSyncTime(syncedAt, nowMs) })}
      </AppText>
    </Row>
  );
}

/** "9:40 AM", or "9:40 AM, Jun 14" for an earlier day. */
function formatSyncTime(syncedAt: string, nowMs: number): string {
  const timeZone = getPhoneTimeZone();
  const { date, minuteOfDay } = toLocalTime(syncedAt, timeZone);
  const time = formatClockTime(minuteOfDay);
  const isToday = date === toLocalTime(nowMs, timeZone).date;
  return isToday ? time : `${time}, ${formatDate(date, 'monthDay')}`;
}

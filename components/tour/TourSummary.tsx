import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { StatusChip } from '@/components/ui/StatusChip';
import type { TourEditor } from '@/hooks/useTourEditor';
import type { TourPlan } from '@/lib/api/schema';
import { formatDayAndTimeRange, formatDuration } from '@/lib/format/time';
import { i18n } from '@/lib/i18n';
import { getDeparture, getTourTimeZone, MIN_STOP_COUNT } from '@/lib/tour/draft';
import { hasConflict } from '@/lib/tour/stop';
import { describeRoute } from '@/lib/tour/summary';

interface TourSummaryProps {
  editor: TourEditor;
  /** The result of Optimize. */
  plan: TourPlan | undefined;
}

export function TourSummary({ editor, plan }: TourSummaryProps): ReactElement {
  return (
    <Column aria-live="polite">
      <AppText role="heading" variant="subtitle" weight="extrabold">
        {describeRoute(editor.draft.stops.length, editor.schedule?.totalDriveMin)}
      </AppText>
      <Row wrap gap="xs" justify="space-between" style={styles.subtitle}>
        <AppText variant="detail" color="textSecondary">
          {describeTimes(editor)}
        </AppText>
        {plan && <SavingsChip plan={plan} />}
      </Row>
    </Column>
  );
}

function describeTimes({ draft, schedule, isPlanning }: TourEditor): string {
  const end = schedule?.stops.at(-1)?.end;
  if (end)
    return formatDayAndTimeRange({ start: getDeparture(draft), end }, getTourTimeZone(draft));
  if (draft.stops.length < MIN_STOP_COUNT) return i18n.t('tour:builder.needsStop');
  if (!draft.origin) return i18n.t('tour:builder.needsOrigin');
  return i18n.t(isPlanning ? 'tour:builder.planning' : 'tour:builder.noTimes');
}

function SavingsChip({ plan }: { plan: TourPlan }): ReactElement | null {
  const { t } = useTranslation('tour');
  const savedMin = plan.originalDriveMin - plan.totalDriveMin;
  if (savedMin > 0) {
    const duration = formatDuration(savedMin);
    return <StatusChip label={t('optimize.saved', { duration })} tone="success" icon={Check} />;
  }
  if (plan.alternative || plan.stops.some(hasConflict)) return null;
  return <StatusChip label={t('optimize.best')} tone="success" icon={Check} />;
}

const styles = StyleSheet.create({
  // The height of a chip, so that the stops do not shift when one appears.
  subtitle: { minHeight: 22 },
});

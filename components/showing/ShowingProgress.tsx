import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import type { Tone } from '@/constants/theme';
import type { HistoryEntry, HistoryKind, Showing } from '@/lib/api/schema';
import { formatDayAndTime } from '@/lib/format/time';
import {
  describeHistoryEntry,
  describeOutstandingAnswer,
  formatHistoryTime,
} from '@/lib/showing/text';

interface Marker {
  icon: LucideIcon;
  tone: Tone;
}

const DONE: Marker = { icon: Check, tone: 'success' };
const MOVED: Marker = { icon: CalendarClock, tone: 'brand' };
const ENDED: Marker = { icon: Ban, tone: 'neutral' };

const MARKERS: Record<HistoryKind, Marker> = {
  requested: DONE,
  approved: DONE,
  contactConfirmed: DONE,
  confirmed: DONE,
  proposalAccepted: DONE,
  finished: DONE,
  rescheduled: MOVED,
  proposed: MOVED,
  blockOverridden: MOVED,
  cancelled: ENDED,
  expired: ENDED,
  proposalDeclined: ENDED,
  proposalWithdrawn: ENDED,
  noShow: ENDED,
  declined: { icon: X, tone: 'error' },
  late: { icon: Timer, tone: 'warning' },
};

interface ShowingProgressProps {
  showing: Showing;
}

/** The showing's history, followed by the answers that are outstanding. */
export function ShowingProgress({ showing }: ShowingProgressProps): ReactElement {
  const { t } = useTranslation('showing');
  const { timeZone } = showing.listing;
  const outstandingAnswers = showing.confirmations.filter(
    ({ decision }) => decision === 'pending' && showing.status === 'requested',
  );

  function listDetails({ kind, start, operatorName }: HistoryEntry): string[] {
    const details = [];
    // The summary above already shows a requested start that never moved.
    if (start && (kind !== 'requested' || start !== showing.start)) {
      details.push(formatDayAndTime(start, timeZone));
    }
    if (operatorName) details.push(t('history.operator', { name: operatorName }));
    return details;
  }

  return (
    <Section title={t('detail.progress')}>
      <Card gap="md">
        {showing.history.map((entry, index) => (
          <ProgressStep
            key={index}
            {...MARKERS[entry.kind]}
            label={describeHistoryEntry(entry)}
            details={listDetails(entry)}
            time={formatHistoryTime(entry.at, timeZone)}
          />
        ))}
        {outstandingAnswers.map((confirmation) => (
          <ProgressStep
            key={confirmation.id}
            icon={Clock}
            tone="warning"
            label={describeOutstandingAnswer(confirmation, showing)}
          />
        ))}
      </Card>
    </Section>
  );
}

interface ProgressStepProps extends Marker {
  label: string;
  details?: string[];
  /** Omitted for a step that is outstanding. */
  time?: string;
}

function ProgressStep({ icon, tone, label, details = [], time }: ProgressStepProps): ReactElement {
  return (
    <Row accessible gap="md" align="flex-start">
      <IconAvatar icon={icon} tone={tone} size={26} />
      <Column fill style={styles.labels}>
        <AppText variant="label" weight={time ? 'medium' : 'semibold'} color={time ? 'text' : tone}>
          {label}
        </AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="caption" color="textTertiary">
            {detail}
          </AppText>
        ))}
      </Column>
      {time !== undefined && (
        <AppText
          variant="caption"
          color="textTertiary"
          align="right"
          maxFontSizeMultiplier={1.4}
          style={styles.time}
        >
          {time}
        </AppText>
      )}
    </Row>
  );
}

// The top paddings center the first line of each text on the marker.
const styles = StyleSheet.create({
  labels: { paddingTop: 3 },
  time: { maxWidth: '36%', paddingTop: 5 },
});

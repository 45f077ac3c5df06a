import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Column } from '@/components/ui/Flex';
import type { Tone } from '@/constants/theme';
import type { ConfirmationLink, ConfirmationLinkState } from '@/lib/api/schema';

import { ShowingFacts } from './ShowingFacts';

type OutcomeState = Exclude<ConfirmationLinkState, 'pending'> | 'unknown';

const APPEARANCES: Record<OutcomeState, { icon: LucideIcon; tone: Tone }> = {
  answered: { icon: Clock, tone: 'warning' },
  confirmed: { icon: Check, tone: 'success' },
  declined: { icon: X, tone: 'error' },
  cancelled: { icon: CalendarX, tone: 'neutral' },
  moved: { icon: CalendarClock, tone: 'warning' },
  passed: { icon: Clock, tone: 'neutral' },
  revoked: { icon: Link2Off, tone: 'neutral' },
  unknown: { icon: Link2Off, tone: 'neutral' },
};

interface ConfirmationOutcomeProps extends Partial<Omit<ConfirmationLink, 'state'>> {
  state: OutcomeState;
}

/** A link that takes no answer, with the decision that was made through it. */
export function ConfirmationOutcome({
  state,
  decision = 'pending',
  showing,
}: ConfirmationOutcomeProps): ReactElement {
  const { t } = useTranslation('confirm');
  const answer = state === 'moved' && decision === 'yes' ? 'yesToPreviousTime' : decision;
  const message = t(`states.${state}.message`);
  return (
    <Column justify="center" gap="xxl" style={styles.container}>
      <Column align="center" gap="lg" aria-live="polite">
        <IconAvatar {...APPEARANCES[state]} size={88} />
        <Column gap="sm" style={styles.text}>
          <AppText role="heading" variant="title" align="center">
            {t(`states.${state}.title`)}
          </AppText>
          <AppText color="textSecondary" align="center">
            {answer === 'pending' ? message : `${t(`answers.${answer}`)} ${message}`}
          </AppText>
        </Column>
      </Column>
      {showing && <ShowingFacts showing={showing} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  text: { alignSelf: 'stretch' },
});

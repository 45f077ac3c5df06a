import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { RADII } from '@/constants/theme';
import { useDecideConfirmationMutation } from '@/hooks/useConfirmationLink';
import type { ConfirmationLinkShowing, Decision } from '@/lib/api/schema';
import { countDaysBetween, formatDate } from '@/lib/format/date';
import { getToday, toLocalTime } from '@/lib/format/zone';
import { i18n } from '@/lib/i18n';

import { ShowingFacts } from './ShowingFacts';

const DECISIONS: Decision[] = ['yes', 'no'];

interface ConfirmationQuestionProps {
  token: string;
  showing: ConfirmationLinkShowing;
}

export function ConfirmationQuestion({ token, showing }: ConfirmationQuestionProps): ReactElement {
  const { t } = useTranslation('confirm');
  const {
    mutate,
    isPending,
    error,
    variables: sentDecision,
  } = useDecideConfirmationMutation(token);
  return (
    <>
      <Photo uri={showing.photo} style={styles.photo} />
      <AppText role="heading" variant="title">
        {formatQuestion(showing)}
      </AppText>
      <ShowingFacts showing={showing} />
      <ErrorNotice error={error} onRetry={sentDecision && (() => mutate(sentDecision))} />
      <Column gap="md">
        {DECISIONS.map((decision) => (
          <ActionButton
            key={decision}
            isWrite
            variant={decision === 'yes' ? 'solid' : 'outlined'}
            label={t(`buttons.${decision}`)}
            isLoading={isPending && sentDecision === decision}
            disabled={isPending && sentDecision !== decision}
            onPress={() => mutate(decision)}
          />
        ))}
      </Column>
    </>
  );
}

function formatQuestion({ start, timeZone }: ConfirmationLinkShowing): string {
  const { date } = toLocalTime(start, timeZone);
  const dayCount = countDaysBetween(getToday(timeZone), date);
  if (dayCount === 0) return i18n.t('confirm:question.today');
  if (dayCount === 1) return i18n.t('confirm:question.tomorrow');
  return i18n.t('confirm:question.onDay', {
    day: formatDate(date, dayCount < 7 ? 'weekday' : 'monthDay'),
  });
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.8, borderRadius: RADII.card },
});

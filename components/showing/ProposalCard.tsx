import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { SPACING } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { formatDay, formatTimeRange } from '@/lib/format/time';

import { ProposalButtons, type ProposalProps } from './ProposalButtons';

export function ProposalCard({ showing, proposal }: ProposalProps): ReactElement {
  const { t } = useTranslation('showing');
  const isNarrow = useIsNarrow();
  const { timeZone } = showing.listing;
  return (
    <Card gap="md">
      <Row accessible gap="md" align="flex-start">
        {!isNarrow && <IconAvatar icon={CalendarClock} />}
        <Column fill>
          <AppText variant="detail" weight="semibold" color="brand">
            {proposal.isOwn
              ? t('proposal.ownTitle')
              : t('proposal.otherTitle', { name: proposal.proposerName })}
          </AppText>
          <Row wrap style={styles.time}>
            <AppText variant="heading">{formatDay(proposal.start, timeZone)},</AppText>
            <AppText variant="heading">{formatTimeRange(proposal, timeZone)}</AppText>
          </Row>
          <AppText variant="detail" color="textTertiary">
            {t('proposal.hint')}
          </AppText>
        </Column>
      </Row>
      <ProposalButtons showing={showing} proposal={proposal} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // Wraps after the day, never inside the time.
  time: { columnGap: SPACING.xs, rowGap: 0 },
});

import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { IconAvatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { formatDayAndTimeRange } from '@/lib/format/time';

import { ProposalButtons, type ProposalProps } from './ProposalButtons';

export function ProposalCard({ showing, proposal }: ProposalProps): ReactElement {
  const { t } = useTranslation('showing');
  return (
    <Card gap="md">
      <Row accessible gap="md" align="flex-start">
        <IconAvatar icon={CalendarClock} />
        <Column fill>
          <AppText variant="detail" weight="semibold" color="brand">
            {proposal.isOwn
              ? t('proposal.ownTitle')
              : t('proposal.otherTitle', { name: proposal.proposerName })}
          </AppText>
          <AppText variant="heading">
            {formatDayAndTimeRange(proposal, showing.listing.timeZone)}
          </AppText>
          <AppText variant="detail" color="textTertiary">
            {t('proposal.hint')}
          </AppText>
        </Column>
      </Row>
      <ProposalButtons showing={showing} proposal={proposal} />
    </Card>
  );
}

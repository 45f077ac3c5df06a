import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/theme';
import { joinDetails } from '@/lib/format/text';
import { formatDayAndTime, formatDayAndTimeRange } from '@/lib/format/time';
import { isActionAllowed } from '@/lib/showing/state';

import { ProposalButtons } from './ProposalButtons';
import { RequestButtons } from './RequestButtons';
import type { ShowingActionProps } from './useShowingSheets';

/** A request or a proposed time, with the buttons that answer it. */
export function NeedsAnswerCard({ showing, onOpenSheet }: ShowingActionProps): ReactElement {
  const { t } = useTranslation('showing');
  const { listing, showingAgent } = showing;
  const proposal = isActionAllowed(showing, 'acceptProposal') ? showing.proposal : undefined;
  return (
    <Card gap="md" style={styles.card}>
      <Touchable onPress={() => router.navigate(`/showing/${showing.id}`)}>
        <Row gap="md">
          <Photo uri={listing.photo} size={56} />
          <Column fill>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {listing.address}
            </AppText>
            <AppText variant="detail" weight="medium" color="textSecondary">
              {formatDayAndTimeRange(proposal ?? showing, listing.timeZone)}
            </AppText>
            <AppText variant="detail" color="textTertiary">
              {proposal
                ? t('list.proposedInstead', {
                    name: proposal.proposerName,
                    time: formatDayAndTime(showing.start, listing.timeZone),
                  })
                : joinDetails(showingAgent.name, showingAgent.officeName)}
            </AppText>
          </Column>
        </Row>
      </Touchable>
      {proposal ? (
        <ProposalButtons showing={showing} proposal={proposal} />
      ) : (
        <RequestButtons isCompact showing={showing} onOpenSheet={onOpenSheet} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
});

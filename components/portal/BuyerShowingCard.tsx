import type { ReactElement } from 'react';

import { ShowingStatusChip } from '@/components/showing/ShowingStatusChip';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { useSheet } from '@/hooks/useSheet';
import type { BuyerShowing } from '@/lib/api/schema';
import { formatDayAndTimeRange } from '@/lib/format/time';

import { VisitSheet } from './VisitSheet';

interface BuyerShowingCardProps {
  showing: BuyerShowing;
}

export function BuyerShowingCard({ showing }: BuyerShowingCardProps): ReactElement {
  const sheet = useSheet();
  const { listing } = showing;

  return (
    <>
      <Card onPress={sheet.open}>
        <Row gap="md">
          <Photo uri={listing.photo} size={72} />
          <Column fill gap="xs" align="flex-start">
            <AppText variant="bodyStrong" numberOfLines={2}>
              {listing.address}
            </AppText>
            <AppText variant="detail" color="textTertiary">
              {formatDayAndTimeRange(showing, listing.timeZone)}
            </AppText>
            <ShowingStatusChip status={showing.status} />
          </Column>
        </Row>
      </Card>
      <VisitSheet {...sheet.props} visit={showing} />
    </>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import type { ListingReference, TourStop } from '@/lib/api/schema';
import { formatTimeRange } from '@/lib/format/time';
import { describeListing } from '@/lib/listing/text';

import { StopChip } from './StopChip';
import { StopNotes } from './StopNotes';

interface StopOverviewProps {
  listing: ListingReference;
  /** Undefined until the stop has a time. */
  stop: TourStop | undefined;
}

export function StopOverview({ listing, stop }: StopOverviewProps): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="md">
        <Photo uri={listing.photo} size={88} />
        <Column fill gap="xs">
          <Column>
            <AppText variant="heading">{listing.address}</AppText>
            <AppText variant="detail" color="textTertiary">
              {describeListing(listing)}
            </AppText>
            {stop && (
              <AppText variant="label" color="textSecondary">
                {formatTimeRange(stop, listing.timeZone)}
              </AppText>
            )}
          </Column>
          {stop && <StopChip stop={stop} />}
        </Column>
      </Row>
      {stop && <StopNotes stop={stop} />}
    </Column>
  );
}

import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import type { ListingReference } from '@/lib/api/schema';

interface ListingRowProps {
  listing: Pick<ListingReference, 'address' | 'photo'>;
  caption?: string;
  onPress?: () => void;
}

/** A listing's thumbnail and address on a sunken card. */
export function ListingRow({ listing, caption, onPress }: ListingRowProps): ReactElement {
  return (
    <Card variant="sunken" onPress={onPress}>
      <Row gap="md">
        <Photo uri={listing.photo} size={44} />
        <Column fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {listing.address}
          </AppText>
          {Boolean(caption) && (
            <AppText variant="detail" color="textTertiary">
              {caption}
            </AppText>
          )}
        </Column>
        {onPress && <DisclosureIcon />}
      </Row>
    </Card>
  );
}

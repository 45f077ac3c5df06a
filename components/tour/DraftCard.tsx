import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import type { TourDraft } from '@/lib/tour/draft';
import { describeDraft, getDraftTitle } from '@/lib/tour/summary';

interface DraftCardProps {
  tourId: string;
  draft: TourDraft;
}

export function DraftCard({ tourId, draft }: DraftCardProps): ReactElement {
  return (
    <Card onPress={() => router.navigate(`/tour/${tourId}`)}>
      <Row gap="md">
        <Photo uri={draft.stops[0]?.listing.photo} size={48} />
        <Column fill>
          <AppText variant="bodyStrong">{getDraftTitle(draft)}</AppText>
          <AppText variant="detail" color="textTertiary">
            {describeDraft(draft)}
          </AppText>
        </Column>
        <DisclosureIcon />
      </Row>
    </Card>
  );
}

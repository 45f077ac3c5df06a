import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { LiveText } from '@/components/ui/LiveText';
import { Screen } from '@/components/ui/Screen';
import { useScreenInsets } from '@/components/ui/ScreenInsets';
import { StackHeader } from '@/components/ui/StackHeader';
import { SCREEN_MARGIN, SPACING } from '@/constants/theme';
import type { TourEditor } from '@/hooks/useTourEditor';
import { openDirections } from '@/lib/directions';
import { findStop } from '@/lib/tour/draft';
import { describeRoute, getDraftTitle } from '@/lib/tour/summary';

import { StopOverview } from './StopOverview';
import { TourMap } from './TourMap';

interface FullTourMapProps {
  editor: TourEditor;
}

/** A map that pans and zooms, under a card for the selected stop. */
export function FullTourMap({ editor }: FullTourMapProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const cardOffset = useScreenInsets().bottom + SPACING.md;
  const [cardHeight, setCardHeight] = useState(0);
  const [stopIndex, setStopIndex] = useState(0);
  const { draft, schedule } = editor;
  const stopCount = draft.stops.length;
  const listing = draft.stops[stopIndex]?.listing;

  function selectStop(mlsNumber: string): void {
    setStopIndex(draft.stops.findIndex((stop) => stop.listing.mlsNumber === mlsNumber));
  }

  return (
    <Screen
      header={
        <StackHeader
          title={getDraftTitle(draft)}
          subtitle={describeRoute(stopCount, schedule?.totalDriveMin)}
        />
      }
    >
      <TourMap
        isInteractive
        editor={editor}
        bottomInset={cardOffset + cardHeight}
        selectedIndex={stopIndex}
        onStopPress={selectStop}
        style={styles.map}
      />
      {listing && (
        <Card
          gap="md"
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
          style={[styles.card, { bottom: cardOffset }]}
        >
          <LiveText role="heading" variant="overline" color="brand">
            {t('stop.position', { number: stopIndex + 1, total: stopCount })}
          </LiveText>
          <StopOverview listing={listing} stop={findStop(schedule?.stops, listing.mlsNumber)} />
          <Row>
            <IconButton
              variant="tinted"
              icon={ChevronLeft}
              label={t('map.previous')}
              disabled={stopIndex === 0}
              onPress={() => setStopIndex(stopIndex - 1)}
            />
            <Column fill>
              <ActionButton
                isCompact
                icon={Navigation}
                label={t('common:directions')}
                onPress={() => openDirections(listing)}
              />
            </Column>
            <IconButton
              variant="tinted"
              icon={ChevronRight}
              label={t('map.next')}
              disabled={stopIndex === stopCount - 1}
              onPress={() => setStopIndex(stopIndex + 1)}
            />
          </Row>
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  card: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});

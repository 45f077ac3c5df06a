import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteMap } from '@/components/tour/RouteMap';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Column, Row } from '@/components/ui/Flex';
import { Touchable } from '@/components/ui/Touchable';
import type { BuyerTour } from '@/lib/api/schema';
import { joinDetails } from '@/lib/format/text';
import { formatTourDate, formatTourSummary } from '@/lib/portal/text';

import { BuyerStopList } from './BuyerStopList';

interface BuyerTourCardProps {
  tour: BuyerTour;
  /** Also shows the map and the stops. */
  isExpanded?: boolean;
}

export function BuyerTourCard({ tour, isExpanded = false }: BuyerTourCardProps): ReactElement {
  const { t } = useTranslation('portal');
  const date = formatTourDate(tour);
  const summary = formatTourSummary(tour);

  return (
    <Card isFlush>
      <Touchable
        aria-label={joinDetails(t('tour.title'), date, summary)}
        onPress={() => router.navigate(`/portal/tour/${tour.id}`)}
      >
        <Row gap="md" style={styles.padded}>
          <Column fill>
            <AppText variant="bodyStrong">{date}</AppText>
            <AppText variant="detail" color="textTertiary">
              {summary}
            </AppText>
          </Column>
          <DisclosureIcon />
        </Row>
        {isExpanded && <RouteMap stops={tour.stops} style={styles.map} />}
      </Touchable>
      {isExpanded && (
        <View style={styles.padded}>
          <BuyerStopList stops={tour.stops} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  padded: { padding: 14 },
  map: { height: 190, pointerEvents: 'none' },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { StatusChip } from '@/components/ui/StatusChip';
import type { Tour, TourStop } from '@/lib/api/schema';
import { formatTimeRange } from '@/lib/format/time';
import { useStoredDraft } from '@/lib/stores/tourDrafts';
import { createThemedStyles } from '@/lib/theme';
import { describeRoute, listTourStatuses } from '@/lib/tour/summary';

const MAX_PHOTO_COUNT = 4;

interface TourCardProps {
  tour: Tour;
}

export function TourCard({ tour }: TourCardProps): ReactElement {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const hasChanges = useStoredDraft(tour.id) !== undefined && tour.allowedActions.includes('edit');
  const end = tour.stops.at(-1)?.end;

  return (
    <Card isFlush onPress={() => router.navigate(`/tour/${tour.id}`)}>
      <StopPhotos stops={tour.stops} />
      <Column gap="md" style={styles.details}>
        <Row gap="md">
          <Column fill>
            <AppText variant="heading">{t('tourFor', { name: tour.buyerName })}</AppText>
            {end !== undefined && (
              <AppText variant="label" color="textSecondary">
                {formatTimeRange({ start: tour.departure, end }, tour.timeZone)}
              </AppText>
            )}
            <AppText variant="detail" color="textTertiary">
              {describeRoute(tour.stops.length, tour.totalDriveMin)}
            </AppText>
          </Column>
          <Avatar name={tour.buyerName} />
        </Row>
        <Row wrap gap="xs">
          {hasChanges && <StatusChip label={t('unsaved.changes.label')} tone="brand" />}
          {listTourStatuses(tour).map((status) => (
            <StatusChip key={status.label} {...status} />
          ))}
        </Row>
      </Column>
    </Card>
  );
}

function StopPhotos({ stops }: { stops: TourStop[] }): ReactElement {
  const { t } = useTranslation('tour');
  const styles = useStyles();
  const hasOverflow = stops.length > MAX_PHOTO_COUNT;
  return (
    <View aria-hidden style={styles.photos}>
      {stops.slice(0, MAX_PHOTO_COUNT).map(({ mlsNumber, listing }, index) => (
        <Photo key={mlsNumber} uri={listing.photo} style={styles.photo}>
          {hasOverflow && index === MAX_PHOTO_COUNT - 1 && (
            <View style={[StyleSheet.absoluteFill, styles.overflow]}>
              <AppText variant="subtitle" color="onFill">
                {t('list.moreStops', { count: stops.length - index })}
              </AppText>
            </View>
          )}
        </Photo>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  details: { padding: 14 },
  photos: { flexDirection: 'row', gap: 2 },
  photo: { flex: 1, height: 96 },
  overflow: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
}));

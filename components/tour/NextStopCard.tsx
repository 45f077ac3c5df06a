import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FinishButton } from '@/components/showing/FinishButton';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { useNow } from '@/hooks/useNow';
import { useSheet } from '@/hooks/useSheet';
import { useShowingsQuery } from '@/hooks/useShowings';
import type { Tour } from '@/lib/api/schema';
import { openDirections } from '@/lib/directions';
import { joinDetails } from '@/lib/format/text';
import { formatTimeRange } from '@/lib/format/time';
import { isActionAllowed } from '@/lib/showing/state';
import { createThemedStyles } from '@/lib/theme';
import { findNextStop } from '@/lib/tour/stop';

import { TourDelaySheet } from './TourDelaySheet';

interface NextStopCardProps {
  tour: Tour;
}

/** The current or next stop, on the day of the tour. */
export function NextStopCard({ tour }: NextStopCardProps): ReactElement | null {
  const { t } = useTranslation(['tour', 'common']);
  const styles = useStyles();
  const nowMs = useNow();
  const delaySheet = useSheet();
  const showingsQuery = useShowingsQuery({ role: 'showingAgent', date: tour.date });
  const showings = showingsQuery.data?.items ?? [];
  const stop = findNextStop(tour.stops, showings, nowMs);
  if (!stop) return null;
  const { listing } = stop;
  const showing = showings.find(({ id }) => id === stop.showingId);
  const canFinish = showing !== undefined && isActionAllowed(showing, 'finish');

  return (
    <Card variant="sunken" gap="md" style={styles.card}>
      <Touchable onPress={() => router.navigate(`/showing/${stop.showingId}`)}>
        <Row gap="md">
          <Photo uri={listing.photo} size={44} />
          <Column fill>
            <AppText variant="caption" weight="semibold" color="brand">
              {joinDetails(
                t(Date.parse(stop.start) > nowMs ? 'stop.next' : 'stop.current'),
                formatTimeRange(stop, listing.timeZone),
              )}
            </AppText>
            <AppText variant="heading">{listing.address}</AppText>
          </Column>
          <AppIcon icon={ChevronRight} size={18} color="brand" />
        </Row>
      </Touchable>
      <Row wrap>
        <ActionButton
          isWrite
          isCompact
          variant="outlined"
          icon={Timer}
          label={t('delay.title')}
          onPress={delaySheet.open}
          style={styles.button}
        />
        <ActionButton
          isCompact
          variant={canFinish ? 'outlined' : 'solid'}
          icon={Navigation}
          label={t('common:directions')}
          onPress={() => openDirections(listing)}
          style={styles.button}
        />
      </Row>
      {canFinish && <FinishButton isCompact icon={Check} showingId={showing.id} />}
      <TourDelaySheet {...delaySheet.props} tourId={tour.id} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.brandTint },
  button: { flexGrow: 1 },
}));

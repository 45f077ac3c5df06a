import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DisclosureIcon } from '@/components/ui/DisclosureIcon';
import { Column, Row } from '@/components/ui/Flex';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { useSheet } from '@/hooks/useSheet';
import { useSaveTourMutation } from '@/hooks/useTours';
import type { Tour, TourStop } from '@/lib/api/schema';
import { showToast } from '@/lib/toast';
import { MIN_STOP_COUNT } from '@/lib/tour/draft';
import { buildInputWithoutStop, buildInputWithStop } from '@/lib/tour/input';
import { describeDroppedStop } from '@/lib/tour/stop';

import { StopSlotSheet } from './StopSlotSheet';

interface DroppedStopProps {
  tour: Tour;
  stop: TourStop;
}

interface DroppedStopCardProps extends DroppedStopProps {
  /** The actions save `tour`, which would discard its unsaved changes. */
  hasActions: boolean;
}

/** A stop that has left the route. Both of its actions keep the times of the other stops. */
export function DroppedStopCard({ tour, stop, hasActions }: DroppedStopCardProps): ReactElement {
  const { listing } = stop;
  return (
    <Card gap="md">
      <Touchable onPress={() => router.navigate(`/showing/${stop.showingId}`)}>
        <Row gap="md">
          <Photo uri={listing.photo} size={44} />
          <Column fill>
            <AppText variant="bodyStrong">{listing.address}</AppText>
            <AppText variant="detail" color="error">
              {describeDroppedStop(stop)}
            </AppText>
          </Column>
          <DisclosureIcon />
        </Row>
      </Touchable>
      {hasActions && <DroppedStopActions tour={tour} stop={stop} />}
    </Card>
  );
}

function DroppedStopActions({ tour, stop }: DroppedStopProps): ReactElement {
  const { t } = useTranslation(['tour', 'common']);
  const { listing, durationMin } = stop;
  const { address, mlsNumber } = listing;
  const slotSheet = useSheet();
  const replanMutation = useSaveTourMutation({
    successMessage: t('dropped.replanned', { address }),
  });
  const removeMutation = useSaveTourMutation({ successMessage: t('dropped.removed', { address }) });

  function replanStop(start?: string): void {
    const body = buildInputWithStop(tour, { listing, durationMin, start });
    slotSheet.close();
    replanMutation.mutate({ tourId: tour.id, body });
  }

  function removeStop(): void {
    const body = buildInputWithoutStop(tour, mlsNumber);
    if (body.stops.length >= MIN_STOP_COUNT) removeMutation.mutate({ tourId: tour.id, body });
    else showToast('error', t('tooFewStops', { count: MIN_STOP_COUNT }));
  }

  return (
    <Row gap="md">
      <Column fill>
        <ActionButton
          isWrite
          isCompact
          variant="outlined"
          label={t('dropped.replan')}
          aria-label={t('dropped.replanLabel', { address })}
          isLoading={replanMutation.isPending}
          onPress={slotSheet.open}
        />
        <StopSlotSheet {...slotSheet.props} stop={stop} date={tour.date} onSelect={replanStop} />
      </Column>
      <ActionButton
        isWrite
        isCompact
        variant="destructive"
        label={t('common:remove')}
        aria-label={t('dropped.removeLabel', { address })}
        isLoading={removeMutation.isPending}
        onPress={removeStop}
      />
    </Row>
  );
}

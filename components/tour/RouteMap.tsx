import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/lib/adapters/context';
import type { Coordinate, MapMarker, StreetMapProps } from '@/lib/adapters/types';
import type { ListingReference } from '@/lib/api/schema';

const ORIGIN_MARKER_ID = 'origin';

interface RouteMapProps extends Pick<StreetMapProps, 'isInteractive' | 'bottomInset' | 'style'> {
  /** In route order. A listing without coordinates keeps its number and has no pin. */
  stops: { listing: ListingReference; tone?: MapMarker['tone'] }[];
  origin?: Coordinate;
  selectedIndex?: number;
  onStopPress?: (mlsNumber: string) => void;
}

/** Numbered pins, joined by a line in the order of the tour. */
export function RouteMap({
  stops,
  origin,
  selectedIndex,
  onStopPress,
  ...mapProps
}: RouteMapProps): ReactElement {
  const { t } = useTranslation('tour');
  const { StreetMap } = useAdapters();

  const markers = stops.flatMap(({ listing, tone }, index): MapMarker[] => {
    const { mlsNumber, address, lat, lng } = listing;
    if (lat === undefined || lng === undefined) return [];
    const number = index + 1;
    const title = t('map.pin', { number, address });
    return [{ id: mlsNumber, title, lat, lng, number, tone, isSelected: index === selectedIndex }];
  });
  if (origin) {
    const { lat, lng } = origin;
    markers.unshift({ id: ORIGIN_MARKER_ID, title: t('map.origin'), lat, lng, kind: 'start' });
  }

  function handleMarkerPress(markerId: string): void {
    if (markerId !== ORIGIN_MARKER_ID) onStopPress?.(markerId);
  }

  return (
    <StreetMap
      {...mapProps}
      label={t('map.label')}
      markers={markers}
      route={markers.map(({ lat, lng }) => ({ lat, lng }))}
      onMarkerPress={onStopPress && handleMarkerPress}
    />
  );
}

import type { ComponentProps, ReactElement } from 'react';

import type { TourEditor } from '@/hooks/useTourEditor';
import { findStop } from '@/lib/tour/draft';
import { getStopTone } from '@/lib/tour/stop';

import { RouteMap } from './RouteMap';

interface TourMapProps extends Omit<ComponentProps<typeof RouteMap>, 'stops' | 'origin'> {
  editor: TourEditor;
}

/** The route of the tour being edited, with a red pin for each conflict. */
export function TourMap({ editor, ...mapProps }: TourMapProps): ReactElement {
  const { draft, schedule } = editor;
  const stops = draft.stops.map(({ listing }) => ({
    listing,
    tone: getStopTone(findStop(schedule?.stops, listing.mlsNumber)),
  }));
  return <RouteMap {...mapProps} stops={stops} origin={draft.origin} />;
}

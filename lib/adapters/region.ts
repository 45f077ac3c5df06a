import type { Region } from 'react-native-maps';

import type { Coordinate } from './types';

/** About one kilometer: a single marker is shown with its neighborhood. */
const MIN_SPAN_DEGREES = 0.01;
const MARGIN_FACTOR = 1.6;
const CONTIGUOUS_US: Region = {
  latitude: 39,
  longitude: -96,
  latitudeDelta: 30,
  longitudeDelta: 60,
};

/** Returns a region that contains `coordinates`, with a margin for their pins. */
export function fitRegion(coordinates: Coordinate[]): Region {
  if (coordinates.length === 0) return CONTIGUOUS_US;
  const [latitude, latitudeDelta] = fitAxis(coordinates.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = fitAxis(coordinates.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function fitAxis(degrees: number[]): [center: number, span: number] {
  const min = Math.min(...degrees);
  const max = Math.max(...degrees);
  return [(min + max) / 2, Math.max((max - min) * MARGIN_FACTOR, MIN_SPAN_DEGREES)];
}

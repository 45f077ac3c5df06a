import { screen } from '@testing-library/react-native';
import { Polyline } from 'react-native-maps';

import { pressButton } from '@/__tests__/support/renderApp';
import {
  buildStops,
  expectStopOrder,
  HURON,
  LARCH,
  openTour,
} from '@/__tests__/support/tourFixtures';
import { MapPin } from '@/lib/adapters/MapPin';

jest.mock('react-native-maps', () => {
  const { View } = jest.requireActual('react-native');
  // It never reports that it is ready, like a map whose tiles fail to load.
  return { __esModule: true, default: View, Marker: View, Polyline: jest.fn(() => null) };
});
jest.mock('@/__tests__/support/adapters', () => {
  const adapters = jest.requireActual('@/__tests__/support/adapters');
  const { NativeStreetMap } = jest.requireActual('@/lib/adapters/NativeStreetMap');
  return {
    ...adapters,
    createTestAdapters: (apiUrl: string) => ({
      ...adapters.createTestAdapters(apiUrl),
      StreetMap: NativeStreetMap,
    }),
  };
});

const ORIGIN_POINT = { latitude: 42.37, longitude: -71.12 };
const LARCH_POINT = { latitude: LARCH.lat, longitude: LARCH.lng };
const HURON_POINT = { latitude: HURON.lat, longitude: HURON.lng };

function getMarkers() {
  return screen
    .getAllByLabelText(/^(Start point on the map|\d+\. )/)
    .map(({ props }) => [props.accessibilityLabel, props.coordinate]);
}

async function optimizeTour() {
  await openTour();
  await pressButton('Optimize');
  await expectStopOrder(HURON, LARCH);
}

describe('native map of a tour', () => {
  it('gets a marker for the start point and each optimized stop', async () => {
    await optimizeTour();

    expect(getMarkers()).toEqual([
      ['Start point on the map', ORIGIN_POINT],
      ['1. 207 Huron Ave', HURON_POINT],
      ['2. 9 Larch Rd', LARCH_POINT],
    ]);
  });

  it('gets a polyline in the optimized order', async () => {
    await optimizeTour();

    expect(jest.mocked(Polyline).mock.lastCall?.[0]).toMatchObject({
      coordinates: [ORIGIN_POINT, HURON_POINT, LARCH_POINT],
    });
  });

  it('has a red pin for a conflict', async () => {
    await openTour({ stops: buildStops({}, { conflict: { reason: 'slot_blocked' } }) });

    const tones = screen.UNSAFE_getAllByType(MapPin).map(({ props }) => props.marker.tone);

    expect(tones).toEqual([undefined, 'brand', 'error']);
  });

  it('keeps the numbers when a stop has no coordinates', async () => {
    await openTour({
      stops: buildStops({ listing: { ...LARCH, lat: undefined, lng: undefined } }),
    });

    expect(getMarkers().slice(1)).toEqual([['2. 207 Huron Ave', HURON_POINT]]);
  });

  it('lists the stops and times although the map never loads', async () => {
    await openTour();

    expect(screen.getByRole('button', { name: '9 Larch Rd' })).toHaveTextContent(
      /10:00 – 10:30 AM/,
    );
  });
});

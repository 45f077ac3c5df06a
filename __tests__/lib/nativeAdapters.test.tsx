import { fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, Platform, Text } from 'react-native';
import { Polyline } from 'react-native-maps';

import { createNativeAdapters } from '@/lib/adapters/native';
import type { MapMarker } from '@/lib/adapters/types';

const mockAnimateToRegion = jest.fn();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: View, Polyline: jest.fn(() => null) };
});

const { StreetMap, Pager, getCurrentLocation, notifications, secureStore } =
  createNativeAdapters('https://api.example.com');

describe('StreetMap', () => {
  const markers: MapMarker[] = [
    { id: 'start', title: 'Start', kind: 'start', lat: 42, lng: -72 },
    { id: 'first', title: '9 Larch Rd', number: 1, lat: 43, lng: -71 },
  ];

  async function renderReadyMap() {
    render(<StreetMap label="Route" markers={markers} />);
    await fireEventAsync(screen.getByLabelText('Route'), 'mapReady');
  }

  it('fits the markers', async () => {
    await renderReadyMap();

    expect(mockAnimateToRegion).toHaveBeenCalledWith(
      {
        latitude: 42.5,
        longitude: -71.5,
        latitudeDelta: 1.6,
        longitudeDelta: 1.6,
      },
      expect.any(Number),
    );
  });

  it('stays where it is when equal markers render again', async () => {
    await renderReadyMap();

    await screen.rerenderAsync(<StreetMap label="Route" markers={[...markers]} />);

    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
  });

  it('moves without animation if motion is reduced', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    await renderReadyMap();

    expect(mockAnimateToRegion).toHaveBeenCalledWith(expect.anything(), 0);
  });

  it('draws the route', () => {
    render(<StreetMap label="Route" markers={markers} route={markers} />);

    expect(jest.mocked(Polyline).mock.lastCall?.[0].coordinates).toEqual([
      { latitude: 42, longitude: -72 },
      { latitude: 43, longitude: -71 },
    ]);
  });

  it('reports the pressed marker', () => {
    const onMarkerPress = jest.fn();
    render(<StreetMap label="Route" markers={markers} onMarkerPress={onMarkerPress} />);

    fireEvent.press(screen.getByLabelText('9 Larch Rd'));

    expect(onMarkerPress).toHaveBeenCalledWith('first');
  });
});

it('reports the page that a swipe selects', () => {
  const onIndexChange = jest.fn();
  render(
    <Pager onIndexChange={onIndexChange}>
      {['Front', 'Kitchen'].map((name) => (
        <Text key={name}>{name}</Text>
      ))}
    </Pager>,
  );

  screen.root.props.onPageSelected({ nativeEvent: { position: 1 } });

  expect(onIndexChange).toHaveBeenCalledWith(1);
});

it('writes secrets to secure storage, for this phone only', async () => {
  await secureStore.setItem('session', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

describe('getCurrentLocation', () => {
  function answerPrompt(granted: boolean) {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue({ granted } as Location.LocationPermissionResponse);
  }

  it('returns the coordinate', async () => {
    answerPrompt(true);
    jest
      .mocked(Location.getCurrentPositionAsync)
      .mockResolvedValue({ coords: { latitude: 42, longitude: -71 } } as Location.LocationObject);

    expect(await getCurrentLocation()).toEqual({
      status: 'granted',
      coordinate: { lat: 42, lng: -71 },
    });
  });

  it('reports a denied permission', async () => {
    answerPrompt(false);

    expect(await getCurrentLocation()).toEqual({ status: 'denied' });
  });

  it('reports that location services are off', async () => {
    answerPrompt(true);
    jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('services disabled'));

    expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
  });
});

describe('notifications', () => {
  const href = '/showing/1';
  const response = {
    notification: { request: { content: { data: { href } } } },
  } as unknown as Notifications.NotificationResponse;

  it("returns the user's answer to the prompt", async () => {
    expect(await notifications.requestPermission()).toBe('denied');
  });

  it.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('reads a denial with canAskAgain %s as %s', async (canAskAgain, expectedState) => {
    const permission = { status: 'denied', granted: false, canAskAgain };
    jest
      .mocked(Notifications.getPermissionsAsync)
      .mockResolvedValue(permission as Notifications.NotificationPermissionsStatus);

    expect(await notifications.getPermission()).toBe(expectedState);
  });

  it('shows a notification at once, on a channel on Android', async () => {
    await notifications.show({ title: 'Confirmed', body: '9 Larch Rd', href });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: 'Confirmed', body: '9 Larch Rd', data: { href } },
      trigger: Platform.select({ android: { channelId: 'showings' }, ios: null }),
    });
  });

  it('reports a tap', () => {
    const listener = jest.fn();
    notifications.addTapListener(listener);

    jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](response);

    expect(listener.mock.calls).toEqual([[href]]);
  });

  it('reports the tap that launched the app', () => {
    const listener = jest.fn();
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);

    notifications.addTapListener(listener);

    expect(listener.mock.calls).toEqual([[href]]);
  });
});

import { Fragment } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import type {
  Adapters,
  LocalNotification,
  LocationResult,
  PagerProps,
  PermissionState,
  StreetMapProps,
} from '@/lib/adapters/types';

function createDevice() {
  return {
    secureItems: new Map<string, string>(),
    location: { status: 'granted', coordinate: { lat: 42.3736, lng: -71.119 } } as LocationResult,
    notificationPermission: 'undetermined' as PermissionState,
    /** What the user answers when asked for the notification permission. */
    notificationPromptAnswer: 'granted' as PermissionState,
    areSettingsOpen: false,
    shownNotifications: [] as LocalNotification[],
    /** The route of the notification whose tap launched the app. */
    launchNotificationHref: undefined as string | undefined,
    notificationTapListeners: new Set<(href: string) => void>(),
  };
}

/** The simulated phone behind the test adapters. Tests read and set its fields. */
export const device = createDevice();

export function resetDevice() {
  Object.assign(device, createDevice());
}

function TestStreetMap({ label, markers, route = [], onMarkerPress }: StreetMapProps) {
  return (
    <View aria-label={label}>
      {route.length > 1 && <View testID="map-route" />}
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role={onMarkerPress ? 'button' : 'img'}
          aria-label={marker.title}
          onPress={() => onMarkerPress?.(marker.id)}
        />
      ))}
    </View>
  );
}

/** Swipe with `fireEvent(screen.getByTestId('pager'), 'indexChange', index)`. */
function TestPager({ children }: PagerProps) {
  return <View testID="pager">{children}</View>;
}

export function createTestAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    secureStore: {
      getItem: async (key) => device.secureItems.get(key) ?? null,
      setItem: async (key, value) => {
        if (!/^[\w.-]+$/.test(key)) throw new Error(`key "${key}" is invalid in secure storage`);
        device.secureItems.set(key, value);
      },
      removeItem: async (key) => void device.secureItems.delete(key),
    },
    notifications: {
      getPermission: async () => device.notificationPermission,
      requestPermission: async () => {
        device.notificationPermission = device.notificationPromptAnswer;
        return device.notificationPermission;
      },
      openSettings: async () => {
        device.areSettingsOpen = true;
      },
      show: async (notification) => void device.shownNotifications.push(notification),
      dismissAll: async () => {
        device.shownNotifications = [];
      },
      addTapListener: (listener) => {
        if (device.launchNotificationHref) listener(device.launchNotificationHref);
        device.launchNotificationHref = undefined;
        device.notificationTapListeners.add(listener);
        return () => device.notificationTapListeners.delete(listener);
      },
    },
    getCurrentLocation: async () => device.location,
    StreetMap: TestStreetMap,
    Pager: TestPager,
    SheetTextInput: TextInput,
    StatusBar: () => null,
    DeviceFrame: Fragment,
  };
}

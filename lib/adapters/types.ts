import type { ComponentType, ReactElement, ReactNode, Ref } from 'react';
import type { StyleProp, TextInput, TextInputProps, ViewStyle } from 'react-native';

export interface Coordinate {
  lat: number;
  lng: number;
}

export interface MapMarker extends Coordinate {
  id: string;
  /** Accessible name. */
  title: string;
  /** `start` is a small dot. A `stop`, the default, shows `number`, or a house without one. */
  kind?: 'start' | 'stop';
  number?: number;
  tone?: 'brand' | 'error' | 'neutral';
  /** Enlarges the pin and puts it in front. */
  isSelected?: boolean;
}

export interface StreetMapProps {
  /** Accessible name. */
  label: string;
  /** The map fits itself to the markers and the route whenever they change. */
  markers: MapMarker[];
  route?: Coordinate[];
  /** Allows panning and zooming. Leave it off inside a scroll view. */
  isInteractive?: boolean;
  /** The height of a card over the map. The markers and the provider's logo stay above it. */
  bottomInset?: number;
  onMarkerPress?: (markerId: string) => void;
  style?: StyleProp<ViewStyle>;
}

export interface PagerProps {
  /** One keyed element per page. */
  children: ReactElement[];
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

/** Encrypted storage. A key contains only letters, digits, `.`, `-` and `_`. */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  title: string;
  body: string;
  /** The route that a tap opens. */
  href: string;
}

export interface LocalNotifications {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
  /** Opens the system settings in which a denied permission can be granted. */
  openSettings: () => Promise<void>;
  show: (notification: LocalNotification) => Promise<void>;
  /** Removes the app's notifications from the lock screen and the notification list. */
  dismissAll: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener: (listener: (href: string) => void) => () => void;
}

export type LocationResult =
  { status: 'granted'; coordinate: Coordinate } | { status: 'denied' | 'unavailable' };

/** Everything that depends on where the app runs. An entry point passes it to `App`. */
export interface Adapters {
  apiUrl: string;
  secureStore: SecureStore;
  notifications: LocalNotifications;
  /** Asks for permission first if it has not been decided. */
  getCurrentLocation: () => Promise<LocationResult>;
  StreetMap: ComponentType<StreetMapProps>;
  Pager: ComponentType<PagerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  StatusBar: ComponentType<{ style: 'light' | 'dark' }>;
  /** Wraps the app inside the safe-area provider. */
  DeviceFrame: ComponentType<{ children: ReactNode }>;
}

import { TextInput } from 'react-native';

import { registerApp } from '@/App';
import { getDevApiUrl } from '@/dev/apiUrl';
import { getCurrentLocation } from '@/lib/adapters/location';

import { browserNotifications } from './notifications';
import { ScrollPager } from './ScrollPager';
import { SimulatedDeviceFrame, SimulatedStatusBar } from './SimulatedDevice';
import { SvgStreetMap } from './SvgStreetMap';
import './preview.css';

const SECURE_KEY_PREFIX = 'secure:';

registerApp({
  // The end-to-end tests point one exported bundle at a different server for each test.
  apiUrl: localStorage.getItem('apiUrl') ?? getDevApiUrl(window.location.hostname),
  secureStore: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  notifications: browserNotifications,
  getCurrentLocation,
  StreetMap: SvgStreetMap,
  Pager: ScrollPager,
  SheetTextInput: TextInput,
  StatusBar: SimulatedStatusBar,
  DeviceFrame: SimulatedDeviceFrame,
});

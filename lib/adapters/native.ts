import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { Fragment } from 'react';

import { getCurrentLocation } from './location';
import { NativePager } from './NativePager';
import { NativeStreetMap } from './NativeStreetMap';
import { nativeNotifications } from './notifications';
import { nativeSecureStore } from './secureStore';
import type { Adapters } from './types';

export function createNativeAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    secureStore: nativeSecureStore,
    notifications: nativeNotifications,
    getCurrentLocation,
    StreetMap: NativeStreetMap,
    Pager: NativePager,
    // The library types its ref as gesture-handler's TextInput, which wraps React Native's.
    SheetTextInput: BottomSheetTextInput as Adapters['SheetTextInput'],
    StatusBar,
    DeviceFrame: Fragment,
  };
}

import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from './types';

// With the iOS default, a backup carries the session and access notes to another phone, and a write
// that finishes just after the screen locks fails.
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeSecureStore: SecureStore = {
  getItem: getItemAsync,
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: deleteItemAsync,
};

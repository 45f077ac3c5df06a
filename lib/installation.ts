import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'installationId';

/** Returns a random id that lasts until the app is uninstalled. It grants no access. */
export async function getInstallationId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId) return storedId;
  const installationId = randomUUID();
  await AsyncStorage.setItem(STORAGE_KEY, installationId);
  return installationId;
}

import * as Location from 'expo-location';

import type { LocationResult } from './types';

export async function getCurrentLocation(): Promise<LocationResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    const { coords } = await Location.getCurrentPositionAsync();
    return { status: 'granted', coordinate: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // Location services are turned off, or the phone has no fix.
    return { status: 'unavailable' };
  }
}

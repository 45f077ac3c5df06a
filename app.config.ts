import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

const BRAND_COLOR = '#5f09fe';
const APPLICATION_ID = 'com.keyhour.app';

const apiUrl = process.env.API_URL?.trim().replace(/\/+$/, '');
/** Each upload to a store needs a higher number than the last. */
const buildNumber = process.env.BUILD_NUMBER ?? '1';

const config: ExpoConfig = {
  name: 'Keyhour',
  slug: 'keyhour',
  scheme: 'keyhour',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: Number(buildNumber),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
    // The cache holds clients' names and schedules, which must not reach a cloud backup.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // Libraries declare these for biometric locks, scheduled notifications and remote push.
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Keyhour uses your location as the start point of a tour.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
  ],
  extra: {
    apiUrl,
    hasIosGoogleMapsKey: Boolean(process.env.GOOGLE_MAPS_IOS_API_KEY),
  },
};

function checkApiUrl(): void {
  // Release builds refuse cleartext traffic, and would show "You're offline" on every screen.
  if (!apiUrl?.startsWith('https://')) throw new Error(`API_URL must be an https URL: ${apiUrl}`);
}

/** Fails `expo prebuild` if a variable is missing without which the built app would crash. */
function withRequiredVariables(appConfig: ExpoConfig): ExpoConfig {
  const checkedConfig = withInfoPlist(appConfig, (iosConfig) => {
    checkApiUrl();
    return iosConfig;
  });
  return withAndroidManifest(checkedConfig, (androidConfig) => {
    checkApiUrl();
    if (!process.env.GOOGLE_MAPS_ANDROID_API_KEY) {
      throw new Error('GOOGLE_MAPS_ANDROID_API_KEY must be set');
    }
    return androidConfig;
  });
}

export default withRequiredVariables(config);

import Constants from 'expo-constants';

import { registerApp } from '@/App';
import { getDevApiUrl } from '@/dev/apiUrl';
import { createNativeAdapters } from '@/lib/adapters/native';

const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);

registerApp(createNativeAdapters(getDevApiUrl(metroUrl.hostname)));

import Constants from 'expo-constants';

import { registerApp } from '@/App';
import { createNativeAdapters } from '@/lib/adapters/native';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built');

registerApp(createNativeAdapters(apiUrl));

/// <reference types="expo/types" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AdaptersContext } from '@/lib/adapters/context';
import type { Adapters } from '@/lib/adapters/types';

const routeContext = require.context('./app');

interface AppProps {
  adapters: Adapters;
}

export function App({ adapters }: AppProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}

/** Starts the app. The root layout hides the splash screen once fonts and stored data load. */
export function registerApp(adapters: Adapters): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <App adapters={adapters} />);
}

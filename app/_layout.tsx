import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { SessionServices } from '@/components/shell/SessionServices';
import { useStartup } from '@/hooks/useStartup';
import { getAccountScope, useSessionStore } from '@/lib/stores/session';

export { CrashFallback as ErrorBoundary } from '@/components/ui/CrashFallback';

export default function AppShell(): ReactElement | null {
  const isReady = useStartup();
  const scope = useSessionStore(getAccountScope);
  if (!isReady) return null;
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
      {scope !== null && <SessionServices key={scope} />}
    </AppProviders>
  );
}

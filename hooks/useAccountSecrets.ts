import { useMemo } from 'react';

import { type AccountSecrets, getAccountSecrets } from '@/lib/account/secrets';
import { useAdapters } from '@/lib/adapters/context';
import { getAccountScope, useSessionStore } from '@/lib/stores/session';

/** Returns secure storage that is erased when the session ends. */
export function useAccountSecrets(): AccountSecrets {
  const { secureStore } = useAdapters();
  const scope = useSessionStore(getAccountScope);
  return useMemo(() => getAccountSecrets(secureStore, scope), [secureStore, scope]);
}

import type { SecureStore } from '@/lib/adapters/types';
import { apiClient } from '@/lib/api/client';
import { hasErrorCode } from '@/lib/api/errors';
import { parseJson } from '@/lib/json';
import { useConnectivityStore } from '@/lib/stores/connectivity';

import { enqueueStorageOperation } from './storage';

/** The tokens of ended sessions that the server has not revoked yet. They are never restored. */
const PENDING_TOKENS_KEY = 'pendingRevocations';

/** Revokes `token` on the server: now if it is reachable, and otherwise once it is. */
export async function revokeSession(secureStore: SecureStore, token: string): Promise<void> {
  await updatePendingTokens(secureStore, (tokens) => [...tokens, token]);
  await sendRevocations(secureStore);
}

/** Sends pending revocations now and after each outage. Returns a function that stops. */
export function watchRevocations(secureStore: SecureStore): () => void {
  void sendRevocations(secureStore);
  return useConnectivityStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) void sendRevocations(secureStore);
  });
}

async function sendRevocations(secureStore: SecureStore): Promise<void> {
  for (const sessionToken of await enqueueStorageOperation(() => readPendingTokens(secureStore))) {
    try {
      await apiClient.post('/auth/logout', { sessionToken });
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) return;
    }
    await updatePendingTokens(secureStore, (tokens) =>
      tokens.filter((token) => token !== sessionToken),
    );
  }
}

async function readPendingTokens(secureStore: SecureStore): Promise<string[]> {
  return parseJson<string[]>(await secureStore.getItem(PENDING_TOKENS_KEY)) ?? [];
}

function updatePendingTokens(
  secureStore: SecureStore,
  getNextTokens: (tokens: string[]) => string[],
): Promise<void> {
  return enqueueStorageOperation(async () => {
    const tokens = getNextTokens(await readPendingTokens(secureStore));
    if (tokens.length > 0) await secureStore.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens));
    else await secureStore.removeItem(PENDING_TOKENS_KEY);
  });
}

import type { SecureStore } from '@/lib/adapters/types';
import type { Session } from '@/lib/api/schema';
import { parseJson } from '@/lib/json';
import { openQueryCache } from '@/lib/query/cache';
import { eraseSavedQueries, restoreQueries } from '@/lib/query/persistence';
import {
  getAccountScope,
  type SessionState,
  startSession,
  useSessionStore,
} from '@/lib/stores/session';

import { revokeSession } from './revocation';
import { eraseAccountSecrets } from './secrets';
import { enqueueStorageOperation, eraseAccountStorage, getCurrentScope } from './storage';

export const SESSION_KEY = 'session';

/** Loads the stored session and its cached queries. It makes no request, so it works offline. */
export async function restoreAccount(secureStore: SecureStore): Promise<void> {
  const session = parseJson<Session>(
    await enqueueStorageOperation(() => secureStore.getItem(SESSION_KEY)),
  );
  if (session?.token && session.user) startSession(session);
  const scope = getCurrentScope();
  // An operator can have closed the app while acting for an agent, whose data is still stored.
  if (session?.user?.role === 'operator') void eraseAccountStorage(scope);
  await restoreQueries(openQueryCache(scope), scope);
}

/**
 * Keeps storage and the query cache in step with the session, and revokes a session that is signed
 * out or replaced. Returns a function that stops.
 */
export function watchAccount(secureStore: SecureStore): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    const previousScope = getAccountScope(previousState);
    if (getAccountScope(state) !== previousScope) switchScope(secureStore, state, previousScope);
    if (state.session !== previousState.session) saveSession(secureStore, state.session);

    const previousToken = previousState.session?.token;
    if (previousToken && previousToken !== state.session?.token && !state.isExpired) {
      void revokeSession(secureStore, previousToken);
    }
  });
}

function switchScope(
  secureStore: SecureStore,
  state: SessionState,
  previousScope: string | null,
): void {
  const scope = getAccountScope(state);
  openQueryCache(scope);
  void eraseAccountSecrets(secureStore);
  // Drafts outlive an expired session, because the same user is about to sign in again.
  void (state.isExpired ? eraseSavedQueries(previousScope) : eraseAccountStorage(scope));
}

function saveSession(secureStore: SecureStore, session: Session | null): void {
  void enqueueStorageOperation(() =>
    session
      ? secureStore.setItem(SESSION_KEY, JSON.stringify(session))
      : secureStore.removeItem(SESSION_KEY),
  );
}

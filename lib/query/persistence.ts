import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { type AccountStorage, getAccountStorage } from '@/lib/account/storage';
import { isNotFound } from '@/lib/api/errors';
import { DAY_MS } from '@/lib/format/zone';

import { fitQueries, type SavedQuery } from './eviction';

/** Spread into the options of a query whose data is readable offline. Never use it for secrets. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity } as const;

/** Increment when the shape of a persisted response changes: other versions are discarded. */
const CACHE_VERSION = '1';
const STORAGE_KEY = 'queries';
const MAX_AGE_MS = 14 * DAY_MS;
/** Android cannot read an entry over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
export const MAX_CACHE_LENGTH = 650_000;

/** A query whose refetch failed still has its last data, which is what offline use needs. */
function clearFailure(query: SavedQuery): SavedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

export function serializeCache(client: PersistedClient): string {
  const emptyClient = { ...client, clientState: { mutations: [], queries: [] } };
  const recentQueries = client.clientState.queries
    .filter(({ state }) => client.timestamp - state.dataUpdatedAt <= MAX_AGE_MS)
    .map(clearFailure);
  const queries = fitQueries(recentQueries, MAX_CACHE_LENGTH - JSON.stringify(emptyClient).length);
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

function createPersister(storage: AccountStorage): Persister {
  return createAsyncStoragePersister({ storage, key: STORAGE_KEY, serialize: serializeCache });
}

/** Saves the `PERSISTED` queries after each change. Returns a function that stops saving. */
export function persistQueries(queryClient: QueryClient, scope: string | null): () => void {
  const storage = getAccountStorage(scope);
  let isStopped = false;

  // The persister throttles, and cannot cancel a scheduled write. If the same scope opened again
  // first, that write would restore erased data or overwrite the newer cache.
  async function setItemUnlessStopped(key: string, value: string): Promise<void> {
    if (!isStopped) await storage.setItem(key, value);
  }

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister: createPersister({ ...storage, setItem: setItemUnlessStopped }),
    buster: CACHE_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.data !== undefined && !isNotFound(state.error),
    },
  });

  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export async function restoreQueries(
  queryClient: QueryClient,
  scope: string | null,
): Promise<void> {
  try {
    await persistQueryClientRestore({
      queryClient,
      persister: createPersister(getAccountStorage(scope)),
      buster: CACHE_VERSION,
      maxAge: MAX_AGE_MS,
      hydrateOptions: { defaultOptions: { queries: PERSISTED } },
    });
  } catch {
    // The entry was corrupt and the library has removed it. The server has the same data.
    queryClient.clear();
  }
  // Live events were missed while the app was closed, however recent the data is.
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export function eraseSavedQueries(scope: string | null): Promise<void> {
  return getAccountStorage(scope).removeItem(STORAGE_KEY);
}

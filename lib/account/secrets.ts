import type { SecureStore } from '@/lib/adapters/types';
import { parseJson } from '@/lib/json';

import { enqueueStorageOperation, isScopeActive } from './storage';

// Secure storage cannot list its keys, so an index records what sign-out has to erase.
const INDEX_KEY = 'secretKeys';

export interface AccountSecrets extends SecureStore {
  listKeys: () => Promise<string[]>;
}

async function readIndex(secureStore: SecureStore): Promise<string[]> {
  return parseJson<string[]>(await secureStore.getItem(INDEX_KEY)) ?? [];
}

/** Secure storage that is erased when `scope` ends. A write after that is dropped. */
export function getAccountSecrets(secureStore: SecureStore, scope: string | null): AccountSecrets {
  return {
    listKeys: () => enqueueStorageOperation(() => readIndex(secureStore)),
    getItem: (key) => enqueueStorageOperation(() => secureStore.getItem(key)),
    setItem: (key, value) =>
      enqueueStorageOperation(async () => {
        if (!isScopeActive(scope)) return;
        const keys = new Set(await readIndex(secureStore)).add(key);
        await secureStore.setItem(INDEX_KEY, JSON.stringify([...keys]));
        await secureStore.setItem(key, value);
      }),
    removeItem: (key) =>
      enqueueStorageOperation(async () => {
        await secureStore.removeItem(key);
        const keys = (await readIndex(secureStore)).filter((indexedKey) => indexedKey !== key);
        await secureStore.setItem(INDEX_KEY, JSON.stringify(keys));
      }),
  };
}

export function eraseAccountSecrets(secureStore: SecureStore): Promise<void> {
  return enqueueStorageOperation(async () => {
    const keys = await readIndex(secureStore);
    await Promise.all(keys.map((key) => secureStore.removeItem(key)));
    await secureStore.removeItem(INDEX_KEY);
  });
}

import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountScope, useSessionStore } from '@/lib/stores/session';

const KEY_PREFIX = 'account:';

export interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time, so that a write cannot finish after a later erase. */
export function enqueueStorageOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation, operation);
  lastOperation = result;
  return result;
}

export function getCurrentScope(): string | null {
  return getAccountScope(useSessionStore.getState());
}

export function isScopeActive(scope: string | null): boolean {
  return scope !== null && scope === getCurrentScope();
}

/** AsyncStorage for one account scope. A write after the scope has ended is dropped. */
export function getAccountStorage(scope: string | null): AccountStorage {
  const prefix = `${KEY_PREFIX}${scope}:`;
  return {
    getItem: (key) => enqueueStorageOperation(() => AsyncStorage.getItem(prefix + key)),
    setItem: (key, value) =>
      enqueueStorageOperation(async () => {
        if (isScopeActive(scope)) await AsyncStorage.setItem(prefix + key, value);
      }),
    removeItem: (key) => enqueueStorageOperation(() => AsyncStorage.removeItem(prefix + key)),
  };
}

/** Erases the stored data of every scope except `retainedScope`. */
export function eraseAccountStorage(retainedScope: string | null): Promise<void> {
  return enqueueStorageOperation(async () => {
    const keys = await AsyncStorage.getAllKeys();
    const erasedKeys = keys.filter(
      (key) => key.startsWith(KEY_PREFIX) && !key.startsWith(`${KEY_PREFIX}${retainedScope}:`),
    );
    if (erasedKeys.length > 0) await AsyncStorage.multiRemove(erasedKeys);
  });
}

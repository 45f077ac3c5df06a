import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { parseJson } from '@/lib/json';
import { getAccountScope, useSessionStore } from '@/lib/stores/session';

import { type AccountStorage, getAccountStorage, getCurrentScope } from './storage';

const currentAccountStorage: AccountStorage = {
  getItem: async (key) => {
    const text = await getAccountStorage(getCurrentScope()).getItem(key);
    return parseJson(text) ? text : null;
  },
  setItem: (key, value) => getAccountStorage(getCurrentScope()).setItem(key, value),
  removeItem: (key) => getAccountStorage(getCurrentScope()).removeItem(key),
};

/**
 * Creates a zustand store that is saved in AsyncStorage for the current account. It survives a
 * restart and an expired session, and is erased on sign-out or when another account signs in.
 */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => currentAccountStorage),
      // The default merges into the current state, which can be the previous account's.
      merge: (savedState) => ({ ...initialState, ...(savedState as Partial<State>) }),
    }),
  );
  useSessionStore.subscribe((state, previousState) => {
    if (getAccountScope(state) !== getAccountScope(previousState)) void store.persist.rehydrate();
  });
  return store;
}

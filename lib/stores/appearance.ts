import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type AppearancePreference = 'system' | 'light' | 'dark';

interface AppearanceState {
  preference: AppearancePreference;
}

/** A setting of the phone, so it outlives sign-out. It is hydrated behind the splash screen. */
export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ preference: 'system' }), {
    name: 'appearance',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setAppearance(preference: AppearancePreference): void {
  useAppearanceStore.setState({ preference });
}

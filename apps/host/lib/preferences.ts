import type { Language } from '@porchlight/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** The interface language. `null` follows the phone. */
  language: Language | null;
  /** The address of the last sign-in, which pre-fills the next one. */
  email: string;
}

/** Settings of this phone. The root component loads them with `persist.rehydrate()`. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, email: '' }), {
    name: 'porchlight:preferences',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function storeEmail(email: string): void {
  usePreferences.setState({ email: email.trim() });
}

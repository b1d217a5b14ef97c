import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createJSONStorage, type PersistOptions, type StateStorage } from 'zustand/middleware';

import { logFailure } from '../shared/utils/logFailure';

const STORAGE_VERSION = 1;

const stateStorage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  // No caller awaits setState, so a failed write would be an unhandled rejection.
  setItem: (key, value) => logFailure(`setItem(${key})`, AsyncStorage.setItem(key, value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/**
 * Persists the fields that `schema` names. A stored value that fails `schema` is ignored.
 * Nothing is read until `restoreStores` runs.
 */
export function getPersistOptions<Persisted extends object, State extends Persisted>(
  name: string,
  schema: z.ZodType<Persisted>,
): PersistOptions<State, Persisted> {
  return {
    name: `beckon.${name}`,
    version: STORAGE_VERSION,
    storage: createJSONStorage(() => stateStorage),
    skipHydration: true,
    partialize: (state) => schema.parse(state),
    merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
  };
}

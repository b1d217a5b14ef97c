import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

const STORAGE_VERSION = 1;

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
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    partialize: (state) => schema.parse(state),
    merge: (storedState, state) => ({ ...state, ...schema.safeParse(storedState).data }),
  };
}

import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/core/device';

/** Stored with every value. Raise it, and add a `migrate` step, when a stored shape changes. */
const DEVICE_FORMAT_VERSION = 1;

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

/** A store that writes every change to `storage`. It is empty until `persist.rehydrate` runs. */
export function createPersistedStore<State extends object>(
  name: string,
  storage: KeyValueStorage,
  initialState: State,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: `arba.${name}`,
      version: DEVICE_FORMAT_VERSION,
      storage: createJSONStorage<State>(() => storage),
      skipHydration: true,
    }),
  );
}

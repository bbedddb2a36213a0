import type { z } from 'zod';
import { persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/core/device';
import { STORAGE_KEYS } from './storageKeys';
import { DEVICE_FORMAT_VERSION, createVersionedStorage } from './versionedStorage';

export type PersistedStore<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

/** A store that writes every change to `storage`. It holds `initialState` until `persist.rehydrate` runs. */
export function createPersistedStore<State extends object>(
  name: keyof typeof STORAGE_KEYS,
  storage: KeyValueStorage,
  stateSchema: z.ZodType<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  return createStore<State>()(
    persist(() => initialState, {
      name: STORAGE_KEYS[name],
      version: DEVICE_FORMAT_VERSION,
      storage: createVersionedStorage(storage, stateSchema),
      skipHydration: true,
    }),
  );
}

import { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiFailure } from '@/core/api';
import type { Services } from '@/core/services';
import { DEFAULT_LOOK } from '@/theme';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import type {
  AuthState,
  ConnectionState,
  OutboxState,
  OverlaysState,
  PreferencesState,
  SnapshotsState,
} from './state';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiFailure;
  }
}

export interface Stores {
  services: Services;
  auth: PersistedStore<AuthState>;
  preferences: PersistedStore<PreferencesState>;
  /** The server data that is kept on the device. */
  snapshots: PersistedStore<SnapshotsState>;
  outbox: PersistedStore<OutboxState>;
  overlays: StoreApi<OverlaysState>;
  connection: StoreApi<ConnectionState>;
  /** Fetches, pages and shares the server data that is on screen. */
  queryClient: QueryClient;
}

export function createStores(services: Services): Stores {
  const { storage, secureStorage } = services;
  return {
    services,
    auth: createPersistedStore<AuthState>('auth', secureStorage, { token: null, user: null }),
    preferences: createPersistedStore<PreferencesState>('preferences', storage, {
      look: DEFAULT_LOOK,
      locale: null,
      clockOffsetMs: 0,
    }),
    snapshots: createPersistedStore<SnapshotsState>('snapshots', storage, {
      userId: null,
      snapshots: [],
    }),
    outbox: createPersistedStore<OutboxState>('outbox', storage, { entries: [] }),
    overlays: createStore<OverlaysState>(() => ({ toast: null, confirmation: null, hostIds: [] })),
    connection: createStore<ConnectionState>(() => ({ isOnline: true })),
    queryClient: new QueryClient({
      defaultOptions: {
        // Live updates and reconnection invalidate queries, so nothing refetches on a guess.
        queries: {
          networkMode: 'always',
          retry: false,
          staleTime: 10_000,
          gcTime: 60 * 60_000,
          refetchOnWindowFocus: false,
        },
      },
    }),
  };
}

export async function hydrateStores({
  auth,
  preferences,
  snapshots,
  outbox,
}: Stores): Promise<void> {
  await Promise.all(
    [auth, preferences, snapshots, outbox].map((store) => store.persist.rehydrate()),
  );
}

import type { QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '@/core/services';
import { DEFAULT_LOOK } from '@/theme';
import { createOutboxStore, type OutboxStore } from './outboxStore';
import { createPersistedStore, type PersistedStore } from './persistedStore';
import { createQueryClient } from './queryClient';
import {
  authStateSchema,
  chatsStateSchema,
  preferencesStateSchema,
  revocationsStateSchema,
  snapshotsStateSchema,
  type AuthState,
  type ChatsState,
  type ConnectionState,
  type OverlaysState,
  type PermissionsState,
  type PreferencesState,
  type RevocationsState,
  type SnapshotsState,
} from './state';

export interface Stores {
  services: Services;
  auth: PersistedStore<AuthState>;
  revocations: PersistedStore<RevocationsState>;
  preferences: PersistedStore<PreferencesState>;
  /** The server data that is kept on the device. */
  snapshots: PersistedStore<SnapshotsState>;
  outbox: OutboxStore;
  chats: PersistedStore<ChatsState>;
  overlays: StoreApi<OverlaysState>;
  connection: StoreApi<ConnectionState>;
  permissions: StoreApi<PermissionsState>;
  /** Fetches, pages and shares the server data that is on screen. */
  queryClient: QueryClient;
}

export function createStores(services: Services): Stores {
  const { storage, secureStorage } = services;
  const queryClient = createQueryClient();
  const auth = createPersistedStore('auth', secureStorage, authStateSchema, {
    token: null,
    user: null,
  });
  // No query outlives its account, however the account changes.
  auth.subscribe((current, previous) => {
    if (current.user?.id !== previous.user?.id) queryClient.clear();
  });

  return {
    services,
    auth,
    revocations: createPersistedStore('revocations', secureStorage, revocationsStateSchema, {
      tokens: [],
    }),
    preferences: createPersistedStore('preferences', storage, preferencesStateSchema, {
      look: DEFAULT_LOOK,
      locale: null,
      clockOffsetMs: 0,
      travelMinByClubId: {},
      hasRequestedNotifications: false,
    }),
    snapshots: createPersistedStore('snapshots', storage, snapshotsStateSchema, {
      userId: null,
      snapshots: [],
    }),
    outbox: createOutboxStore(storage),
    chats: createPersistedStore('chats', storage, chatsStateSchema, { chats: [] }),
    overlays: createStore<OverlaysState>(() => ({ toast: null, confirmation: null, hostIds: [] })),
    connection: createStore<ConnectionState>(() => ({ isOnline: true, isDelayed: false })),
    permissions: createStore<PermissionsState>(() => ({})),
    queryClient,
  };
}

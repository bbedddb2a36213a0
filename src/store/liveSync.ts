import { endpoints, type Endpoint, type LiveChange } from '@arba/domain';
import { AppState } from 'react-native';
import type { Unsubscribe } from '@/core/connection';
import { expireToken } from './account';
import { subscribeToReconnection } from './connectionStatus';
import type { Stores } from './createStores';
import { refreshQueries } from './refreshQueries';
import type { ApiQueryKey } from './state';

/** Changes are collected for a random part of this time, so that clients do not all read at once. */
const MAX_REFETCH_DELAY_MS = 500;

function isAffected([name, input]: ApiQueryKey, { topic, ids }: LiveChange): boolean {
  const endpoint: Endpoint | undefined = endpoints[name];
  if (!endpoint?.topics?.includes(topic)) return false;
  const resourceId = input.params?.id;
  return resourceId === undefined || ids.includes(String(resourceId));
}

/** Keeps queries fresh: on a live change, after a reconnection and on returning to the foreground. */
export function startLiveSync(stores: Stores, token: string): Unsubscribe {
  const refetchAll = (): void => refreshQueries(stores);
  let changes: LiveChange[] = [];
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchChanged(): void {
    const batch = changes;
    changes = [];
    refreshQueries(stores, (key) => batch.some((change) => isAffected(key, change)));
  }

  const disconnect = stores.services.live.connect(token, {
    onReady: refetchAll,
    onUnauthenticated: () => expireToken(stores, token),
    onChange(change) {
      if (changes.length === 0)
        refetchTimer = setTimeout(refetchChanged, Math.random() * MAX_REFETCH_DELAY_MS);
      changes.push(change);
    },
  });
  const unsubscribeFromReconnection = subscribeToReconnection(stores, refetchAll);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refetchAll();
  });

  return () => {
    clearTimeout(refetchTimer);
    disconnect();
    unsubscribeFromReconnection();
    appStateSubscription.remove();
  };
}

import throttle from 'lodash/throttle';
import { AppState } from 'react-native';
import type { Unsubscribe } from '@/core/connection';
import { expireToken } from './account';
import { subscribeToReconnection } from './connectionStatus';
import type { Stores } from './createStores';
import { createRefetchScheduler } from './refetchScheduler';
import { refreshQueries } from './refreshQueries';

/** While one endpoint is unreachable and another answers, every refetch ends in a reconnection. */
const MIN_RECONNECTION_REFETCH_INTERVAL_MS = 5_000;

/** Keeps queries fresh: on a live change, after a reconnection and on returning to the foreground. */
export function startLiveSync(stores: Stores, token: string): Unsubscribe {
  const refetchAll = (): void => refreshQueries(stores);
  const scheduler = createRefetchScheduler((isStale) =>
    refreshQueries(stores, ([name, input]) => isStale(name, input)),
  );

  const disconnect = stores.services.live.connect(token, {
    onReady: refetchAll,
    onUnauthenticated: () => expireToken(stores, token),
    onChange: scheduler.addChange,
  });
  const refetchAllThrottled = throttle(refetchAll, MIN_RECONNECTION_REFETCH_INTERVAL_MS);
  const unsubscribeFromReconnection = subscribeToReconnection(stores, refetchAllThrottled);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refetchAll();
  });

  return () => {
    scheduler.cancel();
    refetchAllThrottled.cancel();
    disconnect();
    unsubscribeFromReconnection();
    appStateSubscription.remove();
  };
}

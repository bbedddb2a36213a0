import { notifyManager, type Query } from '@tanstack/react-query';
import { isTransientFailure } from '@/core/api';
import type { Unsubscribe } from '@/core/connection';
import type { Stores } from './createStores';

/** How long the server may take before the data on screen is tagged as saved data. */
const SLOW_READ_THRESHOLD_MS = 3_000;

export function subscribeToReconnection({ connection }: Stores, listener: () => void): Unsubscribe {
  return connection.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) listener();
  });
}

function findShownQueries({ queryClient }: Stores): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: (query) => query.state.data !== undefined });
}

function isAwaitingServer({ state: { fetchStatus, error } }: Query): boolean {
  return fetchStatus === 'fetching' || (error !== null && isTransientFailure(error));
}

/** When the oldest data that may be out of date was read, by the device's clock; null without any. */
export function getOldestReadTimeMs(stores: Stores): number | null {
  const { isOnline } = stores.connection.getState();
  const readTimesMs = findShownQueries(stores)
    .filter((query) => !isOnline || isAwaitingServer(query))
    .map((query) => query.state.dataUpdatedAt);
  return readTimesMs.length > 0 ? Math.min(...readTimesMs) : null;
}

/** Keeps the `connection` store current, from the device's network state and from slow reads. */
export function trackConnectionStatus(stores: Stores): Unsubscribe {
  const { connection, queryClient, services } = stores;
  let delayTimer: ReturnType<typeof setTimeout> | undefined;

  function updateDelay(): void {
    if (findShownQueries(stores).some(isAwaitingServer)) {
      delayTimer ??= setTimeout(
        () => connection.setState({ isDelayed: true }),
        SLOW_READ_THRESHOLD_MS,
      );
    } else if (delayTimer !== undefined) {
      clearTimeout(delayTimer);
      delayTimer = undefined;
      connection.setState({ isDelayed: false });
    }
  }

  const unsubscribeFromQueries = queryClient
    .getQueryCache()
    .subscribe(notifyManager.batchCalls(updateDelay));
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) =>
    connection.setState({ isOnline }),
  );
  return () => {
    clearTimeout(delayTimer);
    unsubscribeFromQueries();
    unsubscribeFromNetwork();
  };
}

import { endpoints, type Endpoint, type LiveChange } from '@arba/domain';
import { AppState } from 'react-native';
import type { Unsubscribe } from '@/core/connection';
import { expireToken } from './account';
import type { Stores } from './createStores';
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
  const { queryClient, services, connection } = stores;
  const refetchAll = (): void => void queryClient.invalidateQueries();
  let changes: LiveChange[] = [];
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;

  function refetchChanged(): void {
    const batch = changes;
    changes = [];
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) =>
        batch.some((change) => isAffected(queryKey as ApiQueryKey, change)),
    });
  }

  const disconnect = services.live.connect(token, {
    onReady: refetchAll,
    onUnauthenticated: () => expireToken(stores, token),
    onChange(change) {
      if (changes.length === 0)
        refetchTimer = setTimeout(refetchChanged, Math.random() * MAX_REFETCH_DELAY_MS);
      changes.push(change);
    },
  });
  const unsubscribeFromConnection = connection.subscribe((current, previous) => {
    if (current.isOnline && !previous.isOnline) refetchAll();
  });
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refetchAll();
  });

  return () => {
    clearTimeout(refetchTimer);
    disconnect();
    unsubscribeFromConnection();
    appStateSubscription.remove();
  };
}

import { endpoints, type Endpoint } from '@arba/domain';
import { hashKey } from '@tanstack/react-query';
import type { Unsubscribe } from '@/core/connection';
import type { Stores } from './createStores';
import type { ApiQueryKey, SnapshotsState } from './state';

type Snapshot = SnapshotsState['snapshots'][number];

/** Android's AsyncStorage cannot read back a value of 2 MB or more. */
const MAX_TOTAL_JSON_LENGTH = 900_000;

export function findSnapshot({ snapshots }: Stores, key: ApiQueryKey): Snapshot | undefined {
  const keyHash = hashKey(key);
  return snapshots.getState().snapshots.find((snapshot) => hashKey(snapshot.key) === keyHash);
}

/** Keeps snapshots from the front of the list while they fit in the storage limit. */
function limitSize(snapshots: Snapshot[]): Snapshot[] {
  let remainingLength = MAX_TOTAL_JSON_LENGTH;
  return snapshots.filter((snapshot) => {
    const { length } = JSON.stringify(snapshot);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
}

/** Stores each response of an `isCachedOffline` endpoint, and drops it once access is lost. */
export function recordSnapshots(stores: Stores): Unsubscribe {
  return stores.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    const key: ApiQueryKey = query.queryKey;
    const endpoint: Endpoint | undefined = endpoints[key[0]];
    const hasLostAccess = action.type === 'error' && action.error.status === 404;
    if (!endpoint?.isCachedOffline || (action.type !== 'success' && !hasLostAccess)) return;

    const previous = findSnapshot(stores, key);
    const others = stores.snapshots
      .getState()
      .snapshots.filter((snapshot) => snapshot !== previous);
    const latest = { key, data: query.state.data, updatedAtMs: query.state.dataUpdatedAt };
    stores.snapshots.setState({
      snapshots: hasLostAccess ? others : limitSize([latest, ...others]),
    });
  });
}

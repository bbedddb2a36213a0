import { endpoints, type Endpoint } from '@arba/domain';
import { hashKey, type InfiniteData, type Query } from '@tanstack/react-query';
import type { Unsubscribe } from '@/core/connection';
import type { Stores } from './createStores';
import type { ApiQueryKey, Snapshot } from './state';

/** Android's AsyncStorage cannot read back a value of 2 MB or more. */
const MAX_TOTAL_JSON_LENGTH = 900_000;
/** Bounds the time that a start of the app spends parsing and validating snapshots. */
const MAX_SNAPSHOT_COUNT = 60;
const NO_ACCESS_STATUSES = [403, 404];

const jsonLengths = new WeakMap<Snapshot, number>();

export function findSnapshot({ snapshots }: Stores, key: ApiQueryKey): Snapshot | undefined {
  const keyHash = hashKey(key);
  return snapshots.getState().snapshots.find((snapshot) => hashKey(snapshot.key) === keyHash);
}

/** Measured once for each snapshot, because every response checks the size of all of them. */
function getJsonLength(snapshot: Snapshot): number {
  const length = jsonLengths.get(snapshot) ?? JSON.stringify(snapshot).length;
  jsonLengths.set(snapshot, length);
  return length;
}

/** Keeps snapshots from the front of the list while they fit in the storage limits. */
function limitSize(snapshots: Snapshot[]): Snapshot[] {
  let remainingLength = MAX_TOTAL_JSON_LENGTH;
  return snapshots.slice(0, MAX_SNAPSHOT_COUNT).filter((snapshot) => {
    const length = getJsonLength(snapshot);
    if (length > remainingLength) return false;
    remainingLength -= length;
    return true;
  });
}

function toSnapshot(key: ApiQueryKey, { data, dataUpdatedAt }: Query['state']): Snapshot {
  const response = key[2] === 'paged' ? (data as InfiniteData<unknown>).pages[0] : data;
  return { key, response, updatedAtMs: dataUpdatedAt };
}

/** Stores each response of an `isCachedOffline` endpoint, and drops it once access is lost. */
export function recordSnapshots(stores: Stores): Unsubscribe {
  return stores.queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated') return;
    const { action, query } = event;
    const key: ApiQueryKey = query.queryKey;
    const endpoint: Endpoint | undefined = endpoints[key[0]];
    const hasLostAccess =
      action.type === 'error' && NO_ACCESS_STATUSES.includes(action.error.status);
    if (!endpoint?.isCachedOffline || (action.type !== 'success' && !hasLostAccess)) return;

    const previous = findSnapshot(stores, key);
    const others = stores.snapshots
      .getState()
      .snapshots.filter((snapshot) => snapshot !== previous);
    stores.snapshots.setState({
      snapshots: hasLostAccess ? others : limitSize([toSnapshot(key, query.state), ...others]),
    });
  });
}

import type { Credentials } from '@arba/domain';
import type { Stores } from './createStores';

function resetServerData({ snapshots, queryClient }: Stores, userId: string | null): void {
  queryClient.clear();
  snapshots.setState({ userId, snapshots: [] });
}

export function storeCredentials(stores: Stores, { token, user }: Credentials): void {
  if (stores.snapshots.getState().userId !== user.id) resetServerData(stores, user.id);
  stores.auth.setState({ token, user });
}

/** Returns to sign-in after the server rejected `token`. The account's outbox and cache stay. */
export function expireToken({ auth }: Stores, token: string): void {
  if (auth.getState().token === token) auth.setState({ token: null, user: null });
}

/** Removes the signed-in account's token, cache and unsent actions from this device. */
export function clearAccount(stores: Stores): void {
  const userId = stores.auth.getState().user?.id;
  stores.auth.setState({ token: null, user: null });
  stores.outbox.setState(({ entries }) => ({
    entries: entries.filter((entry) => entry.userId !== userId),
  }));
  resetServerData(stores, null);
}

import type { Credentials } from '@arba/domain';
import { Image } from 'expo-image';
import { removeChats } from './chats';
import type { Stores } from './createStores';
import { getUnsentEntries } from './outbox';

export function storeCredentials({ auth, snapshots }: Stores, { token, user }: Credentials): void {
  if (snapshots.getState().userId !== user.id)
    snapshots.setState({ userId: user.id, snapshots: [] });
  auth.setState({ token, user });
}

/** Returns to sign-in after the server rejected `token`. The account's other data stays. */
export function expireToken({ auth }: Stores, token: string): void {
  if (auth.getState().token === token) auth.setState({ token: null, user: null });
}

/** Removes the token, the cache and everything unsent of the account `userId` from this device. */
export function clearAccount(stores: Stores, userId: string): void {
  stores.auth.setState({ token: null, user: null });
  stores.snapshots.setState({ userId: null, snapshots: [] });
  for (const entry of getUnsentEntries(stores, userId)) stores.outbox.removeEntry(entry.id);
  removeChats(stores, userId);
  void Image.clearDiskCache();
}

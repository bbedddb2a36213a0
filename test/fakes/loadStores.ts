import { storeCredentials } from '@/store/account';
import { createStores } from '@/store/createStores';
import { hydrateStores } from '@/store/hydration';
import type { FakeDevice } from './fakeDevice';
import type { FakeUser } from './fakeServer';

/** Loads the stores from `device`, as a start of the app does, and signs `user` in. */
export async function loadStores(device: FakeDevice, user?: FakeUser) {
  const stores = createStores(device.services);
  await hydrateStores(stores);
  if (user) storeCredentials(stores, { token: user.token, user: user.request('getMe').value });
  return stores;
}

import { createFakeScenario } from '@test/fakes/fakeScenario';
import { loadStores } from '@test/fakes/loadStores';
import { getPagedQueryOptions, getQueryOptions } from '../apiQueries';
import { enqueueAction } from '../outbox';
import { recordSnapshots } from '../snapshots';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

/** A device that has stored the schedule, one session, and a join followed by a drop. */
async function createUsedDevice() {
  const scenario = createFakeScenario();
  const { device, player, params } = scenario;
  const stores = await loadStores(device, player);
  recordSnapshots(stores);
  await stores.queryClient.prefetchInfiniteQuery(getPagedQueryOptions(stores, 'listSessions', {}));
  await stores.queryClient.prefetchQuery(getQueryOptions(stores, 'getSession', { params }));
  enqueueAction(stores, player.id, params.id, { type: 'join' }, '2027-03-01T09:00:00.000Z');
  enqueueAction(stores, player.id, params.id, { type: 'drop' }, '2027-03-01T08:00:00.000Z');
  return { ...scenario, stores, values: device.services.storage.values };
}

function listActionTypes({ outbox }) {
  return outbox.getState().entries.map((entry) => entry.action.type);
}

function listSnapshotNames({ snapshots }) {
  return snapshots.getState().snapshots.map((snapshot) => snapshot.key[0]);
}

it('stores every value with the format version', async () => {
  const { values } = await createUsedDevice();

  expect(new Set([...values.values()].map((json) => JSON.parse(json).version))).toEqual(
    new Set([1]),
  );
});

it('restores the outbox in tap order although the clock went back between taps', async () => {
  const { device } = await createUsedDevice();

  expect(listActionTypes(await loadStores(device))).toEqual(['join', 'drop']);
});

it.each([
  ['invalid JSON', '{"state":'],
  ['another shape', '{"version":1,"state":{"look":9}}'],
  ['another format version', '{"version":99,"state":{"look":2,"locale":null,"clockOffsetMs":0}}'],
])('uses the default preferences when the stored value has %s', async (_, json) => {
  const { device, values } = await createUsedDevice();
  values.set('arba.preferences', json);

  const { preferences } = await loadStores(device);

  expect(preferences.getState()).toEqual(preferences.getInitialState());
});

it('keeps the other outbox entries when one is damaged', async () => {
  const { device, stores, values } = await createUsedDevice();
  values.set(`arba.outbox.${stores.outbox.getState().entries[0].id}`, 'null');

  expect(listActionTypes(await loadStores(device))).toEqual(['drop']);
});

it("keeps the other snapshots when one does not fit its endpoint's schema", async () => {
  const { device, values } = await createUsedDevice();
  const stored = JSON.parse(values.get('arba.snapshots'));
  delete stored.state.snapshots[0].response.signups;
  values.set('arba.snapshots', JSON.stringify(stored));

  expect(listSnapshotNames(await loadStores(device))).toEqual(['listSessions']);
});

it('removes the snapshot of a session that the account can no longer see', async () => {
  const { server, stores } = await createUsedDevice();
  server.state.sessions.clear();

  await stores.queryClient.refetchQueries();

  expect(listSnapshotNames(stores)).toEqual(['listSessions']);
});

it("removes the first account's snapshots when another signs in", async () => {
  const { device, admin } = await createUsedDevice();

  expect(listSnapshotNames(await loadStores(device, admin))).toEqual([]);
});

it('starts signed out when the keychain is unreadable', async () => {
  const { device } = await createUsedDevice();
  jest
    .spyOn(device.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('Decryption failed.'));

  expect((await loadStores(device)).auth.getState()).toEqual({ token: null, user: null });
});

it('keeps an action in memory when storage is full', async () => {
  const { device, stores, player, params } = await createUsedDevice();
  jest.spyOn(device.services.storage, 'setItem').mockRejectedValue(new Error('Quota exceeded.'));
  jest.spyOn(console, 'warn').mockImplementation();

  enqueueAction(stores, player.id, params.id, { type: 'join' });
  await jest.advanceTimersByTimeAsync(0);

  expect(listActionTypes(stores)).toEqual(['join', 'drop', 'join']);
});

import { toFailure } from '@arba/domain';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { loadStores } from '@test/fakes/loadStores';
import { clearAccount, storeCredentials } from '../account';
import { trackConnectionStatus } from '../connectionStatus';
import { enqueueAction } from '../outbox';
import { startOutboxSender } from '../outboxSender';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startSender() {
  const scenario = createFakeScenario();
  const { device, player, params } = scenario;
  const stores = await loadStores(device, player);
  trackConnectionStatus(stores);
  const { call } = device.services.api;
  return {
    ...scenario,
    stores,
    call,
    stopSender: startOutboxSender(stores, player.id),
    enqueueActions: (...types) =>
      types.forEach((type) =>
        enqueueAction(stores, player.id, params.id, { type, method: 'manual' }),
      ),
    getWrites: () => call.mock.calls.filter(([name]) => name !== 'getSession'),
    countEntries: () => stores.outbox.getState().entries.length,
  };
}

it('sends entries in the order of the taps', async () => {
  const { enqueueActions, getWrites } = await startSender();

  enqueueActions('join', 'drop', 'join');
  await jest.advanceTimersByTimeAsync(100);

  expect(getWrites().map(([name]) => name)).toEqual(['joinSession', 'dropSession', 'joinSession']);
});

it.each([
  [0, 'unreachable'],
  [429, 'rate_limited'],
  [500, 'server_error'],
])('retries with the same idempotency key after status %i', async (status, code) => {
  const { call, enqueueActions, getWrites, countEntries } = await startSender();
  call.mockResolvedValueOnce(toFailure({ status, code }));

  enqueueActions('join');
  await jest.advanceTimersByTimeAsync(1_100);

  const [firstAttempt] = getWrites();
  expect(getWrites()).toEqual([firstAttempt, firstAttempt]);
  expect(countEntries()).toBe(0);
});

it('doubles the delay between retries up to 15 seconds', async () => {
  const { device, enqueueActions, getWrites } = await startSender();
  device.setOnline(false);

  enqueueActions('join');
  await jest.advanceTimersByTimeAsync((1 + 2 + 4 + 8 + 15 + 15) * 1_000);

  expect(getWrites()).toHaveLength(7);
});

it('sends without waiting for the retry timer when the network returns', async () => {
  const { device, enqueueActions, countEntries } = await startSender();
  device.setOnline(false);
  enqueueActions('join');
  await jest.advanceTimersByTimeAsync(20_000);

  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(countEntries()).toBe(0);
});

it('sends the entries behind a refused one', async () => {
  const { player, enqueueActions, readSignup } = await startSender();

  enqueueActions('drop', 'join');
  await jest.advanceTimersByTimeAsync(100);

  expect(readSignup(player.id).status).toBe('confirmed');
});

it('shows each refusal of one replay on its own line', async () => {
  const { stores, enqueueActions } = await startSender();

  enqueueActions('drop', 'join', 'checkIn');
  await jest.advanceTimersByTimeAsync(100);

  expect(stores.overlays.getState().toast.message.split('\n')).toHaveLength(2);
});

it('keeps the rest of the queue and signs out after a 401 midway', async () => {
  const { server, stores, enqueueActions, countEntries } = await startSender();

  enqueueActions('join', 'drop', 'join');
  server.state.userIdsByToken.clear();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(countEntries()).toBe(2);
  expect(stores.auth.getState().token).toBeNull();
});

it('retries after a 401 for a token that has since been replaced', async () => {
  const { stores, player, enqueueActions, readSignup } = await startSender();
  stores.auth.setState({ token: 'expired' });

  enqueueActions('join');
  stores.auth.setState({ token: player.token });
  await jest.advanceTimersByTimeAsync(1_100);

  expect(readSignup(player.id).status).toBe('confirmed');
});

it("sends nothing with another account's token", async () => {
  const { stores, admin, enqueueActions, getWrites } = await startSender();
  storeCredentials(stores, { token: admin.token, user: admin });

  enqueueActions('join');
  await jest.advanceTimersByTimeAsync(100);

  expect(getWrites()).toEqual([]);
});

it('does not cache a response that arrives after sign-out', async () => {
  const { stores, player, enqueueActions } = await startSender();

  enqueueActions('join');
  clearAccount(stores, player.id);
  await jest.advanceTimersByTimeAsync(100);

  expect(stores.queryClient.getQueryCache().getAll()).toEqual([]);
});

it('makes no further attempt once stopped', async () => {
  const { device, stopSender, enqueueActions, getWrites } = await startSender();
  device.setOnline(false);
  enqueueActions('join');

  stopSender();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getWrites()).toHaveLength(1);
});

import { toFailure } from '@arba/domain';
import { QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { loadStores } from '@test/fakes/loadStores';
import { getQueryOptions } from '../apiQueries';
import { trackConnectionStatus } from '../connectionStatus';
import { startLiveSync } from '../liveSync';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function observeQuery(stores, name, input) {
  const observer = new QueryObserver(stores.queryClient, getQueryOptions(stores, name, input));
  observer.subscribe(() => {});
  return observer;
}

/** Observes the scenario's session as a screen does, and returns a reader of its signup count. */
async function observeSession({ device, admin, params }) {
  const stores = await loadStores(device, admin);
  trackConnectionStatus(stores);
  startLiveSync(stores, admin.token);
  const observer = observeQuery(stores, 'getSession', { params });
  await jest.advanceTimersByTimeAsync(0);
  return () => observer.getCurrentResult().data?.signups.length;
}

it('reads again after a change that arrives during the first read', async () => {
  const scenario = createFakeScenario();
  const { server, device, player, params } = scenario;
  device.services.api.call.mockImplementationOnce((...parameters) => {
    const result = server.handleRequest(...parameters);
    return new Promise((resolve) => setTimeout(resolve, 2_000, result));
  });
  const countSignups = await observeSession(scenario);

  player.request('joinSession', { params });
  await jest.advanceTimersByTimeAsync(2_100);

  expect(countSignups()).toBe(1);
});

it('does not read again after a change to another session', async () => {
  const scenario = createFakeScenario();
  const { server, device, admin, player } = scenario;
  await observeSession(scenario);

  server.createSession({ admin, joiners: [player] });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(device.services.api.call).toHaveBeenCalledTimes(1);
});

it('catches up when the network returns', async () => {
  const scenario = createFakeScenario();
  const { device, player, params } = scenario;
  const countSignups = await observeSession(scenario);
  device.setOnline(false);
  player.request('joinSession', { params });

  device.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(countSignups()).toBe(1);
});

it('catches up on returning to the foreground', async () => {
  const scenario = createFakeScenario();
  const { server, player, params } = scenario;
  const countSignups = await observeSession(scenario);
  server.state.changeListeners.clear();
  player.request('joinSession', { params });

  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  reportAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(countSignups()).toBe(1);
});

it('repeats a read that timed out although the network never dropped', async () => {
  const scenario = createFakeScenario({ joinerCount: 1 });
  scenario.device.services.api.call.mockResolvedValueOnce(
    toFailure({ status: 0, code: 'unreachable' }),
  );
  const countSignups = await observeSession(scenario);

  await jest.advanceTimersByTimeAsync(10_100);

  expect(countSignups()).toBe(1);
});

it('does not read in a loop while one endpoint is unreachable and another answers', async () => {
  const { server, device, admin, params } = createFakeScenario();
  const { call } = device.services.api;
  call.mockImplementation(async (name, ...parameters) => {
    if (name === 'getMe') return toFailure({ status: 0, code: 'unreachable' });
    await new Promise((resolve) => setTimeout(resolve, 50));
    return server.handleRequest(name, ...parameters);
  });
  const stores = await loadStores(device, admin);
  startLiveSync(stores, admin.token);

  observeQuery(stores, 'getMe', {});
  observeQuery(stores, 'getSession', { params });
  await jest.advanceTimersByTimeAsync(4_000);

  expect(call.mock.calls.filter(([name]) => name === 'getSession')).toHaveLength(2);
});

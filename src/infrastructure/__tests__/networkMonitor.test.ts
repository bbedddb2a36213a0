import NetInfo from '@react-native-community/netinfo';
import { createNetworkMonitor } from '../networkMonitor';

const API_BASE_URL = 'https://arba.example/api';

it("probes the server's own health check", () => {
  createNetworkMonitor(API_BASE_URL);

  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_BASE_URL}/health` }),
  );
});

it.each([
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reports %j as isOnline=%s', (state, expectedIsOnline) => {
  const listener = jest.fn();
  createNetworkMonitor(API_BASE_URL).subscribe(listener);

  const [reportState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  reportState(state);

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline);
});

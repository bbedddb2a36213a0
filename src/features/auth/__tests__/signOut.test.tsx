import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { advanceTime, renderApp } from '@test/fakes/renderApp';

async function signOutOffline() {
  const scenario = createFakeScenario();
  const { device, player } = scenario;
  await renderApp('/settings/account', { device, user: player });
  act(() => device.setOnline(false));
  await userEvent.press(screen.getByRole('button', { name: /On this device only/ }));
  await screen.findByRole('button', { name: 'Send code' });
  return scenario;
}

async function reconnectDevice(device) {
  act(() => device.setOnline(true));
  await advanceTime(100);
}

function findKeysContaining({ values }, token: string) {
  return [...values].filter(([, json]) => json.includes(token)).map(([key]) => key);
}

it('revokes the token when the connection returns', async () => {
  const { device, player } = await signOutOffline();
  expect(player.request('getMe').ok).toBe(true);

  await reconnectDevice(device);

  expect(player.request('getMe').error.status).toBe(401);
});

it('keeps the token only among the revocations in the secure store', async () => {
  const { device, player } = await signOutOffline();

  const { storage, secureStorage } = device.services;
  expect(findKeysContaining(storage, player.token)).toEqual([]);
  expect(findKeysContaining(secureStorage, player.token)).toEqual(['arba.revocations']);
});

it('revokes only the old token after a restart under another account', async () => {
  const { device, admin, player } = await signOutOffline();
  screen.unmount();
  device.setOnline(true);

  await renderApp('/', { device, user: admin });

  expect([player, admin].map((user) => user.request('getMe').ok)).toEqual([false, true]);
});

it('removes a token that has expired meanwhile', async () => {
  const { server, device, player } = await signOutOffline();
  server.state.userIdsByToken.delete(player.token);

  await reconnectDevice(device);

  expect(findKeysContaining(device.services.secureStorage, player.token)).toEqual([]);
});

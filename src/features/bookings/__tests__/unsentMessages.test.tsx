import { toFailure } from '@arba/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { loadStores } from '@test/fakes/loadStores';
import { advanceTime, renderApp } from '@test/fakes/renderApp';

const TEXT = 'Ten minutes away';

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Opens a booking's chat as a player, and types `TEXT`. */
async function typeDraft() {
  const scenario = createFakeScenario({ joinerCount: 1 });
  const { device, admin, player, params } = scenario;
  const chatPath = `/requests/${admin.request('requestCourts', { params }).value.id}`;
  await renderApp(chatPath, { device, user: player });
  await userEvent.paste(screen.getByLabelText('Message'), TEXT);
  return {
    ...scenario,
    restartApp({ path = chatPath, user = player } = {}) {
      screen.unmount();
      return renderApp(path, { device, user });
    },
    readStoredChats: async () => (await loadStores(device)).chats.getState().chats,
  };
}

async function sendOffline() {
  const scenario = await typeDraft();
  act(() => scenario.device.setOnline(false));
  await pressButton('Send');
  await screen.findByText('Not sent');
  act(() => scenario.device.setOnline(true));
  return scenario;
}

it('keeps a draft across a restart', async () => {
  const { restartApp } = await typeDraft();

  await restartApp();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT);
});

it("does not show one account's draft to another", async () => {
  const { admin, restartApp } = await typeDraft();

  await restartApp({ user: admin });

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('retries a failed message with the same idempotency key after a restart', async () => {
  const { device, restartApp } = await sendOffline();
  await restartApp();

  await pressButton('Try again');
  await advanceTime(1_000);

  const keys = device.services.api.call.mock.calls
    .filter(([name]) => name === 'sendBookingMessage')
    .map(([, , options]) => options.idempotencyKey);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('shows a message as not sent when a restart interrupted its request', async () => {
  const { device, restartApp } = await typeDraft();
  device.services.api.call.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Send');

  await restartApp();

  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

it('removes a stored message whose response was lost once the chat shows it', async () => {
  const { server, device, readStoredChats } = await typeDraft();
  device.services.api.call.mockImplementationOnce(async (...request) => {
    server.handleRequest(...request);
    return toFailure({ status: 0, code: 'unreachable' });
  });

  await pressButton('Send');
  await advanceTime(1_000);

  expect(await readStoredChats()).toEqual([]);
});

describe('signing out', () => {
  it('counts drafts and failed messages in its question', async () => {
    const { restartApp } = await sendOffline();
    await userEvent.paste(screen.getByLabelText('Message'), 'Make that twenty');
    await restartApp({ path: '/settings/account' });

    await pressButton(/On this device only/);

    expect(screen.getByText(/2 chat messages/)).toBeOnTheScreen();
  });

  it('removes them from the device', async () => {
    const { restartApp, readStoredChats } = await sendOffline();
    await restartApp({ path: '/settings/account' });

    await pressButton(/On this device only/);
    await pressButton('Sign out anyway');

    expect(await readStoredChats()).toEqual([]);
  });
});

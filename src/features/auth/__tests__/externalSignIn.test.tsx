import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeServer } from '@test/fakes/fakeServer';
import { advanceTime, renderApp } from '@test/fakes/renderApp';
import { redirectSystemPath } from '../../../../app/+native-intent';

const EMAIL = 'noor@example.com';
const PROVIDER_BUTTON = 'Continue with Example ID';

function openInboxSignedOut(requestIdToken: () => Promise<string | null>) {
  const server = createFakeServer();
  server.createUser({ email: EMAIL });
  const device = createFakeDevice(server, { identityBrowser: { requestIdToken } });
  return renderApp('/inbox', { device });
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

it('opens the linked screen, also after a visit to the privacy page', async () => {
  await openInboxSignedOut(async () => EMAIL);
  await pressButton('Privacy');
  await pressButton('Back');

  await pressButton(PROVIDER_BUTTON);

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

it('shows no error when the user cancels at the provider', async () => {
  await openInboxSignedOut(async () => null);

  await pressButton(PROVIDER_BUTTON);

  expect(screen.getByRole('button', { name: PROVIDER_BUTTON })).toBeEnabled();
  expect(screen.queryByText(/didn't go through/)).toBeNull();
});

it('points to the e-mail code when the provider fails', async () => {
  await openInboxSignedOut(() => Promise.reject(new Error('server_error')));

  await pressButton(PROVIDER_BUTTON);

  expect(screen.getByText(/didn't go through.*e-mail code/)).toBeOnTheScreen();
});

it.each([
  ['arba://auth/callback?code=1&state=2', null],
  ['arba://join/ABCDEFGHJK', 'arba://join/ABCDEFGHJK'],
])('routes the link %s to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

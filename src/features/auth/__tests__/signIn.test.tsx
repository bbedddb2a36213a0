import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeServer } from '@test/fakes/fakeServer';
import { renderApp } from '@test/fakes/renderApp';

it('opens the linked screen after sign-in and profile creation', async () => {
  const server = createFakeServer();
  await renderApp('/inbox', { device: createFakeDevice(server) });

  await userEvent.paste(screen.getByLabelText('E-mail'), 'noor@example.com');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  const codeField = await screen.findByLabelText('Sign-in code');
  fireEvent.changeText(codeField, server.state.signInCodesByEmail.get('noor@example.com'));
  await userEvent.paste(await screen.findByLabelText('Your name'), 'Noor');
  await userEvent.press(screen.getByRole('button', { name: 'Get started' }));

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
});

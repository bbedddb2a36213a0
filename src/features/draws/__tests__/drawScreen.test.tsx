import { screen, userEvent } from '@testing-library/react-native';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeServer } from '@test/fakes/fakeServer';
import { advanceTime, renderApp } from '@test/fakes/renderApp';

async function drawAsAdmin() {
  const server = createFakeServer();
  const joiners = [5, 3, 3, 3, 3, 3, 3, 3].map((level, index) =>
    server.createUser({ displayName: `Player ${index + 1}`, level }),
  );
  const [admin] = joiners;
  const { id } = server.createSession({ admin, joiners, courts: 2 });
  await renderApp(`/sessions/${id}/draw`, { device: createFakeDevice(server), user: admin });
  await userEvent.press(screen.getByRole('button', { name: 'Draw courts' }));
  await advanceTime(100);
}

it('says that a draw is the closest possible when 1 is out of reach', async () => {
  await drawAsAdmin();

  expect(screen.getByText('Courts are 2 levels apart: the closest possible')).toBeOnTheScreen();
});

it('tells a screen reader which player is selected for a swap', async () => {
  await drawAsAdmin();

  await userEvent.press(screen.getByRole('button', { name: 'Player 2, level 3' }));

  expect(screen.getByRole('button', { name: 'Player 2, level 3, selected' })).toBeOnTheScreen();
});

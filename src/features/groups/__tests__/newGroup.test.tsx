import { randomUUID } from 'node:crypto';
import { toSuccess } from '@arba/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { advanceTime, renderApp } from '@test/fakes/renderApp';

it('opens a new group while the refresh of other queries is still pending', async () => {
  const { device, player } = createFakeScenario();
  const app = await renderApp('/groups/new', { device, user: player });
  const id = randomUUID();
  device.services.api.call.mockImplementation((name) =>
    name === 'createGroup' ? Promise.resolve(toSuccess({ id })) : new Promise(() => {}),
  );

  await userEvent.paste(screen.getByLabelText('Group name'), 'Night Owls');
  await userEvent.press(screen.getByRole('button', { name: 'Create group' }));
  await advanceTime(100);

  expect(app.getPathname()).toBe(`/groups/${id}`);
});

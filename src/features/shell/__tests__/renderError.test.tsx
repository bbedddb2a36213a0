import { screen } from '@testing-library/react-native';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { renderApp } from '@test/fakes/renderApp';

jest.mock('@/features/profile/components/ProfileHeader', () => ({
  ProfileHeader() {
    throw new Error('ProfileHeader failed to render.');
  },
}));

it('keeps the tabs and offers a retry when a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { device, player } = createFakeScenario();

  await renderApp('/profile', { device, user: player });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /Home/ })).toBeOnTheScreen();
});

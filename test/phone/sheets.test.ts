import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, Platform } from 'react-native';
import { openRoute } from './openRoute';

function countOpenModals() {
  return screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false).length;
}

/** The venue's form is a sheet inside the club picker's sheet. */
async function openVenueForm() {
  const app = await openRoute('/groups/[id]/guides');
  await app.pressButton('Write a guide');
  await app.pressButton('Add a venue');
  return app;
}

it('shows nested sheets and their confirmation in one native modal on iOS', async () => {
  const { pressButton } = await openVenueForm();
  fireEvent.changeText(screen.getByLabelText('Venue name'), 'Marina Padel');

  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(countOpenModals()).toBe(Platform.OS === 'ios' ? 1 : 3);
});

it('closes both sheets when the inner one is saved', async () => {
  const { pressButton } = await openVenueForm();
  fireEvent.changeText(screen.getByLabelText('Venue name'), `Venue for ${Platform.OS}`);

  await pressButton('Save venue');

  expect(screen.getByText(`Venue for ${Platform.OS}`)).toBeOnTheScreen();
  expect(countOpenModals()).toBe(0);
});

it("announces a field's error to a screen reader", async () => {
  const { pressButton } = await openVenueForm();

  await pressButton('Save venue');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Fill this in.');
});

it('hides a sheet when a tapped notification opens another screen', async () => {
  const { device, waitForResponses } = await openVenueForm();

  act(() => device.services.notifications.tapNotification({ path: '/profile/balance' }));
  await waitForResponses();

  expect(countOpenModals()).toBe(0);
});

import { findSignup } from '@arba/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeLocator } from '@test/fakes/fakePhoneServices';
import { createFakeServer } from '@test/fakes/fakeServer';
import { advanceTime, renderApp } from '@test/fakes/renderApp';
import { publishChange } from '@test/fakes/server/state';
import { createFix } from '@test/support/locationFixes';

const NO_COORDINATES = { lat: null, lng: null };

async function openGameDay({ locator = createFakeLocator(), club = {} } = {}) {
  const server = createFakeServer();
  const user = server.createUser();
  const { id } = server.createSession({ admin: user, joiners: [user], startsInMin: 5 });
  Object.assign(server.state.sessions.get(id).club, club);
  const device = createFakeDevice(server, { locator });
  await renderApp(`/sessions/${id}/game-day`, { device, user });
  const getSignup = () => findSignup(server.state.sessions.get(id), user.id);
  return { ...device.services, server, user, id, getSignup };
}

function getTripSwitch() {
  return screen.getByRole('switch', { name: 'Trip mode' });
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTime(100);
}

async function startTrip() {
  const fixture = await openGameDay();
  await userEvent.press(getTripSwitch());
  await advanceTime(100);
  expect(getTripSwitch()).toBeChecked();
  return fixture;
}

it('asks for location only when the player chooses to use it', async () => {
  const locator = createFakeLocator({ fix: createFix({ northM: 10_000 }) });
  await openGameDay({ locator });
  expect(locator.requestPermission).not.toHaveBeenCalled();

  await pressButton('Use my location');

  expect(screen.getByText('19 min drive')).toBeOnTheScreen();
});

it('counts a check-in from the tap, not from the end of the wait for a fix', async () => {
  const { server, locator, getSignup } = await openGameDay();
  locator.readFix.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 10_000, null)),
  );
  const tappedAtMs = Date.parse(server.clock.getNow());

  await pressButton('Check in');
  await advanceTime(11_000);

  expect(Date.parse(getSignup().checkInAt) - tappedAtMs).toBeLessThan(1_000);
});

describe('at a club without coordinates', () => {
  it('check-in is manual and asks for no location', async () => {
    const { locator, getSignup } = await openGameDay({ club: NO_COORDINATES });
    await pressButton('Check in');
    expect(getSignup().checkInMethod).toBe('manual');
    expect(locator.requestPermission).not.toHaveBeenCalled();
  });

  it('directions search for its name', async () => {
    const { externalApps } = await openGameDay({ club: NO_COORDINATES });
    await pressButton('Directions');
    expect(externalApps.openDirections).toHaveBeenCalledWith('Al Quoz Courts');
  });

  it('trip mode is disabled and says why', async () => {
    await openGameDay({ club: NO_COORDINATES });
    expect(getTripSwitch()).toBeDisabled();
    expect(screen.getByText(/needs the club's map point/)).toBeOnTheScreen();
  });
});

describe('trip mode', () => {
  it('alerts by notification', async () => {
    const { tripTracker, notifications, id } = await startTrip();
    const fixes = [2_000, 2_200, 2_400, 2_600].map((northM) => createFix({ northM }));

    await act(() => tripTracker.receiveFixes(fixes));

    expect(notifications.shown).toMatchObject([
      { body: "You're heading away from Al Quoz Courts.", path: `/sessions/${id}/game-day` },
    ]);
  });

  it('stops on check-in', async () => {
    const { tripTracker } = await startTrip();
    await pressButton('Check in');
    expect(tripTracker.updates.stop).toHaveBeenCalled();
  });

  it('stops when the player drops out', async () => {
    const { tripTracker, user, id } = await startTrip();
    user.request('dropSession', { params: { id } });
    await advanceTime(1_000);
    expect(tripTracker.updates.stop).toHaveBeenCalled();
  });

  it('stops when the account is signed out', async () => {
    const { tripTracker, server, id } = await startTrip();
    server.state.userIdsByToken.clear();
    publishChange(server.state, { topic: 'session', ids: [id] });
    await advanceTime(1_000);
    expect(tripTracker.updates.stop).toHaveBeenCalled();
  });

  it('stops 30 minutes after the start', async () => {
    const { tripTracker } = await startTrip();
    await advanceTime(33 * 60_000);
    expect(tripTracker.updates.stop).not.toHaveBeenCalled();
    await advanceTime(3 * 60_000);
    expect(tripTracker.updates.stop).toHaveBeenCalled();
  });

  it('stays off and says so when the device refuses to track', async () => {
    const { tripTracker } = await openGameDay();
    tripTracker.updates.start.mockRejectedValue(new Error('Location services are disabled'));
    await userEvent.press(getTripSwitch());
    expect(await screen.findByText(/Trip mode couldn't start/)).toBeOnTheScreen();
    expect(getTripSwitch()).not.toBeChecked();
  });

  it('is disabled once location is refused', async () => {
    await openGameDay({ locator: createFakeLocator({ promptResult: 'denied' }) });
    await userEvent.press(getTripSwitch());
    expect(await screen.findByRole('button', { name: 'Open location settings' })).toBeOnTheScreen();
    expect(getTripSwitch()).toBeDisabled();
  });
});

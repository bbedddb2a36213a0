import * as Location from 'expo-location';
import { createCoordinates, createFix } from '@test/support/locationFixes';
import { locator } from '../locator';

jest.mock('expo-location');

function setPermission(status, promptResult = status) {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: promptResult });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  setPermission('granted');
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: createCoordinates(500, 20) });
});

it('asks for permission at the first read, and returns the fix', async () => {
  setPermission('undetermined', 'granted');
  expect(await locator.readFix()).toEqual(createFix({ northM: 500, accuracyM: 20 }));
});

it('does not ask again once permission is granted', async () => {
  await locator.readFix();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('returns null when permission is denied', async () => {
  setPermission('denied');
  expect(await locator.readFix()).toBeNull();
});

it('returns null when location services are off', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
  expect(await locator.readFix()).toBeNull();
});

it('returns null after 10 seconds without a fix', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const fix = locator.readFix();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await fix).toBeNull();
});

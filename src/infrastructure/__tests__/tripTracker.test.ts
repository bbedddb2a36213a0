import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Location from 'expo-location';
import { CLUB_POINT, createCoordinates } from '@test/support/locationFixes';

jest.mock('expo-location');

const PLAN = {
  sessionId: 'session',
  destination: CLUB_POINT,
  endsAtMs: Date.parse('2027-03-01T02:30:00Z'),
  alert: { id: 'trip', kind: 'trip', title: 'Wrong way?', body: 'Heading away', path: '/' },
  ongoingText: { title: 'Trip mode is on', body: 'Tracking' },
};
const startedTasks = new Set();
const showNow = jest.fn();

/** Reloads the adapter module, as a start of the app does, over the same storage and system. */
function launchApp() {
  const defineTask = jest.fn();
  jest.resetModules();
  jest.doMock('expo-location', () => Location);
  jest.doMock('expo-task-manager', () => ({ defineTask }));
  jest.doMock('../storage', () => ({ storage: AsyncStorage }));
  jest.doMock('../notificationScheduler', () => ({ notificationScheduler: { showNow } }));
  const { tripTracker } = jest.requireActual('../tripTracker');
  const [taskName, runTask] = defineTask.mock.calls[0];
  const deliverFixes = (distancesM) =>
    runTask({
      data: { locations: distancesM.map((northM) => ({ coords: createCoordinates(northM) })) },
    });
  return { tripTracker, taskName, runTask, deliverFixes };
}

async function launchWithTrip() {
  const app = launchApp();
  await app.tripTracker.startTrip(PLAN);
  return app;
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: PLAN.endsAtMs - 60_000 });
  await AsyncStorage.clear();
  startedTasks.clear();
  Location.hasStartedLocationUpdatesAsync.mockImplementation(async (name) =>
    startedTasks.has(name),
  );
  Location.startLocationUpdatesAsync.mockImplementation(async (name) => startedTasks.add(name));
  Location.stopLocationUpdatesAsync.mockImplementation(async (name) => startedTasks.delete(name));
});

it('starts the defined task as a foreground service that does not pause', async () => {
  const { taskName } = await launchWithTrip();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Trip mode is on', notificationBody: 'Tracking' },
    }),
  );
});

it('does not start the task twice, which Android refuses in the background', async () => {
  await launchWithTrip();
  await launchWithTrip();
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

it('alerts once when each reading arrives in a headless start of its own', async () => {
  await launchWithTrip();
  for (const northM of [2_000, 2_200, 2_400, 2_600, 2_800])
    await launchApp().deliverFixes([northM]);
  expect(showNow.mock.calls).toEqual([[PLAN.alert]]);
});

it('stops the task on arrival, and ignores the rest of the batch', async () => {
  const { deliverFixes } = await launchWithTrip();
  await deliverFixes([2_000, 100, 600, 800, 1_000, 1_200]);
  expect(startedTasks.size).toBe(0);
  expect(showNow).not.toHaveBeenCalled();
});

it('stops the task at the first update after the deadline', async () => {
  await launchWithTrip();
  jest.setSystemTime(PLAN.endsAtMs);
  await launchApp().deliverFixes([2_000]);
  expect(startedTasks.size).toBe(0);
});

it('stops a task whose stored trip is unreadable', async () => {
  await launchWithTrip();
  await AsyncStorage.setItem('arba.trip', '{');
  await launchApp().deliverFixes([2_000]);
  expect(startedTasks.size).toBe(0);
});

it('keeps tracking after a location error', async () => {
  const { runTask } = await launchWithTrip();
  await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });
  expect(startedTasks.size).toBe(1);
});

it('reports that the system refused to start the task', async () => {
  Location.startLocationUpdatesAsync.mockRejectedValue(new Error('Location services are disabled'));
  const { tripTracker } = launchApp();
  expect(await tripTracker.startTrip(PLAN)).toBe(false);
  expect(tripTracker.getTrip()).toBeNull();
});

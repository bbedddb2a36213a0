import { Platform } from 'react-native';

// jest-expo presents itself as Expo Go.
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));

// Only the native modules are mocks, so the library's own JavaScript validates each call.
const expoCore = jest.requireMock('expo-modules-core');
const nativeScheduler = {};
const nativePermissions = {};
const nativeChannels = {};
const nativeEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };
const nativeModules = {
  ExpoNotificationScheduler: nativeScheduler,
  ExpoNotificationPermissionsModule: nativePermissions,
  ExpoNotificationChannelManager: nativeChannels,
  ExpoNotificationsEmitter: nativeEmitter,
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
};
jest
  .spyOn(expoCore, 'requireNativeModule')
  .mockImplementation(
    (name) => nativeModules[name] ?? expoCore.requireOptionalNativeModule(name) ?? {},
  );

const scheduler = jest.requireActual('../notificationScheduler').notificationScheduler;
const pending = new Map();

function createNotification(id, overrides = {}) {
  const fireAtMs = Date.now() + 60_000;
  return {
    id,
    kind: 'reminder',
    title: 'Title',
    body: 'Body',
    path: '/inbox',
    fireAtMs,
    ...overrides,
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  pending.clear();
  Object.assign(nativeScheduler, {
    getAllScheduledNotificationsAsync: async () => [...pending.values()],
    cancelScheduledNotificationAsync: async (identifier) => pending.delete(identifier),
    scheduleNotificationAsync: jest.fn(async (identifier, content, trigger) =>
      pending.set(identifier, { identifier, content, trigger }),
    ),
  });
});

it('schedules an alarm as time-sensitive, with its sound and its channel', async () => {
  const alarm = createNotification('a', { kind: 'alarm' });
  await scheduler.replaceSchedule([alarm]);
  expect(pending.get('a')).toMatchObject({
    content: { sound: 'alarm.wav', interruptionLevel: 'timeSensitive', data: { path: '/inbox' } },
    trigger: { type: 'date', timestamp: alarm.fireAtMs, channelId: 'alarm' },
  });
});

it('leaves only the last of two overlapping schedules pending', async () => {
  await Promise.all([
    scheduler.replaceSchedule([createNotification('a'), createNotification('b')]),
    scheduler.replaceSchedule([createNotification('b'), createNotification('c')]),
  ]);
  expect([...pending.keys()]).toEqual(['b', 'c']);
});

it('neither cancels nor resubmits a notification that is about to fire', async () => {
  await scheduler.replaceSchedule([createNotification('a')]);
  await scheduler.replaceSchedule([createNotification('a', { fireAtMs: Date.now() + 500 })]);
  expect(pending.has('a')).toBe(true);
  expect(nativeScheduler.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

it('keeps working after a call has failed', async () => {
  nativeScheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));
  await expect(scheduler.replaceSchedule([createNotification('a')])).rejects.toThrow();
  await scheduler.replaceSchedule([createNotification('b')]);
  expect([...pending.keys()]).toEqual(['b']);
});

it('shows a notification at once, on Android in its channel', async () => {
  await scheduler.showNow(createNotification('a', { kind: 'trip' }));
  expect(pending.get('a').trigger).toEqual(
    Platform.select({ ios: null, android: { type: 'channel', channelId: 'trip' } }),
  );
});

it('creates the alarm channel with the alarm audio usage, on Android only', async () => {
  nativeChannels.setNotificationChannelAsync = jest.fn();
  await scheduler.configureChannels({ alarm: 'Early alarm' });
  const channel = { name: 'Early alarm', sound: 'alarm.wav', audioAttributes: { usage: 4 } };
  expect(nativeChannels.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: [['alarm', channel]] }),
  );
});

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'undetermined'],
  ['denied', false, 'denied'],
])('reads the status %s with canAskAgain %s as %s', async (status, canAskAgain, expected) => {
  nativePermissions.getPermissionsAsync = async () => ({ status, canAskAgain });
  expect(await scheduler.getPermission()).toBe(expected);
});

it('reports the notification that launched the app, once', () => {
  let response = { notification: { request: { content: { data: { path: '/inbox' } } } } };
  nativeEmitter.getLastNotificationResponse = () => response;
  nativeEmitter.clearLastNotificationResponse = () => (response = null);
  const handler = jest.fn();

  scheduler.onOpen(handler)();
  scheduler.onOpen(handler)();

  expect(handler.mock.calls).toEqual([['/inbox']]);
});

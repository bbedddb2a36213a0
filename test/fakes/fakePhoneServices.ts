import type { LocationFix } from '@arba/domain';
import type { KeyValueStorage } from '@/core/device';
import type { DeviceNotification, ScheduledNotification } from '@/core/notifications';
import type { PermissionState } from '@/core/permissions';
import { createTripTracker } from '@/infrastructure/createTripTracker';

interface PermissionOptions {
  permission?: PermissionState;
  /** The permission after the user responds to the prompt. */
  promptResult?: PermissionState;
}

function createPermissionGate({
  permission = 'undetermined',
  promptResult = 'granted',
}: PermissionOptions) {
  let state = permission;
  return {
    getPermission: async () => state,
    requestPermission: jest.fn(async () => {
      if (state === 'undetermined') state = promptResult;
      return state;
    }),
  };
}

export function createFakeLocator({
  fix = null,
  ...options
}: PermissionOptions & { fix?: LocationFix | null } = {}) {
  const gate = createPermissionGate(options);
  return {
    ...gate,
    readFix: jest.fn(async () => ((await gate.requestPermission()) === 'granted' ? fix : null)),
  };
}

/** `launchPath` is the route of the notification that launched the app. */
export function createFakeScheduler({
  launchPath,
  ...options
}: PermissionOptions & { launchPath?: string } = {}) {
  const openHandlers = new Set<(path: string) => void>();
  const scheduler = {
    ...createPermissionGate(options),
    pending: [] as ScheduledNotification[],
    shown: [] as DeviceNotification[],
    configureChannels: jest.fn(async () => {}),
    async replaceSchedule(notifications: ScheduledNotification[]) {
      scheduler.pending = notifications;
    },
    showNow: async (notification: DeviceNotification) => void scheduler.shown.push(notification),
    onOpen(handler: (path: string) => void) {
      if (launchPath) handler(launchPath);
      openHandlers.add(handler);
      return () => void openHandlers.delete(handler);
    },
    tapNotification: ({ path }: DeviceNotification) =>
      openHandlers.forEach((handler) => handler(path)),
  };
  return scheduler;
}

/** The location, notification and hand-off services. The trip tracker is real, without a GPS. */
export function createFakePhoneServices(storage: KeyValueStorage) {
  const notifications = createFakeScheduler();
  const updates = { start: jest.fn(async () => {}), stop: jest.fn(async () => {}) };
  return {
    notifications,
    locator: createFakeLocator(),
    tripTracker: { ...createTripTracker({ storage, updates, notifications }), updates },
    externalApps: {
      openDirections: jest.fn(async () => {}),
      openCalendarFeed: jest.fn(async () => {}),
      openAppSettings: jest.fn(async () => {}),
    },
  };
}

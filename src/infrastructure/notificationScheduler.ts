import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Unsubscribe } from '@/core/connection';
import type {
  DeviceNotification,
  NotificationKind,
  NotificationScheduler,
  ScheduledNotification,
} from '@/core/notifications';
import type { PermissionState } from '@/core/permissions';
import { createSerialQueue } from '@/core/serialQueue';

/** iOS rounds a trigger down to the second, and throws if it is then no longer in the future. */
const MIN_LEAD_MS = 2_000;

/** The config plugin copies the file into Arba's own builds, so Expo Go does not have it. */
const ALARM_SOUND = isRunningInExpoGo() ? {} : { sound: 'alarm.wav' };

/** Android plays this channel at the alarm volume instead of the notification volume. */
const ALARM_CHANNEL = {
  ...ALARM_SOUND,
  audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
};

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later report `denied` before the first prompt, so `canAskAgain` decides. */
function toPermissionState({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PermissionState {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function configureChannels(names: Record<NotificationKind, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const [kind, name] of Object.entries(names)) {
    await Notifications.setNotificationChannelAsync(kind, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
      ...(kind === 'alarm' && ALARM_CHANNEL),
    });
  }
}

async function submitNotification(
  { id, kind, title, body, path }: DeviceNotification,
  trigger?: Notifications.DateTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { path },
      sound: true,
      ...(kind === 'alarm' && ALARM_SOUND),
      interruptionLevel: kind === 'alarm' || kind === 'trip' ? 'timeSensitive' : 'active',
    },
    trigger: { ...trigger, channelId: kind },
  });
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  const ids = new Set(notifications.map(({ id }) => id));
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!ids.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  // Pending ones are submitted again too: Android still lists an alarm that a force stop cleared.
  for (const { fireAtMs, ...notification } of notifications) {
    if (fireAtMs - Date.now() < MIN_LEAD_MS) continue;
    await submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
    });
  }
}

function onOpen(handler: (path: string) => void): Unsubscribe {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const path = notification.request.content.data?.path;
    if (typeof path === 'string') handler(path);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

const runInOrder = createSerialQueue();

export const notificationScheduler: NotificationScheduler = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
  // Queued, because Android shows its prompt only once a channel exists.
  requestPermission: () =>
    runInOrder(async () => toPermissionState(await Notifications.requestPermissionsAsync())),
  configureChannels: (names) => runInOrder(() => configureChannels(names)),
  replaceSchedule: (notifications) => runInOrder(() => replaceSchedule(notifications)),
  showNow: (notification) => runInOrder(() => submitNotification(notification)),
  onOpen,
};

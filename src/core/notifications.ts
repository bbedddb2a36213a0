import type { Unsubscribe } from './connection';
import type { PermissionGate } from './permissions';

/** On Android each is a channel, which the user can configure in the system's settings. */
export type NotificationKind = 'reminder' | 'alarm' | 'notice' | 'trip';

export interface DeviceNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends DeviceNotification {
  /** By the device's clock, which may differ from the server's. */
  fireAtMs: number;
}

/** The phone's local notifications. They need no server and no push token. */
export interface NotificationScheduler extends PermissionGate {
  /** Creates or renames the Android channels. Call it before anything is scheduled. */
  configureChannels(names: Record<NotificationKind, string>): Promise<void>;
  /** Makes `notifications` the only pending ones. */
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  showNow(notification: DeviceNotification): Promise<void>;
  /** Calls `handler` for each tapped notification, including one that launched the app. */
  onOpen(handler: (path: string) => void): Unsubscribe;
}

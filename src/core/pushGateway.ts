import type { Unsubscribe } from './connection';
import type { DeviceNotification } from './notifications';

export type PushMessage = Omit<DeviceNotification, 'kind'>;

/** A push provider. The gateway shows each message on the device, and also passes it to the app. */
export interface PushGateway {
  /** Starts delivery to this device. Resolves to its push token, or null if the gateway has none. */
  register(): Promise<string | null>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

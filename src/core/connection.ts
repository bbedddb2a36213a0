import type { LiveChange } from '@arba/domain';

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

interface LiveHandlers {
  /** Called after every connection, when changes may have been missed. */
  onReady(): void;
  /** `audienceSize` is about how many clients were notified of the same change. */
  onChange(change: LiveChange, audienceSize: number): void;
  onUnauthenticated(): void;
}

export interface LiveConnection {
  /** Connects, and keeps reconnecting until the returned function is called. */
  connect(token: string, handlers: LiveHandlers): Unsubscribe;
}

import type { MapPoint, TripEvent, TripProgress } from '@arba/domain';
import type { Unsubscribe } from './connection';
import type { DeviceNotification } from './notifications';

/** All that tracking needs, translated text included, as it also runs with no screen mounted. */
export interface TripPlan {
  sessionId: string;
  destination: MapPoint;
  /** By the device's clock. */
  endsAtMs: number;
  /** Shown when the player heads away from `destination`. */
  alert: DeviceNotification;
  /** The notification that Android shows for as long as the trip lasts. */
  ongoingText: Pick<DeviceNotification, 'title' | 'body'>;
}

export interface Trip extends TripPlan {
  progress: TripProgress | null;
}

/** Follows one trip at a time, and ends it on arrival or at its `endsAtMs`. */
export interface TripTracker {
  getTrip(): Trip | null;
  /** Starts a trip, or updates the current one. Resolves to false if the device refuses to track. */
  startTrip(plan: TripPlan): Promise<boolean>;
  stopTrip(): Promise<void>;
  /** Calls `listener` after each change of the trip, with the event that caused it, if any. */
  subscribe(listener: (event?: TripEvent) => void): Unsubscribe;
}

import { advanceTrip, type LocationFix, type TripEvent } from '@arba/domain';
import { z } from 'zod';
import type { KeyValueStorage } from '@/core/device';
import type { NotificationScheduler } from '@/core/notifications';
import { createSerialQueue } from '@/core/serialQueue';
import type { Trip, TripPlan, TripTracker } from '@/core/tripTracker';
import { createVersionedStorage } from '@/store/versionedStorage';

const STORAGE_KEY = 'arba.trip';

/** Both calls do nothing when updates are already in the requested state. */
export interface LocationUpdates {
  start(plan: TripPlan): Promise<void>;
  stop(): Promise<void>;
}

interface TripTrackerOptions {
  storage: KeyValueStorage;
  updates: LocationUpdates;
  notifications?: Pick<NotificationScheduler, 'showNow'>;
}

interface FixReceiver {
  /** The platform's adapter calls this with each batch of location updates. */
  receiveFixes(fixes: LocationFix[]): Promise<void>;
}

/** Keeps the trip in `storage`, as the system may restart the app just to deliver an update. */
export function createTripTracker({
  storage,
  updates,
  notifications,
}: TripTrackerOptions): TripTracker & FixReceiver {
  const runInOrder = createSerialQueue();
  const listeners = new Set<(event?: TripEvent) => void>();
  const tripStorage = createVersionedStorage(storage, z.custom<Trip | null>());
  let trip: Trip | null = null;

  async function saveTrip(state: Trip | null, event?: TripEvent): Promise<void> {
    await tripStorage.setItem(STORAGE_KEY, { state });
    trip = state;
    listeners.forEach((listener) => listener(event));
  }

  async function endTrip(event?: TripEvent): Promise<void> {
    await saveTrip(null, event);
    await updates.stop();
  }

  async function startTrip(plan: TripPlan): Promise<boolean> {
    try {
      await updates.start(plan);
    } catch {
      await saveTrip(null);
      return false;
    }
    const progress = trip?.sessionId === plan.sessionId ? trip.progress : null;
    await saveTrip({ ...plan, progress });
    return true;
  }

  async function applyFix(fix: LocationFix): Promise<void> {
    if (!trip) return;
    const { progress, event } = advanceTrip(trip.progress, fix, trip.destination);
    if (event === 'arrived') return endTrip(event);
    if (progress !== trip.progress) await saveTrip({ ...trip, progress }, event);
    if (event === 'headingAway') await notifications?.showNow(trip.alert);
  }

  async function receiveFixes(fixes: LocationFix[]): Promise<void> {
    if (!trip || Date.now() >= trip.endsAtMs) return endTrip();
    for (const fix of fixes) await applyFix(fix);
  }

  void runInOrder(async () => {
    trip = (await tripStorage.getItem(STORAGE_KEY))?.state ?? null;
    listeners.forEach((listener) => listener());
  });

  return {
    getTrip: () => trip,
    startTrip: (plan) => runInOrder(() => startTrip(plan)),
    stopTrip: () => runInOrder(() => endTrip()),
    receiveFixes: (fixes) => runInOrder(() => receiveFixes(fixes)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

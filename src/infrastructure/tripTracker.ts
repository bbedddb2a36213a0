import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { createTripTracker, type LocationUpdates } from './createTripTracker';
import { toLocationFix } from './locationFix';
import { notificationScheduler } from './notificationScheduler';
import { storage } from './storage';

const TASK_NAME = 'arba.trip';
const UPDATE_INTERVAL_MS = 10_000;

/** Started from the foreground, the updates need only the "while using the app" permission. */
const updates: LocationUpdates = {
  async start({ ongoingText }) {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) return;
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      activityType: Location.ActivityType.AutomotiveNavigation,
      timeInterval: UPDATE_INTERVAL_MS,
      // A parked phone must keep getting updates, as they are what ends an expired trip.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: ongoingText.title,
        notificationBody: ongoingText.body,
      },
    });
  },
  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};

export const tripTracker = createTripTracker({
  storage,
  updates,
  notifications: notificationScheduler,
});

// At module scope, because a headless start evaluates the bundle and mounts no component.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, ({ data }) =>
  tripTracker.receiveFixes(data?.locations?.map(toLocationFix) ?? []),
);

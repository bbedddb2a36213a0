import { createTripTracker, type LocationUpdates } from './createTripTracker';
import { toLocationFix } from './locationFix';
import { storage } from './storage';

let watchId: number | undefined;

const updates: LocationUpdates = {
  async start() {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => void tripTracker.receiveFixes([toLocationFix(position)]),
      null,
      { enableHighAccuracy: true },
    );
  },
  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};

export const tripTracker = createTripTracker({ storage, updates });

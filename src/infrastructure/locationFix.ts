import type { LocationFix } from '@arba/domain';
import { FIX_TIMEOUT_MS } from '@/core/location';

/** The part of a position that expo-location and the browser's Geolocation API share. */
interface Position {
  coords: { latitude: number; longitude: number; accuracy: number | null };
}

export function toLocationFix({ coords }: Position): LocationFix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? Infinity };
}

/** Resolves to null if `position` rejects or takes longer than `FIX_TIMEOUT_MS`. */
export function waitForFix(position: Promise<Position>): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    void position
      .then(toLocationFix, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timer));
  });
}

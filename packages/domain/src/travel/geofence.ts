import { getDistanceM, type LocationFix, type MapPoint } from './mapPoint';

const GEOFENCE_RADIUS_M = 300;
const MAX_ACCURACY_ALLOWANCE_M = 200;

/** Whether `fix` is within 300 m of `center`, plus its own accuracy up to 200 m. */
export function isInsideGeofence(fix: LocationFix, center: MapPoint): boolean {
  const allowanceM = Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  return getDistanceM(fix, center) <= GEOFENCE_RADIUS_M + allowanceM;
}

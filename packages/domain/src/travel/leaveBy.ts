import { addMinutesTo, type Instant } from '../common';
import { getDistanceM, type MapPoint } from './mapPoint';

export const ARRIVAL_BUFFER_MIN = 10;

/** How much longer a drive is than the straight line. */
const ROAD_FACTOR = 1.4;
const SPEED_M_PER_MIN = 45_000 / 60;

/** The driving time in whole minutes, rounded up. It knows nothing of roads or traffic. */
export function estimateTravelMin(from: MapPoint, to: MapPoint): number {
  return Math.ceil((getDistanceM(from, to) * ROAD_FACTOR) / SPEED_M_PER_MIN);
}

export function getLeaveBy(start: Instant, travelMin: number): Instant {
  return addMinutesTo(start, -(travelMin + ARRIVAL_BUFFER_MIN));
}

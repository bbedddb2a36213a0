import { addMinutesTo, isAtOrAfter, isBefore, type Instant } from '../common';
import { findSignup } from '../sessions/places';
import type { SessionState } from '../sessions/schemas';
import { isActive } from '../sessions/timing';
import { isInsideGeofence } from './geofence';
import { getDistanceM, type LocationFix, type MapPoint } from './mapPoint';

const MAX_READING_ACCURACY_M = 100;
const MIN_READING_SPACING_M = 100;
const RECEDING_READINGS_PER_ALERT = 3;
const TRIP_OPENS_BEFORE_START_MIN = 24 * 60;
const TRIP_ENDS_AFTER_START_MIN = 30;

/** A run of readings in which each is farther from the destination than the one before. */
export interface TripProgress {
  firstReading: LocationFix;
  lastReading: LocationFix;
  recedingCount: number;
  hasAlerted: boolean;
}

export type TripEvent = 'arrived' | 'headingAway';

interface TripStep {
  progress: TripProgress | null;
  event?: TripEvent;
}

export function getTripOpening(session: Pick<SessionState, 'start'>): Instant {
  return addMinutesTo(session.start, -TRIP_OPENS_BEFORE_START_MIN);
}

export function getTripDeadline(session: Pick<SessionState, 'start'>): Instant {
  return addMinutesTo(session.start, TRIP_ENDS_AFTER_START_MIN);
}

export function isInTripWindow(session: Pick<SessionState, 'start'>, now: Instant): boolean {
  return isAtOrAfter(now, getTripOpening(session)) && isBefore(now, getTripDeadline(session));
}

/** Whether `userId` has a confirmed place in an active session and has not checked in. */
export function isExpectedAtClub(session: SessionState, userId: string): boolean {
  const signup = findSignup(session, userId);
  return isActive(session) && signup?.status === 'confirmed' && signup.checkInAt === null;
}

/** Applies one location fix to a trip. `progress` is null until the first reading. */
export function advanceTrip(
  progress: TripProgress | null,
  fix: LocationFix,
  destination: MapPoint,
): TripStep {
  if (fix.accuracyM > MAX_READING_ACCURACY_M) return { progress };
  if (isInsideGeofence(fix, destination)) return { progress, event: 'arrived' };
  if (progress && getDistanceM(progress.lastReading, fix) < MIN_READING_SPACING_M) {
    return { progress };
  }

  const getGrowthM = (reading: LocationFix): number =>
    getDistanceM(fix, destination) - getDistanceM(reading, destination);
  if (!progress || getGrowthM(progress.lastReading) <= 0) {
    return {
      progress: { firstReading: fix, lastReading: fix, recedingCount: 0, hasAlerted: false },
    };
  }

  const { firstReading, hasAlerted } = progress;
  const next = { ...progress, lastReading: fix, recedingCount: progress.recedingCount + 1 };
  // Fixes of a parked phone can be 200 m apart, so the growth must also exceed their error.
  const exceedsError = getGrowthM(firstReading) > firstReading.accuracyM + fix.accuracyM;
  const shouldAlert =
    !hasAlerted && exceedsError && next.recedingCount >= RECEDING_READINGS_PER_ALERT;
  return shouldAlert
    ? { progress: { ...next, hasAlerted: true }, event: 'headingAway' }
    : { progress: next };
}

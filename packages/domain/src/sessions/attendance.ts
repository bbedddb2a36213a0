import {
  addDaysTo,
  addMinutesTo,
  isBefore,
  toGstDate,
  toInstant,
  type GstTime,
  type Instant,
} from '../common';
import { holdsPlace } from './places';
import type { AttendanceMark, SessionState, SignupState } from './schemas';
import { getCheckInOpening } from './timing';

const NOTABLE_DELIVERY_DELAY_MIN = 2;

/** The first instant at `time` since check-in opened, which can be on either side of midnight. */
export function resolveArrivalTime(session: SessionState, time: GstTime): Instant {
  const opening = getCheckInOpening(session);
  const date = toGstDate(opening);
  const sameDay = toInstant(date, time);
  return isBefore(sameDay, opening) ? toInstant(addDaysTo(date, 1), time) : sameDay;
}

/** When the server received the player's own check-in, if that was over two minutes after the tap. */
export function getDelayedCheckInReceipt(signup: SignupState): Instant | null {
  const { checkInAt, checkInReceivedAt, checkInMethod } = signup;
  const isOwnTap = checkInMethod === 'geofence' || checkInMethod === 'manual';
  if (!isOwnTap || !checkInAt || !checkInReceivedAt) return null;
  const threshold = addMinutesTo(checkInAt, NOTABLE_DELIVERY_DELAY_MIN);
  return isBefore(threshold, checkInReceivedAt) ? checkInReceivedAt : null;
}

/** Whether staying away makes the player a no-show, or already has. */
export function isExpectedToAttend(signup: SignupState): boolean {
  return holdsPlace(signup) || signup.status === 'noShow';
}

/** What a roll-call records for a player whom it does not mark. */
export function getUnmarkedAttendance(signup?: SignupState): AttendanceMark['attendance'] {
  if (signup?.checkInAt) return 'present';
  return signup && isExpectedToAttend(signup) ? 'noShow' : 'excused';
}

import { getEarlier, isBefore, type Instant } from '../../common';
import { findSignup } from '../places';
import type { CheckInMethod, SignupState } from '../schemas';
import { getCheckInOpening, isFinished, isInCheckInWindow, isValidCheckInTime } from '../timing';
import { NO_CHECK_IN } from './signupChanges';
import type { Attendance, HandlerResult, SessionCommandOf, SessionDraft } from './types';

function getAttendance({ status, checkInAt }: SignupState): Attendance {
  return { status, checkInAt };
}

/** Runs `applyChange` and emits `attendanceChanged` if it altered the status or arrival time. */
export function trackAttendance(
  { events }: SessionDraft,
  signup: SignupState,
  applyChange: () => void,
): void {
  const before = getAttendance(signup);
  applyChange();
  const after = getAttendance(signup);
  if (before.status !== after.status || before.checkInAt !== after.checkInAt) {
    events.push({ type: 'attendanceChanged', userId: signup.userId, before, after });
  }
}

export function recordCheckIn(
  { now }: SessionDraft,
  signup: SignupState,
  checkInAt: Instant,
  method: CheckInMethod,
): void {
  Object.assign(signup, NO_CHECK_IN);
  signup.checkInAt = checkInAt;
  signup.checkInReceivedAt = now;
  signup.checkInMethod = method;
}

export function checkInPlayer(
  draft: SessionDraft,
  { userId, method, tappedAt }: SessionCommandOf<'checkIn'>,
): HandlerResult {
  const { session, events, now } = draft;
  const signup = findSignup(session, userId);
  if (signup?.checkInAt || signup?.claimedCheckInAt) return undefined;

  // After the finish an admin corrects attendance; a claim would only wait for that same admin.
  if (isFinished(session) && method === 'admin') return { code: 'session_finished' };
  const requiredStatus = isFinished(session) ? 'noShow' : 'confirmed';
  if (signup?.status !== requiredStatus) return { code: 'not_confirmed' };

  const checkInAt = getEarlier(tappedAt ?? now, now);
  const opensAt = getCheckInOpening(session);
  if (isBefore(checkInAt, opensAt)) return { code: 'check_in_not_open', params: { opensAt } };
  if (!isInCheckInWindow(session, checkInAt)) return { code: 'check_in_closed' };

  if (isFinished(session)) {
    signup.claimedCheckInAt = checkInAt;
    signup.checkInReceivedAt = now;
    events.push({ type: 'checkInClaimed', userId });
  } else if (method === 'admin' || method === 'desk') {
    trackAttendance(draft, signup, () => recordCheckIn(draft, signup, checkInAt, method));
  } else {
    recordCheckIn(draft, signup, checkInAt, method);
  }
}

export function correctCheckIn(
  draft: SessionDraft,
  { userId, checkInAt }: SessionCommandOf<'correctCheckIn'>,
): HandlerResult {
  const signup = findSignup(draft.session, userId);
  if (signup?.status !== 'confirmed') return { code: 'not_confirmed' };
  if (checkInAt && !isValidCheckInTime(draft.session, checkInAt, draft.now)) {
    return { code: 'check_in_time_invalid' };
  }
  trackAttendance(draft, signup, () => {
    if (checkInAt) recordCheckIn(draft, signup, checkInAt, 'admin');
    else Object.assign(signup, NO_CHECK_IN);
  });
}

export function reportRunningLate(
  { session, events }: SessionDraft,
  { userId }: SessionCommandOf<'reportRunningLate'>,
): HandlerResult {
  const signup = findSignup(session, userId);
  if (signup?.status !== 'confirmed') return { code: 'not_confirmed' };
  if (signup.isRunningLate || signup.checkInAt) return undefined;
  signup.isRunningLate = true;
  events.push({ type: 'runningLate', userId });
}

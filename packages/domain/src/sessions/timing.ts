import { addMinutesTo, isAtOrAfter, isBefore, type Instant } from '../common';
import type { SessionState } from './schemas';

export const ACTIVE_SESSION_STATES: SessionState['state'][] = ['open', 'locked'];

export const CHECK_IN_OPENS_BEFORE_START_MIN = 60;
export const FINISH_AFTER_END_MIN = 30;

type Schedule = Pick<SessionState, 'start' | 'durationMin'>;

export function getSessionEnd(session: Schedule): Instant {
  return addMinutesTo(session.start, session.durationMin);
}

export function getCheckInOpening(session: Schedule): Instant {
  return addMinutesTo(session.start, -CHECK_IN_OPENS_BEFORE_START_MIN);
}

/** The instant at which check-in closes and the session finishes by itself. */
export function getFinishDeadline(session: Schedule): Instant {
  return addMinutesTo(getSessionEnd(session), FINISH_AFTER_END_MIN);
}

export function isInCheckInWindow(session: Schedule, instant: Instant): boolean {
  return (
    isAtOrAfter(instant, getCheckInOpening(session)) &&
    isBefore(instant, getFinishDeadline(session))
  );
}

/** Whether an admin may record an arrival at `checkInAt`: inside the window and not in the future. */
export function isValidCheckInTime(session: Schedule, checkInAt: Instant, now: Instant): boolean {
  return isInCheckInWindow(session, checkInAt) && isAtOrAfter(now, checkInAt);
}

export function isSignupOpen(session: Pick<SessionState, 'opensAt'>, now: Instant): boolean {
  return session.opensAt === null || isAtOrAfter(now, session.opensAt);
}

export function isPastCutoff(session: Pick<SessionState, 'cutoff'>, now: Instant): boolean {
  return isAtOrAfter(now, session.cutoff);
}

export function hasStarted(session: Pick<SessionState, 'start'>, now: Instant): boolean {
  return isAtOrAfter(now, session.start);
}

export function hasEnded(session: Schedule, now: Instant): boolean {
  return isAtOrAfter(now, getSessionEnd(session));
}

export function isFinished(session: Pick<SessionState, 'state'>): boolean {
  return session.state === 'played' || session.state === 'settled';
}

/** Whether the session is neither finished nor cancelled. */
export function isActive(session: Pick<SessionState, 'state'>): boolean {
  return ACTIVE_SESSION_STATES.includes(session.state);
}

/** `cutoffHours` before `start`, or `start` itself when that instant is already past. */
export function getDefaultCutoff(start: Instant, cutoffHours: number, now: Instant): Instant {
  const cutoff = addMinutesTo(start, -cutoffHours * 60);
  return isBefore(now, cutoff) ? cutoff : start;
}

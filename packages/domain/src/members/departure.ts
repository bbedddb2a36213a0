import type { Instant } from '../common';
import type { SessionCommand } from '../sessions/commands/types';
import { canDropFree, getPlaceHolders, getStandbyQueue } from '../sessions/places';
import type { SessionState, SignupState } from '../sessions/schemas';
import { hasStarted, isInCheckInWindow } from '../sessions/timing';

/** Standby comes first, so that no freed place is given or offered to someone who is also leaving. */
function getDepartingSignups(session: SessionState, userId: string): SignupState[] {
  return [...getStandbyQueue(session), ...getPlaceHolders(session)].filter(
    (signup) => signup.userId === userId || signup.sponsorId === userId,
  );
}

/** Drops a member who leaves, and their guests, under the normal rules. */
export function getDepartureCommands(session: SessionState, userId: string): SessionCommand[] {
  return getDepartingSignups(session, userId).map((signup) => ({
    type: 'drop',
    userId: signup.userId,
  }));
}

/**
 * Takes a removed member and their guests off the list free of charge. After the start, that applies
 * only to a member who has yet to check in: they no longer can, and would become a no-show.
 */
export function getRemovalCommands(
  session: SessionState,
  userId: string,
  now: Instant,
): SessionCommand[] {
  const awaitsCheckIn = (signup: SignupState): boolean =>
    isInCheckInWindow(session, now) && !signup.checkInAt && !signup.needsRollCall;
  return getDepartingSignups(session, userId)
    .filter((signup) => !hasStarted(session, now) || awaitsCheckIn(signup))
    .map((signup) => ({ type: 'removePlayer', userId: signup.userId }));
}

/** The no-show fees that the member owes if they leave at `now` and nobody takes their places. */
export function getDepartureFeeFils(session: SessionState, userId: string, now: Instant): number {
  const offeredCount = getDepartingSignups(session, userId).filter(
    (signup) => !canDropFree(session, signup, now),
  ).length;
  return Math.min(offeredCount * session.rules.noShowFeeFils, session.courtCostFils);
}

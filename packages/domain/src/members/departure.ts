import type { Instant } from '../common';
import type { SessionCommand } from '../sessions/commands/types';
import { canDropFree, getPlaceHolders, getStandbyQueue } from '../sessions/places';
import type { SessionState, SignupState } from '../sessions/schemas';

/** Standby comes first, so that no freed place is given or offered to someone who is also leaving. */
function getDepartingSignups(session: SessionState, userId: string): SignupState[] {
  return [...getStandbyQueue(session), ...getPlaceHolders(session)].filter(
    (signup) => signup.userId === userId || signup.sponsorId === userId,
  );
}

/** Takes a member and their guests off the list: `drop` follows the rules, `removePlayer` is free. */
export function getDepartureCommands(
  session: SessionState,
  userId: string,
  type: 'drop' | 'removePlayer',
): SessionCommand[] {
  return getDepartingSignups(session, userId).map((signup) => ({ type, userId: signup.userId }));
}

/** The no-show fees that the member owes if they leave at `now` and nobody takes their places. */
export function getDepartureFeeFils(session: SessionState, userId: string, now: Instant): number {
  const offeredCount = getDepartingSignups(session, userId).filter(
    (signup) => !canDropFree(session, signup, now),
  ).length;
  return Math.min(offeredCount * session.rules.noShowFeeFils, session.courtCostFils);
}

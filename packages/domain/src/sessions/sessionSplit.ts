import { getMinutesBetween, type Instant } from '../common';
import { splitCost, type CostSplit, type SplitPlayer } from '../split/splitCost';
import { getCapacity, getPlaceHolders } from './places';
import type { SessionState, SignupState } from './schemas';

type SplitSignup = Pick<SignupState, 'userId' | 'status' | 'isReplaced' | 'checkInAt'>;

/** The part of a session that decides its split. */
export interface SplitSession extends Pick<SessionState, 'start' | 'courtCostFils' | 'rules'> {
  signups: SplitSignup[];
}

/** Whether the player pays the no-show fee, counting an open offer as untaken. */
export function paysNoShowFee(
  { rules }: SplitSession,
  { status, isReplaced }: SplitSignup,
): boolean {
  return status === 'noShow' || status === 'offered' || (isReplaced && !rules.offerWaivesFee);
}

function toSplitPlayers(session: SplitSession, signup: SplitSignup): SplitPlayer[] {
  const { userId, status } = signup;
  if (status === 'confirmed') {
    const arrivedAt: Instant = signup.checkInAt ?? session.start;
    return [{ userId, minutesLate: getMinutesBetween(session.start, arrivedAt) }];
  }
  return paysNoShowFee(session, signup) ? [{ userId, minutesLate: null }] : [];
}

/**
 * Splits the session's cost. Before the finish the result is provisional: it assumes that players
 * yet to check in arrive on time and that open offers stay untaken.
 */
export function splitSessionCost(session: SplitSession): CostSplit {
  return splitCost({
    costFils: session.courtCostFils,
    rules: session.rules,
    players: session.signups.flatMap((signup) => toSplitPlayers(session, signup)),
  });
}

/** The cost per head once every place is filled. */
export function estimateFullShareFils(
  session: Pick<SessionState, 'courts' | 'rules' | 'courtCostFils'>,
): number {
  return Math.ceil(session.courtCostFils / getCapacity(session));
}

/** The cost per head if everyone who holds a place plays on time; null while nobody does. */
export function estimateShareFils(session: SessionState): number | null {
  const playerCount = getPlaceHolders(session).length;
  return playerCount === 0 ? null : Math.ceil(session.courtCostFils / playerCount);
}

/** `estimateShareFils`, or the cost per head of a full session while nobody holds a place. */
export function estimateProvisionalShareFils(session: SessionState): number {
  return estimateShareFils(session) ?? estimateFullShareFils(session);
}

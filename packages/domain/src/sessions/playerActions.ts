import type { Instant } from '../common';
import { canDropFree, countFreePlaces, findOfferOpenTo, findSignup } from './places';
import type { SessionState, SignupState } from './schemas';
import { hasEnded, hasStarted, isActive, isInCheckInWindow, isSignupOpen } from './timing';

export type PlayerAction =
  | 'join'
  | 'joinStandby'
  | 'takeFreePlace'
  | 'acceptOffer'
  | 'checkIn'
  | 'drop'
  | 'offer'
  | 'widenOffer'
  | 'withdrawOffer';

function getConfirmedActions(
  session: SessionState,
  signup: SignupState,
  now: Instant,
): PlayerAction[] {
  const actions: PlayerAction[] = [];
  if (!signup.checkInAt && isInCheckInWindow(session, now)) actions.push('checkIn');
  if (!hasStarted(session, now)) actions.push(canDropFree(session, signup, now) ? 'drop' : 'offer');
  return actions;
}

function getOfferedActions(
  session: SessionState,
  signup: SignupState,
  now: Instant,
): PlayerAction[] {
  if (hasStarted(session, now)) return [];
  return signup.offerAudience === 'standby' ? ['widenOffer', 'withdrawOffer'] : ['withdrawOffer'];
}

/** How a player without a place can get one, or wait for one. */
function getEntryActions(session: SessionState, userId: string, now: Instant): PlayerAction[] {
  if (!isSignupOpen(session, now)) return [];
  if (!hasStarted(session, now) && findOfferOpenTo(session, userId)) return ['acceptOffer'];
  const status = findSignup(session, userId)?.status;
  if (countFreePlaces(session) > 0) return [status === 'standby' ? 'takeFreePlace' : 'join'];
  return status === 'standby' || status === 'noShow' ? [] : ['joinStandby'];
}

/** What `userId` can do with their place at `now`, the main action first. */
export function getPlayerActions(
  session: SessionState,
  userId: string,
  now: Instant,
): PlayerAction[] {
  if (!isActive(session)) return [];
  const signup = findSignup(session, userId);
  if (signup?.status === 'confirmed') return getConfirmedActions(session, signup, now);
  if (signup?.status === 'offered') return getOfferedActions(session, signup, now);
  if (hasEnded(session, now)) return [];
  const entryActions = getEntryActions(session, userId, now);
  return signup?.status === 'standby' ? [...entryActions, 'drop'] : entryActions;
}

/** The most that an untaken offer can cost: fees never exceed the court cost. */
export function getFeeAtStakeFils(session: SessionState): number {
  return Math.min(session.rules.noShowFeeFils, session.courtCostFils);
}

import { getEarlier, isBefore } from '../../common';
import {
  canDropFree,
  countReachableStandby,
  findOfferOpenTo,
  findSignup,
  getOffers,
  holdsPlace,
  isListed,
} from '../places';
import type { SignupState } from '../schemas';
import { hasEnded, hasStarted, isPastCutoff } from '../timing';
import {
  NO_CHECK_IN,
  NO_OFFER,
  admitSignup,
  ensureSignup,
  transferOffer,
  unlistSignup,
  widenOffer,
} from './signupChanges';
import type { HandlerResult, SessionCommandOf, SessionDraft } from './types';

function checkSignupIsOpen({ session, now }: SessionDraft): HandlerResult {
  if (session.opensAt) return { code: 'signup_not_open', params: { opensAt: session.opensAt } };
  if (hasEnded(session, now)) return { code: 'session_ended' };
}

export function withdrawOffer(
  { session }: SessionDraft,
  { userId }: SessionCommandOf<'withdrawOffer' | 'join'>,
): HandlerResult {
  const signup = findSignup(session, userId);
  if (!signup || !holdsPlace(signup)) return { code: 'offer_closed' };
  signup.status = 'confirmed';
  Object.assign(signup, NO_OFFER);
}

export function joinSession(draft: SessionDraft, command: SessionCommandOf<'join'>): HandlerResult {
  const signup = ensureSignup(draft, command.userId);
  if (holdsPlace(signup)) return withdrawOffer(draft, command);
  const offer = findOfferOpenTo(draft.session, command.userId);
  return checkSignupIsOpen(draft) ?? admitSignup(draft, signup, offer);
}

export function addGuest(
  draft: SessionDraft,
  { userId, sponsorId }: SessionCommandOf<'addGuest'>,
): HandlerResult {
  if (!draft.session.rules.allowGuests) return { code: 'guests_not_allowed' };
  const signup = ensureSignup(draft, userId);
  signup.sponsorId = sponsorId;
  signup.needsRollCall = true;
  return joinSession(draft, { type: 'join', userId });
}

export function acceptOffer(
  draft: SessionDraft,
  { userId }: SessionCommandOf<'acceptOffer'>,
): HandlerResult {
  const offer = findOfferOpenTo(draft.session, userId);
  if (!offer) return { code: 'offer_unavailable' };
  transferOffer(draft, offer, ensureSignup(draft, userId));
}

function dropAfterCutoff(
  { session, events, now }: SessionDraft,
  signup: SignupState,
  { userId, audience = 'standby', tappedAt }: SessionCommandOf<'drop' | 'offer'>,
): void {
  signup.offeredAt = now;
  signup.dropTappedAt = tappedAt ? getEarlier(tappedAt, now) : null;
  if (hasStarted(session, now)) {
    unlistSignup(signup, 'noShow');
    events.push({ type: 'offerExpired', userId });
    return;
  }
  signup.status = 'offered';
  signup.offerAudience = countReachableStandby(session) > 0 ? audience : 'group';
  Object.assign(signup, NO_CHECK_IN);
  events.push({ type: 'offered', userId, audience: signup.offerAudience });
  if (tappedAt && isBefore(tappedAt, session.cutoff)) {
    events.push({ type: 'dropReceivedLate', userId });
  }
}

export function dropPlayer(
  draft: SessionDraft,
  command: SessionCommandOf<'drop' | 'offer'>,
): HandlerResult {
  const { session, now } = draft;
  const signup = findSignup(session, command.userId);
  if (!signup || !isListed(signup)) return { code: 'not_signed_up' };
  if (signup.checkInAt && hasStarted(session, now)) return { code: 'already_checked_in' };

  if (canDropFree(session, signup, now)) unlistSignup(signup, 'dropped');
  else if (signup.status === 'confirmed') dropAfterCutoff(draft, signup, command);
  else if (command.audience === 'group') widenOffer(draft, signup);
}

export function offerPlace(draft: SessionDraft, command: SessionCommandOf<'offer'>): HandlerResult {
  if (!isPastCutoff(draft.session, draft.now)) return { code: 'cutoff_not_reached' };
  const signup = findSignup(draft.session, command.userId);
  if (!signup || !holdsPlace(signup)) return { code: 'not_confirmed' };
  return dropPlayer(draft, command);
}

export function addPlayer(
  draft: SessionDraft,
  { userId, needsRollCall, sponsorId }: SessionCommandOf<'addPlayer'>,
): HandlerResult {
  if (sponsorId && !draft.session.rules.allowGuests) return { code: 'guests_not_allowed' };
  const signup = ensureSignup(draft, userId);
  if (holdsPlace(signup)) return undefined;

  const previousStatus = signup.status;
  const refusal = admitSignup(draft, signup, getOffers(draft.session)[0]);
  if (refusal || signup.status === previousStatus) return refusal;

  signup.needsRollCall = needsRollCall;
  signup.sponsorId = sponsorId ?? signup.sponsorId;
  signup.mayDropFree = true;
  draft.events.push({ type: 'added', userId });
}

export function removePlayer(
  { session, events }: SessionDraft,
  { userId }: SessionCommandOf<'removePlayer'>,
): HandlerResult {
  const signup = findSignup(session, userId);
  if (!signup || (signup.status === 'dropped' && !signup.isReplaced)) {
    return { code: 'not_signed_up' };
  }
  unlistSignup(signup, 'dropped');
  Object.assign(signup, NO_OFFER);
  events.push({ type: 'removed', userId });
}

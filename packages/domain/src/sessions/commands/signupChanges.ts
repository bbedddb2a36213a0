import { LIMITS } from '../../common';
import {
  countFreePlaces,
  countReachableStandby,
  findSignup,
  getOffers,
  getPlaceHolders,
  getStandbyQueue,
  isListed,
} from '../places';
import type { SignupState } from '../schemas';
import { isPastCutoff } from '../timing';
import type { HandlerResult, SessionDraft } from './types';

export const NO_CHECK_IN = {
  checkInAt: null,
  checkInReceivedAt: null,
  checkInMethod: null,
  claimedCheckInAt: null,
  isRunningLate: false,
} satisfies Partial<SignupState>;

export const NO_OFFER = {
  offerAudience: null,
  offeredAt: null,
  dropTappedAt: null,
  isReplaced: false,
} satisfies Partial<SignupState>;

function getNextPosition(queue: SignupState[]): number {
  return (queue.at(-1)?.position ?? 0) + 1;
}

/** Returns the player's signup, creating an unlisted one if they have none. */
export function ensureSignup({ session, now }: SessionDraft, userId: string): SignupState {
  const existing = findSignup(session, userId);
  if (existing) return existing;
  const signup: SignupState = {
    userId,
    sponsorId: null,
    needsRollCall: false,
    status: 'dropped',
    position: 0,
    joinedAt: now,
    mayDropFree: false,
    ...NO_OFFER,
    ...NO_CHECK_IN,
  };
  session.signups.push(signup);
  return signup;
}

export function confirmSignup({ session, now }: SessionDraft, signup: SignupState): void {
  if (!isListed(signup)) signup.joinedAt = now;
  signup.position = getNextPosition(getPlaceHolders(session));
  signup.status = 'confirmed';
  Object.assign(signup, NO_OFFER);
}

export function unlistSignup(signup: SignupState, status: 'dropped' | 'noShow'): void {
  signup.status = status;
  signup.position = 0;
  signup.offerAudience = null;
  signup.mayDropFree = false;
  Object.assign(signup, NO_CHECK_IN);
}

export function transferOffer(draft: SessionDraft, offer: SignupState, taker: SignupState): void {
  unlistSignup(offer, 'dropped');
  offer.isReplaced = true;
  confirmSignup(draft, taker);
  draft.events.push({ type: 'offerTaken', userId: offer.userId, takerId: taker.userId });
}

/** Gives `signup` the offered place, otherwise a free place, otherwise the back of standby. */
export function admitSignup(
  draft: SessionDraft,
  signup: SignupState,
  offer: SignupState | undefined,
): HandlerResult {
  if (offer) {
    transferOffer(draft, offer, signup);
  } else if (countFreePlaces(draft.session) > 0) {
    confirmSignup(draft, signup);
  } else if (signup.status === 'noShow') {
    // Moving to standby would erase the no-show fee.
    return { code: 'no_free_place' };
  } else if (signup.status !== 'standby') {
    const standbyQueue = getStandbyQueue(draft.session);
    if (standbyQueue.length >= LIMITS.standbyCount) {
      return { code: 'standby_full', params: { limit: LIMITS.standbyCount } };
    }
    signup.status = 'standby';
    signup.position = getNextPosition(standbyQueue);
    signup.joinedAt = draft.now;
  }
}

/** Before the cut-off, fills every free place from the front of standby. */
export function promoteStandby(draft: SessionDraft): void {
  const { session, events, now } = draft;
  if (isPastCutoff(session, now)) return;
  for (const signup of getStandbyQueue(session).slice(0, countFreePlaces(session))) {
    confirmSignup(draft, signup);
    events.push({ type: 'promoted', userId: signup.userId });
  }
}

export function widenOffer({ events }: SessionDraft, offer: SignupState): void {
  if (offer.offerAudience === 'group') return;
  offer.offerAudience = 'group';
  events.push({ type: 'offerWidened', userId: offer.userId });
}

/** With nobody on standby who can accept, every offer goes to the whole group. */
export function widenUnreachableOffers(draft: SessionDraft): void {
  if (countReachableStandby(draft.session) > 0) return;
  getOffers(draft.session).forEach((offer) => widenOffer(draft, offer));
}

export function closePositionGaps({ session }: SessionDraft): void {
  for (const queue of [getPlaceHolders(session), getStandbyQueue(session)]) {
    queue.forEach((signup, index) => {
      signup.position = index + 1;
    });
  }
}

import { LIMITS } from '../../common';
import { getCapacity, holdsPlace, isListed } from '../places';
import type { SignupState } from '../schemas';
import { isPastCutoff } from '../timing';
import { removePlayer } from './placeCommands';
import { NO_CHECK_IN, NO_OFFER, confirmSignup, ensureSignup } from './signupChanges';
import type { HandlerResult, ListedPlayer, SessionCommandOf, SessionDraft } from './types';

/** Records the addition of a player who is not yet on the list. */
function recordAddition(draft: SessionDraft, player: ListedPlayer): SignupState {
  const signup = ensureSignup(draft, player.userId);
  if (isListed(signup)) return signup;
  signup.needsRollCall = player.needsRollCall;
  signup.sponsorId = player.sponsorId ?? signup.sponsorId;
  signup.joinedAt = draft.now;
  signup.mayDropFree = true;
  draft.events.push({ type: 'added', userId: player.userId });
  return signup;
}

function assignPlace(draft: SessionDraft, signup: SignupState): void {
  if (holdsPlace(signup)) return;
  if (signup.status === 'standby') draft.events.push({ type: 'promoted', userId: signup.userId });
  signup.mayDropFree = true;
  confirmSignup(draft, signup);
}

function assignStandby(draft: SessionDraft, signup: SignupState, position: number): void {
  if (holdsPlace(signup)) {
    Object.assign(signup, NO_OFFER, NO_CHECK_IN);
    draft.events.push({ type: 'demoted', userId: signup.userId });
  }
  signup.status = 'standby';
  signup.position = position;
}

/**
 * Makes `players` the whole list, fining nobody. Those who do not fit lead the standby queue, and
 * before the cut-off standby fills any free places. Whoever keeps a place keeps their position.
 */
export function replaceList(
  draft: SessionDraft,
  { players }: SessionCommandOf<'replaceList'>,
): HandlerResult {
  const { session, now } = draft;
  if (!session.rules.allowGuests && players.some((player) => player.sponsorId)) {
    return { code: 'guests_not_allowed' };
  }

  const playing = players.filter((player) => !player.isStandby);
  const queue = [...playing, ...players.filter((player) => player.isStandby)];
  const eligibleCount = isPastCutoff(session, now) ? playing.length : queue.length;
  const placeCount = Math.min(getCapacity(session), eligibleCount);
  if (queue.length - placeCount > LIMITS.standbyCount) {
    return { code: 'standby_full', params: { limit: LIMITS.standbyCount } };
  }

  const keptIds = new Set(players.map((player) => player.userId));
  for (const { userId } of session.signups.filter(isListed)) {
    if (!keptIds.has(userId)) removePlayer(draft, { type: 'removePlayer', userId });
  }

  const signups = queue.map((player) => recordAddition(draft, player));
  const standbySignups = signups.slice(placeCount);
  // Moving to standby would erase the no-show fee.
  if (standbySignups.some(({ status }) => status === 'noShow')) return { code: 'no_free_place' };
  standbySignups.forEach((signup, index) => assignStandby(draft, signup, index + 1));
  signups.slice(0, placeCount).forEach((signup) => assignPlace(draft, signup));
}

import { toFailure, toSuccess, type Instant } from '../../common';
import { countFreePlaces, getStandbyQueue } from '../places';
import type { SessionState } from '../schemas';
import { hasEnded, isActive, isFinished } from '../timing';
import { checkInPlayer, correctCheckIn, reportRunningLate } from './arrivalCommands';
import { applyDueTransitions } from './dueTransitions';
import { correctSession, finishSession } from './finishCommands';
import { replaceList } from './listCommands';
import {
  acceptOffer,
  addGuest,
  addPlayer,
  dropPlayer,
  joinSession,
  offerPlace,
  removePlayer,
  withdrawOffer,
} from './placeCommands';
import { cancelSession, updateSession } from './planCommands';
import { closePositionGaps, promoteStandby, widenUnreachableOffers } from './signupChanges';
import type { HandlerResult, SessionCommand, SessionDecision, SessionDraft } from './types';

const COMMANDS_AFTER_FINISH: SessionCommand['type'][] = ['checkIn', 'correct'];

function applyCommand(draft: SessionDraft, command: SessionCommand): HandlerResult {
  if (draft.session.state === 'cancelled') return { code: 'session_cancelled' };
  if (isFinished(draft.session) && !COMMANDS_AFTER_FINISH.includes(command.type)) {
    return { code: 'session_finished' };
  }
  switch (command.type) {
    case 'join':
      return joinSession(draft, command);
    case 'addGuest':
      return addGuest(draft, command);
    case 'drop':
      return dropPlayer(draft, command);
    case 'offer':
      return offerPlace(draft, command);
    case 'acceptOffer':
      return acceptOffer(draft, command);
    case 'withdrawOffer':
      return withdrawOffer(draft, command);
    case 'checkIn':
      return checkInPlayer(draft, command);
    case 'reportRunningLate':
      return reportRunningLate(draft, command);
    case 'addPlayer':
      return addPlayer(draft, command);
    case 'removePlayer':
      return removePlayer(draft, command);
    case 'replaceList':
      return replaceList(draft, command);
    case 'correctCheckIn':
      return correctCheckIn(draft, command);
    case 'update':
      return updateSession(draft, command);
    case 'cancel':
      return cancelSession(draft);
    case 'finish':
      return finishSession(draft, command);
    case 'correct':
      return correctSession(draft, command);
  }
}

function isPlaceNewlyFreeForStandby(
  previous: SessionState,
  { session, now }: SessionDraft,
): boolean {
  return (
    isActive(session) &&
    !hasEnded(session, now) &&
    getStandbyQueue(session).length > 0 &&
    countFreePlaces(session) > countFreePlaces(previous)
  );
}

/**
 * Brings `session` up to `now`, then applies `commands` in order, all or none. The server stores
 * the result; the app lays pending actions over its last snapshot with the same function.
 */
export function applySessionCommands(
  session: SessionState,
  commands: SessionCommand[],
  now: Instant,
): SessionDecision {
  const signups = session.signups.map((signup) => ({ ...signup }));
  const draft: SessionDraft = { session: { ...session, signups }, events: [], now };

  applyDueTransitions(draft);
  closePositionGaps(draft);
  for (const command of commands) {
    const refusal = applyCommand(draft, command);
    if (refusal) return toFailure(refusal);
    promoteStandby(draft);
    widenUnreachableOffers(draft);
    applyDueTransitions(draft);
    closePositionGaps(draft);
  }
  if (isPlaceNewlyFreeForStandby(session, draft)) draft.events.push({ type: 'placeFreed' });
  return toSuccess({ session: draft.session, events: draft.events });
}

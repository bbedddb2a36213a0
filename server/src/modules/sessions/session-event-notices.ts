import {
  estimateShareFils,
  findSignup,
  getCapacity,
  getPlaceHolders,
  getStandbyQueue,
  hasEnded,
  isListed,
  isReachable,
  isShortAtCutoff,
  type SessionEvent,
  type SignupState,
} from '@arba/domain';
import type { NewNotice } from '#modules/notices/notices.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { findSessionMemberIds } from './session-members';
import type { StoredSession } from './session-storage';

export type AddressedNotice = NewNotice & { userIds: string[] };

/** The notice that a sponsor gets when the event is about their guest. */
const GUEST_NOTICE_KINDS = {
  promoted: 'guestPromoted',
  demoted: 'guestDemoted',
  added: 'guestAdded',
  removed: 'guestRemoved',
  feeReleased: 'guestRemoved',
  offerTaken: 'guestOfferTaken',
  offerExpired: 'guestOfferExpired',
} as const;

function describePlaceChange(
  session: StoredSession,
  { type, userId }: { type: keyof typeof GUEST_NOTICE_KINDS; userId: string },
): AddressedNotice {
  const sponsorId = findSignup(session, userId)?.sponsorId;
  return sponsorId
    ? { kind: GUEST_NOTICE_KINDS[type], userIds: [sponsorId], actorId: userId }
    : { kind: type, userIds: [userId] };
}

/** A guest has no account, so their sponsor gets their notices. */
function getContactIds(signups: SignupState[]): string[] {
  return signups.map((signup) => signup.sponsorId ?? signup.userId);
}

async function findMemberIdsExcept(
  { db }: UnitOfWork,
  session: StoredSession,
  excluded: SignupState[],
): Promise<string[]> {
  const excludedIds = new Set(excluded.map((signup) => signup.userId));
  return (await findSessionMemberIds(db, session)).filter((userId) => !excludedIds.has(userId));
}

/** A name-only player gets no notices, so the admins are asked to pass the promotion on. */
async function describePromotion(
  { db, actorId }: UnitOfWork,
  session: StoredSession,
  userId: string,
): Promise<AddressedNotice> {
  const signup = findSignup(session, userId);
  if (!signup || isReachable(signup))
    return describePlaceChange(session, { type: 'promoted', userId });
  const adminIds = await findSessionMemberIds(db, session, 'admin');
  const userIds = adminIds.filter((adminId) => adminId !== actorId);
  return { kind: 'nameOnlyPromoted', userIds, actorId: userId };
}

async function describeShortSession(
  { db, now }: UnitOfWork,
  session: StoredSession,
): Promise<AddressedNotice | null> {
  if (!isShortAtCutoff(session, now)) return null;
  return {
    kind: 'shortAtCutoff',
    userIds: await findSessionMemberIds(db, session, 'admin'),
    params: {
      playerCount: getPlaceHolders(session).length,
      capacity: getCapacity(session),
      shareFils: estimateShareFils(session) ?? session.courtCostFils,
    },
  };
}

/** The notice for `event` and its recipients; null for an event that has no notice. */
export async function describeSessionEvent(
  work: UnitOfWork,
  session: StoredSession,
  event: SessionEvent,
): Promise<AddressedNotice | null> {
  const listed = session.signups.filter(isListed);
  const excludeActor = (userIds: string[]): string[] => userIds.filter((id) => id !== work.actorId);
  switch (event.type) {
    case 'promoted':
      return describePromotion(work, session, event.userId);
    case 'demoted':
    case 'offerExpired':
    case 'feeReleased':
      return describePlaceChange(session, event);
    case 'added':
    case 'removed':
      return event.userId === work.actorId ? null : describePlaceChange(session, event);
    case 'offerTaken':
      return { actorId: event.takerId, ...describePlaceChange(session, event) };
    case 'dropReceivedLate':
    case 'checkInRefused':
      return { kind: event.type, userIds: [event.userId] };
    case 'moved':
    case 'cancelled':
      return { kind: event.type, userIds: excludeActor(getContactIds(listed)) };
    case 'runningLate':
      return {
        kind: event.type,
        userIds: excludeActor(getContactIds(getPlaceHolders(session))),
        actorId: event.userId,
      };
    case 'placeFreed':
      return { kind: event.type, userIds: getContactIds(getStandbyQueue(session)) };
    case 'offered': {
      const userIds =
        event.audience === 'standby'
          ? getContactIds(getStandbyQueue(session))
          : await findMemberIdsExcept(work, session, getPlaceHolders(session));
      return { kind: 'offered', userIds: excludeActor(userIds) };
    }
    case 'offerWidened':
      return {
        kind: 'offered',
        userIds: excludeActor(await findMemberIdsExcept(work, session, listed)),
      };
    case 'opened':
      if (hasEnded(session, work.now)) return null;
      return { kind: 'signupOpened', userIds: await findSessionMemberIds(work.db, session) };
    case 'locked':
      return describeShortSession(work, session);
    case 'rollCallDue':
      return { kind: event.type, userIds: await findSessionMemberIds(work.db, session, 'admin') };
    case 'checkInClaimed':
      return {
        kind: event.type,
        userIds: await findSessionMemberIds(work.db, session, 'admin'),
        actorId: event.userId,
      };
    default:
      return null;
  }
}

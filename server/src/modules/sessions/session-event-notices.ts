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
import type { Recipients } from '#modules/notices/recipients';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { findSessionMemberIds } from './session-members';
import type { StoredSession } from './session-storage';

export type AddressedNotice = NewNotice & { recipients: Recipients };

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
    ? { kind: GUEST_NOTICE_KINDS[type], recipients: [sponsorId], actorId: userId }
    : { kind: type, recipients: [userId] };
}

/** A guest has no account, so their sponsor gets their notices. */
function getContactIds(signups: SignupState[]): string[] {
  return signups.map((signup) => signup.sponsorId ?? signup.userId);
}

async function findMembersExcept(
  { db }: UnitOfWork,
  session: StoredSession,
  excludedIds: string[],
): Promise<Recipients> {
  if (session.groupId) return { groupId: session.groupId, excludedIds };
  return (await findSessionMemberIds(db, session)).filter((id) => !excludedIds.includes(id));
}

/** An offer to every member except the actor and the players of `excluded`. */
async function describeGroupOffer(
  work: UnitOfWork,
  session: StoredSession,
  excluded: SignupState[],
): Promise<AddressedNotice> {
  const excludedIds = excluded.map((signup) => signup.userId).concat(work.actorId ?? []);
  return { kind: 'offered', recipients: await findMembersExcept(work, session, excludedIds) };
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
  const recipients = adminIds.filter((adminId) => adminId !== actorId);
  return { kind: 'nameOnlyPromoted', recipients, actorId: userId };
}

async function describeShortSession(
  { db, now }: UnitOfWork,
  session: StoredSession,
): Promise<AddressedNotice | null> {
  if (!isShortAtCutoff(session, now)) return null;
  return {
    kind: 'shortAtCutoff',
    recipients: await findSessionMemberIds(db, session, 'admin'),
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
      return { kind: event.type, recipients: [event.userId] };
    case 'moved':
    case 'cancelled':
      return { kind: event.type, recipients: excludeActor(getContactIds(listed)) };
    case 'runningLate':
      return {
        kind: event.type,
        recipients: excludeActor(getContactIds(getPlaceHolders(session))),
        actorId: event.userId,
      };
    case 'placeFreed':
      return { kind: event.type, recipients: getContactIds(getStandbyQueue(session)) };
    case 'offered':
      return event.audience === 'standby'
        ? { kind: 'offered', recipients: excludeActor(getContactIds(getStandbyQueue(session))) }
        : describeGroupOffer(work, session, getPlaceHolders(session));
    case 'offerWidened':
      return describeGroupOffer(work, session, listed);
    case 'opened':
      if (hasEnded(session, work.now)) return null;
      return { kind: 'signupOpened', recipients: await findMembersExcept(work, session, []) };
    case 'locked':
      return describeShortSession(work, session);
    case 'rollCallDue':
      return {
        kind: event.type,
        recipients: await findSessionMemberIds(work.db, session, 'admin'),
      };
    case 'checkInClaimed':
      return {
        kind: event.type,
        recipients: await findSessionMemberIds(work.db, session, 'admin'),
        actorId: event.userId,
      };
    default:
      return null;
  }
}

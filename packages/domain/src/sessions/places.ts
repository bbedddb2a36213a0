import { compareInstants, createRange, type Instant } from '../common';
import type { SessionState, SignupState } from './schemas';
import { hasStarted, isPastCutoff } from './timing';

/** A session whose signups may carry more than the rules need, such as the player's name. */
type SessionWith<Entry extends SignupState> = Omit<SessionState, 'signups'> & { signups: Entry[] };

export interface CourtPlaces<Entry> {
  courtNumber: number;
  signups: Entry[];
  freeCount: number;
}

function compareByPosition(left: SignupState, right: SignupState): number {
  return left.position - right.position;
}

/** An offered place stays with its player until someone takes it. */
export function holdsPlace(signup: Pick<SignupState, 'status'>): boolean {
  return signup.status === 'confirmed' || signup.status === 'offered';
}

export function isListed(signup: Pick<SignupState, 'status'>): boolean {
  return holdsPlace(signup) || signup.status === 'standby';
}

export function findSignup<Entry extends SignupState>(
  session: { signups: Entry[] },
  userId: string,
): Entry | undefined {
  return session.signups.find((signup) => signup.userId === userId);
}

/** The players who hold a place, in the order in which they got it. */
export function getPlaceHolders<Entry extends SignupState>(session: { signups: Entry[] }): Entry[] {
  return session.signups.filter(holdsPlace).sort(compareByPosition);
}

export function getStandbyQueue<Entry extends SignupState>(session: { signups: Entry[] }): Entry[] {
  return session.signups.filter((signup) => signup.status === 'standby').sort(compareByPosition);
}

/** False for a name-only player, who has neither an account nor a sponsor to act for them. */
export function isReachable(signup: SignupState): boolean {
  return !signup.needsRollCall || signup.sponsorId !== null;
}

export function countReachableStandby(session: { signups: SignupState[] }): number {
  return getStandbyQueue(session).filter(isReachable).length;
}

/** The places on offer, oldest first. */
export function getOffers<Entry extends SignupState>(session: { signups: Entry[] }): Entry[] {
  return getPlaceHolders(session)
    .filter((signup) => signup.status === 'offered')
    .sort((left, right) =>
      compareInstants(left.offeredAt ?? left.joinedAt, right.offeredAt ?? right.joinedAt),
    );
}

/** The oldest offer that `userId` may take. */
export function findOfferOpenTo<Entry extends SignupState>(
  session: { signups: Entry[] },
  userId: string,
): Entry | undefined {
  const signup = findSignup(session, userId);
  if (signup && holdsPlace(signup)) return undefined;
  const isOnStandby = signup?.status === 'standby';
  return getOffers(session).find((offer) => isOnStandby || offer.offerAudience === 'group');
}

export function getCapacity(session: Pick<SessionState, 'courts' | 'rules'>): number {
  return session.courts * session.rules.maxPerCourt;
}

export function countFreePlaces(session: SessionState): number {
  return getCapacity(session) - session.signups.filter(holdsPlace).length;
}

/** The free places, and those whose players have offered them. */
export function countNeededPlayers(session: SessionState): number {
  return countFreePlaces(session) + getOffers(session).length;
}

/** The club's number for the session's `court`, which counts from 1. */
export function getCourtNumber(session: Pick<SessionState, 'courtNumbers'>, court: number): number {
  return session.courtNumbers?.[court - 1] ?? court;
}

/** Fills the courts in sign-up order, which shows the courts that still need players. */
export function getCourtPlaces<Entry extends SignupState>(
  session: SessionWith<Entry>,
): CourtPlaces<Entry>[] {
  const holders = getPlaceHolders(session);
  const { maxPerCourt } = session.rules;
  return createRange(1, session.courts).map((court) => {
    const signups = holders.slice((court - 1) * maxPerCourt, court * maxPerCourt);
    const freeCount = maxPerCourt - signups.length;
    return { courtNumber: getCourtNumber(session, court), signups, freeCount };
  });
}

/** Whether dropping out at `now` is free of any fee; otherwise it offers the place. */
export function canDropFree(session: SessionState, signup: SignupState, now: Instant): boolean {
  if (signup.status === 'standby' || !isPastCutoff(session, now)) return true;
  return signup.mayDropFree && !hasStarted(session, now);
}

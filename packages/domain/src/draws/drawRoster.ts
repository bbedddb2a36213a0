import type { Instant } from '../common';
import { getPlaceHolders } from '../sessions/places';
import type { SessionState, SignupState } from '../sessions/schemas';
import { hasStarted } from '../sessions/timing';
import { getLineupPlayers, getTeamSize, type Lineup } from './lineup';

/**
 * The place holders who count as present for round 2. While nobody has checked in, that is all of
 * them. Name-only players and guests cannot check themselves in, so they always count.
 */
export function getPresentPlayers<Entry extends SignupState>(session: {
  signups: Entry[];
}): Entry[] {
  const holders = getPlaceHolders(session);
  if (!holders.some((signup) => signup.checkInAt)) return holders;
  return holders.filter((signup) => signup.checkInAt || signup.needsRollCall);
}

/** Whether players are arriving or playing while some have not checked in, so an admin must say. */
export function isPresenceUncertain(session: SessionState, now: Instant): boolean {
  const holders = getPlaceHolders(session);
  const checkedInCount = holders.filter((signup) => signup.checkInAt).length;
  return checkedInCount < holders.length && (checkedInCount > 0 || hasStarted(session, now));
}

/** How many more players it takes to fill one court. */
export function countMissingPlayers(playerCount: number, maxPerCourt: number): number {
  return Math.max(0, 2 * getTeamSize(maxPerCourt) - playerCount);
}

/**
 * Who belongs in `lineup` once the session has changed from `before` to `after`: those in it who
 * still hold a place, and anyone who has just got a place or checked in.
 */
export function getUpdatedRoster(
  lineup: Lineup,
  before: SessionState,
  after: SessionState,
): string[] {
  const drawnIds = new Set(getLineupPlayers(lineup));
  const previousHolders = new Map(getPlaceHolders(before).map((signup) => [signup.userId, signup]));
  return getPlaceHolders(after)
    .filter(({ userId, checkInAt }) => {
      const previous = previousHolders.get(userId);
      return drawnIds.has(userId) || !previous || (checkInAt && !previous.checkInAt);
    })
    .map((signup) => signup.userId);
}

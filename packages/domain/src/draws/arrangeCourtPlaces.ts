import { getCourtPlaces, getPlaceHolders, type CourtPlaces } from '../sessions/places';
import type { Session, Signup } from '../sessions/schemas';
import { getMatchupPlayers, type Lineup } from './lineup';
import { resolveLineup } from './resolveLineup';

/** The session's places with each drawn player on their court. The others fill the places left. */
export function arrangeCourtPlaces(session: Session, lineup: Lineup): CourtPlaces<Signup>[] {
  const { maxPerCourt } = session.rules;
  const { courts } = resolveLineup(lineup, session);
  const playingIds = lineup.courts.flatMap(getMatchupPlayers);
  const others = getPlaceHolders(session).filter(({ userId }) => !playingIds.includes(userId));

  return getCourtPlaces(session).map(({ courtNumber }, index) => {
    const { teamA = [], teamB = [] } = courts[index] ?? {};
    const extras = others.splice(0, maxPerCourt - teamA.length - teamB.length);
    // Free places are shown last, so a team with a vacant slot goes last too.
    const signups =
      teamA.length < teamB.length
        ? [...teamB, ...extras, ...teamA]
        : [...teamA, ...extras, ...teamB];
    return { courtNumber, signups, freeCount: maxPerCourt - signups.length };
  });
}

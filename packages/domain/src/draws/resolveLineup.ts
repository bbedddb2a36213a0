import { getPlaceHolders } from '../sessions/places';
import type { Session, Signup } from '../sessions/schemas';
import { getMatchupPlayers, mapLineup, type DrawPlayer, type Lineup } from './lineup';

export type DrawnSignup = Signup & DrawPlayer;

interface CourtAssignment<Player> {
  court: number;
  partner: Player | undefined;
  opponents: Player[];
}

/** Replaces ids with signups. Whoever holds no place in `session` is left out of a cached draw too. */
export function resolveLineup(lineup: Lineup, session: Session): Lineup<DrawnSignup> {
  const holders = new Map(getPlaceHolders(session).map((signup) => [signup.userId, signup]));
  return mapLineup(lineup, (userId) => {
    const signup = holders.get(userId);
    return signup && { ...signup, level: signup.user.level };
  });
}

/** Where and with whom `userId` plays, or undefined if they are not in `lineup`. */
export function findCourtAssignment<Player extends DrawPlayer>(
  { courts, resting }: Lineup<Player>,
  userId: string,
): CourtAssignment<Player> | 'resting' | undefined {
  const isUser = (player: Player): boolean => player.userId === userId;
  const matchup = courts.find((candidate) => getMatchupPlayers(candidate).some(isUser));
  if (!matchup) return resting.some(isUser) ? 'resting' : undefined;

  const { court, teamA, teamB } = matchup;
  const [team, opponents] = teamA.some(isUser) ? [teamA, teamB] : [teamB, teamA];
  return { court, partner: team.find((player) => !isUser(player)), opponents };
}

import { sumBy } from '../common';
import {
  getCourtSpread,
  getMatchupPlayers,
  getPairings,
  getTeamGap,
  mapLineup,
  type DrawPlayer,
  type Lineup,
  type Matchup,
} from './lineup';
import { findLeastSpread } from './search/levelSearch';
import { drawSingles } from './search/singles';
import { splitIntoTeams, type Pairings } from './search/teams';

interface Evenness {
  /** What `difference` compares: several doubles courts, the teams of a lone one, or singles players. */
  measure: 'courts' | 'teams' | 'opponents';
  difference: number;
  /** Whether no draw of the players on court is more even by that measure. */
  isClosestPossible: boolean;
}

export interface LineupBalance extends Evenness {
  /** The number of pairs that the previous round has too. */
  repeatCount: number;
  /** Whether drawing again would make it more even, repeat fewer pairs or share rests better. */
  canImprove: boolean;
}

function measureEvenness(
  courts: Matchup<DrawPlayer>[],
  teamSize: number,
  pairings: Pairings,
): Evenness {
  const players = courts.flatMap(getMatchupPlayers);
  const isSingles = teamSize === 1;
  if (!isSingles && courts.length > 1) {
    const difference = getCourtSpread(courts);
    // A spread of 1 means that the total does not divide evenly, so only wider ones need a search.
    const isClosestPossible =
      difference <= 1 || difference === findLeastSpread(players.map(({ level }) => level)).spread;
    return { measure: 'courts', difference, isClosestPossible };
  }
  const closest = isSingles ? drawSingles(players, pairings) : [splitIntoTeams(players, pairings)];
  return {
    measure: isSingles ? 'opponents' : 'teams',
    difference: Math.max(...courts.map(getTeamGap)),
    isClosestPossible: sumBy(courts, getTeamGap) <= sumBy(closest, getTeamGap),
  };
}

function hasUnfairRest(
  { courts, resting }: Lineup<DrawPlayer>,
  previous: Lineup | undefined,
): boolean {
  const hasRested = ({ userId }: DrawPlayer): boolean =>
    previous?.resting.includes(userId) ?? false;
  return resting.some(hasRested) && !courts.flatMap(getMatchupPlayers).every(hasRested);
}

/** How even `lineup` is. Returns undefined while a slot is vacant, as sums are then not comparable. */
export function assessLineup(
  lineup: Lineup<DrawPlayer>,
  teamSize: number,
  previous?: Lineup,
): LineupBalance | undefined {
  const playerCount = lineup.courts.flatMap(getMatchupPlayers).length;
  if (playerCount < lineup.courts.length * 2 * teamSize) return undefined;

  const previousPairings = previous && getPairings(previous, teamSize);
  const pairings = getPairings(
    mapLineup(lineup, (player) => player.userId),
    teamSize,
  );
  const repeatCount =
    [...pairings].filter(([userId, otherId]) => previousPairings?.get(userId) === otherId).length /
    2;
  const hasAvoidableRepeat = repeatCount > 0 && playerCount > 2;
  const evenness = measureEvenness(lineup.courts, teamSize, previousPairings);
  return {
    ...evenness,
    repeatCount,
    canImprove:
      !evenness.isClosestPossible || hasAvoidableRepeat || hasUnfairRest(lineup, previous),
  };
}

import { sumBy } from '../common';
import {
  getCourtSpread,
  getMatchupPlayers,
  getPairings,
  getTeamGap,
  mapLineup,
  type DrawPlayer,
  type Lineup,
} from './lineup';
import { findLeastSpread } from './search/levelSearch';
import { drawSingles } from './search/singles';

export interface LineupBalance {
  /** In doubles the court spread; in singles the widest gap between two opponents. */
  difference: number;
  /** Whether no draw of the players on court is more even. */
  isClosestPossible: boolean;
  /** The number of pairs that `previous` has too. */
  repeatCount: number;
}

/** How even `lineup` is. Returns undefined while a slot is vacant, as sums are then not comparable. */
export function assessLineup(
  lineup: Lineup<DrawPlayer>,
  teamSize: number,
  previous?: Lineup,
): LineupBalance | undefined {
  const { courts } = lineup;
  const players = courts.flatMap(getMatchupPlayers);
  if (players.length === 0 || players.length !== courts.length * 2 * teamSize) return undefined;

  const previousPairings = previous && getPairings(previous, teamSize);
  const pairings = getPairings(
    mapLineup(lineup, (player) => player.userId),
    teamSize,
  );
  const repeatCount =
    [...pairings].filter(([userId, otherId]) => previousPairings?.get(userId) === otherId).length /
    2;

  if (teamSize === 1) {
    const leastGapSum = sumBy(drawSingles(players, previousPairings), getTeamGap);
    const isClosestPossible = sumBy(courts, getTeamGap) <= leastGapSum;
    return { difference: Math.max(...courts.map(getTeamGap)), isClosestPossible, repeatCount };
  }
  const difference = getCourtSpread(courts);
  const { spread } = findLeastSpread(players.map((player) => player.level));
  return { difference, isClosestPossible: difference === spread, repeatCount };
}

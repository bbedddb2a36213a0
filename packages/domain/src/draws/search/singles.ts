import { sumBy } from '../../common';
import { getMatchupPlayers, getTeamGap, type DrawPlayer, type Matchup } from '../lineup';
import { isRepeatPair, sortByLevel, type Pairings } from './teams';

const CANDIDATE_COUNT = 3;

/**
 * Pairs opponents with the least sum of level gaps, repeating a pair only if there are two players.
 *
 * The strongest remaining player needs to try only the next three. Exchanging a farther opponent
 * for one of those never adds to the sum, and each of the two new pairs rules out one at most.
 */
export function drawSingles(players: DrawPlayer[], pairings: Pairings): Matchup<DrawPlayer>[] {
  const solutions = new Map<string, Matchup<DrawPlayer>[]>();

  function getCost(matchup: Matchup<DrawPlayer>): number {
    return isRepeatPair(getMatchupPlayers(matchup), pairings) ? Infinity : getTeamGap(matchup);
  }

  function pairOpponents(remaining: DrawPlayer[]): Matchup<DrawPlayer>[] {
    const [strongest, ...others] = remaining;
    if (!strongest) return [];
    const key = remaining.map((player) => player.userId).join();
    const solution =
      solutions.get(key) ??
      others
        .slice(0, CANDIDATE_COUNT)
        .map((opponent) => [
          { teamA: [strongest], teamB: [opponent] },
          ...pairOpponents(others.filter((player) => player !== opponent)),
        ])
        .reduce((best, other) => (sumBy(other, getCost) < sumBy(best, getCost) ? other : best));
    solutions.set(key, solution);
    return solution;
  }

  return pairOpponents(sortByLevel(players));
}

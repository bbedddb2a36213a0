import { getTeamGap, type DrawPlayer, type Matchup } from '../lineup';
import { countLevels } from './courtPatterns';
import type { LevelSearch } from './levelSearch';
import { splitIntoTeams, type Pairings } from './teams';

/** Yields each subset of `players` that has exactly `levels`. Both are sorted strongest first. */
function* choosePlayers(players: DrawPlayer[], levels: number[]): Generator<DrawPlayer[]> {
  if (levels.length === 0) {
    yield [];
    return;
  }
  for (const player of players.filter(({ level }) => level === levels[0])) {
    const laterPlayers = players.slice(players.indexOf(player) + 1);
    for (const others of choosePlayers(laterPlayers, levels.slice(1))) yield [player, ...others];
  }
}

/**
 * Puts `players`, sorted strongest first, on courts in the range of `search`, with no repeat pair
 * and with team gaps that sum to `gapBudget` or less. Returns undefined only if that is impossible.
 *
 * Avoiding a repeat can only widen a pattern's least gap, so a pattern that `search` rules out is
 * part of no solution. For every other pattern, every choice of players is tried.
 */
export function findMatchups(
  players: DrawPlayer[],
  gapBudget: number,
  search: LevelSearch,
  pairings: Pairings,
): Matchup<DrawPlayer>[] | undefined {
  if (players.length === 0) return [];
  const counts = countLevels(players.map((player) => player.level));
  for (const pattern of search.findNextCourts(counts, gapBudget)) {
    for (const chosen of choosePlayers(players, pattern.levels)) {
      const matchup = splitIntoTeams(chosen, pairings);
      const remainingBudget = gapBudget - getTeamGap(matchup);
      if (remainingBudget < 0) continue;
      const remaining = players.filter((player) => !chosen.includes(player));
      const others = findMatchups(remaining, remainingBudget, search, pairings);
      if (others) return [matchup, ...others];
    }
  }
  return undefined;
}

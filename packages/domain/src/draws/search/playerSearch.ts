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
 * Puts players on courts within the range of a `LevelSearch`, repeating no pair of `pairings`.
 *
 * The search is exact. Avoiding a repeat can only widen a pattern's least gap, so a pattern that the
 * level search rules out is part of no solution. For every other pattern, every choice of players is
 * tried, unless an equivalent set of remaining players has already failed with as large a budget.
 */
export class PlayerSearch {
  private readonly failedBudgets = new Map<string, number>();

  constructor(
    private readonly levelSearch: LevelSearch,
    private readonly pairings: Pairings,
  ) {}

  /** Courts for `players`, sorted strongest first, whose team gaps sum to `gapBudget` or less. */
  findMatchups(players: DrawPlayer[], gapBudget: number): Matchup<DrawPlayer>[] | undefined {
    if (gapBudget < 0) return undefined;
    if (players.length === 0) return [];
    const key = this.getStateKey(players);
    if (gapBudget <= (this.failedBudgets.get(key) ?? -1)) return undefined;

    const counts = countLevels(players.map((player) => player.level));
    for (const pattern of this.levelSearch.findNextCourts(counts, gapBudget)) {
      for (const chosen of choosePlayers(players, pattern.levels)) {
        const matchup = splitIntoTeams(chosen, this.pairings);
        const remaining = players.filter((player) => !chosen.includes(player));
        const others = this.findMatchups(remaining, gapBudget - getTeamGap(matchup));
        if (others) return [matchup, ...others];
      }
    }
    this.failedBudgets.set(key, gapBudget);
    return undefined;
  }

  /** All that matters of a player is their level, and their former partner's if that one remains. */
  private getStateKey(players: DrawPlayer[]): string {
    return players
      .map(({ userId, level }) => {
        const partnerId = this.pairings?.get(userId);
        return `${level}${players.find((player) => player.userId === partnerId)?.level ?? ''}`;
      })
      .sort()
      .join();
  }
}

import type { DrawPlayer, Matchup } from '../lineup';

/** Round 1's pairs, from `getPairings`. Undefined while round 1 itself is drawn. */
export type Pairings = ReadonlyMap<string, string> | undefined;

/** Strongest first; players of one level keep their order. */
export function sortByLevel(players: DrawPlayer[]): DrawPlayer[] {
  return [...players].sort((left, right) => right.level - left.level);
}

export function isRepeatPair([first, second]: DrawPlayer[], pairings: Pairings): boolean {
  if (!first || !second) return false;
  return pairings?.get(first.userId) === second.userId;
}

function pairTopWith(sorted: DrawPlayer[], partnerIndex: number): Matchup<DrawPlayer> {
  return {
    teamA: sorted.filter((_, index) => index === 0 || index === partnerIndex),
    teamB: sorted.filter((_, index) => index !== 0 && index !== partnerIndex),
  };
}

/**
 * Splits a court's four players into the closest teams that repeat no pair.
 *
 * Top with bottom always has the least gap, and top with third the next least. A player has one
 * former partner at most, so only one of a court's three splits can hold a repeat. Avoiding repeats
 * therefore never constrains who shares a court.
 */
export function splitIntoTeams(players: DrawPlayer[], pairings?: Pairings): Matchup<DrawPlayer> {
  const sorted = sortByLevel(players);
  const closest = pairTopWith(sorted, 3);
  const hasRepeat = isRepeatPair(closest.teamA, pairings) || isRepeatPair(closest.teamB, pairings);
  return hasRepeat ? pairTopWith(sorted, 2) : closest;
}

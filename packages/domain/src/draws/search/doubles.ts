import { createRange } from '../../common';
import { DOUBLES_COURT_SIZE, getCourtSpread, type DrawPlayer, type Matchup } from '../lineup';
import { findClosestTeams } from './closestTeams';
import { findLeastSpread } from './levelSearch';
import { sortByLevel, splitIntoTeams, type Pairings } from './teams';

/** Deals the players by level to courts 1…n, then n…1, and so on. */
function seedBySnake(players: DrawPlayer[]): Matchup<DrawPlayer>[] {
  const sorted = sortByLevel(players);
  const courtCount = players.length / DOUBLES_COURT_SIZE;
  const period = 2 * courtCount;
  const getCourtIndex = (rank: number): number =>
    Math.min(rank % period, period - 1 - (rank % period));
  return createRange(0, courtCount - 1).map((courtIndex) =>
    splitIntoTeams(sorted.filter((_, rank) => getCourtIndex(rank) === courtIndex)),
  );
}

/** The snake seeding is kept unless another draw has a smaller court spread. */
export function drawFirstRound(players: DrawPlayer[]): Matchup<DrawPlayer>[] {
  const seeded = seedBySnake(players);
  const { spread, searches } = findLeastSpread(players.map((player) => player.level));
  return getCourtSpread(seeded) === spread ? seeded : findClosestTeams(players, searches);
}

export function drawSecondRound(players: DrawPlayer[], pairings: Pairings): Matchup<DrawPlayer>[] {
  const { searches } = findLeastSpread(players.map((player) => player.level));
  // Reversing breaks ties the other way than round 1 did, so players of one level change courts.
  return findClosestTeams([...players].reverse(), searches, pairings);
}

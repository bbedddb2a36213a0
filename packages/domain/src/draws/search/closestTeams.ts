import { createRange, sumBy } from '../../common';
import { getMatchupPlayers, getTeamGap, type DrawPlayer, type Matchup } from '../lineup';
import type { LevelSearch } from './levelSearch';
import { PlayerSearch } from './playerSearch';
import { sortByLevel, type Pairings } from './teams';

/** The most courts that one exhaustive search for closer teams covers. */
const EXACT_COURT_COUNT = 4;

/** A court's gap has the parity of its level sum, so a roster's gap sums differ in steps of 2. */
const GAP_SUM_STEP = 2;

type Matchups = Matchup<DrawPlayer>[];

/**
 * The sets of court indexes to search, in order. Up to four courts make one set, so the result is
 * exact. More courts make evenly spaced sets of up to four that cover every pair; 16 make 128.
 */
function listCourtSets(courtCount: number): number[][] {
  const indexes = createRange(0, courtCount - 1);
  if (courtCount <= EXACT_COURT_COUNT) return [indexes];
  const offsets = createRange(0, EXACT_COURT_COUNT - 1);
  return createRange(1, Math.floor(courtCount / 2)).flatMap((stride) =>
    indexes.map((first) => offsets.map((offset) => (first + offset * stride) % courtCount)),
  );
}

/** Redraws the players of `matchups` until no smaller sum of team gaps exists for them. */
function minimizeGaps(matchups: Matchups, search: PlayerSearch): Matchups {
  const players = sortByLevel(matchups.flatMap(getMatchupPlayers));
  const gapBudget = sumBy(matchups, getTeamGap) - GAP_SUM_STEP;
  const closer = search.findMatchups(players, gapBudget);
  return closer ? minimizeGaps(closer, search) : matchups;
}

function improveMatchups(initial: Matchups, search: PlayerSearch): Matchups {
  let matchups = initial;
  for (const courtSet of listCourtSets(initial.length)) {
    const selected = matchups.filter((_, index) => courtSet.includes(index));
    const improved = minimizeGaps(selected, search);
    matchups = matchups.map((matchup) => improved[selected.indexOf(matchup)] ?? matchup);
  }
  return matchups;
}

/** Draws `players` within the range of one of `searches`, with the least sum of team gaps. */
export function findClosestTeams(
  players: DrawPlayer[],
  searches: LevelSearch[],
  pairings?: Pairings,
): Matchups {
  return searches
    .flatMap((levelSearch) => {
      const search = new PlayerSearch(levelSearch, pairings);
      const initial = search.findMatchups(sortByLevel(players), Infinity);
      return initial ? [improveMatchups(initial, search)] : [];
    })
    .reduce((best, other) => (sumBy(other, getTeamGap) < sumBy(best, getTeamGap) ? other : best));
}

import { createRange, sumBy } from '../../common';
import { DOUBLES_COURT_SIZE } from '../lineup';
import { countLevels, type CourtPattern, type LevelCounts } from './courtPatterns';
import { getSumRange, isWithinBounds, type SumRange } from './sumRange';

/** Above any count of players, and small enough that seven digits make a safe integer. */
const KEY_RADIX = 128;

/**
 * Decides whether players can be split into courts whose level sums all lie in `range`.
 *
 * The search is exact. Players of one level are interchangeable, so its state is their counts. Some
 * court must hold a player of the rarest remaining level, so trying every pattern with that level
 * misses no split. A state is skipped only if it is outside the range's bounds, or if it has
 * already failed with a `gapBudget` at least as large.
 */
export class LevelSearch {
  private readonly failedBudgets = new Map<number, number>();

  constructor(private readonly range: SumRange) {}

  /** Whether a split exists whose patterns' least gaps sum to `gapBudget` or less. */
  canSplit(counts: LevelCounts, gapBudget: number): boolean {
    const courtCount = sumBy(counts, (count) => count) / DOUBLES_COURT_SIZE;
    if (courtCount === 0) return true;
    const key = counts.reduce((digits, count) => digits * KEY_RADIX + count, 0);
    if (gapBudget <= (this.failedBudgets.get(key) ?? -1)) return false;

    const hasSplit =
      isWithinBounds(this.range, counts, courtCount) &&
      !this.findNextCourts(counts, gapBudget).next().done;
    if (!hasSplit) this.failedBudgets.set(key, gapBudget);
    return hasSplit;
  }

  /** Yields each pattern with the rarest level that is part of such a split. */
  *findNextCourts(counts: LevelCounts, gapBudget: number): Generator<CourtPattern> {
    const rarestIndex = counts.indexOf(Math.min(...counts.filter((count) => count > 0)));
    const candidates = this.range.patterns.filter(
      (pattern) =>
        pattern.leastGap <= gapBudget &&
        pattern.counts[rarestIndex] !== 0 &&
        pattern.counts.every((count, index) => count <= (counts[index] ?? 0)),
    );
    for (const pattern of candidates) {
      const remaining = counts.map((count, index) => count - (pattern.counts[index] ?? 0));
      if (this.canSplit(remaining, gapBudget - pattern.leastGap)) yield pattern;
    }
  }
}

/**
 * Finds the least court spread that `levels` allow, with a search for each range of sums that
 * reaches it. A range must contain the mean court sum, and ranges are tried narrowest first.
 */
export function findLeastSpread(levels: number[]): { spread: number; searches: LevelSearch[] } {
  const counts = countLevels(levels);
  const meanSum = (DOUBLES_COURT_SIZE * sumBy(levels, (level) => level)) / levels.length;
  for (let spread = 0; ; spread += 1) {
    const searches = createRange(Math.ceil(meanSum) - spread, Math.floor(meanSum))
      .map((minSum) => new LevelSearch(getSumRange(minSum, minSum + spread)))
      .filter((search) => search.canSplit(counts, Infinity));
    if (searches.length > 0) return { spread, searches };
  }
}

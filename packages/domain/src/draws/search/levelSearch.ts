import { createRange, sumBy } from '../../common';
import { MIN_LEVEL } from '../../users/schemas';
import { DOUBLES_COURT_SIZE } from '../lineup';
import { COURT_PATTERNS, countLevels, type CourtPattern, type LevelCounts } from './courtPatterns';

/** Above any count of players, and small enough that seven digits make a safe integer. */
const KEY_RADIX = 128;

/**
 * Decides whether players can be split into courts whose level sums all lie in `minSum..maxSum`.
 *
 * The search is exact. Players of one level are interchangeable, so its state is their counts. Some
 * court must hold a player of the rarest remaining level, so trying every pattern with that level
 * misses no split. A state is skipped only if its level sum cannot fit the range, or if it has
 * already failed with a `gapBudget` at least as large.
 */
export class LevelSearch {
  private readonly patterns: CourtPattern[];
  private readonly failedBudgets = new Map<number, number>();

  constructor(
    private readonly minSum: number,
    private readonly maxSum: number,
  ) {
    this.patterns = COURT_PATTERNS.filter(
      ({ levelSum }) => levelSum >= minSum && levelSum <= maxSum,
    );
  }

  /** Whether a split exists whose patterns' least gaps sum to `gapBudget` or less. */
  canSplit(counts: LevelCounts, gapBudget: number): boolean {
    const courtCount = sumBy(counts, (count) => count) / DOUBLES_COURT_SIZE;
    if (courtCount === 0) return true;
    const levelSum = counts.reduce((sum, count, index) => sum + count * (MIN_LEVEL + index), 0);
    if (levelSum < courtCount * this.minSum || levelSum > courtCount * this.maxSum) return false;

    const key = counts.reduce((digits, count) => digits * KEY_RADIX + count, 0);
    if (gapBudget <= (this.failedBudgets.get(key) ?? -1)) return false;
    if (!this.findNextCourts(counts, gapBudget).next().done) return true;
    this.failedBudgets.set(key, gapBudget);
    return false;
  }

  /** Yields each pattern with the rarest level that is part of such a split. */
  *findNextCourts(counts: LevelCounts, gapBudget: number): Generator<CourtPattern> {
    const rarestIndex = counts.indexOf(Math.min(...counts.filter((count) => count > 0)));
    const candidates = this.patterns.filter(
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
      .map((minSum) => new LevelSearch(minSum, minSum + spread))
      .filter((search) => search.canSplit(counts, Infinity));
    if (searches.length > 0) return { spread, searches };
  }
}

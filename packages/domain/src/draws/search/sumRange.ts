import { MAX_LEVEL, MIN_LEVEL } from '../../users/schemas';
import { COURT_PATTERNS, type CourtPattern, type LevelCounts } from './courtPatterns';

/** A weight for each level, from `MIN_LEVEL` up. */
type Scale = number[];

/** The patterns whose level sums lie in a range, with their least and greatest weight on each scale. */
export interface SumRange {
  patterns: CourtPattern[];
  bounds: { scale: Scale; minWeight: number; maxWeight: number }[];
}

/** Every scale that starts at 0 and rises by 0 or 1 a level: each way to merge adjacent levels. */
function listScales(levelCount: number, firstWeight = 0): Scale[] {
  if (levelCount === 1) return [[firstWeight]];
  return [firstWeight + 1, firstWeight]
    .flatMap((nextWeight) => listScales(levelCount - 1, nextWeight))
    .map((scale) => [firstWeight, ...scale]);
}

const SCALES = listScales(MAX_LEVEL - MIN_LEVEL + 1);

const rangeCache = new Map<string, SumRange>();

function getWeight(counts: LevelCounts, scale: Scale): number {
  return counts.reduce((weight, count, index) => weight + count * (scale[index] ?? 0), 0);
}

function createSumRange(minSum: number, maxSum: number): SumRange {
  const patterns = COURT_PATTERNS.filter(
    ({ levelSum }) => levelSum >= minSum && levelSum <= maxSum,
  );
  const bounds = SCALES.map((scale) => {
    const weights = patterns.map((pattern) => getWeight(pattern.counts, scale));
    return { scale, minWeight: Math.min(...weights), maxWeight: Math.max(...weights) };
  });
  return { patterns, bounds };
}

export function getSumRange(minSum: number, maxSum: number): SumRange {
  const key = `${minSum}..${maxSum}`;
  const range = rangeCache.get(key) ?? createSumRange(minSum, maxSum);
  rangeCache.set(key, range);
  return range;
}

/**
 * A necessary condition for `counts` to fill `courtCount` courts: on every scale, the players weigh
 * no less than that many of the lightest pattern and no more than that many of the heaviest. It
 * refutes at once, say, 17 top players on 16 courts that can each take only one.
 */
export function isWithinBounds(
  { bounds }: SumRange,
  counts: LevelCounts,
  courtCount: number,
): boolean {
  return bounds.every(({ scale, minWeight, maxWeight }) => {
    const weight = getWeight(counts, scale);
    return weight >= courtCount * minWeight && weight <= courtCount * maxWeight;
  });
}

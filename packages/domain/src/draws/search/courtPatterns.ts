import { createRange } from '../../common';
import { MAX_LEVEL, MIN_LEVEL } from '../../users/schemas';

const LEVELS = createRange(MIN_LEVEL, MAX_LEVEL);

/** The number of players at each level, from `MIN_LEVEL` up. */
export type LevelCounts = number[];

/** The levels of four players on a court, whoever they are. */
export interface CourtPattern {
  levels: number[];
  counts: LevelCounts;
  levelSum: number;
  /** The gap between the teams when top plays with bottom, which is the least possible. */
  leastGap: number;
}

export function countLevels(levels: number[]): LevelCounts {
  return LEVELS.map((level) => levels.reduce((count, other) => count + Number(other === level), 0));
}

function* generatePatterns(): Generator<CourtPattern> {
  for (const top of LEVELS) {
    for (const second of createRange(MIN_LEVEL, top)) {
      for (const third of createRange(MIN_LEVEL, second)) {
        for (const bottom of createRange(MIN_LEVEL, third)) {
          const levels = [top, second, third, bottom];
          yield {
            levels,
            counts: countLevels(levels),
            levelSum: top + second + third + bottom,
            leastGap: Math.abs(top + bottom - second - third),
          };
        }
      }
    }
  }
}

/** All 210 patterns, those with the closest teams first. */
export const COURT_PATTERNS = [...generatePatterns()].sort(
  (left, right) => left.leastGap - right.leastGap,
);

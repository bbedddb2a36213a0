import { describe, expect, it } from 'vitest';
import cases from '../../../../../test/fixtures/cases/draws.json';
import {
  findBestScoreByBruteForce,
  getSnakeSpread,
  listLevelMixes,
  sampleRosters,
  scoreLineup,
  toDrawPlayers,
} from '../../../../../test/support/drawReference';
import { createRange } from '../../common';
import { drawCourts } from '../drawCourts';
import { getLineupPlayers } from '../lineup';

const SEED = 4;

function drawRoster(levels, previous?) {
  return drawCourts({ players: toDrawPlayers(levels), courts: levels.length / 4, previous });
}

function expandCounts(counts) {
  return counts.flatMap((count, index) => Array(count).fill(index + 1));
}

/** A round 1 that ignores levels, as manual swaps can produce. */
function createSequentialLineup(playerCount) {
  const courts = createRange(1, playerCount / 4).map((court) => {
    const userIds = createRange(4 * court - 4, 4 * court - 1).map(String);
    return { court, teamA: userIds.slice(0, 2), teamB: userIds.slice(2) };
  });
  return { courts, resting: [] };
}

describe.each(cases)('levels $levels', ({ levels, snakeSpread, leastSpread }) => {
  it(`are drawn with a spread of ${leastSpread}`, () => {
    expect(scoreLineup(levels, drawRoster(levels)).spread).toBe(leastSpread);
  });

  it('get the listed spreads from the reference implementations', () => {
    expect(getSnakeSpread(levels)).toBe(snakeSpread);
    expect(findBestScoreByBruteForce(levels).spread).toBe(leastSpread);
  });
});

describe('round 1', () => {
  it.each([
    ['all 3,003 mixes of 8', listLevelMixes(8)],
    ['samples of 12', sampleRosters(12, 500, SEED)],
    ['samples of 16', sampleRosters(16, 8, SEED)],
  ])('matches brute force on %s', (_, rosters) => {
    for (const levels of rosters) {
      const best = findBestScoreByBruteForce(levels);
      // Where the snake seeding is kept, its teams need not be the closest.
      const expected = getSnakeSpread(levels) === best.spread ? { spread: best.spread } : best;

      expect(scoreLineup(levels, drawRoster(levels)), `levels ${levels}`).toMatchObject(expected);
    }
  });

  it('brings the courts within 1 for 2,531 mixes of 8', () => {
    const spreads = listLevelMixes(8).map(
      (levels) => scoreLineup(levels, drawRoster(levels)).spread,
    );

    expect(spreads.filter((spread) => spread <= 1)).toHaveLength(2_531);
  });

  it('keeps the snake seeding, top with bottom, when no spread is smaller', () => {
    expect(drawRoster([7, 6, 5, 4, 4, 3, 2, 1]).courts).toEqual([
      { court: 1, teamA: ['0', '7'], teamB: ['3', '4'] },
      { court: 2, teamA: ['1', '6'], teamB: ['2', '5'] },
    ]);
  });
});

describe('round 2', () => {
  it.each([
    ['all 3,003 mixes of 8', listLevelMixes(8)],
    ['samples of 12', sampleRosters(12, 500, SEED)],
    ['samples of 16', sampleRosters(16, 4, SEED)],
    [
      'rosters of 16 where new partners cost closeness',
      [
        [4, 1, 2, 0, 0, 2, 7],
        [0, 5, 2, 2, 5, 2, 0],
      ].map(expandCounts),
    ],
  ])('matches brute force on %s', (_, rosters) => {
    for (const levels of rosters) {
      const previous = drawRoster(levels);
      const score = scoreLineup(levels, drawRoster(levels, previous), previous);

      expect(score, `levels ${levels}`).toEqual(findBestScoreByBruteForce(levels, previous));
    }
  });

  it.each([8, 12])('matches brute force after an arbitrary round 1 of %i', (playerCount) => {
    const previous = createSequentialLineup(playerCount);
    for (const levels of sampleRosters(playerCount, 500, SEED)) {
      const score = scoreLineup(levels, drawRoster(levels, previous), previous);

      expect(score, `levels ${levels}`).toEqual(findBestScoreByBruteForce(levels, previous));
    }
  });
});

describe.each([
  { name: 'all equal', counts: [0, 0, 0, 64, 0, 0, 0], spread: 0 },
  { name: 'only 1s and 7s', counts: [47, 0, 0, 0, 0, 0, 17], spread: 6 },
  { name: 'one outlier', counts: [0, 63, 0, 0, 0, 0, 1], spread: 5 },
  { name: 'only odd levels', counts: [15, 0, 17, 0, 16, 0, 16], spread: 2 },
  { name: 'every level', counts: [10, 9, 9, 9, 9, 9, 9], spread: 1 },
])('64 players, $name', ({ counts, spread }) => {
  const levels = expandCounts(counts);
  const first = drawRoster(levels);
  const second = drawRoster(levels, first);

  it(`have a spread of ${spread} in both rounds`, () => {
    expect([first, second].map((lineup) => scoreLineup(levels, lineup).spread)).toEqual([
      spread,
      spread,
    ]);
  });

  it('repeat no partner', () => {
    expect(scoreLineup(levels, second, first).repeatCount).toBe(0);
  });

  it('each appear once in a round', () => {
    const userIds = createRange(0, 63).map(String).sort();

    expect([first, second].map((lineup) => getLineupPlayers(lineup).sort())).toEqual([
      userIds,
      userIds,
    ]);
  });
});

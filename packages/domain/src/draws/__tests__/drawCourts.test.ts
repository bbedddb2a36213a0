import { describe, expect, it } from 'vitest';
import {
  sampleRosters,
  scoreLineup,
  toDrawPlayers,
} from '../../../../../test/support/drawReference';
import { drawCourts } from '../drawCourts';
import { getMatchupPlayers } from '../lineup';

function createPlayers(count) {
  return toDrawPlayers(sampleRosters(count, 1, count)[0]);
}

it('gives the same draw for the same input', () => {
  const input = { players: createPlayers(40), courts: 10 };

  expect(drawCourts(structuredClone(input))).toEqual(drawCourts(input));
});

it('refuses a level outside 1 to 7', () => {
  const players = toDrawPlayers([3, 3, 3, 8]);

  expect(() => drawCourts({ players, courts: 1 })).toThrow('level must be an integer from 1 to 7');
});

describe('rotation', () => {
  it.each([
    { playerCount: 3, courts: 1, courtCount: 0, resting: ['2', '1', '0'] },
    { playerCount: 5, courts: 2, courtCount: 1, resting: ['4'] },
    { playerCount: 7, courts: 2, courtCount: 1, resting: ['6', '5', '4'] },
    { playerCount: 14, courts: 4, courtCount: 3, resting: ['13', '12'] },
  ])('fills $courtCount whole courts with $playerCount players and rests the last', (row) => {
    const lineup = drawCourts({ players: createPlayers(row.playerCount), courts: row.courts });

    expect(lineup.courts).toHaveLength(row.courtCount);
    expect(lineup.resting).toEqual(row.resting);
  });

  it('keeps four on each court when a court holds six', () => {
    const lineup = drawCourts({ players: createPlayers(12), courts: 2, maxPerCourt: 6 });

    expect(lineup.resting).toEqual(['11', '10', '9', '8']);
  });

  it('rests other players in round 2', () => {
    const input = { players: createPlayers(7), courts: 2 };

    expect(drawCourts({ ...input, previous: drawCourts(input) }).resting).toEqual(['3', '2', '1']);
  });

  it('rests a player twice only once everyone has rested', () => {
    const input = { players: createPlayers(9), courts: 1 };

    expect(drawCourts({ ...input, previous: drawCourts(input) }).resting).toEqual([
      '3',
      '2',
      '1',
      '0',
      '8',
    ]);
  });
});

describe('singles', () => {
  function drawSinglesRound(levels, previous?) {
    return drawCourts({ players: toDrawPlayers(levels), courts: 16, maxPerCourt: 2, previous });
  }

  function listPairs(lineup) {
    return lineup.courts.map((matchup) => getMatchupPlayers(matchup).sort().join());
  }

  function findLeastGapSum([first, ...others], forbiddenPairs) {
    if (!first) return 0;
    const gapSums = others
      .filter((opponent) => !forbiddenPairs.includes(`${first.userId},${opponent.userId}`))
      .map((opponent) => {
        const remaining = others.filter((player) => player !== opponent);
        return Math.abs(first.level - opponent.level) + findLeastGapSum(remaining, forbiddenPairs);
      });
    return Math.min(...gapSums);
  }

  it('pairs the nearest levels', () => {
    expect(listPairs(drawSinglesRound([1, 7, 2, 6]))).toEqual(['1,3', '0,2']);
  });

  it('rests the third player of a court for three', () => {
    const lineup = drawCourts({ players: createPlayers(3), courts: 1, maxPerCourt: 3 });

    expect(lineup.resting).toEqual(['2']);
  });

  it('gives everyone the nearest possible new opponent in round 2', () => {
    for (const levels of sampleRosters(10, 100, 1)) {
      const previous = drawSinglesRound(levels);
      const lineup = drawSinglesRound(levels, previous);

      expect(listPairs(lineup).filter((pair) => listPairs(previous).includes(pair))).toEqual([]);
      expect(scoreLineup(levels, lineup).gapSum).toBe(
        findLeastGapSum(toDrawPlayers(levels), listPairs(previous)),
      );
    }
  });

  it('repeats the only possible match of two players', () => {
    expect(listPairs(drawSinglesRound([3, 4], drawSinglesRound([3, 4])))).toEqual(['0,1']);
  });
});

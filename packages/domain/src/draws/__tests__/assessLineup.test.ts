import { expect, it } from 'vitest';
import { toDrawPlayers } from '../../../../../test/support/drawReference';
import { assessLineup } from '../assessLineup';
import { drawCourts } from '../drawCourts';
import { mapLineup, swapPlayers } from '../lineup';

function setUpDraw(levels) {
  const players = toDrawPlayers(levels);
  return {
    lineup: drawCourts({ players, courts: 2 }),
    assess: (lineup, previous?) =>
      assessLineup(
        mapLineup(lineup, (userId) => players[userId]),
        2,
        previous,
      ),
  };
}

it('calls a spread of 2 the closest possible when 1 is out of reach', () => {
  const { lineup, assess } = setUpDraw([5, 3, 3, 3, 3, 3, 3, 3]);

  expect(assess(lineup)).toMatchObject({
    difference: 2,
    isClosestPossible: true,
    canImprove: false,
  });
});

it('reports that a swap made the courts less even than they can be', () => {
  const { lineup, assess } = setUpDraw([7, 6, 5, 4, 4, 3, 2, 1]);

  expect(assess(swapPlayers(lineup, ['0', '6']))).toMatchObject({
    difference: 10,
    canImprove: true,
  });
});

it('compares the teams when there is one court', () => {
  const { lineup, assess } = setUpDraw([7, 2, 2, 1]);

  expect(assess(lineup)).toMatchObject({
    measure: 'teams',
    difference: 4,
    isClosestPossible: true,
  });
});

it('counts the pairs that repeat round 1', () => {
  const { lineup, assess } = setUpDraw([3, 3, 3, 3]);

  expect(assess(lineup, lineup)).toMatchObject({ repeatCount: 2, canImprove: true });
});

it('reports a player who rests twice while another has not rested', () => {
  const { lineup, assess } = setUpDraw([3, 3, 3, 3, 3]);

  expect(assess(swapPlayers(lineup, ['0', '1']), lineup)).toMatchObject({
    repeatCount: 0,
    canImprove: true,
  });
});

it('has no balance while a slot is vacant', () => {
  const { lineup, assess } = setUpDraw([3, 3, 3, 3]);

  expect(
    assess(mapLineup(lineup, (userId) => (userId === '0' ? undefined : userId))),
  ).toBeUndefined();
});

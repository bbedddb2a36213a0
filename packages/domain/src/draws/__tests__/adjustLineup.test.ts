import { expect, it } from 'vitest';
import { adjustLineup } from '../adjustLineup';

/** Each letter is a player: `parseLineup(['ab-cd'], 'e')` has one court, and e rests. */
function parseLineup(courts, resting = '') {
  return {
    courts: courts.map((text, index) => {
      const [teamA, teamB] = text.split('-');
      return { court: index + 1, teamA: [...teamA], teamB: [...teamB] };
    }),
    resting: [...resting],
  };
}

function adjustToPlayers(lineup, userIds, courts) {
  return adjustLineup(lineup, {
    players: [...userIds].map((userId) => ({ userId, level: 3 })),
    courts,
  });
}

it('gives a replacement the slot of the player who left, ahead of a resting player', () => {
  expect(adjustToPlayers(parseLineup(['ab-cd'], 'e'), 'abdex', 1)).toEqual(
    parseLineup(['ab-xd'], 'e'),
  );
});

it('moves a resting player into a slot that nobody inherits', () => {
  expect(adjustToPlayers(parseLineup(['ab-cd'], 'e'), 'abce', 1)).toEqual(parseLineup(['ab-ce']));
});

it('leaves a slot vacant when nobody can fill it', () => {
  expect(adjustToPlayers(parseLineup(['ab-cd']), 'abd', 1)).toEqual(parseLineup(['ab-d']));
});

it('gives a vacant slot to the next player who joins', () => {
  expect(adjustToPlayers(parseLineup(['ab-d']), 'abdx', 1)).toEqual(parseLineup(['ab-dx']));
});

it('rests a newcomer when every slot is taken', () => {
  expect(adjustToPlayers(parseLineup(['ab-cd']), 'abcdx', 2)).toEqual(parseLineup(['ab-cd'], 'x'));
});

it('fills an added court without changing the others', () => {
  expect(adjustToPlayers(parseLineup(['ab-cd'], 'e'), 'abcdefgh', 2)).toEqual(
    parseLineup(['ab-cd', 'eh-fg']),
  );
});

it('moves the players of a released court into the vacated slots', () => {
  expect(adjustToPlayers(parseLineup(['ae-bf', 'cg-dh']), 'abcd', 1)).toEqual(
    parseLineup(['ac-bd']),
  );
});

import { expect, it } from 'vitest';
import { arrangeCourtPlaces } from '../arrangeCourtPlaces';

const LINEUP = { courts: [{ court: 1, teamA: ['a', 'd'], teamB: ['b', 'c'] }], resting: ['e'] };

/** Each letter of `userIds` is a place holder. Returns the letters on each of two courts. */
function arrangeHolders(userIds) {
  const signups = [...userIds].map((userId, index) => ({
    userId,
    status: 'confirmed',
    position: index + 1,
    user: { level: 3 },
  }));
  const courts = arrangeCourtPlaces({ courts: 2, rules: { maxPerCourt: 4 }, signups }, LINEUP);
  return courts.map((court) => court.signups.map(({ userId }) => userId).join(''));
}

it('puts drawn players on their court and the others in the places left', () => {
  expect(arrangeHolders('abcde')).toEqual(['adbc', 'e']);
});

it('lists a player whose partner left beside the free place', () => {
  expect(arrangeHolders('abc')).toEqual(['bca', '']);
});

import { expect, it } from 'vitest';
import { searchDeskBookings, sortDeskBookings, toInstant } from '@arba/domain';

const booking = {
  partyName: 'Dawn Patrol',
  start: toInstant('2027-03-01', '06:00'),
  durationMin: 60,
  players: [{ displayName: 'José' }, { displayName: 'أحمد' }],
};

it.each([
  [' JOSE ', ['José']],
  ['احمد', ['أحمد']],
  ['احـمد', ['أحمد']],
  ['patrol', ['José', 'أحمد']],
  ['nobody', []],
])('searches the desk list for %j', (search, expected) => {
  const players = searchDeskBookings([booking], search).flatMap((match) => match.players);

  expect(players.map((player) => player.displayName)).toEqual(expected);
});

it('lists a booking last once its check-in has closed', () => {
  const evening = { ...booking, start: toInstant('2027-03-01', '19:00') };

  expect(sortDeskBookings([booking, evening], toInstant('2027-03-01', '07:30'))).toEqual([
    evening,
    booking,
  ]);
});

import { addDaysTo, findSignup, toInstant } from '@arba/domain';
import { expect, it } from 'vitest';
import { BOOKING_DATE, createBooking, createClubFixture } from '../support/clubFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** Omar and Sara share a court that costs AED 300. */
async function setUpDesk(time = '19:00') {
  const fixture = await createClubFixture(server, { playerCount: 2 });
  const booking = await createBooking(server, fixture, { joiners: fixture.players, time });
  await server.advanceTo(toInstant(BOOKING_DATE, '18:45'));
  return {
    ...fixture,
    booking,
    params: { id: booking.id, playerId: fixture.players[0].id },
    readDesk: (date = BOOKING_DATE) =>
      fixture.staff.call('getDeskDay', { params: { id: fixture.club.id }, query: { date } }),
  };
}

it("shows only a player's name, arrival and amount", async () => {
  const { params, readDesk } = await setUpDesk();

  expect((await readDesk()).bookings[0].players[0]).toEqual({
    id: params.playerId,
    displayName: 'Omar',
    arrival: 'expected',
    checkInAt: null,
    dueFils: 15_000,
    receiptFils: null,
  });
});

it('records a check-in as made at the desk', async () => {
  const { staff, admin, booking, params } = await setUpDesk();

  await staff.call('checkInAtDesk', { params });

  const session = await admin.call('getSession', { params: { id: booking.sessionId } });
  expect(findSignup(session, params.playerId).checkInMethod).toBe('desk');
});

it("adds a paid tick to the day's total", async () => {
  const { staff, params, readDesk } = await setUpDesk();

  await staff.call('recordDeskReceipt', { params, body: { amountFils: 15_000 } });

  expect(await readDesk()).toMatchObject({ collectedFils: 15_000, dueFils: 15_000 });
});

it('takes a paid tick back', async () => {
  const { staff, params, readDesk } = await setUpDesk();
  await staff.call('recordDeskReceipt', { params, body: { amountFils: 15_000 } });

  await staff.call('removeDeskReceipt', { params });

  expect(await readDesk()).toMatchObject({ collectedFils: 0, dueFils: 30_000 });
});

it('shows final amounts after the finish', async () => {
  const { staff, params, readDesk } = await setUpDesk();
  await staff.call('checkInAtDesk', { params });

  await server.advanceTo(toInstant(BOOKING_DATE, '21:01'));

  expect((await readDesk()).bookings).toMatchObject([
    { status: 'final', players: [{ arrival: 'arrived' }, { arrival: 'absent' }] },
  ]);
});

it("lists a booking that runs past midnight on the next day, outside that day's total", async () => {
  const { booking, readDesk } = await setUpDesk('23:30');

  expect(await readDesk(addDaysTo(BOOKING_DATE, 1))).toMatchObject({
    bookings: [{ id: booking.id }],
    dueFils: 0,
  });
});

it('refuses a check-in once the booking is withdrawn', async () => {
  const { staff, admin, params } = await setUpDesk();
  await admin.call('withdrawRequest', { params });

  expect((await staff.request('checkInAtDesk', { params })).status).toBe(409);
});

it('keeps a cancelled booking on the list until its payments are returned', async () => {
  const { staff, params, readDesk } = await setUpDesk();
  await staff.call('recordDeskReceipt', { params, body: { amountFils: 15_000 } });

  await staff.call('cancelBooking', { params });
  expect((await readDesk()).bookings).toMatchObject([
    { status: 'cancelled', players: [{ dueFils: -15_000 }] },
  ]);

  await staff.call('removeDeskReceipt', { params });
  expect((await readDesk()).bookings).toEqual([]);
});

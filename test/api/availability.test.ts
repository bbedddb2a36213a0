import { addDaysTo, createRange, getHoursInterval, toInstant } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  addClubGroup,
  createBooking,
  createClubFixture,
  createRequest,
} from '../support/clubFactories';
import { countQueries } from './countQueries';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const THIRD_WEEK = addDaysTo(BOOKING_DATE, 14);

/** Blocks court 1 every Thursday from `BOOKING_DATE`. */
function blockWeekly({ staff, club }, { from = '19:00', to = '21:00', ...options } = {}) {
  return staff.request('createCourtBlock', {
    params: { id: club.id },
    body: {
      court: 1,
      ...getHoursInterval(BOOKING_DATE, from, to),
      recurringWeekday: 4,
      ...options,
    },
  });
}

async function getConfirmStatus(fixture, options) {
  const { id } = await createRequest(server, fixture, options);
  return (await fixture.staff.request('confirmRequest', { params: { id } })).status;
}

describe('a weekly block', () => {
  it.each([
    ['19:00', '21:00'],
    ['01:00', '03:00'],
  ])('stops a booking in its third week at %s GST', async (from, to) => {
    const fixture = await createClubFixture(server, { courts: 1 });
    await blockWeekly(fixture, { from, to });

    expect(await getConfirmStatus(fixture, { date: THIRD_WEEK, time: from })).toBe(409);
  });

  it('frees a skipped date', async () => {
    const fixture = await createClubFixture(server, { courts: 1 });
    await blockWeekly(fixture, { skippedDates: [THIRD_WEEK] });

    expect(await getConfirmStatus(fixture, { date: THIRD_WEEK })).toBe(200);
  });

  it('names every booking that it would collide with', async () => {
    const fixture = await createClubFixture(server, { courts: 1 });
    await createBooking(server, fixture);
    const otherGroup = await addClubGroup(server, fixture, 'Night Owls');
    await createBooking(server, otherGroup, { date: THIRD_WEEK });

    expect((await blockWeekly(fixture)).data).toMatchObject({
      code: 'block_collides',
      params: { names: 'Dawn Patrol, Night Owls', dates: `${BOOKING_DATE},${THIRD_WEEK}` },
    });
  });

  it('cannot take back a skipped date that has been booked', async () => {
    const fixture = await createClubFixture(server, { courts: 1 });
    const { data: block } = await blockWeekly(fixture, { skippedDates: [THIRD_WEEK] });
    await createBooking(server, fixture, { date: THIRD_WEEK });

    const response = await fixture.staff.request('updateCourtBlock', {
      params: { id: fixture.club.id, blockId: block.id },
      body: { ...block, skippedDates: [] },
    });

    expect(response.data.code).toBe('block_collides');
  });

  it('fits only the group that it is kept for', async () => {
    const fixture = await createClubFixture(server, { courts: 1 });
    await createBooking(server, fixture);
    await blockWeekly(fixture, { groupId: fixture.group.id });
    const otherGroup = await addClubGroup(server, fixture, 'Night Owls');

    expect(await getConfirmStatus(otherGroup, { date: THIRD_WEEK })).toBe(409);
    expect(await getConfirmStatus(fixture, { date: THIRD_WEEK })).toBe(200);
  });

  it('is refused on a court that the club does not have', async () => {
    const { data } = await blockWeekly(await createClubFixture(server), { court: 3 });

    expect(data.fields.court).toEqual({ code: 'too_large', params: { limit: 2 } });
  });
});

it("prices a booking at the group's own rate", async () => {
  const fixture = await createClubFixture(server);
  const { id } = await createRequest(server, fixture);
  await fixture.staff.call('createClubRate', {
    params: { id: fixture.club.id },
    body: { groupId: fixture.group.id, rateFils: 10_000 },
  });

  expect((await fixture.staff.call('confirmRequest', { params: { id } })).priceFils).toBe(15_000);
});

describe('the grid', () => {
  const readGrid = ({ staff, club }, date = BOOKING_DATE) =>
    staff.call('getClubGrid', { params: { id: club.id }, query: { date } });

  it('tells blocks, bookings, holds and requests apart', async () => {
    const fixture = await createClubFixture(server, { courts: 4 });
    await blockWeekly(fixture, { label: 'Academy' });
    await createBooking(server, fixture);
    const { id } = await createRequest(server, fixture, { time: '08:00' });
    const start = toInstant(BOOKING_DATE, '19:30');
    await fixture.staff.call('suggestTime', { params: { id }, body: { start } });
    await createRequest(server, fixture);

    const { entries } = await readGrid(fixture);

    expect(Object.fromEntries(entries.map((entry) => [entry.kind, entry.courtNumbers]))).toEqual({
      block: [1],
      booking: [2],
      hold: [3],
      request: [4],
    });
  });

  it('shows a booking that began before midnight on the next day too', async () => {
    const fixture = await createClubFixture(server);
    const { id } = await createBooking(server, fixture, { time: '23:30' });

    expect((await readGrid(fixture, addDaysTo(BOOKING_DATE, 1))).entries).toMatchObject([{ id }]);
  });
});

describe('a fully booked 24-court day', async () => {
  const quietDay = await createClubFixture(server, { playerCount: 1 });
  await createBooking(server, quietDay, { joiners: quietDay.players });
  await createRequest(server, quietDay);
  const fullDay = await createClubFixture(server, { courts: 24, playerCount: 1 });
  for (const index of createRange(1, 24)) {
    const time = index % 2 === 0 ? '00:00' : '12:00';
    await createBooking(server, fullDay, {
      time,
      durationMin: 720,
      courts: 2,
      joiners: fullDay.players,
    });
  }
  for (const time of ['07:00', '13:00', '19:00']) await createRequest(server, fullDay, { time });

  it.each(['getClubGrid', 'getDeskDay', 'listClubRequests'])(
    'takes %s as many queries as a day with one booking',
    async (name) => {
      const countDayQueries = ({ staff, club }) =>
        countQueries(server, () =>
          staff.call(name, { params: { id: club.id }, query: { date: BOOKING_DATE } }),
        );

      expect(await countDayQueries(fullDay)).toBe(await countDayQueries(quietDay));
    },
  );
});

it('lists each group that has asked the club for courts, once', async () => {
  const fixture = await createClubFixture(server);
  await addClubGroup(server, fixture, 'Night Owls');
  await createRequest(server, fixture);
  await createRequest(server, fixture, { time: '21:00' });

  const { items } = await fixture.staff.call('listClubGroups', { params: { id: fixture.club.id } });

  expect(items).toEqual([{ id: fixture.group.id, name: 'Dawn Patrol' }]);
});

import { addMinutesTo, toGstTime, toInstant } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import {
  BOOKING_DATE,
  createBooking,
  createClubFixture,
  createConnectedClub,
  createRequest,
} from '../support/clubFactories';
import { createSession } from '../support/factories';
import { TEST_START } from '../support/testClock';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const LATER_START = toInstant(BOOKING_DATE, '21:00');

async function setUpRequest(create = createRequest, clubOptions = {}) {
  const fixture = await createClubFixture(server, { playerCount: 1, ...clubOptions });
  const request = await create(server, fixture, { joiners: fixture.players, courtCostFils: 100 });
  const params = { id: request.id };
  const sessionParams = { id: request.sessionId };
  return {
    ...fixture,
    request,
    params,
    sessionParams,
    readRequest: () => fixture.staff.call('getRequest', { params }),
    readSession: () => fixture.admin.call('getSession', { params: sessionParams }),
    async assessOtherRequest(time: string) {
      const { id } = await createRequest(server, fixture, { time });
      return (await fixture.staff.call('getRequest', { params: { id } })).fit.availability;
    },
  };
}

async function setUpSuggestion() {
  const context = await setUpRequest(createRequest, { courts: 1 });
  await context.staff.call('suggestTime', { params: context.params, body: { start: LATER_START } });
  return context;
}

describe('a request', () => {
  it('reaches the inbox with its courts and price', async () => {
    const { staff, club } = await setUpRequest();

    expect((await staff.call('listClubRequests', { params: { id: club.id } })).items).toMatchObject(
      [{ partyName: 'Dawn Patrol', fit: { courtNumbers: [1], priceFils: 30_000 } }],
    );
  });

  it('cannot be sent twice', async () => {
    const { admin, sessionParams } = await setUpRequest();

    const response = await admin.request('requestCourts', { params: sessionParams });

    expect(response.data.code).toBe('request_exists');
  });

  it('leaves the inbox once its time has passed', async () => {
    const { staff, club } = await setUpRequest();
    server.clock.setNow(toInstant(BOOKING_DATE, '20:30'));

    const counts = await staff.call('countClubRequests', { params: { id: club.id } });

    expect(counts.pendingCount).toBe(0);
  });

  it('keeps the session and its list when declined', async () => {
    const { staff, params, readSession } = await setUpRequest();

    await staff.call('declineRequest', { params });

    expect(await readSession()).toMatchObject({
      state: 'open',
      signups: [{ status: 'confirmed' }],
    });
  });

  it('can go to another club after a decline', async () => {
    const { staff, admin, params, sessionParams } = await setUpRequest();
    const { club } = await createConnectedClub(server);
    await staff.call('declineRequest', { params });
    await admin.call('updateSession', { params: sessionParams, body: { clubId: club.id } });

    const request = await admin.call('requestCourts', { params: sessionParams });

    expect(request).toMatchObject({ state: 'pending', clubId: club.id });
  });
});

describe('confirming', () => {
  it("gives the session its court numbers and the club's price", async () => {
    const { staff, params, readSession } = await setUpRequest();

    await staff.call('confirmRequest', { params, body: { courtNumbers: [2] } });

    expect(await readSession()).toMatchObject({ courtNumbers: [2], courtCostFils: 30_000 });
  });

  it("keeps the organiser's cost at a club without a rate", async () => {
    const { readSession } = await setUpRequest(createBooking, { rateFils: null });

    expect((await readSession()).courtCostFils).toBe(100);
  });

  it('answers 409 when no court is free', async () => {
    const context = await setUpRequest(createBooking, { courts: 1 });
    const { id } = await createRequest(server, context, { time: '20:29' });

    expect((await context.staff.request('confirmRequest', { params: { id } })).status).toBe(409);
  });

  it('books back-to-back on one court', async () => {
    const context = await setUpRequest(createBooking, { courts: 1 });

    expect((await createBooking(server, context, { time: '20:30' })).courtNumbers).toEqual([1]);
  });

  it('is refused when the organiser changed the time that staff were shown', async () => {
    const { admin, staff, request, params, sessionParams } = await setUpRequest();
    await admin.call('updateSession', { params: sessionParams, body: { start: LATER_START } });

    const body = { expectedStart: request.start };
    const response = await staff.request('confirmRequest', { params, body });

    expect(response.data.code).toBe('request_state_changed');
  });

  it('is backed by a database constraint against overlap', async () => {
    const context = await setUpRequest(createBooking);
    const other = await createBooking(server, context);

    await expect(
      server.database.query('UPDATE court_allocations SET court = 1 WHERE "requestId" = $1', [
        other.id,
      ]),
    ).rejects.toThrow('court_allocations_do_not_overlap');
  });
});

describe('a suggestion', () => {
  it('is offered from the nearest free slots', async () => {
    const context = await setUpRequest(createBooking, { courts: 1 });
    const { id } = await createRequest(server, context);

    const { nearestSlots } = await context.staff.call('getRequestSlots', { params: { id } });

    expect(nearestSlots.map((slot) => toGstTime(slot.start)).join(' ')).toBe(
      '16:30 17:00 17:30 20:30 21:00 21:30',
    );
  });

  it('holds its courts', async () => {
    const { assessOtherRequest } = await setUpSuggestion();

    expect(await assessOtherRequest('21:00')).toBe('full');
  });

  it('moves the session when accepted', async () => {
    const { admin, params, readSession } = await setUpSuggestion();

    await admin.call('acceptSuggestion', { params });

    expect(await readSession()).toMatchObject({ start: LATER_START, courtNumbers: [1] });
  });

  it('releases its courts when refused', async () => {
    const { admin, params, assessOtherRequest } = await setUpSuggestion();

    await admin.call('refuseSuggestion', { params });

    expect(await assessOtherRequest('21:00')).toBe('free');
  });

  it('expires after 24 hours', async () => {
    const { readRequest } = await setUpSuggestion();

    await server.advanceTo(addMinutesTo(TEST_START, 24 * 60 + 1));

    expect(await readRequest()).toMatchObject({ state: 'pending', lastEvent: 'expired' });
  });
});

describe('a booking', () => {
  it('moves its session at the confirmed price', async () => {
    const { staff, club, params, readSession } = await setUpRequest(createBooking);
    await staff.call('updateClub', { params: { id: club.id }, body: { rateFils: 90_000 } });

    await staff.call('moveBooking', { params, body: { start: LATER_START } });

    expect(await readSession()).toMatchObject({ start: LATER_START, courtCostFils: 30_000 });
  });

  it('cancels its session and tells the players when the club cancels', async () => {
    const { staff, players, params, readSession } = await setUpRequest(createBooking);

    await staff.call('cancelBooking', { params });

    expect((await readSession()).state).toBe('cancelled');
    expect((await players[0].call('listNotices')).items[0].kind).toBe('cancelled');
  });

  it.each([{ start: LATER_START }, { durationMin: 120 }, { courts: 2 }])(
    'goes back to the club when the organiser changes %o',
    async (body) => {
      const { admin, sessionParams, readRequest } = await setUpRequest(createBooking);

      const session = await admin.call('updateSession', { params: sessionParams, body });

      expect(session.courtNumbers).toBeNull();
      expect(await readRequest()).toMatchObject({ ...body, state: 'pending', courtNumbers: [] });
    },
  );

  it('is kept when the organiser changes only the cut-off', async () => {
    const { admin, request, sessionParams, readRequest } = await setUpRequest(createBooking);

    await admin.call('updateSession', { params: sessionParams, body: { cutoff: request.start } });

    expect((await readRequest()).state).toBe('confirmed');
  });

  it('is withdrawn when the session moves to another club', async () => {
    const { admin, venue, sessionParams, readRequest } = await setUpRequest(createBooking);

    await admin.call('updateSession', { params: sessionParams, body: { clubId: venue.id } });

    expect((await readRequest()).lastEvent).toBe('withdrawn');
  });

  it('releases its courts when the organiser cancels the session', async () => {
    const context = await setUpRequest(createBooking, { courts: 1 });

    await context.admin.call('cancelSession', { params: context.sessionParams });

    expect(await context.assessOtherRequest('19:00')).toBe('free');
  });

  it('leaves its session open, without courts, when withdrawn', async () => {
    const { admin, params, readSession } = await setUpRequest(createBooking);

    await admin.call('withdrawRequest', { params });

    expect(await readSession()).toMatchObject({ state: 'open', courtNumbers: null });
  });

  it("refuses an organiser's change to the confirmed price", async () => {
    const { admin, sessionParams: params } = await setUpRequest(createBooking);

    const response = await admin.request('updateSession', { params, body: { courtCostFils: 1 } });

    expect(response.data.code).toBe('cost_fixed_by_club');
  });
});

describe('a booking by message', () => {
  async function recordBooking(clubKey: 'club' | 'venue', courtNumbers: number[]) {
    const fixture = await createClubFixture(server);
    const { id } = await createSession(server, fixture, { clubId: fixture[clubKey].id, courts: 2 });
    const body = { courtNumbers, courtCostFils: 45_000 };
    return (await fixture.admin.request('recordBooking', { params: { id }, body })).data;
  }

  it('records the court numbers and the cost', async () => {
    expect(await recordBooking('venue', [7, 3])).toMatchObject({
      courtNumbers: [3, 7],
      courtCostFils: 45_000,
    });
  });

  it('needs a distinct number for each court', async () => {
    const { fields } = await recordBooking('venue', [3, 3]);

    expect(fields.courtNumbers.code).toBe('court_count_mismatch');
  });

  it('is refused at a connected club', async () => {
    expect((await recordBooking('club', [1, 2])).code).toBe('club_is_connected');
  });
});

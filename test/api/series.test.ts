import { formatGstDayAndTime, toInstant, type Series } from '@arba/domain';
import { bootstrap, readSettings } from '@arba/server/bootstrap';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { createClubFixture, createConnectedClub } from '../support/clubFactories';
import { createGroup } from '../support/factories';
import { reservePort } from '../support/reservePort';
import { createSeries } from '../support/seriesFactories';
import { listNoticeKinds } from '../support/sessionFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

// Otherwise every jump of the clock would also extend and sweep the series of earlier tests.
afterEach(() =>
  server.database.query(
    'UPDATE series SET "isEnded" = true; UPDATE sessions SET "nextTransitionAt" = NULL',
  ),
);

async function createGroupSeries(overrides?: Parameters<typeof createSeries>[1]) {
  const fixture = await createGroup(server, { playerCount: 1 });
  return { ...fixture, player: fixture.players[0], ...(await createSeries(fixture, overrides)) };
}

function listStarts({ occurrences }: Series) {
  return occurrences
    .filter(({ isSkipped }) => !isSkipped)
    .map(({ start }) => formatGstDayAndTime(start, 'en'));
}

async function countSessions(groupId: string) {
  return (await server.database.query('SELECT FROM sessions WHERE "groupId" = $1', [groupId]))
    .rowCount;
}

/** Another server on the same database and clock. */
async function startSecondServer() {
  const settings = readSettings(server.getVariables(await reservePort()));
  if (!settings.ok) throw new Error(settings.error);
  const secondServer = await bootstrap({ settings: settings.value, clock: server.clock });
  onTestFinished(() => secondServer.app.close());
  return secondServer;
}

describe('creating', () => {
  it('puts a Monday 01:00 GST series on Mondays, which are Sundays in UTC', async () => {
    const { series } = await createGroupSeries({ weekdays: [1], time: '01:00' });

    expect(series.occurrences[0].start).toBe('2027-03-07T21:00:00.000Z');
    expect(listStarts(series)).toEqual([
      'Mon 8 Mar, 01:00',
      'Mon 15 Mar, 01:00',
      'Mon 22 Mar, 01:00',
      'Mon 29 Mar, 01:00',
    ]);
  });

  it('starts on fromDate, also when that is beyond four weeks', async () => {
    const { admin, params } = await createGroupSeries({ fromDate: '2027-04-05' });

    await server.advanceTo(toInstant('2027-03-12'));

    expect(listStarts(await admin.call('getSeries', { params }))).toEqual(['Thu 8 Apr, 19:00']);
  });

  it('refuses sign-up that opens after the start', async () => {
    await expect(createGroupSeries({ opensDaysBefore: 0, opensTime: '19:00' })).rejects.toThrow(
      'opens_after_start',
    );
  });

  it('refuses a player', async () => {
    const fixture = await createGroup(server, { playerCount: 1 });

    await expect(createSeries({ ...fixture, admin: fixture.players[0] })).rejects.toThrow('403');
  });
});

describe('sign-up', () => {
  it('refuses a join before it opens, with the opening time', async () => {
    const { player, sessionParams } = await createGroupSeries();

    const { data } = await player.request('joinSession', { params: sessionParams[0] });

    expect(data).toMatchObject({
      code: 'signup_not_open',
      params: { opensAt: toInstant('2027-03-02', '12:00') },
    });
  });

  it('tells members once when it opens', async () => {
    const { player } = await createGroupSeries();

    await server.advanceTo(toInstant('2027-03-02', '12:00'));
    await server.runSweeps();

    expect(await listNoticeKinds(player)).toEqual(['signupOpened']);
  });

  it('lists the open sessions and only the next unopened one', async () => {
    const { player, sessionParams } = await createGroupSeries({ opensDaysBefore: 5 });

    const { items } = await player.call('listSessions');

    expect(items).toMatchObject(sessionParams.slice(0, 2));
  });

  it('lists an unopened session for a player whom an admin added to it', async () => {
    const { admin, player, sessionParams } = await createGroupSeries();
    await admin.call('addSessionPlayer', { params: sessionParams[3], body: { userId: player.id } });

    const { items } = await player.call('listSessions');

    expect(items).toMatchObject([sessionParams[0], sessionParams[3]]);
  });
});

describe('the sweep', () => {
  it('creates each occurrence once when two servers run it together', async () => {
    const { group } = await createGroupSeries({ weekdays: [2, 4] });
    const secondServer = await startSecondServer();

    server.clock.setNow(toInstant('2027-03-08', '12:00'));
    await Promise.all([server.runSweeps(), secondServer.runSweeps()]);

    expect(await countSessions(group.id)).toBe(10);
  });

  it('creates nothing again after a restart', async () => {
    const { group } = await createGroupSeries();
    await server.advanceTo(toInstant('2027-03-08', '12:00'));

    await (await startSecondServer()).runSweeps();

    expect(await countSessions(group.id)).toBe(5);
  });

  it('creates no past sessions after a long outage', async () => {
    const { group } = await createGroupSeries();

    await server.advanceTo(toInstant('2027-06-07'));

    expect(await countSessions(group.id)).toBe(8);
  });

  it('ends the series of a group whose last account is gone', async () => {
    const fixture = await createGroup(server, { playerCount: 0 });
    await createSeries(fixture);
    await fixture.admin.call('deleteMe');

    await server.advanceTo(toInstant('2027-03-15'));

    expect(await countSessions(fixture.group.id)).toBe(4);
  });
});

describe('changing', () => {
  it('changes one occurrence and all that follow', async () => {
    const { updateSeries } = await createGroupSeries();

    const series = await updateSeries({ time: '20:00', fromDate: '2027-03-18' });

    expect(listStarts(series)).toEqual([
      'Thu 4 Mar, 19:00',
      'Thu 11 Mar, 19:00',
      'Thu 18 Mar, 20:00',
      'Thu 25 Mar, 20:00',
    ]);
  });

  it('brings back neither a skipped nor a moved occurrence', async () => {
    const { admin, params, sessionParams, updateSeries } = await createGroupSeries();
    await admin.call('skipSeriesOccurrence', { params: { ...params, date: '2027-03-11' } });
    await admin.call('updateSession', {
      params: sessionParams[2],
      body: { start: toInstant('2027-03-19', '07:00') },
    });

    await updateSeries({ time: '20:00' });
    await server.advanceTo(toInstant('2027-03-05'));

    expect(listStarts(await admin.call('getSeries', { params }))).toEqual([
      'Fri 19 Mar, 07:00',
      'Thu 25 Mar, 20:00',
      'Thu 1 Apr, 20:00',
    ]);
  });

  it('keeps the opening time when the start moves', async () => {
    const { series, updateSeries } = await createGroupSeries();

    const { occurrences } = await updateSeries({ time: '21:00' });

    expect(occurrences[0].opensAt).toBe(series.occurrences[0].opensAt);
  });

  it('leaves open a sign-up that has opened', async () => {
    const { updateSeries } = await createGroupSeries({ opensDaysBefore: 5 });

    const { occurrences } = await updateSeries({ opensDaysBefore: 1 });

    expect(occurrences.slice(0, 2).map(({ opensAt }) => opensAt)).toEqual([
      null,
      toInstant('2027-03-10', '12:00'),
    ]);
  });

  it('replaces the sessions of a removed day with those of an added one', async () => {
    const { updateSeries } = await createGroupSeries();

    const series = await updateSeries({ weekdays: [6], fromDate: '2027-03-15' });

    expect(listStarts(series)).toEqual([
      'Thu 4 Mar, 19:00',
      'Thu 11 Mar, 19:00',
      'Sat 20 Mar, 19:00',
      'Sat 27 Mar, 19:00',
    ]);
  });

  it('has sessions again on a day that was removed and added back', async () => {
    const { series, updateSeries } = await createGroupSeries();
    await updateSeries({ weekdays: [6] });

    expect(listStarts(await updateSeries({ weekdays: [4] }))).toEqual(listStarts(series));
  });

  it('restores a skipped occurrence', async () => {
    const { admin, series } = await createGroupSeries();
    const params = { id: series.id, date: '2027-03-11' };
    await admin.call('skipSeriesOccurrence', { params });

    expect(listStarts(await admin.call('restoreSeriesOccurrence', { params }))).toEqual(
      listStarts(series),
    );
  });

  it('keeps only the open sessions of an ended series', async () => {
    const { admin, player, params, sessionParams } = await createGroupSeries({
      opensDaysBefore: 5,
    });

    await admin.call('endSeries', { params });
    await server.advanceTo(toInstant('2027-03-04'));

    expect((await player.call('listSessions')).items).toMatchObject([sessionParams[0]]);
  });
});

describe('a connected club', () => {
  async function countRequests(clubId: string) {
    const sql = `SELECT FROM court_requests WHERE "clubId" = $1 AND state = 'pending'`;
    return (await server.database.query(sql, [clubId])).rowCount;
  }

  it('is asked for courts for every occurrence', async () => {
    const fixture = await createClubFixture(server);
    await createSeries(fixture);

    await server.advanceTo(toInstant('2027-03-04'));

    expect(await countRequests(fixture.club.id)).toBe(5);
  });

  it('keeps the price that it confirmed when the cost of the series changes', async () => {
    const fixture = await createClubFixture(server, { rateFils: 20_000 });
    const { sessionParams, updateSeries } = await createSeries(fixture);
    const sql = 'SELECT id FROM court_requests WHERE "sessionId" = $1';
    const { rows } = await server.database.query(sql, [sessionParams[0].id]);
    await fixture.staff.call('confirmRequest', { params: rows[0] });

    await updateSeries({ courtCostFils: 40_000 });

    const sessions = await Promise.all(
      sessionParams.map((params) => fixture.admin.call('getSession', { params })),
    );
    expect(sessions.map(({ courtCostFils }) => courtCostFils)).toEqual([
      30_000, 40_000, 40_000, 40_000,
    ]);
  });

  it('no longer sets the cost once the series moves to a venue', async () => {
    const fixture = await createClubFixture(server, { rateFils: 16_000 });
    const { sessionParams, updateSeries } = await createSeries(fixture);
    const [params] = sessionParams;
    const { request } = await fixture.admin.call('getSessionRequest', { params });
    await fixture.staff.call('confirmRequest', { params: { id: request.id } });

    await updateSeries({ clubId: fixture.venue.id, courtCostFils: 40_000 });

    expect((await fixture.admin.call('getSession', { params })).courtCostFils).toBe(40_000);
  });

  it('is asked when the series moves to it', async () => {
    const { updateSeries } = await createSeries(await createClubFixture(server));
    const { club } = await createConnectedClub(server);

    await updateSeries({ clubId: club.id });

    expect(await countRequests(club.id)).toBe(4);
  });
});

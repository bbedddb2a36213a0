import { expect, it } from 'vitest';
import { createClubFixture, createRequest } from '../support/clubFactories';
import { countBlockedQueries, holdLocks } from '../support/databaseLocks';
import { findTablesContaining } from '../support/databaseSearch';
import { createGroup, createSession } from '../support/factories';
import { setUpServer } from './setUpServer';

const LOCK_SESSION_SQL = 'SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE';

const server = await setUpServer();

function waitForBlockedQueries(queryCount: number) {
  return expect.poll(() => countBlockedQueries(server)).toBe(queryCount);
}

/** A session that lists `playerCount` members, all named `displayName`. */
async function createNamesakeSession(displayName: string, playerCount: number) {
  const fixture = await createGroup(server, { playerCount });
  for (const player of fixture.players) await player.call('updateMe', { body: { displayName } });
  const { id } = await createSession(server, fixture, { joiners: fixture.players });
  return { ...fixture, params: { id } };
}

it('leaves neither name in a stored response when two accounts are deleted at once', async () => {
  const { admin, players, params } = await createNamesakeSession('Zubaida Noor', 2);
  await admin.call('joinSession', { params });
  const lockHolder = await holdLocks(
    server,
    'SELECT FROM idempotency_keys WHERE "userId" = $1 FOR UPDATE',
    [admin.id],
  );

  const deletions = Promise.all(players.map((player) => player.call('deleteMe')));
  await waitForBlockedQueries(2);
  await lockHolder.query('COMMIT');
  await deletions;

  expect(await findTablesContaining(server, 'Zubaida Noor')).toEqual([]);
});

it('leaves no name in the response to a join that the deletion waited for', async () => {
  const { admin, players, params } = await createNamesakeSession('Thuraya Noor', 1);
  const lockHolder = await holdLocks(server, LOCK_SESSION_SQL, [params.id]);
  const join = admin.call('joinSession', { params });
  await waitForBlockedQueries(1);

  const deletion = players[0].call('deleteMe');
  await waitForBlockedQueries(2);
  await lockHolder.query('COMMIT');
  await Promise.all([join, deletion]);

  expect(await findTablesContaining(server, 'Thuraya Noor')).toEqual([]);
});

it("locks a requesting group before its session when a club's last staff is deleted", async () => {
  const fixture = await createClubFixture(server);
  const { sessionId } = await createRequest(server, fixture);
  const lockHolder = await holdLocks(server, 'SELECT FROM groups WHERE id = $1 FOR NO KEY UPDATE', [
    fixture.group.id,
  ]);

  const deletion = fixture.staff.call('deleteMe');
  await waitForBlockedQueries(1);
  const { rowCount: unlockedSessionCount } = await lockHolder.query(
    `${LOCK_SESSION_SQL} SKIP LOCKED`,
    [sessionId],
  );
  await lockHolder.query('COMMIT');
  await deletion;

  expect(unlockedSessionCount).toBe(1);
});

it('does not deadlock with a merge into the account in a friend game', async () => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const { admin, players } = fixture;
  const params = { id: (await createSession(server, fixture, { groupId: null })).id };
  await players[0].call('acceptInvite', {
    params: await admin.call('createGameInvite', { params }),
  });
  const record = await admin.call('createSessionNameOnlyPlayer', {
    params,
    body: { displayName: 'Mo', level: 3 },
  });
  const lockHolder = await holdLocks(server, LOCK_SESSION_SQL, [params.id]);
  const merge = admin.request('mergeNameOnlyPlayer', {
    params: record,
    body: { userId: players[0].id },
  });
  await waitForBlockedQueries(1);

  const deletion = players[0].request('deleteMe');
  await waitForBlockedQueries(2);
  await lockHolder.query('COMMIT');

  expect(await Promise.all([merge, deletion])).toMatchObject([{ status: 200 }, { status: 200 }]);
});

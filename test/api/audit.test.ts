import { expect, it } from 'vitest';
import { createGroup } from '../support/factories';
import { createPlayedSession } from '../support/ledgerFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function setUpAuditLog() {
  const fixture = await createGroup(server, { playerCount: 1 });
  const session = await createPlayedSession(server, fixture, { minutesLate: [0] });
  return { ...fixture, player: fixture.players[0], session };
}

it.each([
  `UPDATE audit_entries SET action = 'charge.waived'`,
  'DELETE FROM audit_entries',
  'TRUNCATE audit_entries',
])('the database refuses %s', async (statement) => {
  await setUpAuditLog();

  await expect(server.database.query(statement)).rejects.toThrow('append-only');
});

it("lists a session's entries, newest first", async () => {
  const { admin, session } = await setUpAuditLog();

  const { items } = await admin.call('listSessionAudit', { params: { id: session.id } });

  expect(items.map((entry) => entry.action)).toEqual([
    'charge.created',
    'session.finished',
    'signup.attendanceChanged',
    'session.created',
  ]);
});

it("continues a group's entries from the cursor", async () => {
  const { admin, group } = await setUpAuditLog();
  const params = { id: group.id };
  const { nextCursor: cursor } = await admin.call('listGroupAudit', {
    params,
    query: { limit: 2 },
  });

  const { items } = await admin.call('listGroupAudit', { params, query: { cursor, limit: 1 } });

  expect(items).toMatchObject([{ action: 'signup.attendanceChanged' }]);
});

it('gives the current name of the people in an entry', async () => {
  const { admin, player, group } = await setUpAuditLog();
  await player.call('updateMe', { body: { displayName: 'Omar K' } });

  const { items } = await admin.call('listGroupAudit', { params: { id: group.id } });

  expect(items[0].names).toEqual({ [admin.id]: 'Lina', [player.id]: 'Omar K' });
});

it("stores no person's name in an entry or a working", async () => {
  await setUpAuditLog();

  const { rows } = await server.database.query(
    'SELECT entry::text FROM audit_entries AS entry UNION ALL SELECT split::text FROM splits AS split',
  );

  expect(rows).not.toEqual([]);
  expect(JSON.stringify(rows)).not.toMatch(/Lina|Omar/);
});

it('answers a player with 403', async () => {
  const { player, group, session } = await setUpAuditLog();

  expect((await player.request('listGroupAudit', { params: { id: group.id } })).status).toBe(403);
  expect((await player.request('listSessionAudit', { params: { id: session.id } })).status).toBe(
    403,
  );
});

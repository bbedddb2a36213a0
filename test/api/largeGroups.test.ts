import { createRange } from '@arba/domain';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLiveConnection } from '../../src/infrastructure/liveConnection';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

it('moves a renamed member to their new position in the list', async () => {
  const { admin, group, players } = await createGroup(server, { playerCount: 2 });

  await players[1].call('updateMe', { body: { displayName: 'Émile' } });

  const { items } = await admin.call('listMembers', { params: { id: group.id } });
  expect(items.map((member) => member.user.displayName)).toEqual(['Lina', 'Émile', 'Omar']);
});

it('tells each client how many clients receive a change', async () => {
  const fixture = await createGroup(server, { playerCount: 3 });
  const handlers = { onReady: vi.fn(), onUnauthenticated: vi.fn(), onChange: vi.fn() };
  for (const { token } of fixture.players) {
    onTestFinished(createLiveConnection(`${server.origin}/api`).connect(token, handlers));
  }
  await expect.poll(() => handlers.onReady).toHaveBeenCalledTimes(3);

  await createSession(server, fixture);

  await expect
    .poll(() => handlers.onChange)
    .toHaveBeenCalledWith(expect.objectContaining({ topic: 'session' }), 3);
});

/** A group with its admin and 120 other members, which is more than a request notifies itself. */
async function createLargeGroup() {
  const fixture = await createGroup(server, { playerCount: 0 });
  for (const index of createRange(1, 120)) {
    const member = await server.createUser({ displayName: `Member ${index}` });
    await member.call('acceptInvite', { params: { code: fixture.invite.code } });
    fixture.players.push(member);
  }
  return fixture;
}

it('delivers an announcement once to each of 120 members', async () => {
  const { admin, group } = await createLargeGroup();

  const body = { text: 'Bring water.' };
  await admin.call('createGroupAnnouncement', { params: { id: group.id }, body });

  const sql = `SELECT FROM notices WHERE kind = 'groupAnnouncement' GROUP BY "userId" HAVING count(*) = 1`;
  await expect.poll(async () => (await server.database.query(sql)).rowCount).toBe(120);
});

it('delivers an offer to the members of a large group who hold no place', async () => {
  const fixture = await createLargeGroup();
  const [offerer, ...others] = fixture.players;
  const { id } = await createSession(server, fixture, {
    joiners: [fixture.admin, offerer],
    cutoff: getInstantIn(server, -30),
  });

  await offerer.call('offerPlace', { params: { id } });

  const sql = `SELECT "userId" FROM notices WHERE kind = 'offered' ORDER BY "userId"`;
  await expect
    .poll(async () => (await server.database.query(sql)).rows.map((row) => row.userId))
    .toEqual(others.map((member) => member.id).sort());
});

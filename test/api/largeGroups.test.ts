import { createRange } from '@arba/domain';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLiveConnection } from '../../src/infrastructure/liveConnection';
import { createGroup, createSession } from '../support/factories';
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

it('delivers an announcement once to each of 120 members', async () => {
  const { admin, group, invite } = await createGroup(server, { playerCount: 0 });
  for (const index of createRange(1, 120)) {
    const member = await server.createUser({ displayName: `Member ${index}` });
    await member.call('acceptInvite', { params: { code: invite.code } });
  }

  const body = { text: 'Bring water.' };
  await admin.call('createGroupAnnouncement', { params: { id: group.id }, body });

  const sql = `SELECT FROM notices WHERE kind = 'groupAnnouncement' GROUP BY "userId" HAVING count(*) = 1`;
  await expect.poll(async () => (await server.database.query(sql)).rowCount).toBe(120);
});

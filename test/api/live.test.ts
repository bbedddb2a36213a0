import { randomUUID } from 'node:crypto';
import { createRange, type LiveChange } from '@arba/domain';
import { Transactions } from '@arba/server/platform/database/transactions';
import { LiveUpdates, MIN_THROTTLED_AUDIENCE_SIZE } from '@arba/server/platform/live/live-updates';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createLiveConnection } from '../../src/infrastructure/liveConnection';
import { cutDatabaseConnections } from '../support/cutConnections';
import { createGroup, createSession } from '../support/factories';
import type { TestUser } from '../support/testServer';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const live = server.app.get(LiveUpdates);
const transactions = server.app.get(Transactions);

/** Connects with the app's own live connection, and records what it reports. */
async function connectClient(user: TestUser) {
  const changes: LiveChange[] = [];
  const handlers = {
    onReady: vi.fn(),
    onUnauthenticated: vi.fn(),
    onChange: (change) => changes.push(change),
  };
  onTestFinished(createLiveConnection(`${server.origin}/api`).connect(user.token, handlers));
  const waitForConnectionCount = (count: number) =>
    expect.poll(() => handlers.onReady.mock.calls.length).toBeGreaterThanOrEqual(count);
  await waitForConnectionCount(1);

  /** Messages arrive in commit order, so every earlier one has arrived once a marker has. */
  async function readChangedIds() {
    const marker: LiveChange = { topic: 'account', ids: [randomUUID()] };
    await transactions.run(null, async (work) => live.publish(work, [user.id], marker));
    await expect.poll(() => changes).toContainEqual(marker);
    return changes.filter((change) => change.topic === 'session').flatMap((change) => change.ids);
  }
  return { ...handlers, changes, waitForConnectionCount, readChangedIds };
}

it("tells a member of a change to the group's session", async () => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const client = await connectClient(fixture.players[0]);

  const session = await createSession(server, fixture);

  expect(await client.readChangedIds()).toContain(session.id);
});

it('tells a non-member nothing', async () => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const client = await connectClient(await server.createUser());

  await createSession(server, fixture);

  expect(await client.readChangedIds()).toEqual([]);
});

it('starts telling a connected user of a group once they join it', async () => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const newMember = await server.createUser();
  const client = await connectClient(newMember);

  await newMember.call('acceptInvite', { params: { code: fixture.invite.code } });
  await client.waitForConnectionCount(2);
  const session = await createSession(server, fixture);

  expect(await client.readChangedIds()).toContain(session.id);
});

it('stops telling a user of a group once they are removed from it', async () => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const [player] = fixture.players;
  const client = await connectClient(player);

  await fixture.admin.call('removeMember', { params: { id: fixture.group.id, userId: player.id } });
  await createSession(server, fixture);
  await client.waitForConnectionCount(2);
  await createSession(server, fixture);

  expect(await client.readChangedIds()).toEqual([]);
});

it('sends nothing for a transaction that rolls back', async () => {
  const user = await server.createUser();
  const client = await connectClient(user);

  const transaction = transactions.run(null, async (work) => {
    live.publish(work, [user.id], { topic: 'session', ids: [randomUUID()] });
    work.beforeCommit(() => work.db.query('SELECT 1 / 0'));
  });

  await expect(transaction).rejects.toThrow('division by zero');
  expect(await client.readChangedIds()).toEqual([]);
});

it("delivers a change whose sender's connection is cut straight after the commit", async () => {
  const user = await server.createUser();
  const client = await connectClient(user);
  const changedId = randomUUID();

  const transaction = transactions.run(null, async (work) => {
    live.publish(work, [user.id], { topic: 'session', ids: [changedId] });
    work.beforeCommit(() => work.db.query('COMMIT; SELECT pg_terminate_backend(pg_backend_pid())'));
  });

  await expect(transaction).rejects.toThrow();
  expect(await client.readChangedIds()).toEqual([changedId]);
});

it('delivers a change with more rooms and ids than one NOTIFY payload holds', async () => {
  const user = await server.createUser();
  const client = await connectClient(user);
  const ids = createRange(1, 300).map(() => randomUUID());

  await transactions.run(null, async (work) =>
    live.publish(work, [...ids, user.id], { topic: 'session', ids }),
  );

  expect(await client.readChangedIds()).toEqual(ids);
});

it('tells a large audience of a change that repeats the previous one', async () => {
  const user = await server.createUser();
  const [client] = await Promise.all(
    createRange(1, MIN_THROTTLED_AUDIENCE_SIZE).map(() => connectClient(user)),
  );
  const change: LiveChange = { topic: 'session', ids: [randomUUID()] };
  const publishChange = () =>
    transactions.run(null, async (work) => live.publish(work, [user.id], change));

  await Promise.all([publishChange(), publishChange()]);

  await expect.poll(() => client.changes).toEqual([change, change]);
});

it('tells a connected client that its token was revoked', async () => {
  const user = await server.createUser();
  const client = await connectClient(user);

  await user.call('signOut', { body: { everywhere: true } });

  await expect.poll(() => client.onUnauthenticated.mock.calls).not.toEqual([]);
});

it('makes clients read again each time the database connections are cut', async () => {
  const client = await connectClient(await server.createUser());

  for (const cutCount of createRange(1, 3)) {
    await cutDatabaseConnections(server);
    await client.waitForConnectionCount(cutCount + 1);
  }

  expect(client.onUnauthenticated).not.toHaveBeenCalled();
});

import { createRange } from '@arba/domain';
import { expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { startCluster } from './startCluster';

it('gives 16 places and standby 1 to 184 when 200 players join at once on two processes', async () => {
  const cluster = await startCluster();
  const fixture = await createGroup(cluster, { playerCount: 200 });
  const params = { id: (await createSession(cluster, fixture, { courts: 4 })).id };

  const acknowledgedSignups = await Promise.all(
    fixture.players.map(async (player, index) => {
      const session = await cluster.connect(player, index).call('joinSession', { params });
      return session.signups.find((signup) => signup.userId === player.id);
    }),
  );

  const { signups } = await fixture.admin.call('getSession', { params });
  expect(signups.map(({ status, position }) => [status, position])).toEqual([
    ...createRange(1, 16).map((position) => ['confirmed', position]),
    ...createRange(1, 184).map((position) => ['standby', position]),
  ]);
  expect(signups).toEqual(expect.arrayContaining(acknowledgedSignups));
});

import { expect, it } from 'vitest';
import { countBlockedQueries, holdLocks } from '../support/databaseLocks';
import { createGroup, createSession } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

it.each([
  ['a join', ({ player, params }) => player.request('joinSession', { params })],
  [
    'a new guest',
    ({ player, params }) => player.request('addGuest', { params, body: { displayName: 'Sam' } }),
  ],
  [
    "an admin's addition",
    ({ admin, player, params }) =>
      admin.request('addSessionPlayer', { params, body: { userId: player.id } }),
  ],
])(
  'frees the place of %s that is in flight when the member is removed',
  async (_, requestPlace) => {
    const fixture = await createGroup(server, { playerCount: 1 });
    const { admin, group } = fixture;
    const [player] = fixture.players;
    const params = { id: (await createSession(server, fixture)).id };
    // The request passes its access check and then blocks on this lock.
    const lockHolder = await holdLocks(server, 'SELECT FROM sessions FOR NO KEY UPDATE');
    const placeRequest = requestPlace({ admin, player, params });
    await expect.poll(() => countBlockedQueries(server)).toBe(1);

    const removal = admin.call('removeMember', { params: { id: group.id, userId: player.id } });
    await expect.poll(() => countBlockedQueries(server)).toBe(2);
    await lockHolder.query('COMMIT');
    await Promise.all([placeRequest, removal]);

    const { signups } = await admin.call('getSession', { params });
    expect(signups.filter(({ status }) => status !== 'dropped')).toEqual([]);
  },
);

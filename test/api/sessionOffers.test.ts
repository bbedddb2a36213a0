import { addMinutesTo } from '@arba/domain';
import { expect, it } from 'vitest';
import { createLockedSession, listNoticeKinds } from '../support/sessionFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

it('gives an offer to one of two simultaneous acceptors and tells the other', async () => {
  const { players, params } = await createLockedSession(server, { joinerCount: 6 });
  await players[0].call('offerPlace', { params });

  const responses = await Promise.all(
    players.slice(4).map((player) => player.request('acceptOffer', { params })),
  );

  expect(responses.map(({ status, data }) => data.code ?? status).sort()).toEqual([
    200,
    'offer_unavailable',
  ]);
});

it('tells standby of an offer, and the rest of the group only once it is widened', async () => {
  const { admin, players, params } = await createLockedSession(server, { joinerCount: 5 });
  const listAllKinds = () => Promise.all([players[1], players[4], admin].map(listNoticeKinds));

  await players[0].call('offerPlace', { params });
  expect(await listAllKinds()).toEqual([[], ['offered'], []]);

  await players[0].call('offerPlace', { params, body: { audience: 'group' } });
  expect(await listAllKinds()).toEqual([[], ['offered'], ['offered']]);
});

it('tells the offering player who took the place', async () => {
  const { players, params } = await createLockedSession(server, { joinerCount: 5 });
  await players[0].call('offerPlace', { params });

  await players[4].call('acceptOffer', { params });

  expect((await players[0].call('listNotices')).items).toMatchObject([
    { kind: 'offerTaken', params: { actorName: 'Tom' } },
  ]);
});

it('tells standby of a place that an admin frees after the cut-off', async () => {
  const { admin, players, params } = await createLockedSession(server, { joinerCount: 5 });

  await admin.call('removeSessionPlayer', { params: { ...params, userId: players[0].id } });

  expect(await listNoticeKinds(players[4])).toEqual(['placeFreed']);
});

it('tells everyone of a move, and an offering player that the drop is now free', async () => {
  const { admin, players, params, session } = await createLockedSession(server, { joinerCount: 4 });
  await players[0].call('offerPlace', { params });

  await admin.call('updateSession', { params, body: { start: addMinutesTo(session.start, 60) } });

  expect(await Promise.all(players.map(listNoticeKinds))).toEqual([
    ['feeReleased'],
    ['moved'],
    ['moved'],
    ['moved'],
  ]);
});

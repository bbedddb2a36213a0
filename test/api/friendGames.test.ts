import { RULES_TEMPLATES } from '@arba/domain';
import { expect, it } from 'vitest';
import { createSession } from '../support/factories';
import { createJoinedSession, listNoticeKinds } from '../support/sessionFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** Lina's friend game. She has played with Omar, while Sara only shares a group with her. */
async function createGame() {
  const fixture = await createJoinedSession(server, { joinerCount: 2, startsInMin: -10 });
  const { admin: host, players } = fixture;
  const marks = [host, players[0]].map(({ id }) => ({
    userId: id,
    attendance: 'present' as const,
  }));
  await host.call('finishSession', { params: fixture.params, body: { marks } });
  const game = await createSession(server, fixture, {
    groupId: null,
    rules: RULES_TEMPLATES.strict,
  });
  return { host, coPlayer: players[0], groupMember: players[1], game, params: { id: game.id } };
}

it("starts with its host playing, under the host's rules", async () => {
  const { host, game } = await createGame();

  expect(game).toMatchObject({
    hostId: host.id,
    rules: RULES_TEMPLATES.strict,
    signups: [{ userId: host.id, status: 'confirmed' }],
  });
});

it('answers 404 to anyone who is not invited', async () => {
  const { coPlayer, params } = await createGame();

  expect((await coPlayer.request('getSession', { params })).status).toBe(404);
});

it('lists only the people that the host has played with', async () => {
  const { host, params } = await createGame();

  expect((await host.call('listCoPlayers', { params })).items).toMatchObject([
    { displayName: 'Omar', isInvited: false },
  ]);
});

it('refuses to invite someone that the host has not played with', async () => {
  const { host, groupMember, params } = await createGame();

  expect(
    (await host.request('inviteCoPlayer', { params, body: { userId: groupMember.id } })).status,
  ).toBe(404);
});

it('refuses to invite someone who blocked the host', async () => {
  const { host, coPlayer, params } = await createGame();
  await coPlayer.call('blockPerson', { params: { id: host.id } });

  expect(
    (await host.request('inviteCoPlayer', { params, body: { userId: coPlayer.id } })).status,
  ).toBe(404);
});

it("puts the game on an invitee's schedule without giving them a place", async () => {
  const { host, coPlayer, params } = await createGame();

  await host.call('inviteCoPlayer', { params, body: { userId: coPlayer.id } });

  expect((await coPlayer.call('listSessions')).items.at(-1)).toMatchObject({
    id: params.id,
    role: 'player',
    signups: [{ userId: host.id }],
  });
});

it('tells an invitee once, however often they are invited', async () => {
  const { host, coPlayer, params } = await createGame();
  const input = { params, body: { userId: coPlayer.id } };

  await Promise.all([host.call('inviteCoPlayer', input), host.call('inviteCoPlayer', input)]);

  expect((await listNoticeKinds(coPlayer)).filter((kind) => kind === 'invitedToGame')).toHaveLength(
    1,
  );
});

it('lets only the host invite', async () => {
  const { host, coPlayer, params } = await createGame();
  await host.call('inviteCoPlayer', { params, body: { userId: coPlayer.id } });

  expect(
    (await coPlayer.request('inviteCoPlayer', { params, body: { userId: host.id } })).status,
  ).toBe(403);
});

it("takes a declined game off the invitee's schedule", async () => {
  const { host, coPlayer, game, params } = await createGame();
  await host.call('inviteCoPlayer', { params, body: { userId: coPlayer.id } });

  await coPlayer.call('declineGameInvitation', { params });

  const { items } = await coPlayer.call('listSessions');
  expect(items.map(({ id }) => id)).not.toContain(game.id);
});

it('refuses to decline a game in which the invitee has a place', async () => {
  const { host, coPlayer, params } = await createGame();
  await host.call('inviteCoPlayer', { params, body: { userId: coPlayer.id } });
  await coPlayer.call('joinSession', { params });

  const response = await coPlayer.request('declineGameInvitation', { params });

  expect(response.data.code).toBe('still_signed_up');
});

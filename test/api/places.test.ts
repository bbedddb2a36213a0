import { createRange, findSignup, getPlaceHolders, getStandbyQueue } from '@arba/domain';
import { expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function dropFromFullSession() {
  const fixture = await createGroup(server, { playerCount: 5 });
  const { id } = await createSession(server, fixture, { joiners: fixture.players });
  const session = await fixture.players[0].call('dropSession', { params: { id } });
  return { session, standbyPlayer: fixture.players[4] };
}

it('confirms four of fifty simultaneous joins and numbers standby without gaps', async () => {
  const fixture = await createGroup(server, { playerCount: 50 });
  const params = { id: (await createSession(server, fixture)).id };

  await Promise.all(fixture.players.map((player) => player.call('joinSession', { params })));

  const session = await fixture.admin.call('getSession', { params });
  expect(getPlaceHolders(session)).toHaveLength(4);
  expect(getStandbyQueue(session).map((signup) => signup.position)).toEqual(createRange(1, 46));
});

it('promotes the first standby player after a drop before the cut-off', async () => {
  const { session, standbyPlayer } = await dropFromFullSession();

  expect(findSignup(session, standbyPlayer.id).status).toBe('confirmed');
});

it('gives the promoted player a notice', async () => {
  const { session, standbyPlayer } = await dropFromFullSession();

  expect((await standbyPlayer.call('listNotices')).items[0]).toMatchObject({
    kind: 'promoted',
    sessionId: session.id,
  });
});

it('e-mails the promoted player a link to the session', async () => {
  const { session, standbyPlayer } = await dropFromFullSession();

  await expect
    .poll(
      () => server.mailbox.messages.find((mail) => mail.recipient === standbyPlayer.email)?.text,
    )
    .toContain(`${server.origin}/sessions/${session.id}`);
});

it('answers 409 and keeps the standby place when a confirmed place was expected', async () => {
  const fixture = await createGroup(server, { playerCount: 4 });
  const params = { id: (await createSession(server, fixture, { joiners: fixture.players })).id };

  const response = await fixture.admin.request('joinSession', {
    params,
    body: { expect: 'confirmed' },
  });

  expect(response).toMatchObject({ status: 409, data: { code: 'session_full' } });
  const [session] = (await fixture.admin.call('listSessions')).items;
  expect(findSignup(session, fixture.admin.id)).toMatchObject({ status: 'standby', position: 1 });
});

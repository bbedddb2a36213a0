import { expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import type { TestUser } from '../support/testServer';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function announceToGroup(text: string) {
  const { admin, group, players } = await createGroup(server, { playerCount: 1 });
  const params = { id: group.id };
  const response = await admin.request('createGroupAnnouncement', { params, body: { text } });
  return { admin, player: players[0], params, response };
}

async function countNotices(user: TestUser, kind: string) {
  return (await user.call('listNotices')).items.filter((notice) => notice.kind === kind).length;
}

it('lists announcements newest first', async () => {
  const { admin, player, params } = await announceToGroup('First');
  await admin.call('createGroupAnnouncement', { params, body: { text: 'Second' } });

  const { items } = await player.call('listGroupAnnouncements', { params });

  expect(items.map((announcement) => announcement.text)).toEqual(['Second', 'First']);
});

it('e-mails the text to a member as it was written', async () => {
  const { player } = await announceToGroup('Balls are $5 & <free> for juniors');

  await expect
    .poll(() => server.mailbox.messages.find((mail) => mail.recipient === player.email)?.text)
    .toContain('Balls are $5 & <free> for juniors');
});

it('sends the author no notice', async () => {
  const { admin } = await announceToGroup('New balls');

  expect(await countNotices(admin, 'groupAnnouncement')).toBe(0);
});

it.each([
  ['blank', ' \n ', { code: 'required' }],
  ['overlong', 'a'.repeat(2001), { code: 'too_long', params: { limit: 2000 } }],
])('refuses %s text', async (_, text, expected) => {
  expect((await announceToGroup(text)).response.data.fields.text).toEqual(expected);
});

it('answers 403 to a player who announces', async () => {
  const { player, params } = await announceToGroup('New balls');

  const { status } = await player.request('createGroupAnnouncement', {
    params,
    body: { text: 'Hi' },
  });

  expect(status).toBe(403);
});

it("notifies a session's players and standby, and no other member", async () => {
  const fixture = await createGroup(server, { playerCount: 6 });
  const { id } = await createSession(server, fixture, { joiners: fixture.players.slice(0, 5) });

  await fixture.admin.call('createSessionAnnouncement', {
    params: { id },
    body: { text: 'Gate 2' },
  });

  const noticeCounts = fixture.players.map((player) => countNotices(player, 'sessionAnnouncement'));
  expect(await Promise.all(noticeCounts)).toEqual([1, 1, 1, 1, 1, 0]);
});

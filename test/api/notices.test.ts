import { EMAIL_CATEGORIES } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import type { TestUser } from '../support/testServer';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** A full session whose standby `player` is promoted by `dropFirstPlayer`. */
async function createFullSession() {
  const fixture = await createGroup(server, { playerCount: 5 });
  const params = { id: (await createSession(server, fixture, { joiners: fixture.players })).id };
  const dropFirstPlayer = () => fixture.players[0].call('dropSession', { params });
  return { admin: fixture.admin, player: fixture.players[4], params, dropFirstPlayer };
}

async function promotePlayer() {
  const fixture = await createFullSession();
  await fixture.dropFirstPlayer();
  const [notice] = (await fixture.player.call('listNotices')).items;
  return { ...fixture, notice };
}

async function listUnreadKinds(user: TestUser) {
  return (await user.call('listUnreadNotices')).items.map((notice) => notice.kind);
}

/** The user's mail, once every queued job has run. */
async function readMail(user: TestUser) {
  await expect
    .poll(async () => (await server.database.query('SELECT FROM graphile_worker.jobs')).rowCount)
    .toBe(0);
  return server.mailbox.messages.filter((mail) => mail.recipient === user.email);
}

describe('read marks', () => {
  it('marks one notice and leaves the others unread', async () => {
    const { admin, player, params, notice } = await promotePlayer();
    await admin.call('cancelSession', { params });

    await player.call('markNoticeRead', { params: { id: notice.id } });

    const unreadKinds = await listUnreadKinds(player);
    expect(unreadKinds).toContain('cancelled');
    expect(unreadKinds).not.toContain('promoted');
  });

  it('marks older notices with includesOlder, but no newer one', async () => {
    const { admin, player, params } = await promotePlayer();
    await admin.call('updateSession', { params, body: { start: '2027-03-09T08:00:00.000Z' } });
    const [moveNotice] = (await player.call('listNotices')).items;
    await admin.call('cancelSession', { params });

    await player.call('markNoticeRead', {
      params: { id: moveNotice.id },
      body: { includesOlder: true },
    });

    expect(await listUnreadKinds(player)).toEqual(['cancelled']);
  });

  it("answers 404 for another user's notice", async () => {
    const { admin, notice } = await promotePlayer();

    const response = await admin.request('markNoticeRead', { params: { id: notice.id } });

    expect(response.status).toBe(404);
  });
});

describe('unseen promotions', () => {
  it('lists a promoted player who has not read the notice', async () => {
    const { admin, player, params } = await promotePlayer();

    expect(await admin.call('getUnseenPromotions', { params })).toEqual({ userIds: [player.id] });
  });

  it('omits a player who has read the notice', async () => {
    const { admin, player, params, notice } = await promotePlayer();

    await player.call('markNoticeRead', { params: { id: notice.id } });

    expect(await admin.call('getUnseenPromotions', { params })).toEqual({ userIds: [] });
  });

  it('omits a player who has dropped out and joined again', async () => {
    const { admin, player, params } = await promotePlayer();

    await player.call('dropSession', { params });
    await player.call('joinSession', { params });

    expect(await admin.call('getUnseenPromotions', { params })).toEqual({ userIds: [] });
  });

  it('answers 403 to a player', async () => {
    const { player, params } = await promotePlayer();

    expect((await player.request('getUnseenPromotions', { params })).status).toBe(403);
  });
});

describe('e-mail settings', () => {
  it('starts with every category enabled, and accepts an empty change', async () => {
    const user = await server.createUser();

    const settings = await user.call('updateEmailSettings', { body: {} });

    expect(settings).toEqual(
      Object.fromEntries(EMAIL_CATEGORIES.map((category) => [category, true])),
    );
  });

  it('answers 400 for an unknown category', async () => {
    const user = await server.createUser();

    expect((await user.request('updateEmailSettings', { body: { weather: false } })).status).toBe(
      400,
    );
  });

  it('mails only the categories that are enabled', async () => {
    const { admin, player, params, dropFirstPlayer } = await createFullSession();
    await player.call('updateEmailSettings', { body: { promotion: false } });

    await dropFirstPlayer();
    await admin.call('cancelSession', { params });

    expect((await readMail(player)).map((mail) => mail.subject)).toEqual(['Session cancelled']);
  });

  it('keeps a notice of a disabled category in the Inbox', async () => {
    const { player, dropFirstPlayer } = await createFullSession();
    await player.call('updateEmailSettings', { body: { promotion: false } });

    await dropFirstPlayer();

    expect(await listUnreadKinds(player)).toContain('promoted');
  });

  it('links to the settings from each notice mail', async () => {
    const { player } = await promotePlayer();

    const [{ text, html }] = await readMail(player);

    expect(text).toContain(`${server.origin}/settings/notices`);
    expect(html).toContain(`href="${server.origin}/settings/notices"`);
  });
});

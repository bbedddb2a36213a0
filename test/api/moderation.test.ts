import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createClubFixture, createRequest } from '../support/clubFactories';
import { createGroup, createSession } from '../support/factories';
import { createPlayedSession } from '../support/ledgerFactories';
import { setUpServer } from './setUpServer';

const OPERATOR_EMAIL = 'operator@example.com';
const server = await setUpServer({ variables: { OPERATOR_EMAIL } });

/** A booking chat in which the club's staff member has written `text`. */
async function createChat(text = 'Buy my rackets') {
  const fixture = await createClubFixture(server);
  const params = { id: (await createRequest(server, fixture)).id };
  const message = await fixture.staff.call('sendBookingMessage', { params, body: { text } });
  return { ...fixture, params, message };
}

function findReportText(subjectId: string) {
  return server.mailbox.messages.find(
    ({ recipient, text }) => recipient === OPERATOR_EMAIL && text.includes(subjectId),
  )?.text;
}

describe('a report', () => {
  it('of a person reaches the operator with its note', async () => {
    const { admin, players } = await createGroup(server, { playerCount: 1 });

    await players[0].call('reportPerson', {
      params: { id: admin.id },
      body: { reason: 'profile', note: 'Look at the photo' },
    });

    await expect.poll(() => findReportText(admin.id)).toContain('Look at the photo');
  });

  it('of a message quotes it', async () => {
    const { admin, staff, message } = await createChat('Buy my rackets');

    await admin.call('reportPerson', {
      params: { id: staff.id },
      body: { reason: 'spam', messageId: message.id },
    });

    await expect.poll(() => findReportText(staff.id)).toContain('Buy my rackets');
  });

  it('answers 404 for a message that the person did not write', async () => {
    const { admin, staff } = await createChat();

    const response = await admin.request('reportPerson', {
      params: { id: staff.id },
      body: { reason: 'spam', messageId: randomUUID() },
    });

    expect(response.status).toBe(404);
  });
});

describe('a block', () => {
  it("hides the person's chat messages", async () => {
    const { admin, staff, params } = await createChat();

    await admin.call('blockPerson', { params: { id: staff.id } });

    const { items } = await admin.call('listBookingMessages', { params });
    expect(items.filter((message) => !message.system)).toEqual([]);
  });

  it('is undone by unblocking', async () => {
    const { admin, staff, params, message } = await createChat();
    await admin.call('blockPerson', { params: { id: staff.id } });

    await admin.call('unblockPerson', { params: { id: staff.id } });

    expect((await admin.call('listBookingMessages', { params })).items).toContainEqual(message);
  });

  it("stops the person's game invites", async () => {
    const fixture = await createGroup(server, { playerCount: 2 });
    const { admin: host, players } = fixture;
    await createPlayedSession(server, { ...fixture, players: [host, ...players] });
    const params = { id: (await createSession(server, fixture, { groupId: undefined })).id };
    await players[0].call('blockPerson', { params: { id: host.id } });

    for (const { id: userId } of players) {
      await host.request('inviteCoPlayer', { params, body: { userId } });
    }

    const responses = await Promise.all(
      players.map((player) => player.request('getSession', { params })),
    );
    expect(responses.map((response) => response.status)).toEqual([404, 200]);
  });

  it('is listed once, however often it is made', async () => {
    const { admin, staff } = await createChat();

    await admin.call('blockPerson', { params: { id: staff.id } });
    await admin.call('blockPerson', { params: { id: staff.id } });

    expect((await admin.call('listBlockedPeople')).items).toMatchObject([{ displayName: 'Hana' }]);
  });

  it("answers 404 for a stranger, so that it cannot reveal a stranger's name", async () => {
    const { staff } = await createChat();
    const stranger = await server.createUser();

    expect((await stranger.request('blockPerson', { params: { id: staff.id } })).status).toBe(404);
  });

  it('of oneself is refused', async () => {
    const user = await server.createUser();

    expect((await user.request('blockPerson', { params: { id: user.id } })).status).toBe(403);
  });
});

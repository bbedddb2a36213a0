import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createClubFixture, createRequest } from '../support/clubFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function setUpChat() {
  const fixture = await createClubFixture(server, { playerCount: 2 });
  const [player, unlistedMember] = fixture.players;
  const params = { id: (await createRequest(server, fixture, { joiners: [player] })).id };
  return {
    ...fixture,
    player,
    unlistedMember,
    params,
    sendMessage: (user, text) => user.call('sendBookingMessage', { params, body: { text } }),
    listMessages: (user, query = {}) => user.call('listBookingMessages', { params, query }),
    countUnread: async (user) => (await user.call('getRequest', { params })).unreadCount,
  };
}

it('stores each change of state as a system message', async () => {
  const { staff, admin, params, listMessages } = await setUpChat();
  await staff.call('confirmRequest', { params });
  await staff.call('cancelBooking', { params, body: { reason: 'Flooded' } });

  expect((await listMessages(admin)).items).toMatchObject([
    { system: true, text: 'Flooded', event: { kind: 'cancelled' } },
    { system: true, event: { kind: 'confirmed', courtNumbers: [1], priceFils: 30_000 } },
    { system: true, event: { kind: 'requested' } },
  ]);
});

it('answers 403 to a member who is not on the list', async () => {
  const { unlistedMember, params } = await setUpChat();

  expect((await unlistedMember.request('listBookingMessages', { params })).status).toBe(403);
});

it('pages from the newest message', async () => {
  const { player, sendMessage, listMessages } = await setUpChat();
  for (const text of ['one', 'two', 'three']) await sendMessage(player, text);

  const first = await listMessages(player, { limit: 2 });
  const second = await listMessages(player, { limit: 1, cursor: first.nextCursor });

  expect([...first.items, ...second.items].map(({ text }) => text)).toEqual([
    'three',
    'two',
    'one',
  ]);
});

it("counts other people's messages after the last one read", async () => {
  const { staff, admin, params, sendMessage, countUnread } = await setUpChat();
  const { id: messageId } = await sendMessage(staff, 'read');
  await sendMessage(staff, 'unread');
  await sendMessage(admin, 'own');

  await admin.call('markBookingMessagesRead', { params, body: { messageId } });

  expect(await countUnread(admin)).toBe(1);
});

it.each([
  [99, 99],
  [150, 100],
])("counts %i unread messages as %i for the club's badge", async (messageCount, expectedCount) => {
  const { staff, admin, club, params } = await setUpChat();
  await server.database.query(
    `INSERT INTO booking_messages ("requestId", "senderId", text, at)
    SELECT $1, $2, 'Hello', now() FROM generate_series(1, $3)`,
    [params.id, admin.id, messageCount],
  );

  const { unreadCount } = await staff.call('countClubRequests', { params: { id: club.id } });

  expect(unreadCount).toBe(expectedCount);
});

it("counts for the club's badge a message that follows the last one read", async () => {
  const { staff, admin, club, params, sendMessage } = await setUpChat();
  const { id: messageId } = await sendMessage(admin, 'read');
  await staff.call('markBookingMessagesRead', { params, body: { messageId } });

  await sendMessage(admin, 'unread');

  const { unreadCount } = await staff.call('countClubRequests', { params: { id: club.id } });
  expect(unreadCount).toBe(1);
});

it('stores a message once when it is retried with its key', async () => {
  const { player, staff, params, countUnread } = await setUpChat();
  const input = { params, body: { text: 'Hello' } };
  const key = randomUUID();

  await player.request('sendBookingMessage', input, key);
  await player.request('sendBookingMessage', input, key);

  expect(await countUnread(staff)).toBe(1);
});

it("neither lists nor counts a blocked sender's messages", async () => {
  const { admin, player, sendMessage, listMessages, countUnread } = await setUpChat();
  await sendMessage(player, 'Unwelcome');

  await admin.call('blockPerson', { params: { id: player.id } });

  expect((await listMessages(admin)).items).toMatchObject([{ system: true }]);
  expect(await countUnread(admin)).toBe(0);
});

it('gives the organiser one notice for a run of messages from the club', async () => {
  const { staff, admin, sendMessage } = await setUpChat();
  await sendMessage(staff, 'Hello');
  await sendMessage(staff, 'Indoor or outdoor?');

  const { items } = await admin.call('listNotices');

  expect(items.filter(({ kind }) => kind === 'clubMessage')).toHaveLength(1);
});

it.each([
  ['required', ' \n '],
  ['too_long', 'a'.repeat(2_001)],
])('refuses a message as %s', async (code, text) => {
  const { player, params } = await setUpChat();

  const response = await player.request('sendBookingMessage', { params, body: { text } });

  expect(response.data.fields.text.code).toBe(code);
});

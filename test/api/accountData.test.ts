import { randomUUID } from 'node:crypto';
import { posix } from 'node:path';
import { addMinutesTo, findSignup, sumBy } from '@arba/domain';
import { USER_REFERENCES } from '@arba/server/modules/account-data/user-references';
import sharp from 'sharp';
import { DataSource } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { createClubFixture, createRequest } from '../support/clubFactories';
import { findTablesContaining } from '../support/databaseSearch';
import { createGroup, createSession, type GroupFixture } from '../support/factories';
import { createCameraPhoto } from '../support/images';
import { createPlayedSession } from '../support/ledgerFactories';
import type { TestUser } from '../support/testServer';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** A friend game that the fixture's admin hosts and that `joiners` have joined. */
async function createGame(fixture: GroupFixture, joiners: TestUser[]) {
  const params = { id: (await createSession(server, fixture, { groupId: undefined })).id };
  const { code } = await fixture.admin.call('createGameInvite', { params });
  for (const joiner of joiners) {
    await joiner.call('acceptInvite', { params: { code } });
    await joiner.call('joinSession', { params });
  }
  return params;
}

/** The admin of a group, with a unique name, who has used most of the app. */
async function createActiveAccount() {
  const fixture = await createClubFixture(server, { playerCount: 2 });
  const { admin: user, group, players, staff } = fixture;
  const displayName = `Zubaida ${randomUUID()}`;
  await user.call('updateMe', { body: { displayName } });
  const { photoUrl } = await user.call('setMyPhoto', { body: await createCameraPhoto() });
  await user.call('createClub', {
    body: { name: 'Rooftop', bookingMode: 'app', contactEmail: user.email },
  });
  await user.call('createGroupAnnouncement', {
    params: { id: group.id },
    body: { text: `Bring balls. ${displayName}` },
  });
  const record = await user.call('createGroupNameOnlyPlayer', {
    params: { id: group.id },
    body: { displayName, level: 3 },
  });
  await user.call('mergeNameOnlyPlayer', { params: record, body: { userId: user.id } });
  await createPlayedSession(server, { ...fixture, players: [user, ...players] });
  const session = await createSession(server, fixture, { joiners: [user] });
  await user.call('addGuest', {
    params: { id: session.id },
    body: { displayName: `${displayName} +1`, level: 3 },
  });
  await players[0].call('joinSession', { params: { id: session.id } });
  await createGame(fixture, players);
  const params = { id: (await createRequest(server, fixture, { groupId: undefined })).id };
  await user.call('sendBookingMessage', { params, body: { text: `This is ${displayName}` } });
  await staff.call('confirmRequest', { params });
  return { ...fixture, user, displayName, photoUrl };
}

async function exportData(user: TestUser) {
  return JSON.parse(String(await user.call('exportMyData')));
}

it('states what export and deletion do with every column that refers to a user', async () => {
  const dataSource = server.app.get(DataSource);
  const coveredColumns = USER_REFERENCES.map(
    ({ entity, column }) => `${dataSource.getMetadata(entity).tableName}.${column}`,
  );

  const { rows } = await server.database.query(`
    SELECT conrelid::regclass || '.' || attname AS name FROM pg_constraint
    JOIN pg_attribute ON attrelid = conrelid AND attnum = ANY(conkey)
    WHERE confrelid = 'users'::regclass
    UNION
    SELECT table_name || '.' || column_name FROM information_schema.columns
    WHERE column_name IN ('userId', 'actorId', 'subjectId', 'playerId', 'createdBy')`);

  expect(coveredColumns.sort()).toEqual(rows.map((row) => row.name).sort());
});

describe('an export', async () => {
  const { user, displayName, players } = await createActiveAccount();
  const data = await exportData(user);

  it('has the profile, groups, charges and messages', () => {
    expect(data).toMatchObject({
      profile: { displayName, email: user.email },
      groups: [{ role: 'admin', group: { name: 'Dawn Patrol' } }],
      charges: [{ amountFils: 10_000 }],
      messages: [{ text: `This is ${displayName}` }],
    });
  });

  it('names the club of each place', () => {
    const clubNames = new Set(data.places.map((place) => place.session.club.name));

    expect([...clubNames]).toEqual(['Marina Padel']);
  });

  it('has the photo', async () => {
    const photo = sharp(Buffer.from(data.photos[0].content, 'base64'));

    expect((await photo.metadata()).format).toBe('webp');
  });

  it("has no other person's address and no token", () => {
    expect(JSON.stringify(data)).not.toMatch(new RegExp(`${players[0].email}|tokenHash`));
  });

  it('has every row of a list that is longer than one batch', async () => {
    const reader = await server.createUser();
    await server.database.query(
      `INSERT INTO notices ("userId", kind, params, "createdAt")
      SELECT $1, 'promoted', '{}', now() FROM generate_series(1, 1200)`,
      [reader.id],
    );

    const { notices } = await exportData(reader);

    expect(new Set(notices.map((notice) => notice.id)).size).toBe(1_200);
  });
});

describe('a deleted account', async () => {
  const { user, displayName, photoUrl } = await createActiveAccount();
  const personalValues = {
    name: displayName,
    address: user.email,
    photo: posix.basename(photoUrl),
  };
  const tablesWithNameBefore = await findTablesContaining(server, displayName);
  await user.call('deleteMe');

  it('had its name in stored responses and notices', () => {
    expect(tablesWithNameBefore).toEqual(
      expect.arrayContaining(['public.idempotency_keys', 'public.notices']),
    );
  });

  it.each(Object.entries(personalValues))('leaves its %s in no table', async (_, value) => {
    expect(await findTablesContaining(server, value)).toEqual([]);
  });

  it('has no valid token', async () => {
    expect((await user.request('getMe')).status).toBe(401);
  });
});

describe('deleting an account', () => {
  it('leaves a split that still adds up', async () => {
    const fixture = await createGroup(server, { playerCount: 3 });
    const session = await createPlayedSession(server, fixture, { minutesLate: [20, 0, null] });

    await fixture.players[0].call('deleteMe');

    const { items } = await fixture.admin.call('getSessionCharges', { params: { id: session.id } });
    expect(sumBy(items, (charge) => charge.amountFils)).toBe(session.courtCostFils);
  });

  it('gives a coming place to the first on standby', async () => {
    const fixture = await createGroup(server);
    const { id } = await createSession(server, fixture, { joiners: fixture.players });

    await fixture.players[0].call('deleteMe');

    const session = await fixture.admin.call('getSession', { params: { id } });
    expect(findSignup(session, fixture.players[4].id).status).toBe('confirmed');
  });

  it("offers a friend game's place after the cut-off", async () => {
    const fixture = await createGroup(server, { playerCount: 1 });
    const params = await createGame(fixture, fixture.players);
    const { cutoff } = await fixture.admin.call('getSession', { params });
    server.clock.setNow(addMinutesTo(cutoff, 1));

    await fixture.players[0].call('deleteMe');

    const game = await fixture.admin.call('getSession', { params });
    expect(findSignup(game, fixture.players[0].id).status).toBe('offered');
  });

  it("does not let another person's repeated write run twice", async () => {
    const fixture = await createGroup(server, { playerCount: 2 });
    const [leaver, player] = fixture.players;
    const params = { id: (await createSession(server, fixture, { joiners: [leaver] })).id };
    const key = randomUUID();
    await player.request('joinSession', { params }, key);
    await player.call('dropSession', { params });

    await leaver.call('deleteMe');
    await player.request('joinSession', { params }, key);

    const session = await player.call('getSession', { params });
    expect(findSignup(session, player.id).status).toBe('dropped');
  });

  it('hands an owned group to another admin', async () => {
    const { admin, group, players } = await createGroup(server, { playerCount: 2 });
    const params = { id: group.id, userId: players[1].id };
    await admin.call('changeMemberRole', { params, body: { role: 'admin' } });

    await admin.call('deleteMe');

    expect((await players[0].call('getGroup', { params })).ownerId).toBe(players[1].id);
  });

  it('hands a group with no other admin to its longest-standing member', async () => {
    const { admin, group, players } = await createGroup(server, { playerCount: 2 });

    await admin.call('deleteMe');

    expect(await players[0].call('getGroup', { params: { id: group.id } })).toMatchObject({
      ownerId: players[0].id,
      role: 'admin',
      memberCount: 2,
    });
  });

  it('closes a group with no other account', async () => {
    const { admin, invite } = await createGroup(server, { playerCount: 0 });
    const newcomer = await server.createUser();

    await admin.call('deleteMe');

    expect((await newcomer.request('acceptInvite', { params: invite })).status).toBe(410);
  });

  it('hands a hosted game to the player who joined first', async () => {
    const fixture = await createGroup(server, { playerCount: 2 });
    const params = await createGame(fixture, fixture.players);

    await fixture.admin.call('deleteMe');

    expect(await fixture.players[0].call('getSession', { params })).toMatchObject({
      hostId: fixture.players[0].id,
      role: 'admin',
    });
  });

  it('declines the unanswered requests of a club that has no other staff', async () => {
    const fixture = await createClubFixture(server);
    const { id } = await createRequest(server, fixture);

    await fixture.staff.call('deleteMe');

    expect((await fixture.admin.call('getRequest', { params: { id } })).state).toBe('declined');
  });

  it('cancels a hosted game that nobody else plays in, with its booking', async () => {
    const fixture = await createClubFixture(server);
    const { id } = await createRequest(server, fixture, { groupId: undefined });

    await fixture.admin.call('deleteMe');

    expect((await fixture.staff.call('getRequest', { params: { id } })).state).toBe('cancelled');
  });
});

import {
  createRange,
  findNameCandidates,
  getListSnapshot,
  isListed,
  type RosterEntry,
  type Session,
} from '@arba/domain';
import { indexMemberNames } from '@arba/server/modules/groups/index-member-names';
import fc from 'fast-check';
import { DataSource } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { nameArbitrary } from '../support/nameArbitrary';
import { createNameOnlyPlayer } from '../support/nameOnlyFactories';
import { listNoticeKinds } from '../support/sessionFactories';
import { countQueries } from './countQueries';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

function toEntry(player: string | { id: string }, section: RosterEntry['section'] = 'playing') {
  return typeof player === 'string'
    ? { section, displayName: player, level: 3 }
    : { section, userId: player.id };
}

function summarizeList({ signups }: Session) {
  return signups
    .filter(isListed)
    .map(({ user, status }) => (status === 'standby' ? `(${user.displayName})` : user.displayName));
}

type RosterOptions = Parameters<typeof createSession>[2] & { joinerCount?: number };

/** A one-court session of a group with Omar, Sara, Raj, Mei and Tom. */
async function createRosterSession({ joinerCount = 0, rules, ...options }: RosterOptions = {}) {
  const fixture = await createGroup(server, { rules });
  const { admin, players } = fixture;
  const session = await createSession(server, fixture, {
    joiners: players.slice(0, joinerCount),
    ...options,
  });
  const params = { id: session.id };
  return {
    ...fixture,
    params,
    applyRoster: (entries: RosterEntry[]) =>
      admin.request('applyRoster', {
        params,
        body: { reviewedList: getListSnapshot(session), entries },
      }),
    async findCandidateNames(name: string) {
      const { candidates } = await admin.call('findRosterCandidates', {
        params,
        body: { names: [name] },
      });
      return candidates[0].map(({ person }) => person.displayName);
    },
  };
}

describe('finding candidates', () => {
  it("offers only this group's members", async () => {
    await createGroup(server);
    const { findCandidateNames } = await createRosterSession();

    expect(await findCandidateNames('omar')).toEqual(['Omar']);
  });

  it('knows an account by the name-only record that it claimed', async () => {
    const fixture = await createRosterSession();
    const { id } = await createNameOnlyPlayer(fixture, 'Mo');
    const { code } = await fixture.admin.call('createPersonalInvite', { params: { id } });
    await (
      await server.createUser({ displayName: 'محمد' })
    ).call('acceptInvite', { params: { code } });

    expect(await fixture.findCandidateNames('Mo')).toEqual(['محمد']);
  });

  it('knows a member by the name-only record that an admin merged into them', async () => {
    const fixture = await createRosterSession();
    const params = await createNameOnlyPlayer(fixture, 'Mo');

    await fixture.admin.call('mergeNameOnlyPlayer', {
      params,
      body: { userId: fixture.players[0].id },
    });

    expect(await fixture.findCandidateNames('Mo')).toEqual(['Omar']);
  });

  it.each([
    ['Zaid', ['Zaid']],
    ['Omar', []],
  ])('answers %s with %j once Omar is renamed to Zaid', async (name, expectedNames) => {
    const { players, findCandidateNames } = await createRosterSession();

    await players[0].call('updateMe', { body: { displayName: 'Zaid' } });

    expect(await findCandidateNames(name)).toEqual(expectedNames);
  });

  it('knows a renamed name-only player by the new name', async () => {
    const fixture = await createRosterSession();
    const params = await createNameOnlyPlayer(fixture);

    await fixture.admin.call('updateNameOnlyPlayer', {
      params,
      body: { displayName: 'Zaid', level: 3 },
    });

    expect(await fixture.findCandidateNames('Zaid')).toEqual(['Zaid']);
  });

  it('gives the same candidates as a comparison with every member', async () => {
    const fixture = await createRosterSession();
    const { admin, group, params } = fixture;
    const names = fc.sample(nameArbitrary, { seed: 4_444, numRuns: 300 });
    for (const name of names.slice(0, 100)) await createNameOnlyPlayer(fixture, name);
    const { rows: members } = await server.database.query(
      `SELECT id, "displayName" FROM users JOIN memberships ON "userId" = id
      WHERE "groupId" = $1 ORDER BY "displayName", id`,
      [group.id],
    );
    const people = members.map((person) => ({ person, names: [person.displayName] }));

    const { candidates } = await admin.call('findRosterCandidates', { params, body: { names } });

    expect(candidates).toMatchObject(findNameCandidates(names, people));
  });

  it('finds one name among 2,000 members', async () => {
    const { group, findCandidateNames } = await createRosterSession();
    const { rows } = await server.database.query(
      `WITH added AS (
        INSERT INTO users ("displayName", "createdAt")
        SELECT 'Zaid ' || number, now() FROM generate_series(1001, 2994) AS number RETURNING id)
      INSERT INTO memberships ("groupId", "userId", role, "joinedAt")
      SELECT $1, id, 'player', now() FROM added RETURNING "userId"`,
      [group.id],
    );
    const userIds = rows.map((row) => row.userId);
    await indexMemberNames(server.app.get(DataSource).manager, userIds);

    expect(await findCandidateNames('zaid 2994')).toEqual(['Zaid 2994']);
  });
});

describe('applying a list', () => {
  it('fills the places in order, and puts the overflow ahead of the reserves', async () => {
    const { players, applyRoster } = await createRosterSession();

    const { data } = await applyRoster([
      toEntry('Dan', 'standby'),
      ...[players[0], 'Khalid', players[1], 'Nadia', 'Yusuf'].map((player) => toEntry(player)),
    ]);

    expect(summarizeList(data)).toEqual(['Omar', 'Khalid', 'Sara', 'Nadia', '(Yusuf)', '(Dan)']);
  });

  it('creates a name-only player with a level, and a guest billed to them', async () => {
    const { applyRoster } = await createRosterSession();

    const { data } = await applyRoster([
      { section: 'playing', displayName: 'Khalid', level: 6 },
      { section: 'playing', displayName: 'Sam', level: 2, sponsorIndex: 0 },
    ]);

    expect(data.signups).toMatchObject([
      { needsRollCall: true, user: { kind: 'nameOnly', level: 6 } },
      { needsRollCall: true, user: { kind: 'guest', level: 2 }, sponsorId: data.signups[0].userId },
    ]);
  });

  it('fills a friend game', async () => {
    const { admin, applyRoster } = await createRosterSession({ groupId: null });

    const { data } = await applyRoster([toEntry(admin), toEntry('Khalid')]);

    expect(summarizeList(data)).toEqual(['Lina', 'Khalid']);
  });

  it('swaps a player and a reserve, and tells both', async () => {
    const { players, applyRoster } = await createRosterSession({ joinerCount: 5 });
    const [omar, ...others] = players;

    await applyRoster([...others.map((player) => toEntry(player)), toEntry(omar, 'standby')]);

    expect(await Promise.all(players.map(listNoticeKinds))).toEqual([
      ['demoted'],
      [],
      [],
      [],
      ['promoted'],
    ]);
  });

  it('does not promote a reserve into a place that the same list fills', async () => {
    const { players, applyRoster } = await createRosterSession({ joinerCount: 5 });
    const playing = [...players.slice(1, 4), 'Khalid'].map((player) => toEntry(player));

    const { data } = await applyRoster([...playing, toEntry(players[4], 'standby')]);

    expect(summarizeList(data)).toEqual(['Sara', 'Raj', 'Mei', 'Khalid', '(Tom)']);
    expect(await listNoticeKinds(players[4])).toEqual([]);
  });

  it('fines nobody and promotes nobody unasked after the cut-off', async () => {
    const { players, applyRoster } = await createRosterSession({
      joinerCount: 1,
      cutoff: getInstantIn(server, -60),
    });

    const { data } = await applyRoster([toEntry(players[1]), toEntry(players[2], 'standby')]);

    expect(data.signups).toMatchObject([
      { status: 'confirmed', mayDropFree: true },
      { status: 'standby' },
      { userId: players[0].id, status: 'dropped', offeredAt: null },
    ]);
  });

  it('refuses when someone joined after the review', async () => {
    const { players, params, applyRoster } = await createRosterSession();
    await players[0].call('joinSession', { params });

    const response = await applyRoster([toEntry('Khalid')]);

    expect(response).toMatchObject({ status: 409, data: { code: 'roster_changed' } });
  });

  it('applies only one of two lists that are sent together', async () => {
    const { applyRoster } = await createRosterSession();

    const responses = await Promise.all([
      applyRoster([toEntry('Khalid')]),
      applyRoster([toEntry('Khalid')]),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('creates no player when a later entry is refused', async () => {
    const { applyRoster, findCandidateNames } = await createRosterSession({
      rules: { allowGuests: false },
    });

    const { data } = await applyRoster([
      toEntry('Khalid'),
      { section: 'playing', displayName: 'Sam', level: 3, sponsorIndex: 0 },
    ]);

    expect(data.code).toBe('guests_not_allowed');
    expect(await findCandidateNames('Khalid')).toEqual([]);
  });

  it('answers 404 for someone outside the group', async () => {
    const { applyRoster } = await createRosterSession();

    expect((await applyRoster([toEntry(await server.createUser())])).status).toBe(404);
  });

  it('refuses the same player twice', async () => {
    const { admin, applyRoster } = await createRosterSession();

    const { data } = await applyRoster([toEntry(admin), toEntry(admin, 'standby')]);

    expect(data.fields.entries.code).toBe('roster_duplicate');
  });

  it('makes as many queries for a long list as for a short one', async () => {
    const short = await createRosterSession();
    const long = await createRosterSession();
    const newNames = createRange(1, 40).map((number) => `Player ${number}`);

    const shortCount = await countQueries(server, () =>
      short.applyRoster([toEntry(short.players[0]), toEntry('Khalid')]),
    );
    const longCount = await countQueries(server, () =>
      long.applyRoster([...long.players, ...newNames].map((player) => toEntry(player))),
    );

    expect(longCount).toBe(shortCount);
  });
});

import { findSignup, getLineupPlayers, getPlaceHolders, getStandbyQueue } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { findAuditEntries } from '../support/auditEntries';
import { findTablesContaining } from '../support/databaseSearch';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { findCharge } from '../support/ledgerFactories';
import {
  createAttendedSession,
  createListedSession,
  createNameOnlyPlayer,
} from '../support/nameOnlyFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** A group with the name-only player Khalid, who can be merged into `member`. */
async function createMergeFixture(playerCount = 2) {
  const fixture = await createGroup(server, { playerCount });
  const { admin, players } = fixture;
  const khalid = await createNameOnlyPlayer(fixture);
  const params = { id: khalid.id };
  const { code } = await admin.call('createPersonalInvite', { params });
  return {
    ...fixture,
    khalid,
    member: players[0],
    claimInput: { params: { code } },
    mergeInto: (userId = players[0].id, actor = admin) =>
      actor.request('mergeNameOnlyPlayer', { params, body: { userId } }),
    loadSession: (id: string) => admin.call('getSession', { params: { id } }),
  };
}

const getUserIds = (signups) => signups.map((signup) => signup.userId);

describe('editing', () => {
  const body = { displayName: 'Khaled', level: 6 };

  it('changes the name and level', async () => {
    const { admin, khalid } = await createMergeFixture();

    const player = await admin.call('updateNameOnlyPlayer', { params: { id: khalid.id }, body });

    expect(player).toMatchObject({ ...body, kind: 'nameOnly' });
  });

  it('answers 404 for a member who has an account', async () => {
    const { admin, member } = await createMergeFixture();

    const response = await admin.request('updateNameOnlyPlayer', {
      params: { id: member.id },
      body,
    });

    expect(response.status).toBe(404);
  });
});

describe('standby', () => {
  /** A full session with only Khalid on standby. */
  async function createStandbyFixture(options = {}) {
    const fixture = await createMergeFixture(4);
    const { khalid, players } = fixture;
    const { id } = await createListedSession(server, fixture, [khalid], {
      joiners: players,
      ...options,
    });
    return { ...fixture, dropPlayer: () => players[0].call('dropSession', { params: { id } }) };
  }

  it("tells the admin of a name-only player's promotion", async () => {
    const { admin, dropPlayer } = await createStandbyFixture();

    await dropPlayer();

    expect((await admin.call('listNotices')).items).toMatchObject([
      { kind: 'nameOnlyPromoted', params: { actorName: 'Khalid' } },
    ]);
  });

  it('offers a place to the group when nobody on standby can accept it', async () => {
    const { players, dropPlayer } = await createStandbyFixture({
      cutoff: getInstantIn(server, -1),
    });

    const session = await dropPlayer();

    expect(findSignup(session, players[0].id).offerAudience).toBe('group');
  });
});

describe('claiming', () => {
  async function createClaimFixture() {
    const fixture = await createMergeFixture();
    const session = await createAttendedSession(server, fixture, [
      fixture.khalid,
      ...fixture.players,
    ]);
    return { ...fixture, session, newcomer: await server.createUser({ displayName: 'Khalid' }) };
  }

  it('gives the newcomer the balance', async () => {
    const { newcomer, claimInput } = await createClaimFixture();

    await newcomer.call('acceptInvite', claimInput);

    expect((await newcomer.call('listMyDebts')).items).toMatchObject([{ dueFils: 10_000 }]);
  });

  it('gives the newcomer the history', async () => {
    const { newcomer, claimInput } = await createClaimFixture();

    await newcomer.call('acceptInvite', claimInput);

    expect((await newcomer.call('listMyHistory')).items).toMatchObject([{ outcome: 'attended' }]);
  });

  it("replaces the record's membership, also in a full group", async () => {
    const { newcomer, group, claimInput } = await createClaimFixture();
    await server.database.query('UPDATE groups SET "memberCount" = 2000 WHERE id = $1', [group.id]);

    await newcomer.call('acceptInvite', claimInput);

    expect((await newcomer.call('getGroup', { params: { id: group.id } })).memberCount).toBe(2000);
  });

  it("claims nothing through the group's link", async () => {
    const { newcomer, invite } = await createClaimFixture();

    await newcomer.call('acceptInvite', { params: { code: invite.code } });

    expect((await newcomer.call('listMyHistory')).items).toEqual([]);
  });

  it("keeps personal links out of the group's list", async () => {
    const { admin, group, invite } = await createMergeFixture();

    const { items } = await admin.call('listGroupInvites', { params: { id: group.id } });

    expect(items).toEqual([invite]);
  });

  it('lets one of two simultaneous claims through', async () => {
    const { newcomer, claimInput } = await createClaimFixture();
    const claimants = [newcomer, await server.createUser()];

    const responses = await Promise.all(
      claimants.map((claimant) => claimant.request('acceptInvite', claimInput)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 410]);
  });

  it('moves a place in a friend game', async () => {
    const fixture = await createClaimFixture();
    const { admin, newcomer } = fixture;
    const params = { id: (await createSession(server, fixture, { groupId: null })).id };
    const body = { displayName: 'Sam', level: 2 };
    const { id } = await admin.call('createSessionNameOnlyPlayer', { params, body });
    await admin.call('addSessionPlayer', { params, body: { userId: id } });
    const { code } = await admin.call('createPersonalInvite', { params: { id } });

    await newcomer.call('acceptInvite', { params: { code } });

    const game = await newcomer.call('getSession', { params });
    expect([game.role, findSignup(game, newcomer.id).status]).toEqual(['player', 'confirmed']);
  });
});

describe('merging', () => {
  it('answers 403 to a player', async () => {
    const { member, mergeInto } = await createMergeFixture();

    expect((await mergeInto(member.id, member)).status).toBe(403);
  });

  it('answers 404 for an account outside the group', async () => {
    const { mergeInto } = await createMergeFixture();

    expect((await mergeInto((await server.createUser()).id)).status).toBe(404);
  });

  it('changes nothing in a finished split but the id', async () => {
    const fixture = await createMergeFixture(3);
    const { admin, khalid, member, players } = fixture;
    const attendees = [khalid, ...players.slice(1)];
    const { id } = await createAttendedSession(server, fixture, attendees, {
      courtCostFils: 1_001,
    });
    const serializeSplit = async () => {
      const { items, working } = await admin.call('getSessionCharges', { params: { id } });
      return JSON.stringify([
        items.sort((left, right) => left.id.localeCompare(right.id)),
        working,
      ]);
    };
    const before = await serializeSplit();

    await fixture.mergeInto();

    expect(await serializeSplit()).toBe(before.replaceAll(khalid.id, member.id));
  });

  it('audits each moved charge', async () => {
    const fixture = await createMergeFixture();
    await createAttendedSession(server, fixture, [fixture.khalid, fixture.admin]);

    await fixture.mergeInto();

    expect(await findAuditEntries(server, fixture.group.id, 'charge.reassigned')).toMatchObject([
      { before: { userId: fixture.khalid.id }, after: { userId: fixture.member.id } },
    ]);
  });

  it('leaves the id only in tables that record the past', async () => {
    const fixture = await createMergeFixture(4);
    const { admin, khalid, players } = fixture;
    const people = [khalid, ...players.slice(1)];
    const { id } = await createListedSession(server, fixture, people, { startsInMin: -30 });
    await admin.call('createDraw', { params: { id } });
    await server.database.query(
      `INSERT INTO desk_receipts ("sessionId", "playerId", "userId", "amountFils", "pendingFils")
      VALUES ($1, $2, $2, 100, 100)`,
      [id, khalid.id],
    );
    await admin.call('setSessionPayee', { params: { id }, body: { payeeId: khalid.id } });
    await admin.call('finishSession', { params: { id } });

    await fixture.mergeInto();

    expect((await findTablesContaining(server, khalid.id)).sort()).toEqual([
      'public.audit_entries',
      'public.idempotency_keys',
      'public.invites',
      'public.users',
    ]);
  });

  it('settles the moved charge when the member paid for the court', async () => {
    const fixture = await createMergeFixture();
    const { admin, khalid, member } = fixture;
    const { id } = await createAttendedSession(server, fixture, [khalid, admin]);
    await admin.call('setSessionPayee', { params: { id }, body: { payeeId: member.id } });

    await fixture.mergeInto();

    expect((await findCharge(admin, id, member)).status).toBe('settled');
  });

  it('gives the member the draw slot', async () => {
    const fixture = await createMergeFixture(4);
    const { admin, khalid, member, players } = fixture;
    const { id } = await createListedSession(server, fixture, [khalid, ...players.slice(1)]);
    const draw = await admin.call('createDraw', { params: { id } });

    await fixture.mergeInto();

    const { items } = await admin.call('listDraws', { params: { id } });
    expect(getLineupPlayers(items[0])[getLineupPlayers(draw).indexOf(khalid.id)]).toBe(member.id);
  });

  it('keeps the earlier of two places and promotes standby into the other', async () => {
    const fixture = await createMergeFixture(4);
    const [member, second, third, fourth] = fixture.players;
    const people = [fixture.khalid, second, member, third, fourth];
    const { id } = await createListedSession(server, fixture, people);

    await fixture.mergeInto();

    const holders = getPlaceHolders(await fixture.loadSession(id));
    expect(getUserIds(holders)).toEqual([member.id, second.id, third.id, fourth.id]);
  });

  it("closes the gap that the member leaves on a cancelled session's standby", async () => {
    const fixture = await createMergeFixture(4);
    const { admin, khalid, member, players } = fixture;
    const people = [khalid, ...players.slice(1), member, admin];
    const { id } = await createListedSession(server, fixture, people);
    await admin.call('cancelSession', { params: { id } });

    await fixture.mergeInto();

    const standbyQueue = getStandbyQueue(await fixture.loadSession(id));
    expect(standbyQueue).toMatchObject([{ userId: admin.id, position: 1 }]);
  });

  it('refuses by name when both played in one session', async () => {
    const fixture = await createMergeFixture();
    const session = await createAttendedSession(server, fixture, [fixture.khalid, fixture.member]);

    expect((await fixture.mergeInto()).data).toMatchObject({
      code: 'merge_clash',
      params: { name: 'Khalid', startAt: session.start },
    });
  });

  it('succeeds once the duplicate is excused', async () => {
    const fixture = await createMergeFixture();
    const { admin, khalid, member } = fixture;
    const { id } = await createAttendedSession(server, fixture, [khalid, member]);
    const marks = [{ userId: member.id, attendance: 'excused' as const }];
    await admin.call('correctSession', { params: { id }, body: { marks } });

    await fixture.mergeInto();

    const { signups } = await fixture.loadSession(id);
    expect(signups).toMatchObject([{ userId: member.id, status: 'confirmed' }]);
  });
});

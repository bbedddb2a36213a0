import { findSignup } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { findAuditEntries } from '../support/auditEntries';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { createPlayedSession, findCharge } from '../support/ledgerFactories';
import { createNameOnlyPlayer } from '../support/nameOnlyFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function createMemberFixture(playerCount = 2) {
  const fixture = await createGroup(server, { playerCount });
  const params = { id: fixture.group.id };
  const [player] = fixture.players;
  const setRole = (userId: string, role: 'admin' | 'player', actor = fixture.admin) =>
    actor.request('changeMemberRole', { params: { ...params, userId }, body: { role } });
  return { ...fixture, params, player, setRole };
}

/** The first player holds a place in a session whose cut-off has passed. */
async function createLockedFixture() {
  const fixture = await createMemberFixture();
  const { id } = await createSession(server, fixture, {
    cutoff: getInstantIn(server, -1),
    joiners: [fixture.player],
  });
  const loadSession = () => fixture.admin.call('getSession', { params: { id } });
  return { ...fixture, sessionParams: { id }, loadSession };
}

const getNames = ({ items }) => items.map((member) => member.user.displayName);

describe('the member list', () => {
  it('pages through admins first, then names', async () => {
    const { admin, params } = await createMemberFixture(4);

    const firstPage = await admin.call('listMembers', { params, query: { limit: 3 } });
    const query = { limit: 3, cursor: firstPage.nextCursor };
    const secondPage = await admin.call('listMembers', { params, query });

    expect([getNames(firstPage), getNames(secondPage)]).toEqual([
      ['Lina', 'Mei', 'Omar'],
      ['Raj', 'Sara'],
    ]);
  });

  it.each([
    ['JOSE', ['José']],
    ['احمد', ['أَحمد']],
    ['%', []],
  ])('finds by the search %s', async (search, expected) => {
    const fixture = await createMemberFixture(0);
    await createNameOnlyPlayer(fixture, 'José');
    await createNameOnlyPlayer(fixture, 'أَحمد');

    const page = await fixture.admin.call('listMembers', {
      params: fixture.params,
      query: { search },
    });

    expect(getNames(page)).toEqual(expected);
  });

  it('shows reliability to an admin', async () => {
    const fixture = await createMemberFixture();
    for (const minutes of [0, 0, null]) {
      await createPlayedSession(server, fixture, { minutesLate: [minutes, 0] });
    }

    const { items } = await fixture.admin.call('listMembers', { params: fixture.params });

    expect(items.map((member) => member.reliability.percent)).toEqual([null, 67, 100]);
  });

  it('hides reliability and e-mail addresses from a player', async () => {
    const { player, params } = await createMemberFixture();

    const page = await player.call('listMembers', { params });

    expect(JSON.stringify(page)).not.toMatch(/percent|@/);
  });

  it('answers 404 to an outsider', async () => {
    const { params } = await createMemberFixture(0);
    const outsider = await server.createUser();

    expect((await outsider.request('listMembers', { params })).status).toBe(404);
  });
});

describe('roles', () => {
  it('audits a role change with before and after', async () => {
    const { group, player, setRole } = await createMemberFixture();

    await setRole(player.id, 'admin');

    expect(await findAuditEntries(server, group.id, 'member.roleChanged')).toMatchObject([
      { subjectId: player.id, before: { role: 'player' }, after: { role: 'admin' } },
    ]);
  });

  it('answers 403 to a player who promotes themselves', async () => {
    const { player, setRole } = await createMemberFixture();

    expect((await setRole(player.id, 'admin', player)).status).toBe(403);
  });

  it('refuses to demote the owner', async () => {
    const { admin, player, setRole } = await createMemberFixture();
    await setRole(player.id, 'admin');

    expect((await setRole(admin.id, 'player', player)).data.code).toBe('owner_protected');
  });

  it('refuses to make a name-only player an admin', async () => {
    const fixture = await createMemberFixture(0);
    const { id } = await createNameOnlyPlayer(fixture);

    expect((await fixture.setRole(id, 'admin')).data.code).toBe('account_required');
  });

  it('makes the new owner an admin', async () => {
    const { admin, player, params } = await createMemberFixture();

    await admin.call('handOverGroup', { params, body: { userId: player.id } });

    expect(await player.call('getGroup', { params })).toMatchObject({
      ownerId: player.id,
      role: 'admin',
    });
  });

  it('answers 403 to a hand-over by an admin who is not the owner', async () => {
    const { player, params, setRole } = await createMemberFixture();
    await setRole(player.id, 'admin');

    const { status } = await player.request('handOverGroup', {
      params,
      body: { userId: player.id },
    });

    expect(status).toBe(403);
  });
});

describe('leaving', () => {
  it('refuses the owner before a hand-over', async () => {
    const { admin, params } = await createMemberFixture();

    expect((await admin.request('leaveGroup', { params })).data.code).toBe('owner_must_hand_over');
  });

  it('invalidates the invites when the last account leaves', async () => {
    const { admin, invite, params } = await createMemberFixture(0);

    await admin.call('leaveGroup', { params });

    const { status } = await admin.request('acceptInvite', { params: { code: invite.code } });
    expect(status).toBe(410);
  });

  it('cancels the coming sessions when the last account leaves', async () => {
    const fixture = await createMemberFixture(0);
    const { admin, params } = fixture;
    const { id } = await createSession(server, fixture, { joiners: [admin] });

    await admin.call('leaveGroup', { params });

    expect((await admin.call('getSession', { params: { id } })).state).toBe('cancelled');
  });

  it('promotes standby before the cut-off', async () => {
    const fixture = await createMemberFixture(5);
    const { id } = await createSession(server, fixture, { joiners: fixture.players });

    await fixture.player.call('leaveGroup', { params: fixture.params });

    const session = await fixture.admin.call('getSession', { params: { id } });
    expect(findSignup(session, fixture.players[4].id).status).toBe('confirmed');
  });

  it('previews the fees at stake for the player and their guest', async () => {
    const { player, params, sessionParams } = await createLockedFixture();
    await player.call('addGuest', { params: sessionParams, body: { displayName: 'Sam' } });

    expect(await player.call('previewLeavingGroup', { params })).toEqual({
      mustHandOver: false,
      sessionCount: 1,
      feeAtStakeFils: 10_000,
    });
  });

  it('offers the places of the player and their guest after the cut-off', async () => {
    const { player, params, sessionParams, loadSession } = await createLockedFixture();
    await player.call('addGuest', { params: sessionParams, body: { displayName: 'Sam' } });

    await player.call('leaveGroup', { params });

    const { signups } = await loadSession();
    expect(signups.map((signup) => signup.status)).toEqual(['offered', 'offered']);
  });

  it('keeps an open charge visible to the former member', async () => {
    const fixture = await createMemberFixture(3);
    const { player, params } = fixture;
    const session = await createPlayedSession(server, fixture);

    await player.call('leaveGroup', { params });

    expect((await findCharge(player, session.id, player)).status).toBe('open');
  });
});

describe('removal', () => {
  it('frees a place without an offer after the cut-off', async () => {
    const { admin, player, params, loadSession } = await createLockedFixture();

    await admin.call('removeMember', { params: { ...params, userId: player.id } });

    expect(findSignup(await loadSession(), player.id).status).toBe('dropped');
  });

  it('frees the place in a running session of a member who has not checked in', async () => {
    const fixture = await createMemberFixture();
    const { admin, player, params } = fixture;
    const { id } = await createSession(server, fixture, { startsInMin: -5, joiners: [player] });

    await admin.call('removeMember', { params: { ...params, userId: player.id } });

    const session = await admin.call('finishSession', { params: { id } });
    expect(findSignup(session, player.id).status).toBe('dropped');
  });

  it('keeps the place in a running session of a member who has checked in', async () => {
    const fixture = await createMemberFixture();
    const { admin, player, params } = fixture;
    const { id } = await createSession(server, fixture, { startsInMin: -5, joiners: [player] });
    await player.call('checkIn', { params: { id } });

    await admin.call('removeMember', { params: { ...params, userId: player.id } });

    const session = await admin.call('finishSession', { params: { id } });
    expect(findSignup(session, player.id).status).toBe('confirmed');
  });

  it("hides a later move from the removed member's notices", async () => {
    const { admin, player, params, sessionParams, loadSession } = await createLockedFixture();
    const { start } = await loadSession();
    await admin.call('removeMember', { params: { ...params, userId: player.id } });

    const body = { start: getInstantIn(server, 5 * 24 * 60) };
    await admin.call('updateSession', { params: sessionParams, body });

    const { items } = await player.call('listNotices');
    expect(items.find(({ kind }) => kind === 'removed').params.startAt).toBe(start);
  });

  it('hides the group from the removed member', async () => {
    const { admin, player, params } = await createMemberFixture();

    await admin.call('removeMember', { params: { ...params, userId: player.id } });

    expect((await player.request('getGroup', { params })).status).toBe(404);
  });

  it('counts a simultaneous removal and departure once', async () => {
    const { admin, player, params } = await createMemberFixture();

    await Promise.all([
      admin.request('removeMember', { params: { ...params, userId: player.id } }),
      player.request('leaveGroup', { params }),
    ]);

    expect((await admin.call('getGroup', { params })).memberCount).toBe(2);
  });

  it('refuses to remove the owner', async () => {
    const { admin, player, params, setRole } = await createMemberFixture();
    await setRole(player.id, 'admin');

    const { data } = await player.request('removeMember', {
      params: { ...params, userId: admin.id },
    });

    expect(data.code).toBe('owner_protected');
  });
});

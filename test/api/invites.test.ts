import { createRange } from '@arba/domain';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findAuditEntries } from '../support/auditEntries';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function createInviteFixture() {
  const fixture = await createGroup(server, { playerCount: 1 });
  return {
    ...fixture,
    newcomer: await server.createUser(),
    groupInput: { params: { id: fixture.group.id } },
    codeInput: { params: { code: fixture.invite.code } },
  };
}

describe('group invites', () => {
  it('has a link that ends in 10 unambiguous characters', async () => {
    const { invite } = await createInviteFixture();

    expect(invite.url).toMatch(new RegExp(`^${server.origin}/join/[2-9A-HJKMNP-Z]{10}$`));
  });

  it('accepts a code in lower case', async () => {
    const { newcomer, invite, groupInput } = await createInviteFixture();

    await newcomer.call('acceptInvite', { params: { code: invite.code.toLowerCase() } });

    expect((await newcomer.call('getGroup', groupInput)).role).toBe('player');
  });

  it('counts simultaneous acceptances by one person once', async () => {
    const { newcomer, codeInput, groupInput } = await createInviteFixture();

    await Promise.all(createRange(1, 5).map(() => newcomer.call('acceptInvite', codeInput)));

    expect((await newcomer.call('getGroup', groupInput)).memberCount).toBe(3);
  });

  it('keeps the role of a member who accepts again', async () => {
    const { admin, codeInput, groupInput } = await createInviteFixture();

    await admin.call('acceptInvite', codeInput);

    expect((await admin.call('getGroup', groupInput)).role).toBe('admin');
  });

  it('answers 410 for a revoked invite', async () => {
    const { admin, newcomer, codeInput } = await createInviteFixture();
    await admin.call('revokeInvite', codeInput);

    expect(await newcomer.request('acceptInvite', codeInput)).toMatchObject({
      status: 410,
      data: { message: 'Invite no longer valid' },
    });
  });

  it('answers 410 from the instant of expiry', async () => {
    const { admin, newcomer, groupInput } = await createInviteFixture();
    const body = { expiresAt: getInstantIn(server, 60) };
    const { code } = await admin.call('createGroupInvite', { ...groupInput, body });

    server.clock.setNow(body.expiresAt);

    expect((await newcomer.request('acceptInvite', { params: { code } })).status).toBe(410);
  });

  it('refuses an expiry in the past', async () => {
    const { admin, groupInput } = await createInviteFixture();
    const body = { expiresAt: getInstantIn(server, -1) };

    const { data } = await admin.request('createGroupInvite', { ...groupInput, body });

    expect(data.fields.expiresAt.code).toBe('expiry_in_past');
  });

  it('lists neither revoked nor expired invites', async () => {
    const { admin, codeInput, groupInput } = await createInviteFixture();
    const createExpiringInvite = (minutes: number) =>
      admin.call('createGroupInvite', {
        ...groupInput,
        body: { expiresAt: getInstantIn(server, minutes) },
      });
    await createExpiringInvite(10);
    const validInvite = await createExpiringInvite(30);
    await admin.call('revokeInvite', codeInput);

    server.clock.setNow(getInstantIn(server, 20));

    expect((await admin.call('listGroupInvites', groupInput)).items).toEqual([validInvite]);
  });

  it('audits a repeated revocation once', async () => {
    const { admin, group, codeInput } = await createInviteFixture();

    await admin.call('revokeInvite', codeInput);
    await admin.call('revokeInvite', codeInput);

    expect(await findAuditEntries(server, group.id, 'invite.revoked')).toHaveLength(1);
  });

  it('answers 403 to a player who creates, lists or revokes', async () => {
    const { players, codeInput, groupInput } = await createInviteFixture();

    const responses = await Promise.all([
      players[0].request('createGroupInvite', groupInput),
      players[0].request('listGroupInvites', groupInput),
      players[0].request('revokeInvite', codeInput),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });

  it('names the limit of a full group', async () => {
    const { newcomer, group, codeInput } = await createInviteFixture();
    await server.database.query('UPDATE groups SET "memberCount" = 2000 WHERE id = $1', [group.id]);

    const { data } = await newcomer.request('acceptInvite', codeInput);

    expect(data).toMatchObject({ code: 'group_full', params: { limit: 2000 } });
  });
});

describe('previews', () => {
  it('shows a visitor the group and the inviter', async () => {
    const { codeInput } = await createInviteFixture();

    expect(await server.visitor.call('previewInvite', codeInput)).toMatchObject({
      type: 'group',
      groupName: 'Dawn Patrol',
      inviterName: 'Lina',
      memberCount: 2,
    });
  });

  it('shows nothing of the group once the invite is revoked', async () => {
    const { admin, codeInput } = await createInviteFixture();
    await admin.call('revokeInvite', codeInput);

    const { data } = await server.visitor.request('previewInvite', codeInput);

    expect(data).toEqual({ code: 'invite_invalid', message: 'Invite no longer valid' });
  });

  it('answers 404 for an unknown code', async () => {
    const params = { code: 'K7M2QX9PTA' };

    expect((await server.visitor.request('previewInvite', { params })).status).toBe(404);
  });

  it('answers 429 past the hourly limit of a network address', async () => {
    const { codeInput } = await createInviteFixture();
    await server.visitor.call('previewInvite', codeInput);
    await server.database.query('UPDATE rate_limits SET points = 600');
    onTestFinished(async () => void (await server.database.query('DELETE FROM rate_limits')));

    expect((await server.visitor.request('previewInvite', codeInput)).status).toBe(429);
  });
});

describe('friend game invites', () => {
  async function createGameInviteFixture() {
    const fixture = await createInviteFixture();
    const params = { id: (await createSession(server, fixture, { groupId: null })).id };
    const { code } = await fixture.admin.call('createGameInvite', { params });
    return { ...fixture, params, codeInput: { params: { code } } };
  }

  it('lets the invitee see the game', async () => {
    const { newcomer, params, codeInput } = await createGameInviteFixture();

    await newcomer.call('acceptInvite', codeInput);

    expect((await newcomer.call('getSession', { params })).role).toBe('player');
  });

  it('answers 410 once the game is cancelled', async () => {
    const { admin, newcomer, params, codeInput } = await createGameInviteFixture();
    await admin.call('cancelSession', { params });

    expect((await newcomer.request('acceptInvite', codeInput)).status).toBe(410);
  });

  it('creates none for a group session', async () => {
    const fixture = await createInviteFixture();
    const params = { id: (await createSession(server, fixture)).id };

    expect((await fixture.admin.request('createGameInvite', { params })).status).toBe(404);
  });
});

describe('club invites', () => {
  it('makes the invitee staff', async () => {
    const [manager, colleague] = await Promise.all([server.createUser(), server.createUser()]);
    const body = { name: 'Marina Padel', bookingMode: 'app' as const };
    const params = { id: (await manager.call('createClub', { body })).id };
    const { code } = await manager.call('createClubInvite', { params });

    await colleague.call('acceptInvite', { params: { code } });

    expect((await colleague.call('listClubStaff', { params })).items).toHaveLength(2);
  });
});

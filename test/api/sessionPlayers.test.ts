import { addMinutesTo, findSignup } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { createJoinedSession, listNoticeKinds } from '../support/sessionFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

describe('adding a player', () => {
  async function createPartlyJoinedSession() {
    const fixture = await createGroup(server, { playerCount: 4 });
    const { id } = await createSession(server, fixture, { joiners: [fixture.players[0]] });
    return { ...fixture, params: { id } };
  }

  it('offers the members who are not on the list, a page at a time', async () => {
    const { admin, params } = await createPartlyJoinedSession();

    const first = await admin.call('listSessionCandidates', { params, query: { limit: 3 } });
    const second = await admin.call('listSessionCandidates', {
      params,
      query: { cursor: first.nextCursor },
    });

    expect([...first.items, ...second.items].map((person) => person.displayName)).toEqual([
      'Lina',
      'Mei',
      'Raj',
      'Sara',
    ]);
  });

  it('orders names without regard to case or accents, across pages', async () => {
    const { admin, params } = await createPartlyJoinedSession();
    await admin.call('updateMe', { body: { displayName: 'émile' } });

    const first = await admin.call('listSessionCandidates', { params, query: { limit: 1 } });
    const second = await admin.call('listSessionCandidates', {
      params,
      query: { cursor: first.nextCursor, limit: 1 },
    });

    expect([...first.items, ...second.items]).toMatchObject([
      { displayName: 'émile' },
      { displayName: 'Mei' },
    ]);
  });

  it("offers a friend game's members", async () => {
    const fixture = await createGroup(server);
    const params = { id: (await createSession(server, fixture, { groupId: null })).id };
    const { code } = await fixture.admin.call('createGameInvite', { params });
    await fixture.players[0].call('acceptInvite', { params: { code } });

    const { items } = await fixture.admin.call('listSessionCandidates', { params });

    expect(items).toMatchObject([{ displayName: 'Omar' }]);
  });

  it.each([
    [' RA ', ['Raj', 'Sara']],
    ['%', []],
  ])('searches for "%s" as text in any letter case', async (search, expectedNames) => {
    const { admin, params } = await createPartlyJoinedSession();

    const { items } = await admin.call('listSessionCandidates', { params, query: { search } });

    expect(items.map((person) => person.displayName)).toEqual(expectedNames);
  });

  it('tells the added member, who may drop free', async () => {
    const { admin, players, params } = await createPartlyJoinedSession();

    const session = await admin.call('addSessionPlayer', {
      params,
      body: { userId: players[1].id },
    });

    expect(findSignup(session, players[1].id)).toMatchObject({
      status: 'confirmed',
      mayDropFree: true,
    });
    expect(await listNoticeKinds(players[1])).toEqual(['added']);
  });

  it('leaves a name-only player to the roll-call', async () => {
    const { admin, params } = await createPartlyJoinedSession();
    const person = await admin.call('createSessionNameOnlyPlayer', {
      params,
      body: { displayName: 'Hamad', level: 4 },
    });

    const session = await admin.call('addSessionPlayer', { params, body: { userId: person.id } });

    expect(findSignup(session, person.id).needsRollCall).toBe(true);
  });

  it('answers 404 for someone outside the group', async () => {
    const { admin, params } = await createPartlyJoinedSession();
    const outsider = await server.createUser();

    expect(
      (await admin.request('addSessionPlayer', { params, body: { userId: outsider.id } })).status,
    ).toBe(404);
  });
});

it.each([
  'listSessionCandidates',
  'addSessionPlayer',
  'removeSessionPlayer',
  'checkInSessionPlayer',
  'correctCheckIn',
  'updateSession',
  'cancelSession',
  'finishSession',
  'correctSession',
] as const)('answers 403 when a player calls %s', async (name) => {
  const { players, params } = await createJoinedSession(server, { joinerCount: 1 });
  const userId = players[0].id;

  const response = await players[0].request(name, {
    params: { ...params, userId },
    body: { userId, checkInAt: null },
  });

  expect(response.status).toBe(403);
});

describe('arrival times', () => {
  async function createSessionWithArrival() {
    const fixture = await createJoinedSession(server, { joinerCount: 2, startsInMin: -20 });
    const tappedAt = addMinutesTo(fixture.session.start, 12);
    await fixture.players[0].call('checkIn', { params: fixture.params, body: { tappedAt } });
    return { ...fixture, tappedAt };
  }

  it('are shown to admins and to the player', async () => {
    const { admin, players, params, tappedAt } = await createSessionWithArrival();

    for (const viewer of [admin, players[0]]) {
      expect((await viewer.call('getSession', { params })).signups[0]).toMatchObject({
        checkInAt: tappedAt,
        checkInMethod: 'manual',
      });
    }
  });

  it('are hidden from other players in every response', async () => {
    const { players, params } = await createSessionWithArrival();

    const sessions = [
      await players[1].call('getSession', { params }),
      (await players[1].call('listSessions')).items[0],
      await players[1].call('checkIn', { params }),
    ];

    for (const session of sessions) {
      expect(session.signups[0]).toMatchObject({
        isCheckedIn: true,
        checkInAt: null,
        checkInReceivedAt: null,
        checkInMethod: null,
      });
    }
  });

  it('are corrected by an admin with an audit entry', async () => {
    const { admin, group, players, params, session, tappedAt } = await createSessionWithArrival();

    await admin.call('correctCheckIn', {
      params: { ...params, userId: players[0].id },
      body: { checkInAt: session.start },
    });

    expect(
      (await admin.call('listGroupAudit', { params: { id: group.id } })).items[0],
    ).toMatchObject({
      action: 'signup.attendanceChanged',
      before: { checkInAt: tappedAt },
      after: { checkInAt: session.start },
    });
  });
});

describe('a guest', () => {
  async function createSessionWithGuest(joinerCount: number) {
    const fixture = await createJoinedSession(server, { joinerCount });
    const [sponsor] = fixture.players;
    const { signups } = await sponsor.call('addGuest', {
      params: fixture.params,
      body: { displayName: 'Hamad' },
    });
    const { userId } = signups.find((signup) => signup.sponsorId === sponsor.id);
    return { ...fixture, sponsor, guestParams: { ...fixture.params, userId } };
  }

  it('is refused when the rules forbid guests', async () => {
    const { players, params } = await createJoinedSession(server, {
      joinerCount: 1,
      rules: { allowGuests: false },
    });

    const response = await players[0].request('addGuest', {
      params,
      body: { displayName: 'Hamad' },
    });

    expect(response).toMatchObject({ status: 409, data: { code: 'guests_not_allowed' } });
  });

  it('has their place offered by the sponsor after the cut-off', async () => {
    const { sponsor, session, guestParams } = await createSessionWithGuest(1);
    server.clock.setNow(session.cutoff);

    const updated = await sponsor.call('actForGuest', {
      params: guestParams,
      body: { type: 'drop' },
    });

    expect(findSignup(updated, guestParams.userId).status).toBe('offered');
  });

  it('cannot be dropped by another member', async () => {
    const { players, guestParams } = await createSessionWithGuest(2);

    expect(
      (await players[1].request('actForGuest', { params: guestParams, body: { type: 'drop' } }))
        .status,
    ).toBe(403);
  });

  it('who is promoted has their sponsor told', async () => {
    const { sponsor, players, params } = await createSessionWithGuest(4);

    await players[1].call('dropSession', { params });

    expect((await sponsor.call('listNotices')).items).toMatchObject([
      { kind: 'guestPromoted', params: { actorName: 'Hamad' } },
    ]);
  });

  it('is billed to the sponsor', async () => {
    const { admin, sponsor, session, params, guestParams } = await createSessionWithGuest(1);
    server.clock.setNow(session.start);
    await sponsor.call('checkIn', { params });
    await admin.call('checkInSessionPlayer', { params: guestParams });

    await admin.call('finishSession', { params });

    expect((await sponsor.call('getSessionCharges', { params })).items).toMatchObject([
      { amountFils: 15_000 },
      { amountFils: 15_000 },
    ]);
  });
});

// Outside programs depend on these paths and field names, so this file imports no contract.
import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const IN_THREE_DAYS = '2027-03-04T15:00:00Z';
const TWELVE_MINUTES_AGO = '2027-03-01T07:48:00Z';

describe.each([
  ['without Content-Type', {}],
  ['with Content-Type', { 'content-type': 'application/json' }],
])('a plain HTTP client that sends empty bodies %s', (_, emptyBodyHeaders) => {
  function createClient(token?: string) {
    return async (route: string, body?: object, expectedStatus = 200) => {
      const [method, path] = route.split(' ');
      const response = await fetch(`${server.origin}/api${path}`, {
        method,
        body: JSON.stringify(body),
        headers: {
          ...(body ? { 'content-type': 'application/json' } : emptyBodyHeaders),
          ...(token && { authorization: `Bearer ${token}`, 'idempotency-key': randomUUID() }),
        },
      });
      const text = await response.text();
      expect(response.status, `${route}: ${text}`).toBe(expectedStatus);
      return response.headers.get('content-type').includes('json') ? JSON.parse(text) : text;
    };
  }
  const sendAsVisitor = createClient();

  /** A new account that has not set a profile. */
  async function signIn() {
    const email = `${randomUUID()}@example.com`;
    await sendAsVisitor('POST /auth/email-code', { email });
    const { subject } = server.mailbox.messages.find((mail) => mail.recipient === email);
    const [code] = subject.match(/\d{6}/);
    const { token, user } = await sendAsVisitor('POST /auth/email-code/verify', { email, code });
    return { id: user.id, send: createClient(token) };
  }

  async function createJoinedSession(playerCount: number, plan = {}) {
    const [admin, ...players] = await Promise.all(Array.from({ length: playerCount + 1 }, signIn));
    const rules = { lateTiers: [{ afterMin: 10, feeFils: 500 }], noShowFeeFils: 1_000 };
    const group = await admin.send('POST /groups', { name: 'Dawn Patrol', rules });
    const { code } = await admin.send(`POST /groups/${group.id}/invites`);
    const venue = await admin.send('POST /clubs', { name: 'Al Quoz', bookingMode: 'message' });
    const { id } = await admin.send('POST /sessions', {
      groupId: group.id,
      clubId: venue.id,
      start: IN_THREE_DAYS,
      durationMin: 90,
      courts: 1,
      courtCostFils: 10_000,
      ...plan,
    });
    for (const player of players) {
      await player.send(`POST /invites/${code}/accept`);
      await player.send(`POST /sessions/${id}/join`);
    }
    return { id, admin, players, group, venue, code };
  }

  /** The first player came 12 minutes late, and the second did not come. */
  async function createFinishedSession() {
    const session = await createJoinedSession(2, { start: TWELVE_MINUTES_AGO });
    await session.players[0].send(`POST /sessions/${session.id}/checkin`);
    await session.admin.send(`POST /sessions/${session.id}/finish`);
    return { ...session, charges: await session.admin.send(`GET /sessions/${session.id}/charges`) };
  }

  async function createRequest() {
    const staff = await signIn();
    const details = { name: 'Marina', bookingMode: 'app', lat: 25.08, lng: 55.14, courts: 1 };
    const club = await staff.send('POST /clubs', details);
    const { id: sessionId, admin } = await createJoinedSession(0, { clubId: club.id });
    const { id } = await admin.send(`POST /sessions/${sessionId}/request`);
    return { id, sessionId, admin, staff, club };
  }

  async function getStatus(player, sessionId: string) {
    const { signups } = await player.send(`GET /sessions/${sessionId}`);
    return signups.find((signup) => signup.userId === player.id).status;
  }

  it("reads the server's health and description", async () => {
    await sendAsVisitor('GET /health');

    expect((await sendAsVisitor('GET /openapi.json')).paths).toHaveProperty(['/auth/external']);
  });

  it('is refused an external sign-in while no provider is configured', async () => {
    const error = await sendAsVisitor('POST /auth/external', { idToken: 'a.b.c' }, 401);

    expect(error).toMatchObject({ code: expect.any(String), message: expect.any(String) });
  });

  it('sets a profile', async () => {
    const user = await signIn();
    const profile = { displayName: 'Hana', level: 6, role: 'club' };

    await user.send('PATCH /me', profile);

    expect(await user.send('GET /me')).toMatchObject({ id: user.id, ...profile });
  });

  it('deletes an account', async () => {
    const user = await signIn();

    await user.send('DELETE /me');

    await user.send('GET /me', undefined, 401);
  });

  it('gets 410 for a revoked invite', async () => {
    const { admin, code } = await createJoinedSession(0);

    await admin.send(`POST /invites/${code}/revoke`);

    await (await signIn()).send(`POST /invites/${code}/accept`, undefined, 410);
  });

  it('lists a group session and a friend game', async () => {
    const { id, admin, venue, group } = await createJoinedSession(0);
    const plan = { start: '2027-03-05T19:00:00+04:00', durationMin: 60, courts: 1 };
    await admin.send('POST /sessions', { clubId: venue.id, courtCostFils: 0, ...plan });

    expect(await admin.send(`GET /sessions?from=${TWELVE_MINUTES_AGO}`)).toMatchObject({
      items: [{ id, groupId: group.id, signups: [] }, { hostId: admin.id }],
      nextCursor: null,
    });
  });

  it('gets 409 and standby when it expected a place in a full session', async () => {
    const { id, admin } = await createJoinedSession(4);

    await admin.send(`POST /sessions/${id}/join`, { expect: 'confirmed' }, 409);

    expect(await getStatus(admin, id)).toBe('standby');
  });

  it('reads the notice of a promotion', async () => {
    const { id, players } = await createJoinedSession(5);

    await players[0].send(`POST /sessions/${id}/drop`);

    const { items } = await players[4].send('GET /notices');
    expect(items[0]).toMatchObject({ kind: 'promoted', sessionId: id });
  });

  it('offers and accepts a place after the cut-off', async () => {
    const { id, players } = await createJoinedSession(5, { cutoff: TWELVE_MINUTES_AGO });

    await players[0].send(`POST /sessions/${id}/offer`);
    await players[4].send(`POST /sessions/${id}/offer/accept`);

    expect(await getStatus(players[4], id)).toBe('confirmed');
  });

  it('draws both rounds', async () => {
    const { id, admin } = await createJoinedSession(4);
    const team = [expect.any(String), expect.any(String)];

    for (const round of [1, 2]) {
      expect(await admin.send(`POST /sessions/${id}/draw`, { round })).toMatchObject({
        round,
        courts: [{ court: 1, teamA: team, teamB: team }],
      });
    }
  });

  it('reads the split of a finished session', async () => {
    const { items, working } = (await createFinishedSession()).charges;

    const amounts = Object.fromEntries(items.map(({ kind, amountFils }) => [kind, amountFils]));

    expect(amounts).toEqual({ late: 500, noShow: 1_000, share: 8_500 });
    expect(working).not.toHaveLength(0);
  });

  it.each([
    ['settle', 'settled'],
    ['waive', 'waived'],
  ])('finds a call to %s in the audit log', async (action, status) => {
    const { admin, group, charges } = await createFinishedSession();
    const targetId = charges.items[0].id;

    expect(await admin.send(`POST /charges/${targetId}/${action}`)).toMatchObject({ status });

    const { items } = await admin.send(`GET /groups/${group.id}/audit`);
    expect(items[0]).toMatchObject({ targetId, before: { status: 'open' }, after: { status } });
  });

  it("finds a waiver's reason in the ledger", async () => {
    const { admin, group, charges } = await createFinishedSession();

    await admin.send(`POST /charges/${charges.items[0].id}/waive`, { reason: 'Flat tyre' });

    expect(await admin.send(`GET /groups/${group.id}/ledger.csv`)).toContain('Flat tyre');
  });

  it.each([
    [['confirm'], 'confirmed'],
    [['decline'], 'declined'],
    [['confirm', 'cancel'], 'cancelled'],
  ])('answers a court request with %j', async (actions, state) => {
    const { id, sessionId, admin, staff } = await createRequest();

    for (const action of actions) await staff.send(`POST /requests/${id}/${action}`);

    expect(await admin.send(`GET /requests/${id}`)).toMatchObject({ sessionId, state });
  });

  it('gets 409 when it confirms a court that a weekly block covers', async () => {
    const { id, staff, club } = await createRequest();
    const interval = { start: IN_THREE_DAYS, end: '2027-03-04T16:00:00Z' };

    await staff.send(`POST /clubs/${club.id}/blocks`, {
      court: 1,
      ...interval,
      recurringWeekday: 4,
    });

    await staff.send(`POST /requests/${id}/confirm`, undefined, 409);
  });

  it('chats with the club', async () => {
    const { id, admin, staff } = await createRequest();

    await admin.send(`POST /requests/${id}/messages`, { text: 'Indoors, please' });

    const { items } = await staff.send(`GET /requests/${id}/messages`);
    expect(items[0]).toMatchObject({ senderId: admin.id, text: 'Indoors, please', system: false });
  });
});

import { randomUUID } from 'node:crypto';
import { addMinutesTo, endpoints, findSignup } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createFakeTarget, createRealTarget } from '../support/contractTargets';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const AFTER_CUTOFF = { cutoff: '2027-03-01T07:00:00.000Z' };

/** Expects a success that fits the endpoint's response schema, and returns its body. */
async function callEndpoint(client, name, input?) {
  const { status, data } = await client.request(name, input);
  expect({ status, code: data.code }).toEqual({ status: 200 });
  return endpoints[name].response.parse(data);
}

function createRefusal(status: number, code: string) {
  return { status, data: { code } };
}

describe.each([
  { name: 'the real server', target: createRealTarget(server) },
  { name: 'the in-memory fake', target: createFakeTarget() },
])('$name', ({ target }) => {
  const { visitor, createScenario } = target;

  async function createFinishedScenario() {
    const scenario = await createScenario({
      joinerCount: 3,
      startsInMin: -5,
      courtCostFils: 1_000,
    });
    const { admin, players, params } = scenario;
    const marks = players.slice(0, 3).map(({ id }) => ({ userId: id, attendance: 'present' }));
    await callEndpoint(admin, 'finishSession', { params, body: { marks } });
    const { items: charges } = await callEndpoint(admin, 'getSessionCharges', { params });
    return { ...scenario, charges, chargeParams: { id: charges[0].id } };
  }

  async function createChatScenario() {
    const scenario = await createScenario({ joinerCount: 1 });
    const { id } = await callEndpoint(scenario.admin, 'requestCourts', { params: scenario.params });
    return { ...scenario, params: { id } };
  }

  describe('sign-in', () => {
    it('exchanges an e-mailed code for a token, once', async () => {
      const email = `${randomUUID()}@example.com`;
      await callEndpoint(visitor, 'requestEmailCode', { body: { email } });
      const body = { email, code: target.readSignInCode(email) };

      const { user } = await callEndpoint(visitor, 'verifyEmailCode', { body });

      expect(user).toMatchObject({ email, displayName: '', pushToken: null });
      expect(await visitor.request('verifyEmailCode', { body })).toMatchObject(
        createRefusal(401, 'sign_in_code_rejected'),
      );
    });

    it('answers 401 for an unknown external identity token', async () => {
      const response = await visitor.request('finishExternalSignIn', {
        body: { idToken: 'unknown' },
      });

      expect(response.status).toBe(401);
    });

    it('answers 401 without a token', async () => {
      expect(await visitor.request('listSessions')).toMatchObject(
        createRefusal(401, 'unauthenticated'),
      );
    });

    it('reads the signed-in account', async () => {
      const { admin } = await createScenario();

      expect(await callEndpoint(admin, 'getMe')).toMatchObject({
        id: admin.id,
        displayName: 'Lina',
      });
    });
  });

  describe('sessions', () => {
    it('lists the sessions that start at or after from', async () => {
      const { admin, params } = await createScenario();
      const { start } = await callEndpoint(admin, 'getSession', { params });
      const listFrom = async (from) =>
        (await callEndpoint(admin, 'listSessions', { query: { from } })).items;

      expect(await listFrom(start)).toMatchObject([params]);
      expect(await listFrom(addMinutesTo(start, 1))).toEqual([]);
    });

    it('answers 404 to a non-member', async () => {
      const { params } = await createScenario();
      const nonMember = await target.createUser();

      expect(await nonMember.request('joinSession', { params })).toMatchObject(
        createRefusal(404, 'not_found'),
      );
    });

    it('answers 400 for an invalid body', async () => {
      const { admin, params } = await createScenario();

      const response = await admin.request('joinSession', { params, body: { expect: 'standby' } });

      expect(response.status).toBe(400);
    });

    it('answers 409 and gives standby to a join that expected a place', async () => {
      const { admin, params } = await createScenario({ joinerCount: 4 });

      const response = await admin.request('joinSession', {
        params,
        body: { expect: 'confirmed' },
      });

      expect(response).toMatchObject(createRefusal(409, 'session_full'));
      const session = await callEndpoint(admin, 'getSession', { params });
      expect(findSignup(session, admin.id)).toMatchObject({ status: 'standby', position: 1 });
    });

    it('promotes the first standby player after a drop', async () => {
      const { players, params } = await createScenario({ joinerCount: 5 });

      const session = await callEndpoint(players[0], 'dropSession', { params });

      expect(findSignup(session, players[4].id).status).toBe('confirmed');
    });

    it('answers 409 to an offer before the cut-off', async () => {
      const { players, params } = await createScenario({ joinerCount: 1 });

      expect(await players[0].request('offerPlace', { params })).toMatchObject(
        createRefusal(409, 'cutoff_not_reached'),
      );
    });

    it('transfers an offered place to the player who accepts', async () => {
      const { players, params } = await createScenario({ joinerCount: 5, ...AFTER_CUTOFF });
      await callEndpoint(players[0], 'offerPlace', { params });

      const session = await callEndpoint(players[4], 'acceptOffer', { params });

      expect(findSignup(session, players[0].id)).toMatchObject({
        status: 'dropped',
        isReplaced: true,
      });
    });

    it('counts a check-in from the tap', async () => {
      const { players, params } = await createScenario({ joinerCount: 1, startsInMin: 10 });
      const tappedAt = '2027-03-01T07:55:00.000Z';

      const session = await callEndpoint(players[0], 'checkIn', { params, body: { tappedAt } });

      expect(findSignup(session, players[0].id).checkInAt).toBe(tappedAt);
    });

    it("hides a player's arrival time from other players", async () => {
      const { players, params } = await createScenario({ joinerCount: 1, startsInMin: 10 });
      await callEndpoint(players[0], 'checkIn', { params });

      const session = await callEndpoint(players[1], 'getSession', { params });

      expect(findSignup(session, players[0].id)).toMatchObject({
        isCheckedIn: true,
        checkInAt: null,
      });
    });
  });

  describe('idempotency', () => {
    it('gives a repeated request its first answer and changes nothing', async () => {
      const { admin, params } = await createScenario();
      const key = randomUUID();
      const first = await admin.request('joinSession', { params }, key);
      await callEndpoint(admin, 'dropSession', { params });

      const repeat = await admin.request('joinSession', { params }, key);

      expect(repeat.data).toEqual(first.data);
      expect(findSignup(await callEndpoint(admin, 'getSession', { params }), admin.id).status).toBe(
        'dropped',
      );
    });

    it('answers 422 when a key is reused for another request', async () => {
      const { admin, params } = await createScenario();
      const key = randomUUID();
      await admin.request('joinSession', { params }, key);

      expect(await admin.request('dropSession', { params }, key)).toMatchObject(
        createRefusal(422, 'idempotency_key_reused'),
      );
    });
  });

  describe('draws', () => {
    it("shows a player the admin's draw of the confirmed players", async () => {
      const { admin, players, params } = await createScenario({ joinerCount: 5 });

      const draw = await callEndpoint(admin, 'createDraw', { params, body: { round: 1 } });

      const [{ teamA, teamB }] = draw.courts;
      expect(new Set([...teamA, ...teamB])).toEqual(
        new Set(players.slice(0, 4).map(({ id }) => id)),
      );
      expect((await callEndpoint(players[0], 'listDraws', { params })).items).toEqual([draw]);
    });

    it('answers 403 to a player who draws', async () => {
      const { players, params } = await createScenario({ joinerCount: 4 });

      expect(await players[0].request('createDraw', { params })).toMatchObject(
        createRefusal(403, 'forbidden'),
      );
    });

    it('answers 409 with too few players', async () => {
      const { admin, params } = await createScenario({ joinerCount: 3 });

      expect(await admin.request('createDraw', { params })).toMatchObject(
        createRefusal(409, 'too_few_players'),
      );
    });
  });

  describe('charges', () => {
    it('splits the cost to the fils', async () => {
      const { charges } = await createFinishedScenario();

      expect(charges.map((charge) => charge.amountFils).sort()).toEqual([333, 333, 334]);
    });

    it('shows a player only their own charge', async () => {
      const { players, params } = await createFinishedScenario();

      const { items } = await callEndpoint(players[0], 'getSessionCharges', { params });

      expect(items).toMatchObject([{ userId: players[0].id, status: 'open' }]);
    });

    it.each([
      ['settleCharge', 'settled'],
      ['waiveCharge', 'waived'],
    ])("an admin's %s makes the charge %s", async (name, status) => {
      const { admin, chargeParams } = await createFinishedScenario();

      expect(await callEndpoint(admin, name, { params: chargeParams })).toMatchObject({
        status,
        outstandingFils: 0,
      });
    });

    it.each(['settleCharge', 'waiveCharge'])("answers 403 to a player's %s", async (name) => {
      const { players, charges } = await createFinishedScenario();
      const { id } = charges.find((charge) => charge.userId === players[0].id);

      expect(await players[0].request(name, { params: { id } })).toMatchObject(
        createRefusal(403, 'forbidden'),
      );
    });
  });

  describe('messages', () => {
    it("lists a player's message before the older system message", async () => {
      const { admin, players, params } = await createChatScenario();

      await callEndpoint(players[0], 'sendBookingMessage', {
        params,
        body: { text: 'Indoor, please' },
      });

      expect((await callEndpoint(admin, 'listBookingMessages', { params })).items).toMatchObject([
        { system: false, senderId: players[0].id, text: 'Indoor, please' },
        { system: true, event: { kind: 'requested' } },
      ]);
    });

    it('answers 403 to a member who is not in the session', async () => {
      const { players, params } = await createChatScenario();

      expect(await players[1].request('listBookingMessages', { params })).toMatchObject(
        createRefusal(403, 'forbidden'),
      );
    });
  });
});

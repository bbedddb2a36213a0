import {
  addMinutesTo,
  countFreePlaces,
  createRange,
  getStandbyQueue,
  isFinished,
  sumBy,
} from '@arba/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { setUpServer } from './setUpServer';

const SEED = 20_270_301;
const RUN_COUNT = 12;
const PLAYER_COUNT = 7;
const TIMEOUT_MS = 180_000;

const server = await setUpServer();

function defineStep(type, fields = {}) {
  return fc.record({ type: fc.constant(type), index: fc.nat(PLAYER_COUNT * 3), ...fields });
}

const placeSteps = [
  defineStep('joinSession'),
  defineStep('dropSession'),
  defineStep('offerPlace'),
  defineStep('acceptOffer'),
  defineStep('checkIn'),
  defineStep('updateSession', { courts: fc.integer({ min: 1, max: 2 }) }),
  defineStep('advanceClock', { minutes: fc.constantFrom(7, 15, 40, 130) }),
];
const moneySteps = [
  defineStep('finishSession'),
  defineStep('settleCharge'),
  defineStep('waiveCharge'),
  defineStep('undoChargeEntries'),
  defineStep('correctSession', {
    attendance: fc.constantFrom('present', 'noShow', 'excused'),
    courtCostFils: fc.nat(40_000),
  }),
];

/** Any step can come at any time, but a run starts mostly with places and ends mostly with money. */
function definePhase(likelySteps, otherSteps) {
  const step = fc.oneof(
    { arbitrary: fc.oneof(...likelySteps), weight: 6 },
    { arbitrary: fc.oneof(...otherSteps), weight: 1 },
  );
  return fc.array(step, { maxLength: 40, size: 'max' });
}

/** Sends the step's request, and returns undefined if it has no charge or entry to act on. */
async function sendStep({ admin, players, group }, { session, charges }, step) {
  const params = { id: session.id };
  const player = players[step.index % PLAYER_COUNT];
  // Ids are random, so charges are indexed in the players' order to keep a seeded run repeatable.
  const orderedCharges = players.flatMap(({ id }) =>
    charges.items.filter(({ playerId }) => playerId === id),
  );
  const charge = orderedCharges[step.index % orderedCharges.length];

  switch (step.type) {
    case 'advanceClock':
      await server.advanceTo(getInstantIn(server, step.minutes));
      return { status: 200 };
    case 'updateSession':
      return admin.request(step.type, { params, body: { courts: step.courts } });
    case 'finishSession':
      return admin.request(step.type, { params });
    case 'correctSession': {
      const marks = [{ userId: player.id, attendance: step.attendance }];
      return admin.request(step.type, {
        params,
        body: { marks, courtCostFils: step.courtCostFils },
      });
    }
    case 'settleCharge':
    case 'waiveCharge':
      return (
        charge && { ...(await admin.request(step.type, { params: { id: charge.id } })), charge }
      );
    case 'undoChargeEntries': {
      const recordedAt = charge?.entries.at(-1)?.recordedAt;
      if (!recordedAt) return undefined;
      const input = { params: { id: group.id }, body: { chargeIds: [charge.id], recordedAt } };
      return { ...(await admin.request(step.type, input)), charge };
    }
    default:
      return player.request(step.type, { params });
  }
}

/** The model: for each charge id, the money that changed hands with each settlement or waiver. */
function updatePayments(paymentsByChargeId, type, charge) {
  const payments = paymentsByChargeId.get(charge.id) ?? [];
  if (type === 'undoChargeEntries') payments.pop();
  else if (charge.status === 'open')
    payments.push(type === 'settleCharge' ? charge.outstandingFils : 0);
  paymentsByChargeId.set(charge.id, payments);
}

async function readState({ admin }, id) {
  const [session, charges, audit] = await Promise.all([
    admin.call('getSession', { params: { id } }),
    admin.call('getSessionCharges', { params: { id } }),
    server.database.query(
      `SELECT * FROM audit_entries WHERE "sessionId" = $1 AND action LIKE 'charge.%' ORDER BY sequence`,
      [id],
    ),
  ]);
  return { session, charges, auditEntries: audit.rows };
}

function expectValidPlaces({ session }) {
  const positions = getStandbyQueue(session).map((signup) => signup.position);
  expect(countFreePlaces(session)).toBeGreaterThanOrEqual(0);
  expect(positions).toEqual(createRange(1, positions.length));
  if (session.state === 'open' && positions.length > 0) expect(countFreePlaces(session)).toBe(0);
}

function expectBalancedMoney({ session, charges }, paymentsByChargeId) {
  const sumField = (name) => sumBy(charges.items, (charge) => charge[name]);
  const costFils = isFinished(session) ? session.courtCostFils : 0;
  expect(sumField('amountFils') + charges.uncoveredFils).toBe(costFils);
  expect(sumField('paidFils') + sumField('waivedFils') + sumField('outstandingFils')).toBe(
    sumField('amountFils'),
  );
  expect(sumField('paidFils')).toBe(sumBy([...paymentsByChargeId.values()].flat(), Number));
  expect(session.state === 'played').toBe(charges.items.some(({ status }) => status === 'open'));
}

/** Replaying the log must rebuild the charges, each entry starting where the last one ended. */
function expectCompleteAudit({ charges, auditEntries }) {
  const replayed = new Map();
  for (const { targetId, before, after } of auditEntries) {
    expect(before).toEqual(replayed.get(targetId) ?? null);
    expect(after).not.toEqual(before);
    if (after) replayed.set(targetId, after);
    else replayed.delete(targetId);
  }
  expect(replayed).toEqual(new Map(charges.items.map((charge) => [charge.id, charge])));
}

it(
  'keeps places, money and the audit log consistent through random sequences',
  { timeout: TIMEOUT_MS },
  async () => {
    const fixture = await createGroup(server, { playerCount: PLAYER_COUNT });
    const appliedTypes = new Set();

    const property = fc.asyncProperty(
      definePhase(placeSteps, moneySteps),
      definePhase(moneySteps, placeSteps),
      async (firstPhase, secondPhase) => {
        const cutoff = getInstantIn(server, 10);
        const { id } = await createSession(server, fixture, {
          cutoff,
          start: addMinutesTo(cutoff, 35),
          joiners: fixture.players.slice(0, 5),
        });
        const paymentsByChargeId = new Map();
        let state = await readState(fixture, id);

        for (const step of [...firstPhase, ...secondPhase]) {
          const response = await sendStep(fixture, state, step);
          if (!response) continue;
          expect([200, 409]).toContain(response.status);
          if (response.status === 200) {
            appliedTypes.add(step.type);
            if (response.charge) updatePayments(paymentsByChargeId, step.type, response.charge);
          }
          state = await readState(fixture, id);
          expectValidPlaces(state);
          expectBalancedMoney(state, paymentsByChargeId);
          expectCompleteAudit(state);
        }
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });

    expect(appliedTypes.size).toBe(placeSteps.length + moneySteps.length);
  },
);

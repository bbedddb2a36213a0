import { randomUUID } from 'node:crypto';
import {
  applySplit,
  getChargeBalance,
  isFinished,
  redactWorking,
  settleCharge,
  splitSessionCost,
  waiveCharge,
  type ChargeState,
} from '@arba/domain';
import { getPerson, requireSession } from './sessionHandlers';
import { publishChange, unwrapDecision, type FakeState, type Handlers } from './state';

function toChargeView(charge: ChargeState) {
  return { ...charge, ...getChargeBalance(charge) };
}

function createChargeHandler(decide: typeof settleCharge) {
  return (state: FakeState, { userId, params, body }) => {
    const charge = state.charges.get(params.id);
    requireSession(state, { userId, params: { id: charge?.sessionId } }, 'admin');
    const details = { reason: body.reason || null, recordedAt: state.getNow() };
    const [changedCharge] = unwrapDecision(
      decide({ charges: [charge], receipts: [] }, charge, details),
    );
    state.charges.set(charge.id, changedCharge);
    publishChange(state, { topic: 'ledger', ids: [charge.sessionId] });
    return toChargeView(changedCharge);
  };
}

export const chargeHandlers: Handlers = {
  /** Splits on reading. `applySplit` keeps the ids, payments and waivers of existing charges. */
  getSessionCharges(state, request) {
    const session = requireSession(state, request);
    const split = isFinished(session)
      ? splitSessionCost(session)
      : { charges: [], working: [], uncoveredFils: 0 };
    const storedCharges = [...state.charges.values()].filter(
      (charge) => charge.sessionId === session.id,
    );
    const charges = applySplit(session, storedCharges, split.charges, randomUUID);
    charges.forEach((charge) => state.charges.set(charge.id, charge));

    const visibleIds = session.signups
      .map((signup) => signup.userId)
      .filter((userId) => session.roles[request.userId] === 'admin' || userId === request.userId);
    return {
      items: charges.filter((charge) => visibleIds.includes(charge.userId)).map(toChargeView),
      nextCursor: null,
      working: redactWorking(split.working, visibleIds),
      uncoveredFils: split.uncoveredFils,
      payeeId: null,
      receipts: [],
      people: visibleIds.map((userId) => getPerson(state, userId)),
    };
  },
  settleCharge: createChargeHandler(settleCharge),
  waiveCharge: createChargeHandler(waiveCharge),
};

import { getChargeBalance, type Charge, type ChargeState } from '@arba/domain';

export function toCharge(charge: ChargeState): Charge {
  const { id, sessionId, userId, playerId, kind, amountFils, entries } = charge;
  const { isBilledToPayee, claimedAt } = charge;
  return {
    id,
    sessionId,
    userId,
    playerId,
    kind,
    amountFils,
    entries,
    isBilledToPayee,
    claimedAt,
    ...getChargeBalance(charge),
  };
}

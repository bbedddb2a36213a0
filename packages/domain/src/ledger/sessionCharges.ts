import { findSignup } from '../sessions/places';
import type { SessionState } from '../sessions/schemas';
import type { SplitCharge } from '../split/splitCost';
import { createEmptyCharge, removeEmptyCharges } from './chargeChanges';
import type { ChargeState } from './schemas';

/** A guest is billed to their sponsor, and everyone else to themselves. */
export function getBilledUserId(session: SessionState, playerId: string): string {
  return findSignup(session, playerId)?.sponsorId ?? playerId;
}

/** Settles the charges of the member who paid for the court, and reopens a previous payee's. */
export function applyPayee(charges: ChargeState[], payeeId: string | null): ChargeState[] {
  return charges.map((charge) => {
    const isBilledToPayee = charge.userId === payeeId;
    return { ...charge, isBilledToPayee, claimedAt: isBilledToPayee ? null : charge.claimedAt };
  });
}

function isChargeFor(charge: ChargeState, splitCharge: SplitCharge): boolean {
  return charge.playerId === splitCharge.userId && charge.kind === splitCharge.kind;
}

/**
 * Brings a session's `charges` to the amounts of `splitCharges`, keeping payments and waivers. A
 * reported payment is cleared when its amount changes.
 */
export function applySplit(
  session: SessionState & { id: string },
  charges: ChargeState[],
  splitCharges: SplitCharge[],
  createId: () => string,
): ChargeState[] {
  const newCharges = splitCharges
    .filter((splitCharge) => !charges.some((charge) => isChargeFor(charge, splitCharge)))
    .map(({ userId: playerId, kind }) => {
      const userId = getBilledUserId(session, playerId);
      return createEmptyCharge({ id: createId(), sessionId: session.id, userId, playerId, kind });
    });
  return removeEmptyCharges(
    [...charges, ...newCharges].map((charge) => {
      const splitCharge = splitCharges.find((candidate) => isChargeFor(charge, candidate));
      const amountFils = splitCharge?.amountFils ?? 0;
      return amountFils === charge.amountFils ? charge : { ...charge, amountFils, claimedAt: null };
    }),
  );
}

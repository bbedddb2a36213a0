import { sumBy } from '../common';
import type { ChargeBalance, ChargeState, ChargeStatus, ChargeSums, DeskReceipt } from './schemas';

type PlayerKey = Pick<ChargeState, 'sessionId' | 'playerId'>;

/** A ledger belongs to a group or to a friend game, and has its id. */
export function getLedgerId(session: { id: string; groupId: string | null }): string {
  return session.groupId ?? session.id;
}

export function isSameSessionPlayer(left: PlayerKey, right: PlayerKey): boolean {
  return left.sessionId === right.sessionId && left.playerId === right.playerId;
}

/** A waiver covers at most what earlier entries leave of the amount, so it is never refunded. */
function sumEntries(charge: ChargeState): { paymentFils: number; waivedFils: number } {
  let paymentFils = 0;
  let waivedFils = 0;
  for (const { type, amountFils } of charge.entries) {
    const remainingFils = Math.max(0, charge.amountFils - paymentFils - waivedFils);
    if (type === 'payment') paymentFils += amountFils;
    else waivedFils += Math.min(amountFils, remainingFils);
  }
  return { paymentFils, waivedFils };
}

function getClosedStatus(charge: ChargeState, offsetFils: number): ChargeStatus {
  return offsetFils === 0 && charge.entries.at(-1)?.type === 'waiver' ? 'waived' : 'settled';
}

export function getChargeBalance(charge: ChargeState): ChargeBalance {
  const { paymentFils, waivedFils } = sumEntries(charge);
  const unpaidFils = charge.amountFils - paymentFils;
  const offsetFils = charge.isBilledToPayee ? unpaidFils - waivedFils : 0;
  const outstandingFils = unpaidFils - waivedFils - offsetFils;
  return {
    paidFils: paymentFils + offsetFils,
    waivedFils,
    outstandingFils,
    status: outstandingFils === 0 ? getClosedStatus(charge, offsetFils) : 'open',
  };
}

export function sumCharges(charges: ChargeState[], pendingDeskFils = 0): ChargeSums {
  const balances = charges.map(getChargeBalance);
  const claimedCharges = charges.filter((charge) => charge.claimedAt);
  return {
    amountFils: sumBy(charges, (charge) => charge.amountFils),
    paidFils: sumBy(balances, (balance) => balance.paidFils),
    waivedFils: sumBy(balances, (balance) => balance.waivedFils),
    outstandingFils: sumBy(balances, (balance) => balance.outstandingFils),
    claimedFils: sumBy(claimedCharges, (charge) => getChargeBalance(charge).outstandingFils),
    pendingDeskFils,
    chargeCount: charges.length,
    openCount: balances.filter((balance) => balance.status === 'open').length,
  };
}

/** The part of `receipt` that no payment among `charges` accounts for. */
export function getPendingFils(receipt: DeskReceipt, charges: ChargeState[]): number {
  const entries = charges
    .filter((charge) => isSameSessionPlayer(charge, receipt))
    .flatMap((charge) => charge.entries);
  return receipt.amountFils - sumBy(entries, (entry) => entry.deskFils);
}

/** Sums what `userId` is billed for, their guests included. */
export function sumBilledTo(
  userId: string,
  charges: ChargeState[],
  receipts: DeskReceipt[],
): ChargeSums {
  const ownReceipts = receipts.filter((receipt) => receipt.userId === userId);
  return sumCharges(
    charges.filter((charge) => charge.userId === userId),
    sumBy(ownReceipts, (receipt) => getPendingFils(receipt, charges)),
  );
}

/** What is left to pay once desk receipts are counted; negative when it is to be returned. */
export function getDueFils(sums: ChargeSums): number {
  return sums.outstandingFils - sums.pendingDeskFils;
}

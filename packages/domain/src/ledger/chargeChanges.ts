import { toRefusal, type Decision } from '../api/refusal';
import { toSuccess, type Instant } from '../common';
import { getChargeBalance, getPendingFils, isSameSessionPlayer } from './chargeBalance';
import type { ChargeEntry, ChargeState, DeskReceipt } from './schemas';

/** The charges and desk receipts of one or more sessions. */
export interface LedgerState {
  charges: ChargeState[];
  receipts: DeskReceipt[];
}

type EntryDetails = Pick<ChargeEntry, 'reason' | 'recordedAt'>;

function addEntry(charge: ChargeState, entry: ChargeEntry): ChargeState {
  return { ...charge, entries: [...charge.entries, entry], claimedAt: null };
}

function replaceCharge(charges: ChargeState[], replacement: ChargeState): ChargeState[] {
  return charges.map((charge) => (charge.id === replacement.id ? replacement : charge));
}

export function createEmptyCharge(
  identity: Pick<ChargeState, 'id' | 'sessionId' | 'userId' | 'playerId' | 'kind'>,
): ChargeState {
  return { ...identity, amountFils: 0, entries: [], isBilledToPayee: false, claimedAt: null };
}

/**
 * Records the outstanding amount of each open charge in `chargeIds` as paid or returned. A pending
 * desk receipt is used up first, so that the same money is not counted twice.
 */
export function settleCharges(
  ledger: LedgerState,
  chargeIds: string[],
  details: EntryDetails,
): ChargeState[] {
  const selectedIds = new Set(chargeIds);
  const pendingReceipts = ledger.receipts
    .filter((receipt) => receipt.pendingFils > 0)
    .map((receipt) => ({ ...receipt }));

  return ledger.charges.map((charge) => {
    const amountFils = getChargeBalance(charge).outstandingFils;
    if (!selectedIds.has(charge.id) || amountFils === 0) return charge;
    const receipt = pendingReceipts.find((candidate) => isSameSessionPlayer(candidate, charge));
    const deskFils = Math.max(0, Math.min(amountFils, receipt?.pendingFils ?? 0));
    if (receipt) receipt.pendingFils -= deskFils;
    return addEntry(charge, { type: 'payment', amountFils, deskFils, ...details });
  });
}

/** Settling a settled charge changes nothing. */
export function settleCharge(
  ledger: LedgerState,
  charge: ChargeState,
  details: EntryDetails,
): Decision<ChargeState[]> {
  if (getChargeBalance(charge).status === 'waived') return toRefusal('charge_waived');
  return toSuccess(settleCharges(ledger, [charge.id], details));
}

/** Waiving a waived charge changes nothing. */
export function waiveCharge(
  { charges }: LedgerState,
  charge: ChargeState,
  details: EntryDetails,
): Decision<ChargeState[]> {
  const { status, outstandingFils } = getChargeBalance(charge);
  if (status === 'waived') return toSuccess(charges);
  if (outstandingFils <= 0) return toRefusal('nothing_owed');
  const entry: ChargeEntry = {
    type: 'waiver',
    amountFils: outstandingFils,
    deskFils: 0,
    ...details,
  };
  return toSuccess(replaceCharge(charges, addEntry(charge, entry)));
}

/** Pays the player's charges in turn with what is pending; the last one takes any excess. */
function applyReceipt(
  playerCharges: ChargeState[],
  receipt: DeskReceipt,
  recordedAt: Instant,
): ChargeState[] {
  let pendingFils = getPendingFils(receipt, playerCharges);
  return playerCharges.map((charge, index) => {
    const owedFils = Math.max(0, getChargeBalance(charge).outstandingFils);
    const isLast = index === playerCharges.length - 1;
    const amountFils = isLast ? pendingFils : Math.min(owedFils, pendingFils);
    if (amountFils === 0) return charge;
    pendingFils -= amountFils;
    const details = { reason: null, recordedAt };
    return addEntry(charge, { type: 'payment', amountFils, deskFils: amountFils, ...details });
  });
}

/** Records every pending desk receipt as a payment. A difference stays owed or to be returned. */
export function settleReceipts(
  ledger: LedgerState,
  recordedAt: Instant,
  createId: () => string,
): ChargeState[] {
  let { charges } = ledger;
  for (const receipt of ledger.receipts) {
    const playerCharges = charges.filter((charge) => isSameSessionPlayer(charge, receipt));
    if (playerCharges.length === 0) {
      const { sessionId, userId, playerId } = receipt;
      playerCharges.push(
        createEmptyCharge({ id: createId(), sessionId, userId, playerId, kind: 'share' }),
      );
    }
    charges = [
      ...charges.filter((charge) => !isSameSessionPlayer(charge, receipt)),
      ...applyReceipt(playerCharges, receipt, recordedAt),
    ];
  }
  return charges;
}

/** A charge with no amount remains only while it holds a payment or a waiver. */
export function removeEmptyCharges(charges: ChargeState[]): ChargeState[] {
  return charges.filter((charge) => charge.amountFils > 0 || charge.entries.length > 0);
}

/**
 * Removes the last entry of each charge in `chargeIds`, if it is the one from `recordedAt`. Two
 * admins who undo the same entry therefore remove one entry, not two.
 */
export function undoEntries(
  charges: ChargeState[],
  chargeIds: string[],
  recordedAt: Instant,
): ChargeState[] {
  return removeEmptyCharges(
    charges.map((charge) =>
      chargeIds.includes(charge.id) && charge.entries.at(-1)?.recordedAt === recordedAt
        ? { ...charge, entries: charge.entries.slice(0, -1), claimedAt: null }
        : charge,
    ),
  );
}

/** Marks the open charges of `userId` as reported paid, unless they already are. */
export function claimCharges(charges: ChargeState[], userId: string, now: Instant): ChargeState[] {
  return charges.map((charge) =>
    charge.userId === userId && !charge.claimedAt && getChargeBalance(charge).status === 'open'
      ? { ...charge, claimedAt: now }
      : charge,
  );
}

export function declineClaims(charges: ChargeState[], chargeIds: string[]): ChargeState[] {
  return charges.map((charge) =>
    chargeIds.includes(charge.id) ? { ...charge, claimedAt: null } : charge,
  );
}

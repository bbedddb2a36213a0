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

/** The part of `receipt` that pays `charge`. A player's last open charge takes all that is left. */
function getDeskFils(
  receipt: DeskReceipt,
  charge: ChargeState,
  openCharges: ChargeState[],
): number {
  const { outstandingFils } = getChargeBalance(charge);
  if (outstandingFils < 0) return 0;
  const isLastOpenCharge = !openCharges.some((other) => isSameSessionPlayer(other, charge));
  return isLastOpenCharge ? receipt.pendingFils : Math.min(outstandingFils, receipt.pendingFils);
}

/**
 * Records the outstanding amount of each open charge in `chargeIds` as paid or returned. A pending
 * desk receipt is used first, so that no money is counted twice; its excess stays to be returned.
 */
export function settleCharges(
  ledger: LedgerState,
  chargeIds: string[],
  details: EntryDetails,
): ChargeState[] {
  const selectedIds = new Set(chargeIds);
  const openCharges = new Set(
    ledger.charges.filter((charge) => getChargeBalance(charge).status === 'open'),
  );
  const pendingReceipts = ledger.receipts
    .filter((receipt) => receipt.pendingFils > 0)
    .map((receipt) => ({ ...receipt }));

  return ledger.charges.map((charge) => {
    if (!selectedIds.has(charge.id) || !openCharges.has(charge)) return charge;
    openCharges.delete(charge);
    const { outstandingFils } = getChargeBalance(charge);
    const receipt = pendingReceipts.find((candidate) => isSameSessionPlayer(candidate, charge));
    const deskFils = receipt ? getDeskFils(receipt, charge, [...openCharges]) : 0;
    if (receipt) receipt.pendingFils -= deskFils;
    const amountFils = deskFils > 0 ? Math.max(outstandingFils, deskFils) : outstandingFils;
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

import { describe, expect, it } from 'vitest';
import { getChargeBalance, sumCharges } from '../chargeBalance';
import { createEmptyCharge, settleReceipts } from '../chargeChanges';
import { listLedgerMonths } from '../ledgerMonths';
import { summarizePayment } from '../paymentSummary';

const NOW = '2027-03-01T08:00:00.000Z';
const PLAYER = { sessionId: 'session', userId: 'omar', playerId: 'omar' };

function createEntry(type, amountFils) {
  return { type, amountFils, deskFils: 0, reason: null, recordedAt: NOW };
}

function createCharge(amountFils, entries = [], overrides = {}) {
  return {
    ...createEmptyCharge({ id: 'share', kind: 'share', ...PLAYER }),
    amountFils,
    entries,
    ...overrides,
  };
}

describe('getChargeBalance', () => {
  it('never returns a waiver when the amount decreases', () => {
    expect(getChargeBalance(createCharge(300, [createEntry('waiver', 500)]))).toEqual({
      status: 'waived',
      paidFils: 0,
      waivedFils: 300,
      outstandingFils: 0,
    });
  });

  it('keeps a waiver and opens the difference when the amount rises', () => {
    expect(getChargeBalance(createCharge(1_500, [createEntry('waiver', 500)]))).toMatchObject({
      status: 'open',
      outstandingFils: 1_000,
    });
  });

  it('keeps a waiver and returns a later payment when the amount decreases', () => {
    const entries = [createEntry('waiver', 500), createEntry('payment', 200)];

    expect(getChargeBalance(createCharge(500, entries))).toMatchObject({
      waivedFils: 500,
      outstandingFils: -200,
    });
  });

  it('reduces a waiver that followed a payment when the amount decreases', () => {
    const entries = [createEntry('payment', 500), createEntry('waiver', 200)];

    expect(getChargeBalance(createCharge(600, entries))).toMatchObject({
      waivedFils: 100,
      outstandingFils: 0,
    });
  });

  it('is settled once an overpayment has been returned', () => {
    const entries = [createEntry('payment', 500), createEntry('payment', -200)];

    expect(getChargeBalance(createCharge(300, entries))).toMatchObject({
      status: 'settled',
      paidFils: 300,
    });
  });
});

it.each([
  [7_500, [0, 500]],
  [8_000, [0, 0]],
  [9_000, [0, -1_000]],
])(
  'a receipt of %i fils leaves %j outstanding on a late fee and a share',
  (amountFils, expected) => {
    const charges = [createCharge(500, [], { id: 'late', kind: 'late' }), createCharge(7_500)];
    const receipts = [{ ...PLAYER, amountFils, pendingFils: amountFils }];

    const settled = settleReceipts({ charges, receipts }, NOW, () => 'new');

    expect(settled.map((charge) => getChargeBalance(charge).outstandingFils)).toEqual(expected);
  },
);

describe('summarizePayment', () => {
  it('nets a paid fee that was removed against a new share', () => {
    const charges = [createCharge(0, [createEntry('payment', 5_000)]), createCharge(7_500)];

    expect(summarizePayment(sumCharges(charges))).toEqual({ status: 'owed', amountFils: 2_500 });
  });

  it('stays owed while only a part is reported as paid', () => {
    const charges = [createCharge(500, [], { claimedAt: NOW }), createCharge(7_500)];

    expect(summarizePayment(sumCharges(charges)).status).toBe('owed');
  });
});

it("lists a group's GST months across a new year, newest first", () => {
  expect(listLedgerMonths('2026-12-15T08:00:00.000Z', '2027-01-31T20:00:00.000Z')).toEqual([
    '2027-02',
    '2027-01',
    '2026-12',
  ]);
});

import { DeskReceiptsService } from '@arba/server/modules/ledger/desk-receipts.service';
import { Transactions } from '@arba/server/platform/database/transactions';
import { describe, expect, it } from 'vitest';
import { createConnectedClub } from '../support/clubFactories';
import { createGroup, createSession } from '../support/factories';
import { findCharge } from '../support/ledgerFactories';
import { listNoticeKinds } from '../support/sessionFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();
const desk = server.app.get(DeskReceiptsService);
const transactions = server.app.get(Transactions);

/** A running AED 300 session of three players; the desk has ticked the first for AED 100. */
async function setUpReceipt() {
  const fixture = await createGroup(server, { playerCount: 3 });
  const { admin, players } = fixture;
  const session = await createSession(server, fixture, { startsInMin: -5, joiners: players });
  const params = { id: session.id };
  const key = { sessionId: session.id, playerId: players[0].id };
  await transactions.run(null, (work) => desk.recordReceipt(work, { ...key, amountFils: 10_000 }));
  return {
    ...fixture,
    player: players[0],
    params,
    readCharge: () => findCharge(admin, session.id, players[0]),
    removeReceipt: () => transactions.run(null, (work) => desk.removeReceipt(work, key)),
    async readDueFils() {
      const amounts = await transactions.run(null, ({ db }) =>
        desk.loadDeskAmounts(db, session.id),
      );
      return players.map(({ id }) => amounts.find(({ playerId }) => playerId === id)?.dueFils);
    },
    finishSession(attendances = []) {
      const marks = players.map(({ id }, index) => ({
        userId: id,
        attendance: attendances[index] ?? 'present',
      }));
      return admin.call('finishSession', { params, body: { marks } });
    },
  };
}

it('shows the provisional share, less any receipt, before the finish', async () => {
  const { readDueFils } = await setUpReceipt();

  expect(await readDueFils()).toEqual([0, 10_000, 10_000]);
});

it('has nothing due when a member paid for the court', async () => {
  const { admin, params, readDueFils } = await setUpReceipt();

  await admin.call('setSessionPayee', { params, body: { payeeId: admin.id } });

  expect(await readDueFils()).toEqual([0, 0, 0]);
});

it('leaves the charge open until an admin settles it', async () => {
  const { finishSession, readCharge } = await setUpReceipt();

  await finishSession();

  expect((await readCharge()).status).toBe('open');
});

it("takes a pending receipt off the player's debts", async () => {
  const { player, finishSession } = await setUpReceipt();

  await finishSession();

  expect((await player.call('listMyDebts')).items).toEqual([]);
});

it("takes a pending receipt off the ledger's total", async () => {
  const { admin, group, finishSession } = await setUpReceipt();

  await finishSession();

  expect(await admin.call('getLedgerTotals', { params: { id: group.id } })).toMatchObject({
    owedFils: 20_000,
    pendingDeskFils: 10_000,
  });
});

describe.each([
  ['an excused player', ({ finishSession }) => finishSession(['excused'])],
  [
    'a player whose charge was waived',
    async ({ admin, finishSession, readCharge }) => {
      await finishSession();
      await admin.call('waiveCharge', { params: { id: (await readCharge()).id } });
    },
  ],
])('the pending receipt of %s', (_, closeCharge) => {
  async function setUpRefund() {
    const fixture = await setUpReceipt();
    await closeCharge(fixture);
    return { ...fixture, ledgerParams: { id: fixture.group.id } };
  }

  it("is a refund in the player's debts", async () => {
    const { player } = await setUpRefund();

    expect((await player.call('listMyDebts')).items).toMatchObject([{ dueFils: -10_000 }]);
  });

  it("keeps the session among the player's open sessions", async () => {
    const { player, params } = await setUpRefund();

    expect((await player.call('listMyOpenSessions')).items).toMatchObject([
      { session: params, outstandingFils: 0, pendingDeskFils: 10_000 },
    ]);
  });

  it("is a refund in the ledger's totals", async () => {
    const { admin, ledgerParams } = await setUpRefund();

    expect((await admin.call('getLedgerTotals', { params: ledgerParams })).refundFils).toBe(10_000);
  });

  it('can be returned after the player has left the group', async () => {
    const { admin, player, ledgerParams } = await setUpRefund();
    await player.call('leaveGroup', { params: ledgerParams });

    const params = { ...ledgerParams, userId: player.id };

    expect((await admin.request('settleBalance', { params })).status).toBe(200);
  });

  it('is recorded as returned when the player is settled', async () => {
    const { admin, player, ledgerParams } = await setUpRefund();

    await admin.call('settleBalance', {
      params: { ...ledgerParams, userId: player.id },
      body: { expectedFils: -10_000 },
    });

    expect((await player.call('listMyDebts')).items).toEqual([]);
  });
});

describe.each([
  ['of a session that is not finished', () => {}],
  [
    'of the member who paid for the court',
    async ({ admin, player, params, finishSession }) => {
      await admin.call('setSessionPayee', { params, body: { payeeId: player.id } });
      await finishSession();
    },
  ],
])('a receipt %s', (_, changeSession) => {
  it("is not in the player's debts", async () => {
    const fixture = await setUpReceipt();
    await changeSession(fixture);

    expect((await fixture.player.call('listMyDebts')).items).toEqual([]);
  });

  it("is not a refund in the ledger's totals", async () => {
    const fixture = await setUpReceipt();
    await changeSession(fixture);

    const totals = await fixture.admin.call('getLedgerTotals', {
      params: { id: fixture.group.id },
    });

    expect(totals.refundFils).toBe(0);
  });
});

it.each([
  ['is as shown', [], 0],
  ['increased', ['present', 'excused'], 5_000],
  ['was removed', ['excused'], -10_000],
])(
  'settles the receipt and keeps the difference when the charge %s',
  async (_, attendances, outstandingFils) => {
    const { admin, params, finishSession, readCharge } = await setUpReceipt();
    await finishSession(attendances);

    await admin.call('settleDeskReceipts', { params });

    expect(await readCharge()).toMatchObject({ paidFils: 10_000, outstandingFils });
  },
);

it('does not count a receipt again after its charge was settled singly', async () => {
  const { admin, params, finishSession, readCharge } = await setUpReceipt();
  await finishSession();
  await admin.call('settleCharge', { params: { id: (await readCharge()).id } });

  await admin.call('settleDeskReceipts', { params });

  expect(await readCharge()).toMatchObject({ status: 'settled', paidFils: 10_000 });
});

it("keeps a receipt's excess to be returned when the player is settled singly", async () => {
  const { admin, group, player, params, finishSession } = await setUpReceipt();
  await admin.call('updateSession', { params, body: { courtCostFils: 24_000 } });
  await finishSession();

  await admin.call('settleBalance', { params: { id: group.id, userId: player.id } });

  expect((await player.call('listMyDebts')).items).toMatchObject([{ dueFils: -2_000 }]);
});

it('keeps a receipt to be returned when its charge was waived', async () => {
  const { admin, params, finishSession, readCharge } = await setUpReceipt();
  await finishSession();
  await admin.call('waiveCharge', { params: { id: (await readCharge()).id } });

  await admin.call('settleDeskReceipts', { params });

  expect(await readCharge()).toMatchObject({ waivedFils: 10_000, outstandingFils: -10_000 });
});

it('tells a player who paid at the desk and got no charge of their refund', async () => {
  const { player, finishSession } = await setUpReceipt();

  await finishSession(['excused']);

  expect((await player.call('listNotices')).items).toMatchObject([
    { kind: 'refundDue', params: { amountFils: 10_000 } },
  ]);
});

it('tells a player who paid at the desk of their refund when the session is cancelled', async () => {
  const { admin, player, params } = await setUpReceipt();

  await admin.call('cancelSession', { params });

  expect(await listNoticeKinds(player)).toContain('deskRefundDue');
});

describe("a cancelled session's receipt", () => {
  async function setUpCancelledReceipt() {
    const fixture = await setUpReceipt();
    await fixture.admin.call('cancelSession', { params: fixture.params });
    return fixture;
  }

  it("is to be returned in the player's balance", async () => {
    const { player, club, params } = await setUpCancelledReceipt();

    expect((await player.call('listMyDebts')).items).toMatchObject([
      { id: club.id, dueFils: -10_000 },
    ]);
    expect((await player.call('listMyOpenSessions')).items).toMatchObject([
      { session: params, pendingDeskFils: 10_000 },
    ]);
  });

  it('comes back from the desk although the player was recorded as the payee', async () => {
    const { admin, player, params } = await setUpReceipt();
    await admin.call('setSessionPayee', { params, body: { payeeId: player.id } });

    await admin.call('cancelSession', { params });

    expect((await player.call('listMyDebts')).items).toMatchObject([{ type: 'desk' }]);
    expect((await player.call('listMyOpenSessions')).items).toMatchObject([
      { session: { payee: null } },
    ]);
  });

  it('leaves the balance when the desk unticks it', async () => {
    const { player, removeReceipt } = await setUpCancelledReceipt();

    await removeReceipt();

    expect((await player.call('listMyDebts')).items).toEqual([]);
  });

  it("stays out of the group's ledger", async () => {
    const { admin, group } = await setUpCancelledReceipt();

    const { items } = await admin.call('listLedgerPlayers', { params: { id: group.id } });

    expect(items).toEqual([]);
  });
});

describe('a move to another club', () => {
  async function setUpMovedReceipt() {
    const fixture = await setUpReceipt();
    const { club } = await createConnectedClub(server);
    await fixture.admin.call('updateSession', {
      params: fixture.params,
      body: { clubId: club.id },
    });
    return fixture;
  }

  it('makes the full share due at the new desk', async () => {
    const { readDueFils } = await setUpMovedReceipt();

    expect(await readDueFils()).toEqual([10_000, 10_000, 10_000]);
  });

  it('tells the player which desk has their money', async () => {
    const { player } = await setUpMovedReceipt();

    const { items } = await player.call('listNotices');

    expect(items.find(({ kind }) => kind === 'deskRefundDue').params).toMatchObject({
      amountFils: 10_000,
      clubName: 'Al Quoz Courts',
    });
  });
});

it('audits a tick and its removal', async () => {
  const { admin, params, removeReceipt } = await setUpReceipt();

  await removeReceipt();

  expect((await admin.call('listSessionAudit', { params })).items.slice(0, 2)).toMatchObject([
    { action: 'receipt.removed', before: { amountFils: 10_000 } },
    { action: 'receipt.recorded', after: { amountFils: 10_000 } },
  ]);
});

it('refuses to remove a receipt that an admin has settled', async () => {
  const { admin, params, finishSession, removeReceipt } = await setUpReceipt();
  await finishSession();
  await admin.call('settleDeskReceipts', { params });

  await expect(removeReceipt()).rejects.toMatchObject({ body: { code: 'receipt_settled' } });
});

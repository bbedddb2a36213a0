import { addMinutesTo } from '@arba/domain';
import { parse as parseCsv } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { createGroup } from '../support/factories';
import { createPlayedSession, findCharge } from '../support/ledgerFactories';
import { TEST_START } from '../support/testClock';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/**
 * Two sessions for Omar, Sara and Raj on either side of midnight GST: AED 90 at 23:30 on 28
 * February, and AED 305 at 00:30 on 1 March, at which Omar was late.
 */
async function setUpLedger(groupOptions = {}) {
  const fixture = await createGroup(server, { playerCount: 3, ...groupOptions });
  server.clock.setNow('2027-02-28T20:30:00.000Z');
  const februarySession = await createPlayedSession(server, fixture, { courtCostFils: 9_000 });
  server.clock.setNow('2027-02-28T21:30:00.000Z');
  const marchSession = await createPlayedSession(server, fixture, {
    courtCostFils: 30_500,
    minutesLate: [12, 0, 0],
  });
  server.clock.setNow(TEST_START);
  const params = { id: fixture.group.id };
  const [player] = fixture.players;
  return {
    ...fixture,
    player,
    februarySession,
    marchSession,
    params,
    playerParams: { ...params, userId: player.id },
  };
}

async function readEveryPage(user, name, params) {
  const items = [];
  let cursor;
  do {
    const page = await user.call(name, { params, query: { cursor, limit: 1 } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

describe('reading the ledger', () => {
  it('sums by player, the highest debt first', async () => {
    const { admin, params } = await setUpLedger();

    const { items } = await admin.call('listLedgerPlayers', { params });

    expect(items).toMatchObject([
      { user: { displayName: 'Omar' }, outstandingFils: 13_500, chargeCount: 3 },
      { outstandingFils: 13_000 },
      { outstandingFils: 13_000 },
    ]);
  });

  it('puts a session at 00:30 GST in its GST month', async () => {
    const { admin, params, marchSession } = await setUpLedger();

    const { items } = await admin.call('listLedgerSessions', {
      params,
      query: { month: '2027-03' },
    });

    expect(items).toMatchObject([{ session: { id: marchSession.id }, amountFils: 30_500 }]);
  });

  it('totals what was paid, waived and is still owed', async () => {
    const { admin, player, params, marchSession } = await setUpLedger();
    const share = await findCharge(admin, marchSession.id, player);
    const lateFee = await findCharge(admin, marchSession.id, player, 'late');
    await admin.call('settleCharge', { params: { id: share.id } });
    await admin.call('waiveCharge', { params: { id: lateFee.id } });

    const totals = await admin.call('getLedgerTotals', { params, query: { status: 'all' } });

    expect(totals).toMatchObject({
      amountFils: 30_500,
      paidFils: 10_000,
      waivedFils: 500,
      owedFils: 20_000,
    });
  });

  it('filters by status', async () => {
    const { admin, player, params, playerParams } = await setUpLedger();
    await admin.call('settleBalance', { params: playerParams });

    const { items } = await admin.call('listLedgerPlayers', {
      params,
      query: { status: 'settled' },
    });

    expect(items).toMatchObject([{ user: { id: player.id }, paidFils: 10_500 }]);
  });

  it.each([
    ['listLedgerPlayers', 3],
    ['listLedgerSessions', 2],
    ['listLedgerCharges', 3],
  ] as const)('pages %s without a gap or a repeat', async (name, itemCount) => {
    const { admin, playerParams: params } = await setUpLedger();

    const pagedItems = await readEveryPage(admin, name, params);

    expect(pagedItems).toHaveLength(itemCount);
    expect(pagedItems).toEqual((await admin.call(name, { params })).items);
  });

  it("answers a player with 403 on each of an admin's calls", async () => {
    const { player, playerParams: params } = await setUpLedger();
    const names = [
      'getLedgerTotals',
      'listLedgerPlayers',
      'listLedgerSessions',
      'listLedgerCharges',
      'exportLedger',
      'settleBalance',
      'declinePaymentClaim',
      'sendPaymentReminder',
    ] as const;

    for (const name of names)
      expect((await player.request(name, { params })).status, name).toBe(403);
  });

  it('gives a player only their own part of each session', async () => {
    const { player } = await setUpLedger();

    const { items } = await player.call('listMyOpenSessions');

    expect(items.map((sums) => sums.outstandingFils)).toEqual([10_500, 3_000]);
  });
});

describe('settling all for one player', () => {
  it("closes that player's charges in every session and nobody else's", async () => {
    const { admin, params, playerParams } = await setUpLedger();

    await admin.call('settleBalance', { params: playerParams, body: { expectedFils: 13_500 } });

    expect((await admin.call('getLedgerTotals', { params })).owedFils).toBe(26_000);
  });

  it('is refused when the amount is not the one that the admin saw', async () => {
    const { admin, playerParams: params } = await setUpLedger();

    await expect(
      admin.call('settleBalance', { params, body: { expectedFils: 3_000 } }),
    ).rejects.toThrow('balance_changed');
  });

  it('can be undone in one call', async () => {
    const { admin, params, playerParams } = await setUpLedger();
    const body = await admin.call('settleBalance', { params: playerParams });

    await admin.call('undoChargeEntries', { params, body });

    expect((await admin.call('getLedgerTotals', { params })).owedFils).toBe(39_500);
  });

  it('cannot be undone by the admin of another group', async () => {
    const { admin, player, playerParams } = await setUpLedger();
    const body = await admin.call('settleBalance', { params: playerParams });
    const other = await createGroup(server, { playerCount: 0 });

    await other.admin.request('undoChargeEntries', { params: { id: other.group.id }, body });

    expect((await player.call('listMyDebts')).items).toEqual([]);
  });

  it('confirms only the reported session when asked to', async () => {
    const { admin, player, playerParams, februarySession } = await setUpLedger();
    await player.call('claimPayment', { params: { id: februarySession.id } });

    await admin.call('settleBalance', { params: playerParams, body: { isClaimedOnly: true } });

    expect((await player.call('listMyDebts')).items).toMatchObject([{ dueFils: 10_500 }]);
  });
});

describe('a reminder', () => {
  it('tells only that player what they owe', async () => {
    const { admin, players, playerParams } = await setUpLedger();

    await admin.call('sendPaymentReminder', { params: playerParams });

    const inboxes = await Promise.all(players.map((player) => player.call('listNotices')));
    expect(inboxes.map(({ items }) => items[0])).toMatchObject([
      { kind: 'paymentReminder', params: { amountFils: 13_500 } },
      { kind: 'amountOwed' },
      { kind: 'amountOwed' },
    ]);
  });

  it.each([
    [23, 429],
    [25, 200],
  ])('repeated after %i hours answers %i', async (hours, status) => {
    const { admin, playerParams: params } = await setUpLedger();
    await admin.call('sendPaymentReminder', { params });

    server.clock.setNow(addMinutesTo(TEST_START, hours * 60));

    expect((await admin.request('sendPaymentReminder', { params })).status).toBe(status);
  });
});

describe('the CSV export', () => {
  async function readCsv(admin, params, query = {}): Promise<Record<string, string>[]> {
    return parseCsv(await admin.call('exportLedger', { params, query }), {
      bom: true,
      columns: true,
    });
  }

  it('has a line for each charge, with GST times and dirhams', async () => {
    const { admin, params } = await setUpLedger();

    const records = await readCsv(admin, params);

    expect(records).toHaveLength(7);
    expect(records.find((record) => record.Charge === 'Late fee')).toMatchObject({
      Date: '2027-03-01',
      'Time (GST)': '00:30',
      Player: 'Omar',
      'Amount (AED)': '5.00',
      Status: 'Open',
    });
  });

  it('starts with a UTF-8 byte order mark', async () => {
    const { admin, params } = await setUpLedger();

    const bytes = await admin.call('exportLedger', { params });

    expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('has only the header when no charge matches', async () => {
    const { admin, params } = await setUpLedger();

    const bytes = await admin.call('exportLedger', { params, query: { status: 'waived' } });

    expect(Buffer.from(bytes).toString()).toMatch(/^\ufeffDate,[^\n]+\r\n$/);
  });

  it.each([
    ['عمر، "أبو علي"', 'عمر، "أبو علي"'],
    ['=1+2', "'=1+2"],
    ['+971 Omar', "'+971 Omar"],
    ['-Omar, Jr', "'-Omar, Jr"],
    ['@omar', "'@omar"],
  ])('keeps the name %s as text', async (displayName, expected) => {
    const { admin, player, params } = await setUpLedger();
    await player.call('updateMe', { body: { displayName } });

    const records = await readCsv(admin, params);

    expect(records.map((record) => record.Player)).toContain(expected);
  });

  it('keeps an amount to return as a negative number', async () => {
    const { admin, params, playerParams, februarySession } = await setUpLedger();
    await admin.call('settleBalance', { params: playerParams });
    await admin.call('correctSession', {
      params: { id: februarySession.id },
      body: { courtCostFils: 6_000 },
    });

    const records = await readCsv(admin, params, { month: '2027-02' });

    expect(records.map((record) => record['Outstanding (AED)']).sort()).toEqual([
      '-10.00',
      '20.00',
      '20.00',
    ]);
  });

  it('names the file after a group whose name is not ASCII', async () => {
    const { admin, params } = await setUpLedger({ name: 'فريق/الفجر 🎾' });

    const { headers } = await admin.request('exportLedger', { params });

    expect(headers['content-disposition']).toContain(
      `filename*=UTF-8''${encodeURIComponent('فريق الفجر ledger.csv')}`,
    );
  });
});

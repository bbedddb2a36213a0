import { getFinishDeadline } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { createPlayedSession, findCharge } from '../support/ledgerFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** A finished AED 300 session; `charge` is the share of the first player, Omar. */
async function setUpSplit(options = {}) {
  const fixture = await createGroup(server, { playerCount: 4 });
  const { admin, players } = fixture;
  const params = { id: (await createPlayedSession(server, fixture, options)).id };
  const readCharge = (kind?) => findCharge(admin, params.id, players[0], kind);
  const charge = await readCharge();
  return {
    ...fixture,
    player: players[0],
    params,
    charge,
    readCharge,
    settleShare: () => admin.call('settleCharge', { params: { id: charge.id } }),
    waiveShare: (reason?) =>
      admin.call('waiveCharge', { params: { id: charge.id }, body: { reason } }),
    undoLastEntry: ({ id, entries }) =>
      admin.call('undoChargeEntries', {
        params: { id: fixture.group.id },
        body: { chargeIds: [id], recordedAt: entries.at(-1).recordedAt },
      }),
    correctSession: (body) => admin.call('correctSession', { params, body }),
  };
}

async function listAuditRows(targetId, action) {
  const { rows } = await server.database.query(
    'SELECT * FROM audit_entries WHERE "targetId" = $1 AND action = $2',
    [targetId, action],
  );
  return rows;
}

async function getLatestNotice(user) {
  return (await user.call('listNotices')).items[0];
}

describe('finishing a session', () => {
  it('charges the fees and shares the rest', async () => {
    const { admin, params } = await setUpSplit({ minutesLate: [12, 0, 0, null] });

    const { items } = await admin.call('getSessionCharges', { params });

    expect(items.map(({ kind, amountFils }) => `${kind} ${amountFils}`).sort()).toEqual([
      'late 500',
      'noShow 5000',
      'share 8166',
      'share 8167',
      'share 8167',
    ]);
  });

  it('tells each player the sum of their charges', async () => {
    const { player } = await setUpSplit({ minutesLate: [12, 0], courtCostFils: 10_500 });

    expect(await getLatestNotice(player)).toMatchObject({
      kind: 'amountOwed',
      params: { amountFils: 5_500 },
    });
  });

  it("bills a guest's share to the member who brought them", async () => {
    const fixture = await createGroup(server, { playerCount: 1 });
    const [sponsor] = fixture.players;
    const params = { id: (await createSession(server, fixture, { startsInMin: -5 })).id };
    const { signups } = await sponsor.call('addGuest', {
      params,
      body: { displayName: 'Noor', level: 3 },
    });
    const guestId = signups[0].userId;

    await fixture.admin.call('finishSession', {
      params,
      body: { marks: [{ userId: guestId, attendance: 'present' }] },
    });

    expect((await sponsor.call('getSessionCharges', { params })).items).toMatchObject([
      { userId: sponsor.id, playerId: guestId, amountFils: 30_000 },
    ]);
  });

  it('marks a free session as settled', async () => {
    const session = await createPlayedSession(server, await createGroup(server), {
      courtCostFils: 0,
    });

    expect(session.state).toBe('settled');
  });

  it('splits once, without an actor, when the clock finishes it', async () => {
    const fixture = await createGroup(server, { playerCount: 1 });
    const [player] = fixture.players;
    const session = await createSession(server, fixture, { startsInMin: 5, joiners: [player] });
    await player.call('checkIn', { params: { id: session.id } });

    await server.advanceTo(getFinishDeadline(session));
    await server.runSweeps();

    const charge = await findCharge(player, session.id, player);
    expect(await listAuditRows(charge.id, 'charge.created')).toMatchObject([{ actorId: null }]);
  });
});

describe('what a player sees', () => {
  it('has every step of the working', async () => {
    const { admin, player, params } = await setUpSplit({ minutesLate: [12, 25, 0, null] });

    const playerView = await player.call('getSessionCharges', { params });

    const adminView = await admin.call('getSessionCharges', { params });
    expect(playerView.working).toHaveLength(adminView.working.length);
  });

  it('has only their own charges', async () => {
    const { player, params } = await setUpSplit({ minutesLate: [12, 25, 0, null] });

    const { items } = await player.call('getSessionCharges', { params });

    expect(items.map((charge) => charge.kind)).toEqual(['late', 'share']);
  });

  it('has no id of another player', async () => {
    const { player, players, params } = await setUpSplit({ minutesLate: [12, 25, 0, null] });

    const json = JSON.stringify(await player.call('getSessionCharges', { params }));

    for (const other of players.slice(1)) expect(json).not.toContain(other.id);
  });

  it.each(['settleCharge', 'waiveCharge'] as const)('%s answers 403', async (name) => {
    const { player, charge } = await setUpSplit();

    expect((await player.request(name, { params: { id: charge.id } })).status).toBe(403);
  });

  it('answers 404 to someone outside the group', async () => {
    const { charge } = await setUpSplit();
    const outsider = await server.createUser();

    expect((await outsider.request('settleCharge', { params: { id: charge.id } })).status).toBe(
      404,
    );
  });
});

describe('settling and waiving', () => {
  it('writes one audit entry when a charge is settled twice at once', async () => {
    const { charge, settleShare } = await setUpSplit();

    await Promise.all([settleShare(), settleShare()]);

    expect(await listAuditRows(charge.id, 'charge.settled')).toHaveLength(1);
  });

  it('audits a waiver with the state before and after', async () => {
    const { admin, charge, waiveShare } = await setUpSplit();

    await waiveShare('Injured');

    expect(await listAuditRows(charge.id, 'charge.waived')).toMatchObject([
      {
        actorId: admin.id,
        before: { status: 'open' },
        after: { status: 'waived', entries: [{ reason: 'Injured' }] },
      },
    ]);
  });

  it("leaves other players' shares alone after a waiver", async () => {
    const { admin, params, players, waiveShare } = await setUpSplit();

    await waiveShare();

    expect((await findCharge(admin, params.id, players[1])).outstandingFils).toBe(10_000);
  });

  it('refuses to waive a settled charge', async () => {
    const { settleShare, waiveShare } = await setUpSplit();
    await settleShare();

    await expect(waiveShare()).rejects.toThrow('nothing_owed');
  });

  it('marks the session as settled only while no charge is open', async () => {
    const { admin, params, settleShare, undoLastEntry } = await setUpSplit({ minutesLate: [0] });
    const readState = async () => (await admin.call('getSession', { params })).state;

    const settledCharge = await settleShare();
    expect(await readState()).toBe('settled');

    await undoLastEntry(settledCharge);
    expect(await readState()).toBe('played');
  });

  it('removes one entry when the same undo arrives twice', async () => {
    const { settleShare, undoLastEntry, correctSession, readCharge } = await setUpSplit();
    await settleShare();
    await correctSession({ courtCostFils: 33_000 });
    const settledAgain = await settleShare();

    await Promise.all([undoLastEntry(settledAgain), undoLastEntry(settledAgain)]);

    expect(await readCharge()).toMatchObject({ paidFils: 10_000, outstandingFils: 1_000 });
  });
});

describe('correcting after the finish', () => {
  it.each([
    [33_000, 1_000, 'amountOwed'],
    [27_000, -1_000, 'refundDue'],
  ])(
    'at a cost of %i fils leaves %i outstanding and sends %s',
    async (courtCostFils, outstandingFils, kind) => {
      const { player, settleShare, correctSession, readCharge } = await setUpSplit();
      await settleShare();

      await correctSession({ courtCostFils });

      expect(await readCharge()).toMatchObject({
        status: 'open',
        paidFils: 10_000,
        outstandingFils,
      });
      expect(await getLatestNotice(player)).toMatchObject({ kind, params: { amountFils: 1_000 } });
    },
  );

  it('removes the unpaid charge of an excused player and audits that', async () => {
    const { player, charge, correctSession, readCharge } = await setUpSplit();

    await correctSession({ marks: [{ userId: player.id, attendance: 'excused' }] });

    expect(await readCharge()).toBeUndefined();
    expect(await listAuditRows(charge.id, 'charge.removed')).toHaveLength(1);
  });
});

describe('a member who paid for the court', () => {
  it("has their own charges settled as the admin's audited act", async () => {
    const { admin, player, params, charge } = await setUpSplit();

    await admin.call('setSessionPayee', { params, body: { payeeId: player.id } });

    expect(await listAuditRows(charge.id, 'charge.settled')).toMatchObject([
      { actorId: admin.id, after: { status: 'settled' } },
    ]);
  });

  it('owes again once the club desk is recorded instead', async () => {
    const { admin, player, params, readCharge } = await setUpSplit();
    await admin.call('setSessionPayee', { params, body: { payeeId: player.id } });

    await admin.call('setSessionPayee', { params, body: { payeeId: null } });

    expect(await readCharge()).toMatchObject({ status: 'open', outstandingFils: 10_000 });
  });

  it('stays settled after a correction', async () => {
    const { admin, player, params, correctSession, readCharge } = await setUpSplit();
    await admin.call('setSessionPayee', { params, body: { payeeId: player.id } });

    await correctSession({ marks: [{ userId: player.id, attendance: 'noShow' }] });

    expect(await readCharge('noShow')).toMatchObject({ status: 'settled' });
  });

  it('is named in the debts of the other players', async () => {
    const { admin, players, params } = await setUpSplit();

    await admin.call('setSessionPayee', { params, body: { payeeId: players[0].id } });

    expect((await players[1].call('listMyDebts')).items).toEqual([
      { id: players[0].id, type: 'member', name: 'Omar', dueFils: 10_000 },
    ]);
  });

  it('cannot be someone outside the group', async () => {
    const { admin, params } = await setUpSplit();
    const body = { payeeId: (await server.createUser()).id };

    expect((await admin.request('setSessionPayee', { params, body })).status).toBe(404);
  });
});

describe('a reported payment', () => {
  it('tells the admins and leaves the charge open', async () => {
    const { admin, player, params, readCharge } = await setUpSplit();

    await player.call('claimPayment', { params });

    expect(await readCharge()).toMatchObject({ status: 'open', claimedAt: expect.any(String) });
    expect(await getLatestNotice(admin)).toMatchObject({ kind: 'paymentClaimed' });
  });

  it('is cleared, and the player told, when an admin declines it', async () => {
    const { admin, group, player, params, readCharge } = await setUpSplit();
    await player.call('claimPayment', { params });

    await admin.call('declinePaymentClaim', { params: { id: group.id, userId: player.id } });

    expect(await readCharge()).toMatchObject({ status: 'open', claimedAt: null });
    expect(await getLatestNotice(player)).toMatchObject({ kind: 'paymentDeclined' });
  });

  it('is refused when the player owes nothing', async () => {
    const { players, params } = await setUpSplit();

    await expect(players[3].call('claimPayment', { params })).rejects.toThrow('nothing_owed');
  });
});

describe('a friend game', () => {
  async function setUpFriendGame() {
    const {
      admin: host,
      club,
      players: [friend],
    } = await createGroup(server, { playerCount: 1 });
    const { id } = await host.call('createSession', {
      body: {
        clubId: club.id,
        start: server.clock.getNow(),
        durationMin: 60,
        courts: 1,
        courtCostFils: 20_000,
      },
    });
    const { code } = await host.call('createGameInvite', { params: { id } });
    await friend.call('acceptInvite', { params: { code } });
    const marks = [host, friend].map((user) => ({
      userId: user.id,
      attendance: 'present' as const,
    }));
    await host.call('finishSession', { params: { id }, body: { marks } });
    return { host, friend, params: { id, userId: friend.id } };
  }

  it('is a ledger of its own, which the host settles and audits', async () => {
    const { host, friend, params } = await setUpFriendGame();

    await host.call('settleBalance', { params });

    const { items } = await host.call('listSessionAudit', { params });
    expect(items[0]).toMatchObject({
      action: 'charge.settled',
      subjectId: friend.id,
      groupId: null,
    });
  });

  it('refuses an invited player who tries to settle', async () => {
    const { friend, params } = await setUpFriendGame();

    expect((await friend.request('settleBalance', { params })).status).toBe(403);
  });
});

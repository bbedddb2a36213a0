import { addMinutesTo, findSignup } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createJoinedSession, listNoticeKinds } from '../support/sessionFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

const TWO_DAYS_MIN = 2 * 24 * 60;

async function sweepTwiceAt(instant: string) {
  await server.advanceTo(instant);
  await server.runSweeps();
}

it('reads as locked from the cut-off without waiting for a sweep', async () => {
  const { admin, params, session } = await createJoinedSession(server, { joinerCount: 1 });

  server.clock.setNow(session.cutoff);

  expect((await admin.call('getSession', { params })).state).toBe('locked');
});

it('tells admins of a short session the cost per head, once', async () => {
  const { admin, session } = await createJoinedSession(server, { joinerCount: 3 });

  await sweepTwiceAt(session.cutoff);

  expect((await admin.call('listNotices')).items).toMatchObject([
    { kind: 'shortAtCutoff', params: { playerCount: 3, capacity: 4, shareFils: 10_000 } },
  ]);
});

describe('a session whose transitions are all overdue', () => {
  async function sweepOverdueSession() {
    const fixture = await createJoinedSession(server, { joinerCount: 2, startsInMin: 30 });
    await fixture.players[0].call('checkIn', { params: fixture.params });
    await sweepTwiceAt(addMinutesTo(fixture.session.start, TWO_DAYS_MIN));
    return fixture;
  }

  it('is finished', async () => {
    const { admin, params } = await sweepOverdueSession();

    expect((await admin.call('getSession', { params })).state).toBe('played');
  });

  it('has its no-shows marked', async () => {
    const { admin, players, params } = await sweepOverdueSession();

    const session = await admin.call('getSession', { params });

    expect(findSignup(session, players[1].id).status).toBe('noShow');
  });

  it('is charged once', async () => {
    const { admin, params } = await sweepOverdueSession();

    const { items } = await admin.call('getSessionCharges', { params });

    expect(items.map(({ kind, amountFils }) => `${kind} ${amountFils}`).sort()).toEqual([
      'noShow 5000',
      'share 25000',
    ]);
  });

  it('has one audit entry for its finish', async () => {
    const { admin, group } = await sweepOverdueSession();

    const { items } = await admin.call('listGroupAudit', { params: { id: group.id } });

    expect(items.filter((entry) => entry.action === 'session.finished')).toHaveLength(1);
  });
});

it('makes an untaken offer a no-show at the start and tells its player once', async () => {
  const { players, params, session } = await createJoinedSession(server, { joinerCount: 1 });
  server.clock.setNow(session.cutoff);
  await players[0].call('offerPlace', { params });

  await sweepTwiceAt(session.start);

  expect((await players[0].call('getSession', { params })).signups[0].status).toBe('noShow');
  expect(
    (await listNoticeKinds(players[0])).filter((kind) => kind === 'offerExpired'),
  ).toHaveLength(1);
});

it('asks admins once for a roll-call when nobody checked in', async () => {
  const { admin, session } = await createJoinedSession(server, { joinerCount: 2, startsInMin: 30 });

  await sweepTwiceAt(addMinutesTo(session.start, TWO_DAYS_MIN));

  expect(await listNoticeKinds(admin)).toEqual(['rollCallDue']);
});

it("keeps a session that awaits a roll-call on the admins' schedule only", async () => {
  const { admin, players, session } = await createJoinedSession(server, {
    joinerCount: 1,
    startsInMin: 30,
  });

  await server.advanceTo(addMinutesTo(session.start, TWO_DAYS_MIN));

  expect((await admin.call('listSessions')).items).toMatchObject([{ isRollCallDue: true }]);
  expect((await players[0].call('listSessions')).items).toEqual([]);
});

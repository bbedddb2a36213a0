import { addMinutesTo } from '@arba/domain';
import { expect, it } from 'vitest';
import { createGroup, createSession, getInstantIn } from '../support/factories';
import { createPlayedSession, findCharge } from '../support/ledgerFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

/** One session a day for a single player, oldest first; null in `arrivals` is a no-show. */
async function setUpHistory(arrivals) {
  const fixture = await createGroup(server, { playerCount: 2 });
  const sessions = [];
  for (const minutes of arrivals) {
    sessions.push(await createPlayedSession(server, fixture, { minutesLate: [minutes] }));
    server.clock.setNow(getInstantIn(server, 24 * 60));
  }
  const [player] = fixture.players;
  return {
    ...fixture,
    fixture,
    player,
    sessions,
    readReliability: () => player.call('getMyReliability'),
  };
}

async function dropAfterCutoff(fixture) {
  const [player] = fixture.players;
  const cutoff = getInstantIn(server, -1);
  const session = await createSession(server, fixture, {
    startsInMin: 60,
    cutoff,
    joiners: [player],
  });
  await player.call('dropSession', { params: { id: session.id } });
  return session;
}

async function finishAfterStart({ admin }, session) {
  await server.advanceTo(addMinutesTo(session.start, 1));
  await admin.call('finishSession', { params: { id: session.id } });
}

it('has no score under three sessions', async () => {
  const { readReliability } = await setUpHistory([0, 0]);

  expect(await readReliability()).toMatchObject({ percent: null, sessionCount: 2 });
});

it('counts only the last 20 sessions', async () => {
  const { readReliability } = await setUpHistory([null, null, ...Array(19).fill(0)]);

  expect(await readReliability()).toMatchObject({ percent: 95, sessionCount: 20 });
});

it('counts an unreplaced drop that became a no-show once', async () => {
  const { fixture, readReliability } = await setUpHistory([0, 0, 0]);

  await finishAfterStart(fixture, await dropAfterCutoff(fixture));

  const { percent, sessions } = await readReliability();
  expect([percent, sessions[0].outcome]).toEqual([75, 'lateDrop']);
});

it('does not count a drop whose place was taken', async () => {
  const { fixture, players, readReliability } = await setUpHistory([0, 0, 0]);
  const session = await dropAfterCutoff(fixture);
  await players[1].call('acceptOffer', { params: { id: session.id } });

  await finishAfterStart(fixture, session);

  expect(await readReliability()).toMatchObject({ percent: 100, sessionCount: 3 });
});

it('keeps the score when a no-show fee is waived', async () => {
  const { admin, player, sessions, readReliability } = await setUpHistory([0, 0, null]);
  const { id } = await findCharge(admin, sessions[2].id, player, 'noShow');

  await admin.call('waiveCharge', { params: { id } });

  expect((await readReliability()).percent).toBe(67);
});

it('follows a corrected attendance', async () => {
  const { admin, player, sessions, readReliability } = await setUpHistory([0, 0, null]);

  await admin.call('correctSession', {
    params: { id: sessions[2].id },
    body: { marks: [{ userId: player.id, attendance: 'present' }] },
  });

  expect((await readReliability()).percent).toBe(100);
});

it("lists past sessions with the player's own charges, newest first", async () => {
  const { player } = await setUpHistory([0, null]);

  expect((await player.call('listMyHistory')).items).toMatchObject([
    { outcome: 'noShow', amountFils: 5_000 },
    { outcome: 'attended', amountFils: 30_000, session: { groupName: 'Dawn Patrol' } },
  ]);
});

import { getLineupPlayers, mapLineup } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createDrawSession } from '../support/drawFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

function replacePlayer(draw, leaver, replacement?) {
  return mapLineup(draw, (userId) => (userId === leaver.id ? replacement?.id : userId));
}

it('gives a promoted player the slots of the one who dropped, in both rounds', async () => {
  const { players, params, drawRound, listDraws } = await createDrawSession(server, { courts: 1 });
  const draws = [await drawRound(1), await drawRound(2)];

  await players[1].call('dropSession', { params });

  expect(await listDraws()).toMatchObject(
    draws.map((draw) => replacePlayer(draw, players[1], players[4])),
  );
});

it('gives the taker of an offer the slot of the player who offered it', async () => {
  const { players, session, params, drawRound, listDraws } = await createDrawSession(server, {
    courts: 1,
  });
  const draw = await drawRound(1);
  await server.advanceTo(session.cutoff);
  await players[2].call('offerPlace', { params });

  await players[6].call('acceptOffer', { params });

  expect(await listDraws()).toMatchObject([replacePlayer(draw, players[2], players[6])]);
});

it('removes a player whose offer is untaken at the start', async () => {
  const { players, session, params, drawRound, listDraws } = await createDrawSession(server);
  const draw = await drawRound(1);
  await server.advanceTo(session.cutoff);
  await players[2].call('offerPlace', { params });

  await server.advanceTo(session.start);

  expect(await listDraws()).toMatchObject([replacePlayer(draw, players[2])]);
});

it('keeps the version when a change does not affect the draw', async () => {
  const { players, params, drawRound, listDraws } = await createDrawSession(server, {
    startsInMin: 30,
  });
  const draw = await drawRound(1);

  await players[0].call('checkIn', { params });

  expect(await listDraws()).toEqual([draw]);
});

it('draws an added court from the promoted players', async () => {
  const { admin, params, drawRound, listDraws } = await createDrawSession(server, { courts: 1 });
  const [firstCourt] = (await drawRound(1)).courts;

  await admin.call('updateSession', { params, body: { courts: 2 } });

  expect(await listDraws()).toMatchObject([{ courts: [firstCourt, { court: 2 }], resting: [] }]);
});

it('keeps only the confirmed players when a court is released', async () => {
  const { admin, players, params, drawRound, listDraws } = await createDrawSession(server);
  await drawRound(1);

  await admin.call('updateSession', { params, body: { courts: 1 } });

  const [draw] = await listDraws();
  expect(draw).toMatchObject({ courts: [{ court: 1 }], resting: [] });
  expect(getLineupPlayers(draw).sort()).toEqual(
    players
      .slice(0, 4)
      .map(({ id }) => id)
      .sort(),
  );
});

it('discards the draw when the rules change from doubles to singles', async () => {
  const { admin, group, session, drawRound, listDraws } = await createDrawSession(server);
  await drawRound(1);
  const params = { id: group.id };
  await admin.call('updateGroupRules', { params, body: { ...session.rules, maxPerCourt: 2 } });

  await admin.call('applyGroupRules', { params });

  expect(await listDraws()).toEqual([]);
});

describe('a name-only player', () => {
  async function drawWithNameOnlyPlayer() {
    const fixture = await createDrawSession(server, { levels: [5, 4, 3], startsInMin: 30 });
    const { admin, params } = fixture;
    const body = { displayName: 'Hamad', level: 2 };
    const nameOnly = await admin.call('createSessionNameOnlyPlayer', { params, body });
    await admin.call('addSessionPlayer', { params, body: { userId: nameOnly.id } });
    return { ...fixture, nameOnly, draw: await fixture.drawRound(1) };
  }

  it('counts as present in round 2 without a check-in', async () => {
    const { players, params, nameOnly, drawRound } = await drawWithNameOnlyPlayer();
    for (const player of players) await player.call('checkIn', { params });

    expect(getLineupPlayers(await drawRound(2))).toContain(nameOnly.id);
  });

  it('passes their slot to the account that they are merged into', async () => {
    const { admin, nameOnly, draw, listDraws } = await drawWithNameOnlyPlayer();

    await admin.call('mergeNameOnlyPlayer', {
      params: { id: nameOnly.id },
      body: { userId: admin.id },
    });

    expect(await listDraws()).toMatchObject([replacePlayer(draw, nameOnly, admin)]);
  });
});

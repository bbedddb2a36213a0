import { getLineupPlayers, mapLineup } from '@arba/domain';
import { expect, it } from 'vitest';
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

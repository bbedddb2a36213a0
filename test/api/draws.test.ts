import { getLineupPlayers, swapPlayers } from '@arba/domain';
import { describe, expect, it } from 'vitest';
import { createDrawSession } from '../support/drawFactories';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

describe('drawing', () => {
  it('shows a player the draw that the admin made', async () => {
    const { players, params, drawRound } = await createDrawSession(server);

    const draw = await drawRound(1);

    expect((await players[0].call('listDraws', { params })).items).toEqual([draw]);
  });

  it('answers 403 to a player who draws', async () => {
    const { players, params } = await createDrawSession(server);

    expect((await players[0].request('createDraw', { params, body: { round: 1 } })).status).toBe(
      403,
    );
  });

  it('answers 404 to an outsider who reads the draw', async () => {
    const { params } = await createDrawSession(server);
    const outsider = await server.createUser();

    expect((await outsider.request('listDraws', { params })).status).toBe(404);
  });

  it('says how many more players are needed', async () => {
    const { admin, params } = await createDrawSession(server, { levels: [3] });

    expect(await admin.request('createDraw', { params, body: { round: 1 } })).toMatchObject({
      status: 409,
      data: { code: 'too_few_players', params: { count: 3 } },
    });
  });

  it('refuses round 2 before round 1', async () => {
    const { drawRound } = await createDrawSession(server);

    await expect(drawRound(2)).rejects.toThrow('first_round_missing');
  });

  it('refuses a cancelled session', async () => {
    const { admin, params, drawRound } = await createDrawSession(server);
    await admin.call('cancelSession', { params });

    await expect(drawRound(1)).rejects.toThrow('session_cancelled');
  });

  it('discards round 2 when round 1 is drawn again', async () => {
    const { drawRound, listDraws } = await createDrawSession(server);
    await drawRound(1);
    await drawRound(2);

    await drawRound(1);

    expect(await listDraws()).toMatchObject([{ round: 1 }]);
  });

  it('draws singles when a court holds two', async () => {
    const { players, drawRound } = await createDrawSession(server, {
      levels: [4, 3],
      maxPerCourt: 2,
    });

    expect((await drawRound(1)).courts).toEqual([
      { court: 1, teamA: [players[0].id], teamB: [players[1].id] },
    ]);
  });

  it("uses the club's court numbers, also when they arrive after the draw", async () => {
    const { params, drawRound, listDraws } = await createDrawSession(server);
    await drawRound(1);

    await server.database.query(`UPDATE sessions SET "courtNumbers" = '{5,9}' WHERE id = $1`, [
      params.id,
    ]);

    expect(await listDraws()).toMatchObject([{ courts: [{ court: 5 }, { court: 9 }] }]);
  });
});

describe('swapping', () => {
  async function setUpSwap() {
    const fixture = await createDrawSession(server);
    const { admin, players, params } = fixture;
    const draw = await fixture.drawRound(1);
    const userIds = [players[0].id, players[1].id];
    const requestSwap = (overrides = {}, caller = admin) =>
      caller.request('swapDrawPlayers', {
        params,
        body: { round: 1, version: draw.version, userIds, ...overrides },
      });
    const requestUndo = ({ version }) =>
      admin.request('undoDrawSwap', { params, body: { round: 1, version } });
    return { ...fixture, draw, userIds, requestSwap, requestUndo };
  }

  it('exchanges the slots of two players', async () => {
    const { draw, userIds, requestSwap } = await setUpSwap();

    expect((await requestSwap()).data).toMatchObject({
      ...swapPlayers(draw, userIds),
      hasSwaps: true,
    });
  });

  it('accepts one of two simultaneous swaps on a version and answers 409 to the other', async () => {
    const { requestSwap } = await setUpSwap();

    const responses = await Promise.all([requestSwap(), requestSwap()]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('refuses a swap made before a player left', async () => {
    const { players, params, requestSwap } = await setUpSwap();
    await players[7].call('dropSession', { params });

    expect(await requestSwap()).toMatchObject({ status: 409, data: { code: 'draw_outdated' } });
  });

  it('refuses a player who is not in the draw', async () => {
    const { admin, userIds, requestSwap } = await setUpSwap();

    expect((await requestSwap({ userIds: [userIds[0], admin.id] })).data.code).toBe('swap_invalid');
  });

  it('answers 403 to a player', async () => {
    const { players, requestSwap } = await setUpSwap();

    expect((await requestSwap({}, players[0])).status).toBe(403);
  });

  it('undoes swaps in reverse order, back to the original draw', async () => {
    const { players, draw, requestSwap, requestUndo } = await setUpSwap();
    const { version } = (await requestSwap()).data;
    const second = await requestSwap({ version, userIds: [players[0].id, players[3].id] });

    const restored = await requestUndo((await requestUndo(second.data)).data);

    expect(restored.data).toMatchObject({
      courts: draw.courts,
      hasSwaps: false,
      canUndoSwap: false,
    });
  });

  it('refuses to undo a swap whose player has left', async () => {
    const { players, params, listDraws, requestSwap, requestUndo } = await setUpSwap();
    await requestSwap();
    await players[0].call('dropSession', { params });

    const [draw] = await listDraws();

    expect((await requestUndo(draw)).data.code).toBe('no_swap_to_undo');
  });
});

describe('the players of round 2', () => {
  async function setUpEvening(checkedInCount) {
    const fixture = await createDrawSession(server, { startsInMin: -40 });
    const { players, params } = fixture;
    await fixture.drawRound(1);
    for (const player of players.slice(0, checkedInCount)) await player.call('checkIn', { params });
    return { ...fixture, userIds: players.map((player) => player.id) };
  }

  it('are everyone when nobody has checked in', async () => {
    const { drawRound } = await setUpEvening(0);

    expect(getLineupPlayers(await drawRound(2))).toHaveLength(8);
  });

  it('exclude a no-show', async () => {
    const { userIds, drawRound } = await setUpEvening(7);

    expect(getLineupPlayers(await drawRound(2)).sort()).toEqual(userIds.slice(0, 7).sort());
  });

  it('are those whom the admin names', async () => {
    const { admin, params, userIds } = await setUpEvening(2);
    const body = { round: 2, userIds: userIds.slice(4) };

    const draw = await admin.call('createDraw', { params, body });

    expect(getLineupPlayers(draw).sort()).toEqual(body.userIds.sort());
  });

  it('gain a late arrival, who completes a court with those resting', async () => {
    const { players, params, drawRound, listDraws } = await setUpEvening(7);
    const [firstCourt] = (await drawRound(2)).courts;

    await players[7].call('checkIn', { params });

    expect((await listDraws())[1]).toMatchObject({
      courts: [firstCourt, { court: 2 }],
      resting: [],
    });
  });
});

import { randomUUID } from 'node:crypto';
import {
  countMissingPlayers,
  drawCourts,
  getPlaceHolders,
  getPresentPlayers,
  isFinished,
} from '@arba/domain';
import { requireSession } from './sessionHandlers';
import { RefusalError, publishChange, type Handlers } from './state';

export const drawHandlers: Handlers = {
  listDraws: (state, request) => ({
    items: state.drawsBySessionId.get(requireSession(state, request).id) ?? [],
    nextCursor: null,
  }),
  createDraw(state, request) {
    const session = requireSession(state, request, 'admin');
    const {
      id: sessionId,
      courts,
      rules: { maxPerCourt },
    } = session;
    const { round, userIds } = request.body;
    if (isFinished(session)) throw new RefusalError('session_finished');
    const previous = round === 2 ? state.drawsBySessionId.get(sessionId)?.[0] : undefined;
    if (round === 2 && !previous) throw new RefusalError('first_round_missing');

    const candidates =
      round === 1 || userIds ? getPlaceHolders(session) : getPresentPlayers(session);
    const players = candidates
      .filter(({ userId }) => userIds?.includes(userId) ?? true)
      .map(({ userId }) => ({ userId, level: state.users.get(userId).level }));
    const count = countMissingPlayers(players.length, maxPerCourt);
    if (count > 0) throw new RefusalError('too_few_players', { count });

    const lineup = drawCourts({ players, courts, previous, maxPerCourt });
    const draw = {
      ...lineup,
      sessionId,
      round,
      version: randomUUID(),
      hasSwaps: false,
      canUndoSwap: false,
    };
    state.drawsBySessionId.set(sessionId, previous ? [previous, draw] : [draw]);
    publishChange(state, { topic: 'draw', ids: [sessionId] });
    return draw;
  },
};

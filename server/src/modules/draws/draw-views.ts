import {
  canSwapPlayers,
  getCourtNumber,
  type Draw,
  type DrawSwap,
  type Page,
  type SessionState,
} from '@arba/domain';
import { SessionEntity } from '#modules/sessions/session.entity';
import type { RequestContext } from '#platform/http/route';
import { loadDraws } from './draw-storage';
import type { DrawEntity } from './draw.entity';

/** The last swap, unless one of its players has left since. */
export function findUndoableSwap(draw: DrawEntity): DrawSwap | undefined {
  const swap = draw.swaps.at(-1);
  return swap && canSwapPlayers(draw, swap) ? swap : undefined;
}

export function toDraw(draw: DrawEntity, session: Pick<SessionState, 'courtNumbers'>): Draw {
  const { sessionId, round, version, courts, resting, swaps } = draw;
  return {
    sessionId,
    round,
    version,
    courts: courts.map((matchup) => ({
      ...matchup,
      court: getCourtNumber(session, matchup.court),
    })),
    resting,
    hasSwaps: swaps.length > 0,
    canUndoSwap: findUndoableSwap(draw) !== undefined,
  };
}

export async function listDrawViews({
  db,
  params,
}: RequestContext<'listDraws'>): Promise<Page<Draw>> {
  const session = await db.findOneByOrFail(SessionEntity, { id: params.id });
  const draws = await loadDraws(db, session.id);
  return { items: draws.map((draw) => toDraw(draw, session)), nextCursor: null };
}

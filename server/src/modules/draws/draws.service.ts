import {
  canSwapPlayers,
  countMissingPlayers,
  drawCourts,
  getPlaceHolders,
  getPresentPlayers,
  isFinished,
  swapPlayers,
  type Draw,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { findSessionRoomIds } from '#modules/sessions/session-members';
import type { StoredSession } from '#modules/sessions/session-storage';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { LiveUpdates } from '#platform/live/live-updates';
import { assignVersion, loadDrawPlayers, saveDraws } from './draw-storage';
import { findUndoableSwap, toDraw } from './draw-views';
import { DrawEntity } from './draw.entity';

const MAX_UNDO_DEPTH = 100;

@Injectable()
export class DrawsService {
  constructor(
    private readonly commands: SessionCommandsService,
    private readonly live: LiveUpdates,
  ) {}

  async createDraw(context: RequestContext<'createDraw'>): Promise<Draw> {
    const { db, params, body } = context;
    const { round } = body;
    const session = await this.lockActiveSession(context, params.id);
    const { id: sessionId, courts } = session;
    const { maxPerCourt } = session.rules;

    const previous =
      round === 2 ? await db.findOneBy(DrawEntity, { sessionId, round: 1 }) : undefined;
    if (previous === null) throw new ApiError('first_round_missing');

    const defaultSignups = round === 1 ? getPlaceHolders(session) : getPresentPlayers(session);
    const userIds = body.userIds ?? defaultSignups.map((signup) => signup.userId);
    const holders = await loadDrawPlayers(db, session);
    const players = holders.filter((player) => userIds.includes(player.userId));
    const missingCount = countMissingPlayers(players.length, maxPerCourt);
    if (missingCount > 0) throw new ApiError('too_few_players', { count: missingCount });

    if (round === 1) await db.delete(DrawEntity, { sessionId, round: 2 });
    const lineup = drawCourts({ players, courts, previous, maxPerCourt });
    return this.publishDraw(context, session, { sessionId, round, ...lineup, swaps: [] });
  }

  async swapDrawPlayers(context: RequestContext<'swapDrawPlayers'>): Promise<Draw> {
    const { session, draw } = await this.lockCurrentDraw(context);
    const swap = context.body.userIds;
    if (!canSwapPlayers(draw, swap)) throw new ApiError('swap_invalid');
    const swaps = [...draw.swaps, swap].slice(-MAX_UNDO_DEPTH);
    return this.publishDraw(context, session, { ...draw, ...swapPlayers(draw, swap), swaps });
  }

  async undoDrawSwap(context: RequestContext<'undoDrawSwap'>): Promise<Draw> {
    const { session, draw } = await this.lockCurrentDraw(context);
    const swap = findUndoableSwap(draw);
    if (!swap) throw new ApiError('no_swap_to_undo');
    const swaps = draw.swaps.slice(0, -1);
    return this.publishDraw(context, session, { ...draw, ...swapPlayers(draw, swap), swaps });
  }

  /** Also applies what is due by the clock, so that a player whose offer has expired is not drawn. */
  private async lockActiveSession(work: UnitOfWork, sessionId: string): Promise<StoredSession> {
    const session = await this.commands.applyCommands(work, sessionId);
    if (session.state === 'cancelled') throw new ApiError('session_cancelled');
    if (isFinished(session)) throw new ApiError('session_finished');
    return session;
  }

  private async lockCurrentDraw(
    context: RequestContext<'swapDrawPlayers'> | RequestContext<'undoDrawSwap'>,
  ): Promise<{ session: StoredSession; draw: DrawEntity }> {
    const { round, version } = context.body;
    const session = await this.lockActiveSession(context, context.params.id);
    const draw = await context.db.findOneBy(DrawEntity, { sessionId: session.id, round, version });
    if (!draw) throw new ApiError('draw_outdated');
    return { session, draw };
  }

  /** Stores `changed` under a new version and tells the session's members to read it. */
  private async publishDraw(
    work: UnitOfWork,
    session: StoredSession,
    changed: Omit<DrawEntity, 'version'>,
  ): Promise<Draw> {
    const draw = assignVersion(changed);
    await saveDraws(work.db, [draw]);
    const roomIds = await findSessionRoomIds(work.db, session);
    this.live.publish(work, roomIds, { topic: 'draw', ids: [session.id] });
    return toDraw(draw, session);
  }
}

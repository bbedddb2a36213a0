import { getDepartureCommands, isActive, isBefore } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, Not, type EntityManager } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { NoticesService } from '#modules/notices/notices.service';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import type { StoredSession } from '#modules/sessions/session-storage';
import { SessionEntity } from '#modules/sessions/session.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import type { CallerContext } from '#platform/http/route';

/** The account that joined `game` first, apart from its host, and still plays or played in it. */
async function findNextHostId(db: EntityManager, game: StoredSession): Promise<string | undefined> {
  const signups = await db.find(SignupEntity, {
    where: { sessionId: game.id, status: 'confirmed', user: { kind: 'account' } },
    order: { joinedAt: 'ASC' },
  });
  return signups.find((signup) => signup.userId !== game.hostId)?.userId;
}

/** Takes an account that is being deleted out of its friend games. */
@Injectable()
export class GameDeparturesService {
  constructor(
    private readonly sessionCommands: SessionCommandsService,
    private readonly notices: NoticesService,
  ) {}

  async leaveGames(context: CallerContext): Promise<void> {
    const games = await context.db
      .createQueryBuilder(SessionEntity, 'game')
      .innerJoin(GameMembershipEntity, 'membership', 'membership.sessionId = game.id')
      .where({ state: Not(In(['settled', 'cancelled'])) })
      .andWhere('membership.userId = :userId', { userId: context.userId })
      .orderBy('game.id')
      .getMany();
    for (const { id } of games) await this.leaveGame(context, id);
  }

  private async leaveGame(context: CallerContext, gameId: string): Promise<void> {
    const { db, now, userId } = context;
    const game = await this.sessionCommands.applyCommands(context, gameId);
    const isHost = game.hostId === userId;
    const nextHostId = isHost ? await findNextHostId(db, game) : undefined;
    if (nextHostId) await this.handOverGame(context, game, nextHostId);
    if (!isActive(game)) return;

    if (isHost && !nextHostId) {
      await this.sessionCommands.applyCommands(context, gameId, { type: 'cancel' });
    } else if (isBefore(now, game.start)) {
      const commands = getDepartureCommands(game, userId);
      await this.sessionCommands.applyCommands(context, gameId, ...commands);
    }
  }

  private async handOverGame(
    context: CallerContext,
    game: StoredSession,
    hostId: string,
  ): Promise<void> {
    const sessionId = game.id;
    await context.db.update(SessionEntity, sessionId, { hostId });
    await context.db.update(GameMembershipEntity, { sessionId, userId: hostId }, { role: 'admin' });
    await recordAudit(context, {
      groupId: null,
      sessionId,
      action: 'member.roleChanged',
      targetId: hostId,
      subjectId: hostId,
      before: { role: 'player' },
      after: { role: 'admin' },
    });
    await this.notices.sendNotice(context, [hostId], { kind: 'madeHost', sessionId });
    await this.sessionCommands.publishSession(context, game);
  }
}

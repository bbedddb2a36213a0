import type { PlayerScope } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { indexMemberNames } from '#modules/groups/index-member-names';
import { lockGroup } from '#modules/groups/lock-group';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { MembershipsService } from '#modules/groups/memberships.service';
import { findPlayerScope } from '#modules/name-only-players/name-only-player-access';
import { NoticesService } from '#modules/notices/notices.service';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession } from '#modules/sessions/session-storage';
import { lockUsers } from '#modules/users/lock-account';
import { UserEntity } from '#modules/users/user.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { HistoryMover } from './history-mover';
import { lockPlayerSessions } from './player-merge';
import { SignupMover } from './signup-mover';

/** Locks the player's group or friend game, and the account. Null if the player is gone by then. */
async function lockPlayerScope(
  db: EntityManager,
  playerId: string,
  accountId: string,
): Promise<PlayerScope | null> {
  const scope = await findPlayerScope(db, playerId);
  if (!scope) return null;
  if ('groupId' in scope) await lockGroup(db, scope.groupId);
  await lockUsers(db, [accountId]);
  if ('sessionId' in scope) await lockSession(db, scope.sessionId);
  return findPlayerScope(db, playerId);
}

function hasAccountIn(db: EntityManager, scope: PlayerScope, userId: string): Promise<boolean> {
  const account = { userId, user: { kind: 'account' as const } };
  return 'groupId' in scope
    ? db.existsBy(MembershipEntity, { ...scope, ...account })
    : db.existsBy(GameMembershipEntity, { ...scope, ...account });
}

@Injectable()
export class PlayerMergesService {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly sessionCommands: SessionCommandsService,
    private readonly signupMover: SignupMover,
    private readonly historyMover: HistoryMover,
    private readonly notices: NoticesService,
  ) {}

  async mergeIntoMember(context: RequestContext<'mergeNameOnlyPlayer'>): Promise<void> {
    const { db, params, body } = context;
    const scope = await lockPlayerScope(db, params.id, body.userId);
    if (!scope || !(await hasAccountIn(db, scope, body.userId))) throw new ApiError('not_found');
    await this.mergePlayer(context, scope, params.id, body.userId);
    const { displayName: playerName } = await db.findOneByOrFail(UserEntity, params);
    await this.notices.sendNotice(context, [body.userId], {
      kind: 'recordMerged',
      params: { playerName },
    });
  }

  /** Moves the record to the holder of its personal invite, without making them a member. */
  async claimPlayer(context: CallerContext, playerId: string): Promise<void> {
    const scope = await lockPlayerScope(context.db, playerId, context.userId);
    if (!scope) throw new ApiError('invite_invalid');
    await this.mergePlayer(context, scope, playerId, context.userId);
  }

  private async mergePlayer(
    work: UnitOfWork,
    scope: PlayerScope,
    playerId: string,
    accountId: string,
  ): Promise<void> {
    const { db } = work;
    const sessions = await lockPlayerSessions(db, scope, playerId);
    const merge = { playerId, accountId, sessionIds: sessions.map((session) => session.id) };
    await this.signupMover.moveSignups(work, merge, sessions);
    await this.historyMover.moveHistory(work, merge);

    if ('groupId' in scope) await this.memberships.deleteMembership(work, scope.groupId, playerId);
    else await db.delete(GameMembershipEntity, { ...scope, userId: playerId });
    await db.update(UserEntity, playerId, { mergedIntoId: accountId });
    await indexMemberNames(db, [accountId]);
    await recordAudit(work, {
      groupId: null,
      ...scope,
      action: 'member.merged',
      targetId: playerId,
      subjectId: accountId,
      before: { userId: playerId },
      after: { userId: accountId },
    });
    for (const session of sessions) await this.sessionCommands.publishSession(work, session);
  }
}

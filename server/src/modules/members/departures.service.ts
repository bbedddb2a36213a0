import {
  ACTIVE_SESSION_STATES,
  addMinutesTo,
  FINISH_AFTER_END_MIN,
  getDepartureCommands,
  getDepartureFeeFils,
  getRemovalCommands,
  isActive,
  LIMITS,
  sumBy,
  type Instant,
  type ResponseOf,
  type SessionCommand,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, MoreThan, Not, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { GroupEntity } from '#modules/groups/group.entity';
import { lockGroup } from '#modules/groups/lock-group';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { MembershipsService } from '#modules/groups/memberships.service';
import { NoticesService } from '#modules/notices/notices.service';
import { snapshotNotices } from '#modules/notices/snapshot-notices';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession, type StoredSession } from '#modules/sessions/session-storage';
import { SessionEntity } from '#modules/sessions/session.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';

const MAX_CHECK_IN_DELAY_MIN = LIMITS.maxDurationMin + FINISH_AFTER_END_MIN;

/** The group's active sessions after `startsAfter`, in the order in which their locks are taken. */
function selectActiveSessions(
  db: EntityManager,
  groupId: string,
  startsAfter: Instant,
): SelectQueryBuilder<StoredSession> {
  return db
    .createQueryBuilder<StoredSession>(SessionEntity, 'session')
    .innerJoinAndSelect('session.rules', 'rules')
    .where({ groupId, start: MoreThan(startsAfter), state: In(ACTIVE_SESSION_STATES) })
    .orderBy('session.id');
}

/** The active sessions that list `userId` or their guests, each with those signups only. */
function findListingSessions(
  db: EntityManager,
  groupId: string,
  userId: string,
  startsAfter: Instant,
): Promise<StoredSession[]> {
  return selectActiveSessions(db, groupId, startsAfter)
    .innerJoinAndMapMany(
      'session.signups',
      SignupEntity,
      'signup',
      'signup.sessionId = session.id AND signup.position > 0 AND :userId IN (signup.userId, signup.sponsorId)',
      { userId },
    )
    .getMany();
}

/** An owner whose group has no other account has nobody to hand it to. */
async function mustHandOver(
  db: EntityManager,
  group: GroupEntity,
  userId: string,
): Promise<boolean> {
  const otherAccounts = {
    groupId: group.id,
    userId: Not(userId),
    user: { kind: 'account' as const },
  };
  return group.ownerId === userId && db.existsBy(MembershipEntity, otherAccounts);
}

@Injectable()
export class DeparturesService {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly sessionCommands: SessionCommandsService,
    private readonly notices: NoticesService,
  ) {}

  async previewLeaving(
    context: RequestContext<'previewLeavingGroup'>,
  ): Promise<ResponseOf<'previewLeavingGroup'>> {
    const { db, now, userId, params } = context;
    const group = await db.findOneByOrFail(GroupEntity, params);
    const sessions = await findListingSessions(db, group.id, userId, now);
    return {
      mustHandOver: await mustHandOver(db, group, userId),
      sessionCount: sessions.length,
      feeAtStakeFils: sumBy(sessions, (session) => getDepartureFeeFils(session, userId, now)),
    };
  }

  /**
   * Drops `userId` and their guests from the coming sessions under the normal rules. An owner can
   * leave only as the last account, which closes the group and cancels its coming sessions.
   */
  async leaveGroup(work: UnitOfWork, groupId: string, userId: string): Promise<void> {
    const group = await lockGroup(work.db, groupId);
    if (await mustHandOver(work.db, group, userId)) {
      throw new ApiError('owner_must_hand_over', { groupName: group.name });
    }
    await this.endMembership(work, groupId, userId, 'member.left');
    if (group.ownerId === userId) {
      const sessions = await selectActiveSessions(work.db, groupId, work.now).getMany();
      await this.applyToEach(work, sessions, () => [{ type: 'cancel' }]);
    } else {
      const sessions = await findListingSessions(work.db, groupId, userId, work.now);
      await this.applyToEach(work, sessions, (session) => getDepartureCommands(session, userId));
    }
    await snapshotNotices(work.db, groupId, userId);
  }

  async removeMember(context: RequestContext<'removeMember'>): Promise<void> {
    const { db, now } = context;
    const { id: groupId, userId } = context.params;
    const group = await lockGroup(db, groupId);
    if (userId === group.ownerId) throw new ApiError('owner_protected');
    if (userId === context.userId) throw new ApiError('cannot_remove_self');

    await this.endMembership(context, groupId, userId, 'member.removed');
    const startsAfter = addMinutesTo(now, -MAX_CHECK_IN_DELAY_MIN);
    const sessions = await findListingSessions(db, groupId, userId, startsAfter);
    await this.applyToEach(context, sessions, (session) =>
      getRemovalCommands(session, userId, now),
    );
    await snapshotNotices(db, groupId, userId);
    await this.notices.sendNotice(context, [userId], { kind: 'removedFromGroup', groupId });
  }

  private async endMembership(
    work: UnitOfWork,
    groupId: string,
    userId: string,
    action: 'member.left' | 'member.removed',
  ): Promise<void> {
    const { role } = await work.db.findOneByOrFail(MembershipEntity, { groupId, userId });
    await this.memberships.deleteMembership(work, groupId, userId);
    await recordAudit(work, {
      groupId,
      action,
      targetId: userId,
      subjectId: userId,
      before: { role },
    });
  }

  /** Chooses each session's commands from its state under the lock. */
  private async applyToEach(
    work: UnitOfWork,
    sessions: Pick<StoredSession, 'id'>[],
    getCommands: (session: StoredSession) => SessionCommand[],
  ): Promise<void> {
    for (const { id } of sessions) {
      const session = await lockSession(work.db, id);
      if (!isActive(session)) continue;
      await this.sessionCommands.applyCommands(work, id, ...getCommands(session));
    }
  }
}

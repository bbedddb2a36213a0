import { LIMITS, type GroupRole } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { recordAudit, type NewAuditEntry } from '#modules/audit/record-audit';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { LiveUpdates } from '#platform/live/live-updates';
import { GroupEntity } from './group.entity';
import { indexMemberNames } from './index-member-names';
import { lockGroup } from './lock-group';
import { MembershipEntity } from './membership.entity';

@Injectable()
export class MembershipsService {
  constructor(private readonly live: LiveUpdates) {
    live.addRoomResolver(async (db, userId) => {
      const memberships = await db.findBy(MembershipEntity, { userId });
      return memberships.map((membership) => membership.groupId);
    });
  }

  /** Does nothing if `userId` is already a member. */
  async addMember(
    work: UnitOfWork,
    groupId: string,
    userId: string,
    role: GroupRole,
  ): Promise<void> {
    const group = await lockGroup(work.db, groupId);
    if (await work.db.existsBy(MembershipEntity, { groupId, userId })) return;
    await this.insertMemberships(work, group, [userId], role);
    this.live.reconnectUser(work, userId);
  }

  /** The caller has locked `group`, and none of `userIds` is a member of it. */
  async insertMemberships(
    work: UnitOfWork,
    { id: groupId, memberCount }: GroupEntity,
    userIds: string[],
    role: GroupRole,
  ): Promise<void> {
    const { db, now } = work;
    if (memberCount + userIds.length > LIMITS.groupMembers)
      throw new ApiError('group_full', { limit: LIMITS.groupMembers });

    await db.insert(
      MembershipEntity,
      userIds.map((userId) => ({ groupId, userId, role, joinedAt: now })),
    );
    await indexMemberNames(db, userIds);
    await db.increment(GroupEntity, { id: groupId }, 'memberCount', userIds.length);
    await recordAudit(
      work,
      ...userIds.map((userId): NewAuditEntry => {
        const action = work.actorId === userId ? 'member.joined' : 'member.added';
        return { groupId, action, targetId: userId, subjectId: userId, after: { role } };
      }),
    );
    this.publishGroup(work, groupId);
  }

  /** The caller holds the group's lock and writes the audit entry. */
  async setRole(work: UnitOfWork, groupId: string, userId: string, role: GroupRole): Promise<void> {
    await work.db.update(MembershipEntity, { groupId, userId }, { role });
    this.publishGroup(work, groupId);
    this.live.reconnectUser(work, userId);
  }

  /** Deletes the membership only. The caller holds the group's lock and writes the audit entry. */
  async deleteMembership(work: UnitOfWork, groupId: string, userId: string): Promise<void> {
    await work.db.delete(MembershipEntity, { groupId, userId });
    await work.db.decrement(GroupEntity, { id: groupId }, 'memberCount', 1);
    this.publishGroup(work, groupId);
    this.live.reconnectUser(work, userId);
  }

  /** Tells the group's members to read it again. */
  publishGroup(work: UnitOfWork, groupId: string): void {
    this.live.publish(work, [groupId], { topic: 'group', ids: [groupId] });
  }
}

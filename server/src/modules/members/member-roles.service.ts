import type { GroupRole } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { GroupEntity } from '#modules/groups/group.entity';
import { lockGroup } from '#modules/groups/lock-group';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { MembershipsService } from '#modules/groups/memberships.service';
import { NoticesService } from '#modules/notices/notices.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';

async function requireAccountMembership(
  db: EntityManager,
  groupId: string,
  userId: string,
): Promise<MembershipEntity> {
  const [membership] = await db.find(MembershipEntity, {
    where: { groupId, userId },
    relations: { user: true },
  });
  if (!membership) throw new ApiError('not_found');
  if (membership.user.kind !== 'account') throw new ApiError('account_required');
  return membership;
}

@Injectable()
export class MemberRolesService {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly notices: NoticesService,
  ) {}

  async changeRole(context: RequestContext<'changeMemberRole'>): Promise<void> {
    const { db, body } = context;
    const { id: groupId, userId } = context.params;
    const group = await lockGroup(db, groupId);
    const membership = await requireAccountMembership(db, groupId, userId);
    if (membership.role === body.role) return;
    if (userId === group.ownerId) throw new ApiError('owner_protected');

    await this.saveRole(context, membership, body.role);
    if (body.role === 'admin') {
      await this.notices.sendNotice(context, [userId], { kind: 'madeAdmin', groupId });
    }
  }

  async handOverGroup(context: RequestContext<'handOverGroup'>): Promise<void> {
    const { db, userId: previousOwnerId } = context;
    const groupId = context.params.id;
    const ownerId = context.body.userId;
    const group = await lockGroup(db, groupId);
    if (group.ownerId !== previousOwnerId) throw new ApiError('forbidden');
    if (ownerId === previousOwnerId) return;

    const membership = await requireAccountMembership(db, groupId, ownerId);
    if (membership.role !== 'admin') await this.saveRole(context, membership, 'admin');
    await db.update(GroupEntity, groupId, { ownerId });
    await recordAudit(context, {
      groupId,
      action: 'group.ownerChanged',
      targetId: groupId,
      subjectId: ownerId,
      before: { ownerId: previousOwnerId },
      after: { ownerId },
    });
    await this.notices.sendNotice(context, [ownerId], { kind: 'madeOwner', groupId });
    this.memberships.publishGroup(context, groupId);
  }

  private async saveRole(
    work: UnitOfWork,
    { groupId, userId, role: previousRole }: MembershipEntity,
    role: GroupRole,
  ): Promise<void> {
    await this.memberships.setRole(work, groupId, userId, role);
    await recordAudit(work, {
      groupId,
      action: 'member.roleChanged',
      targetId: userId,
      subjectId: userId,
      before: { role: previousRole },
      after: { role },
    });
  }
}

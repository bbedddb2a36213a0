import { completeRules, type Group, type Page } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import type { SelectQueryBuilder } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { insertRules } from '#modules/rules/insert-rules';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { GroupEntity } from './group.entity';
import { lockGroup } from './lock-group';
import { MembershipEntity } from './membership.entity';
import { MembershipsService } from './memberships.service';

function selectMemberships({ db, userId }: CallerContext): SelectQueryBuilder<MembershipEntity> {
  return db
    .createQueryBuilder(MembershipEntity, 'membership')
    .innerJoinAndSelect('membership.group', 'group')
    .innerJoinAndSelect('group.rules', 'rules')
    .where({ userId });
}

function toGroup({ group, role }: MembershipEntity): Group {
  return { ...group, role };
}

@Injectable()
export class GroupsService {
  constructor(private readonly memberships: MembershipsService) {}

  async createGroup(context: RequestContext<'createGroup'>): Promise<Group> {
    const { db, now, userId, body } = context;
    const rules = await insertRules(db, completeRules(body.rules));
    const group = await db.save(GroupEntity, {
      name: body.name,
      ownerId: userId,
      rulesId: rules.id,
      createdAt: now,
    });
    await this.memberships.addMember(context, group.id, userId, 'admin');
    return this.getGroup(context, group.id);
  }

  async renameGroup(context: RequestContext<'renameGroup'>): Promise<Group> {
    const { db, params, body } = context;
    const { id: groupId, name } = await lockGroup(db, params.id);
    if (name !== body.name) {
      await db.update(GroupEntity, groupId, body);
      await recordAudit(context, {
        groupId,
        action: 'group.renamed',
        targetId: groupId,
        before: { name },
        after: body,
      });
      this.memberships.publishGroup(context, groupId);
    }
    return this.getGroup(context, groupId);
  }

  async listGroups(context: RequestContext<'listGroups'>): Promise<Page<Group>> {
    const page = await loadPage(selectMemberships(context), context.query, ['joinedAt', 'groupId']);
    return mapPage(page, toGroup);
  }

  async getGroup(context: CallerContext, groupId: string): Promise<Group> {
    return toGroup(await selectMemberships(context).andWhere({ groupId }).getOneOrFail());
  }
}

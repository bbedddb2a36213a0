import {
  areRulesEqual,
  getRulesChanges,
  isActive,
  isPastCutoff,
  normalizeRules,
  type ResponseOf,
  type Rules,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { MoreThan } from 'typeorm';
import { recordAudit } from '#modules/audit/record-audit';
import { GroupEntity } from '#modules/groups/group.entity';
import { lockGroup } from '#modules/groups/lock-group';
import { MembershipsService } from '#modules/groups/memberships.service';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { lockSession } from '#modules/sessions/session-storage';
import { SessionEntity } from '#modules/sessions/session.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import type { RequestContext } from '#platform/http/route';
import { insertRules } from './insert-rules';
import { RulesEntity } from './rules.entity';

async function lockGroupRules({ db }: UnitOfWork, groupId: string): Promise<Rules> {
  const { rulesId } = await lockGroup(db, groupId);
  return normalizeRules(await db.findOneByOrFail(RulesEntity, { id: rulesId }));
}

/** The group's sessions that are before their cut-off and whose rules differ from `rules`. */
async function findOutdatedSessions(
  { db, now }: UnitOfWork,
  groupId: string,
  rules: Rules,
): Promise<SessionEntity[]> {
  const sessions = await db.find(SessionEntity, {
    where: { groupId, start: MoreThan(now), cutoff: MoreThan(now), state: 'open' },
    relations: { rules: true },
    order: { id: 'ASC' },
  });
  return sessions.filter((session) => !areRulesEqual(session.rules, rules));
}

@Injectable()
export class RulesService {
  constructor(
    private readonly memberships: MembershipsService,
    private readonly sessionCommands: SessionCommandsService,
  ) {}

  async updateRules(
    context: RequestContext<'updateGroupRules'>,
  ): Promise<ResponseOf<'updateGroupRules'>> {
    const { db, params, body } = context;
    const groupId = params.id;
    const before = await lockGroupRules(context, groupId);
    const after = normalizeRules(body);
    if (!areRulesEqual(before, after)) {
      await db.update(GroupEntity, groupId, { rulesId: (await insertRules(db, after)).id });
      const action = 'group.rulesChanged';
      await recordAudit(context, { groupId, action, targetId: groupId, before, after });
      this.memberships.publishGroup(context, groupId);
    }
    return { outdatedSessionCount: (await findOutdatedSessions(context, groupId, after)).length };
  }

  async applyRules(context: RequestContext<'applyGroupRules'>): Promise<void> {
    const { db, now, params } = context;
    const rules = await lockGroupRules(context, params.id);
    for (const { id } of await findOutdatedSessions(context, params.id, rules)) {
      // Another command may have changed the session before this one got its lock.
      const session = await lockSession(db, id);
      if (!isActive(session) || isPastCutoff(session, now)) continue;
      const changes = getRulesChanges(session, rules, now);
      await this.sessionCommands.applyCommands(context, id, { type: 'update', changes });
    }
  }
}

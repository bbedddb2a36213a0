import type { Member, Page } from '@arba/domain';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { loadReliability } from '#modules/history/load-reliability';
import { buildNameSearchSql } from '#modules/users/name-search';
import { toPerson } from '#modules/users/user-views';
import { createPage, decodeCursor, mapPage } from '#platform/database/pagination';
import type { RequestContext } from '#platform/http/route';

async function loadMemberships({
  db,
  params,
  query,
}: RequestContext<'listMembers'>): Promise<Page<MembershipEntity>> {
  const { search, kind, cursor, limit } = query;
  const builder = db
    .createQueryBuilder(MembershipEntity, 'membership')
    .innerJoinAndSelect('membership.user', 'person')
    .where({ groupId: params.id })
    .orderBy('membership.role')
    .addOrderBy('membership.foldedName')
    .addOrderBy('membership.userId')
    .limit(limit + 1);
  if (kind) builder.andWhere('person.kind = :kind', { kind });
  if (search) builder.andWhere(buildNameSearchSql('membership.foldedName'), { search });
  if (cursor) {
    const [role, name, userId] = decodeCursor(cursor, 3);
    builder.andWhere(
      '(membership.role, membership.foldedName, membership.userId) > (:role, fold_name(:name), :userId)',
      { role, name, userId },
    );
  }
  const rows = await builder.getMany();
  return createPage(rows, limit, ({ role, user }) => [role, user.displayName, user.id]);
}

export async function listMemberViews(
  context: RequestContext<'listMembers'>,
): Promise<Page<Member>> {
  const page = await loadMemberships(context);
  const userIds = page.items.map((membership) => membership.userId);
  const reliabilities =
    context.role === 'admin' ? await loadReliability(context.db, userIds) : null;
  return mapPage(page, ({ groupId, userId, role, joinedAt, user }) => ({
    groupId,
    userId,
    role,
    joinedAt,
    user: toPerson(user),
    reliability: reliabilities?.get(userId) ?? null,
  }));
}

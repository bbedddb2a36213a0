import type { GroupRole } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { MembershipEntity } from './membership.entity';

/** With `role`, only the members who have it. One JSON value is far cheaper than 2,000 entities. */
export async function findGroupMemberIds(
  db: EntityManager,
  groupId: string,
  role?: GroupRole,
): Promise<string[]> {
  const row = await db
    .createQueryBuilder(MembershipEntity, 'membership')
    .select('json_agg(membership.userId)', 'userIds')
    .where({ groupId, ...(role && { role }) })
    .getRawOne<{ userIds: string[] | null }>();
  return row?.userIds ?? [];
}

import type { GroupRole } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { defineAccess } from '#platform/access';
import { MembershipEntity } from './membership.entity';

export async function findGroupRole(
  db: EntityManager,
  userId: string,
  groupId: string,
): Promise<GroupRole | null> {
  const membership = await db.findOneBy(MembershipEntity, { groupId, userId });
  return membership?.role ?? null;
}

export const allowGroup = defineAccess((db, userId, { id }) => findGroupRole(db, userId, id));

import type { GroupRole } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { findGroupMemberIds } from '#modules/groups/member-ids';
import { GameMembershipEntity } from './game-membership.entity';
import type { SessionEntity } from './session.entity';

type SessionScope = Pick<SessionEntity, 'id' | 'groupId'>;

/** The members of the session's group or friend game; with `role`, only those who have it. */
export async function findSessionMemberIds(
  db: EntityManager,
  session: SessionScope,
  role?: GroupRole,
): Promise<string[]> {
  if (session.groupId) return findGroupMemberIds(db, session.groupId, role);
  const where = { sessionId: session.id, ...(role && { role }) };
  const memberships = await db.findBy(GameMembershipEntity, where);
  return memberships.map((membership) => membership.userId);
}

/** The live-update rooms that reach every member of the session. */
export async function findSessionRoomIds(
  db: EntityManager,
  session: SessionScope,
): Promise<string[]> {
  return session.groupId ? [session.groupId] : findSessionMemberIds(db, session);
}

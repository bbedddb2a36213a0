import type { GroupRole } from '@arba/domain';
import { In, type EntityManager, type FindOperator } from 'typeorm';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { GameMembershipEntity } from './game-membership.entity';
import type { SessionEntity } from './session.entity';

type SessionScope = Pick<SessionEntity, 'id' | 'groupId'>;

async function findMemberIds(
  db: EntityManager,
  { id: sessionId, groupId }: SessionScope,
  filter: { role?: GroupRole; userId?: FindOperator<string> },
): Promise<string[]> {
  const memberships = groupId
    ? await db.findBy(MembershipEntity, { groupId, ...filter })
    : await db.findBy(GameMembershipEntity, { sessionId, ...filter });
  return memberships.map((membership) => membership.userId);
}

/** The members of the session's group or friend game; with `role`, only those who have it. */
export function findSessionMemberIds(
  db: EntityManager,
  session: SessionScope,
  role?: GroupRole,
): Promise<string[]> {
  return findMemberIds(db, session, role ? { role } : {});
}

/** Those of `userIds` who are members of the session's group or friend game. */
export function filterSessionMemberIds(
  db: EntityManager,
  session: SessionScope,
  userIds: string[],
): Promise<string[]> {
  return findMemberIds(db, session, { userId: In(userIds) });
}

/** The live-update rooms that reach every member of the session. */
export async function findSessionRoomIds(
  db: EntityManager,
  session: SessionScope,
): Promise<string[]> {
  return session.groupId ? [session.groupId] : findSessionMemberIds(db, session);
}

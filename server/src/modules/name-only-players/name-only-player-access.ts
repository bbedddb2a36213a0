import type { PlayerScope } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { findGroupRole } from '#modules/groups/group-access';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { findSessionRole } from '#modules/sessions/session-access';
import { defineAccess } from '#platform/access';

/** The one group or friend game of a name-only player; null once they are merged or removed. */
export async function findPlayerScope(
  db: EntityManager,
  playerId: string,
): Promise<PlayerScope | null> {
  const where = { userId: playerId, user: { kind: 'nameOnly' as const } };
  const membership = await db.findOneBy(MembershipEntity, where);
  if (membership) return { groupId: membership.groupId };
  const gameMembership = await db.findOneBy(GameMembershipEntity, where);
  return gameMembership && { sessionId: gameMembership.sessionId };
}

export const allowNameOnlyPlayer = defineAccess(async (db, userId, { id }) => {
  const scope = await findPlayerScope(db, id);
  if (!scope) return null;
  return 'groupId' in scope
    ? findGroupRole(db, userId, scope.groupId)
    : findSessionRole(db, userId, scope.sessionId);
});

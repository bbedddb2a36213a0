import type { GroupRole } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { defineAccess } from '#platform/access';
import { GameMembershipEntity } from './game-membership.entity';

export async function findGameRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<GroupRole | null> {
  const membership = await db.findOneBy(GameMembershipEntity, { sessionId, userId });
  return membership?.role ?? null;
}

/** Guards a route that only friend games have. A group session answers 404. */
export const allowGame = defineAccess((db, userId, { id }) => findGameRole(db, userId, id));

import type { GroupRole } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { findGroupRole } from '#modules/groups/group-access';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { findSessionRole } from '#modules/sessions/session-access';
import { defineAccess } from '#platform/access';
import { ChargeEntity } from './charge.entity';

async function findGameRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<GroupRole | null> {
  const membership = await db.findOneBy(GameMembershipEntity, { sessionId, userId });
  return membership?.role ?? null;
}

/** The route's `id` names a group or a friend game. */
export const allowLedger = defineAccess(
  async (db, userId, { id }) =>
    (await findGroupRole(db, userId, id)) ?? findGameRole(db, userId, id),
);

export const allowCharge = defineAccess(async (db, userId, { id }) => {
  const charge = await db.findOneBy(ChargeEntity, { id });
  return charge && findSessionRole(db, userId, charge.sessionId);
});

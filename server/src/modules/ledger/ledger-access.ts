import type { GroupRole } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { findGroupRole } from '#modules/groups/group-access';
import { findGameRole } from '#modules/sessions/game-access';
import { findSessionRole } from '#modules/sessions/session-access';
import { defineAccess, requireChild } from '#platform/access';
import { selectPendingReceipts } from './charge-filter';
import { ChargeEntity } from './charge.entity';

async function findLedgerRole(
  db: EntityManager,
  userId: string,
  ledgerId: string,
): Promise<GroupRole | null> {
  return (await findGroupRole(db, userId, ledgerId)) ?? findGameRole(db, userId, ledgerId);
}

/** The route's `id` names a group or a friend game. */
export const allowLedger = defineAccess((db, userId, { id }) => findLedgerRole(db, userId, id));

/** The route's `userId` must have a charge or a pending receipt in the ledger, or be a member. */
export const allowAdminOfBalance = requireChild(
  allowLedger('admin'),
  async (db, { id, userId }) =>
    (await db.existsBy(ChargeEntity, { ledgerId: id, userId })) ||
    (await selectPendingReceipts(db, { ledgerId: id, userId }).getExists()) ||
    (await findLedgerRole(db, userId, id)) !== null,
);

export const allowCharge = defineAccess(async (db, userId, { id }) => {
  const charge = await db.findOneBy(ChargeEntity, { id });
  return charge && findSessionRole(db, userId, charge.sessionId);
});

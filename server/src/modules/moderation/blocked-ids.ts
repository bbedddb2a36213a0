import type { EntityManager } from 'typeorm';
import { BlockedPersonEntity } from './blocked-person.entity';

/** The people whom `blockerId` has blocked, and whose messages they must not be shown. */
export async function findBlockedIds(db: EntityManager, blockerId: string): Promise<string[]> {
  const rows = await db.findBy(BlockedPersonEntity, { blockerId });
  return rows.map((row) => row.blockedId);
}

/** The people who have blocked `blockedId`, and whom that person's invites must not reach. */
export async function findBlockerIds(db: EntityManager, blockedId: string): Promise<string[]> {
  const rows = await db.findBy(BlockedPersonEntity, { blockedId });
  return rows.map((row) => row.blockerId);
}

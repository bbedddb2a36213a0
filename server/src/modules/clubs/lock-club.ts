import type { EntityManager } from 'typeorm';
import { ClubEntity } from './club.entity';

/**
 * Loads a club and locks its row until the transaction ends. Whatever takes or blocks a court holds
 * this lock. The lock order is group, session, club.
 */
export function lockClub(db: EntityManager, clubId: string): Promise<ClubEntity> {
  return db.findOneOrFail(ClubEntity, {
    where: { id: clubId },
    lock: { mode: 'for_no_key_update' },
  });
}

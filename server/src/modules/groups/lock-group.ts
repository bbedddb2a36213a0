import type { EntityManager } from 'typeorm';
import { GroupEntity } from './group.entity';

/** Locks the group's row until the transaction ends. Take this lock before any session's. */
export function lockGroup(db: EntityManager, groupId: string): Promise<GroupEntity> {
  return db.findOneOrFail(GroupEntity, {
    where: { id: groupId },
    lock: { mode: 'for_no_key_update' },
  });
}

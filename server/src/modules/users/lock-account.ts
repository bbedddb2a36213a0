import type { EntityManager } from 'typeorm';
import { markPrepared } from '#platform/database/prepared-statements';
import type { CallerContext } from '#platform/http/route';
import { UserEntity } from './user.entity';

const LOCK_USERS_SQL = markPrepared('SELECT FROM users WHERE id = ANY($1) FOR NO KEY UPDATE');

/** Locks the rows until the transaction ends. Take this lock after a group's and before a session's. */
export async function lockUsers(db: EntityManager, userIds: string[]): Promise<void> {
  await db.query(LOCK_USERS_SQL, [userIds]);
}

/** Locks the caller's row. Throws not-found if a concurrent request has deleted the account. */
export function lockAccount({ db, userId }: CallerContext): Promise<UserEntity> {
  return db.findOneOrFail(UserEntity, {
    where: { id: userId, kind: 'account' },
    lock: { mode: 'for_no_key_update' },
  });
}

import type { CallerContext } from '#platform/http/route';
import { UserEntity } from './user.entity';

/** Locks the caller's row. Throws not-found if a concurrent request has deleted the account. */
export function lockAccount({ db, userId }: CallerContext): Promise<UserEntity> {
  return db.findOneOrFail(UserEntity, {
    where: { id: userId, kind: 'account' },
    lock: { mode: 'for_no_key_update' },
  });
}

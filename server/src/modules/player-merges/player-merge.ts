import type { PlayerScope } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';

/** The move of a name-only player's record to an account. */
export interface PlayerMerge {
  playerId: string;
  accountId: string;
  /** The sessions that refer to the player, all locked. */
  sessionIds: string[];
}

/** Locks the sessions in which `playerId` has a signup, brought a guest or paid for the court. */
export function lockPlayerSessions(
  db: EntityManager,
  scope: PlayerScope,
  playerId: string,
): Promise<SessionEntity[]> {
  return db
    .createQueryBuilder(SessionEntity, 'session')
    .where('groupId' in scope ? scope : { id: scope.sessionId })
    .andWhere(
      `session.id = ANY(ARRAY(
        SELECT "sessionId" FROM signups WHERE :playerId IN ("userId", "sponsorId")
        UNION SELECT "sessionId" FROM splits WHERE "payeeId" = :playerId))`,
      { playerId },
    )
    .orderBy('session.id')
    .setLock('for_no_key_update')
    .getMany();
}

const RECORDS_SQL = `
  SELECT * FROM (
    SELECT "sessionId", "userId" FROM session_outcomes WHERE outcome <> 'sponsored'
    UNION SELECT "sessionId", "playerId" FROM charges
    UNION SELECT "sessionId", "playerId" FROM desk_receipts
  ) AS record
  WHERE "sessionId" = ANY($1) AND "userId" = $2`;

/** Those of `sessionIds` in which `userId` has a result, a charge or a receipt: nothing to discard. */
export async function findRecordedSessionIds(
  db: EntityManager,
  sessionIds: string[],
  userId: string,
): Promise<Set<string>> {
  const rows: { sessionId: string }[] = await db.query(RECORDS_SQL, [sessionIds, userId]);
  return new Set(rows.map((row) => row.sessionId));
}

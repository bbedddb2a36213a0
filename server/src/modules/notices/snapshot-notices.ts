import type { EntityManager } from 'typeorm';
import { formatInstant } from '#modules/sessions/session-view-sql';

const SNAPSHOT_NOTICES_SQL = `
  UPDATE notices SET params =
    jsonb_build_object('startAt', ${formatInstant('sessions.start')}, 'clubName', clubs.name) || params
  FROM sessions JOIN clubs ON clubs.id = sessions."clubId"
  WHERE sessions."groupId" = $1 AND sessions.state IN ('open', 'locked')
    AND notices."sessionId" = sessions.id AND notices."userId" = $2`;

/**
 * Stores the current start and club in the notices that `userId` has about the group's active
 * sessions. Otherwise both are joined in on reading, which would show a former member a later move.
 */
export async function snapshotNotices(
  db: EntityManager,
  groupId: string,
  userId: string,
): Promise<void> {
  await db.query(SNAPSHOT_NOTICES_SQL, [groupId, userId]);
}

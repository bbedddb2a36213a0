import type { Session } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { defineAccess } from '#platform/access';

/** The role of user `$1` in the row aliased `session`; null if they may not know of it. */
export const SESSION_ROLE_SQL = `COALESCE(
  (SELECT role FROM memberships WHERE "groupId" = session."groupId" AND "userId" = $1),
  (SELECT role FROM game_memberships WHERE "sessionId" = session.id AND "userId" = $1),
  (SELECT 'formerMember' FROM signups
    WHERE "sessionId" = session.id AND $1 IN ("userId", "sponsorId")
      AND (status <> 'dropped' OR "isReplaced")
    LIMIT 1))`;

export async function findSessionRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<Session['role'] | null> {
  const rows: Pick<Session, 'role'>[] = await db.query(
    `SELECT ${SESSION_ROLE_SQL} AS role FROM sessions AS session WHERE id = $2`,
    [userId, sessionId],
  );
  return rows[0]?.role ?? null;
}

export const allowSession = defineAccess((db, userId, { id }) => findSessionRole(db, userId, id));

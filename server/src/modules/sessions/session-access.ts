import type { Session } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { defineAccess } from '#platform/access';
import { markPrepared } from '#platform/database/prepared-statements';
import { SESSION_ROLE_SQL } from './session-view-sql';

const FIND_ROLE_SQL = markPrepared(
  `SELECT ${SESSION_ROLE_SQL} AS role FROM sessions AS session WHERE id = $2`,
);

const LOCK_MEMBERSHIP_SQL = markPrepared(`
  SELECT role FROM memberships JOIN sessions USING ("groupId")
  WHERE "userId" = $1 AND sessions.id = $2 FOR KEY SHARE OF memberships`);

export async function findSessionRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<Session['role'] | null> {
  const rows: Pick<Session, 'role'>[] = await db.query(FIND_ROLE_SQL, [userId, sessionId]);
  return rows[0]?.role ?? null;
}

/**
 * `findSessionRole` for a command that gives `userId` or their guest a place. It locks their group
 * membership against deletion, so a concurrent removal waits for the commit and then frees the place.
 */
export async function lockSessionRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<Session['role'] | null> {
  const rows: Pick<Session, 'role'>[] = await db.query(LOCK_MEMBERSHIP_SQL, [userId, sessionId]);
  return rows[0]?.role ?? findSessionRole(db, userId, sessionId);
}

export const allowSession = defineAccess((db, userId, { id }) => findSessionRole(db, userId, id));

/** Guards a route that gives the caller or their guest a place. */
export const allowSignup = defineAccess((db, userId, { id }) => lockSessionRole(db, userId, id));

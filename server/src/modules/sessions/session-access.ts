import type { Session } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { defineAccess } from '#platform/access';
import { markPrepared } from '#platform/database/prepared-statements';
import { SESSION_ROLE_SQL } from './session-view-sql';

const FIND_ROLE_SQL = markPrepared(
  `SELECT ${SESSION_ROLE_SQL} AS role FROM sessions AS session WHERE id = $2`,
);

export async function findSessionRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<Session['role'] | null> {
  const rows: Pick<Session, 'role'>[] = await db.query(FIND_ROLE_SQL, [userId, sessionId]);
  return rows[0]?.role ?? null;
}

export const allowSession = defineAccess((db, userId, { id }) => findSessionRole(db, userId, id));

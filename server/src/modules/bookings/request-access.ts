import type { CourtRequest } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { SESSION_ROLE_SQL } from '#modules/sessions/session-view-sql';
import { defineAccess } from '#platform/access';

type RequestRole = CourtRequest['role'];

export const CHAT_ROLES: RequestRole[] = ['organiser', 'staff', 'player'];

/**
 * The role of user `$1` in the rows aliased `request` and `session`. Someone who organises the
 * session or sent the request is never its `staff`, so nobody answers their own request.
 */
export const REQUEST_ROLE_SQL = `(SELECT CASE
    WHEN membership.role = 'admin' THEN 'organiser'
    WHEN EXISTS (SELECT FROM club_staff WHERE "clubId" = request."clubId" AND "userId" = $1)
      THEN CASE WHEN request."requestedBy" = $1 THEN 'player' ELSE 'staff' END
    WHEN membership.role = 'player' AND EXISTS (
      SELECT FROM signups WHERE "sessionId" = session.id AND "userId" = $1 AND status <> 'dropped'
    ) THEN 'player'
    WHEN membership.role IS NOT NULL THEN 'viewer'
  END FROM (SELECT ${SESSION_ROLE_SQL} AS role) AS membership)`;

export const REQUEST_WITH_SESSION_SQL =
  'court_requests AS request JOIN sessions AS session ON session.id = request."sessionId"';

export async function findRequestRole(
  db: EntityManager,
  userId: string,
  requestId: string,
): Promise<RequestRole | null> {
  const rows: { role: RequestRole | null }[] = await db.query(
    `SELECT ${REQUEST_ROLE_SQL} AS role FROM ${REQUEST_WITH_SESSION_SQL} WHERE request.id = $2`,
    [userId, requestId],
  );
  return rows[0]?.role ?? null;
}

export const allowRequest = defineAccess((db, userId, { id }) => findRequestRole(db, userId, id));

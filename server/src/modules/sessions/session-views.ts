import { FINISH_AFTER_END_MIN, addMinutesTo, type Page, type Session } from '@arba/domain';
import { createPage, decodeCursor } from '#platform/database/pagination';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { SESSION_ROLE_SQL } from './session-access';
import { SESSION_COLUMNS_SQL } from './session-view-sql';

/** How long a session that waits for a roll-call stays on its admins' schedule. */
const ROLL_CALL_REMINDER_MIN = 7 * 24 * 60;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const GET_SESSION_SQL = `
  SELECT ${SESSION_COLUMNS_SQL}
  FROM (SELECT *, ${SESSION_ROLE_SQL} AS role FROM sessions AS session WHERE id = $3 LIMIT 1) AS session`;

/**
 * A series creates its sessions weeks ahead. Of those whose sign-up has not opened, a schedule
 * shows each group's next one, and any on whose list an admin has put the caller.
 */
const IS_ON_SCHEDULE_SQL = `(
  "opensAt" IS NULL
  OR (SELECT position > 0 FROM signups WHERE "sessionId" = visible.id AND "userId" = $1)
  OR state <> 'cancelled' AND ("opensAt" <= $2 OR NOT EXISTS (
    SELECT FROM sessions AS earlier
    WHERE earlier."groupId" = visible."groupId" AND earlier.start > $2
      AND earlier.start < visible.start AND earlier."opensAt" > $2
      AND earlier.state <> 'cancelled')))`;

const LIST_SESSIONS_SQL = `
  SELECT ${SESSION_COLUMNS_SQL}
  FROM (
    SELECT * FROM (
      SELECT sessions.*, role FROM memberships JOIN sessions USING ("groupId") WHERE "userId" = $1
      UNION ALL
      SELECT sessions.*, role FROM game_memberships JOIN sessions ON id = "sessionId" WHERE "userId" = $1
    ) AS visible
    WHERE start >= $3 AND (start, id) > ($3, $4)
      AND ($5::uuid IS NULL OR "groupId" = $5)
      AND ($6 OR ("isRollCallDue" AND role = 'admin')
        OR start + make_interval(mins => "durationMin" + ${FINISH_AFTER_END_MIN}) > $2
          AND ${IS_ON_SCHEDULE_SQL})
    ORDER BY start, id
    LIMIT $7
  ) AS session
  ORDER BY session.start, session.id`;

/** The session as the caller may see it. The route's access rule must have admitted them. */
export async function getSessionView(
  { db, userId, now }: CallerContext,
  sessionId: string,
): Promise<Session> {
  const [session]: Session[] = await db.query(GET_SESSION_SQL, [userId, now, sessionId]);
  if (!session) throw new ApiError('not_found');
  return session;
}

export async function listSessionViews({
  db,
  userId,
  now,
  query,
}: RequestContext<'listSessions'>): Promise<Page<Session>> {
  const { from, groupId = null, cursor, limit } = query;
  const [afterStart, afterId] = cursor
    ? decodeCursor(cursor, 2)
    : [from ?? addMinutesTo(now, -ROLL_CALL_REMINDER_MIN), NIL_UUID];
  const includesPast = from !== undefined;
  const parameters = [userId, now, afterStart, afterId, groupId, includesPast, limit + 1];
  const sessions: Session[] = await db.query(LIST_SESSIONS_SQL, parameters);
  return createPage(sessions, limit, (session) => [session.start, session.id]);
}

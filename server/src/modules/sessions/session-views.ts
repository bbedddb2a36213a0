import { addMinutesTo, type Page, type Session } from '@arba/domain';
import { createPage, decodeCursor } from '#platform/database/pagination';
import { ApiError } from '#platform/http/api-error';
import { joinJsonPage, JsonText } from '#platform/http/json-text';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { GET_SESSION_SQL, LIST_SESSIONS_SQL } from './session-view-sql';

/** How long a session that waits for a roll-call stays on its admins' schedule. */
const ROLL_CALL_REMINDER_MIN = 7 * 24 * 60;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

interface SessionRow {
  id: string;
  start: string;
  json: string;
}

/** The session as the caller may see it. The route's access rule must have admitted them. */
export async function getSessionJson(
  { db, userId, now }: CallerContext,
  sessionId: string,
): Promise<JsonText<Session>> {
  const [row]: SessionRow[] = await db.query(GET_SESSION_SQL, [userId, now, sessionId]);
  if (!row) throw new ApiError('not_found');
  return new JsonText([row.json]);
}

export async function getSessionView(context: CallerContext, sessionId: string): Promise<Session> {
  return (await getSessionJson(context, sessionId)).parse();
}

export async function listSessionViews({
  db,
  userId,
  now,
  query,
}: RequestContext<'listSessions'>): Promise<JsonText<Page<Session>>> {
  const { from, groupId = null, cursor, limit } = query;
  const [afterStart, afterId] = cursor
    ? decodeCursor(cursor, 2)
    : [from ?? addMinutesTo(now, -ROLL_CALL_REMINDER_MIN), NIL_UUID];
  const includesPast = from !== undefined;
  const parameters = [userId, now, afterStart, afterId, groupId, includesPast, limit + 1];
  const rows: SessionRow[] = await db.query(LIST_SESSIONS_SQL, parameters);
  return joinJsonPage(createPage(rows, limit, (row) => [row.start, row.id]));
}

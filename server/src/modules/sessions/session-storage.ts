import { isDeepStrictEqual } from 'node:util';
import { getNextTransitionAt, type SessionState } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { insertRules } from '#modules/rules/insert-rules';
import { markPrepared } from '#platform/database/prepared-statements';
import { ApiError } from '#platform/http/api-error';
import { formatInstant } from './session-view-sql';
import { SessionEntity } from './session.entity';
import { SignupEntity } from './signup.entity';

/** A session's state together with the columns that identify it. */
export type StoredSession = SessionState &
  Pick<SessionEntity, 'id' | 'groupId' | 'hostId' | 'rulesId'>;

function selectInstants(...columns: string[]): string {
  return columns.map((column) => `${formatInstant(`"${column}"`)} AS "${column}"`).join(', ');
}

const LOCK_SESSION_SQL = markPrepared('SELECT FROM sessions WHERE id = $1 FOR NO KEY UPDATE');

/** Runs under the lock, where building an entity for each signup would delay every waiting join. */
const LOAD_SESSION_SQL = markPrepared(`
  SELECT id, "groupId", "hostId", "clubId", "rulesId", "durationMin", courts, "courtNumbers",
    "courtCostFils", state, "isRollCallDue", ${selectInstants('start', 'cutoff', 'opensAt')},
    (SELECT to_json(rules) FROM rules WHERE id = session."rulesId") AS rules,
    (SELECT COALESCE(json_agg(signup), '[]') FROM (
      SELECT "userId", "sponsorId", "needsRollCall", status, position, "mayDropFree",
        "offerAudience", "isReplaced", "checkInMethod", "isRunningLate",
        ${selectInstants('joinedAt', 'offeredAt', 'dropTappedAt')},
        ${selectInstants('checkInAt', 'checkInReceivedAt', 'claimedCheckInAt')}
      FROM signups WHERE "sessionId" = session.id
    ) AS signup) AS signups
  FROM sessions AS session WHERE id = $1`);

export async function loadSession(db: EntityManager, sessionId: string): Promise<StoredSession> {
  const [session]: StoredSession[] = await db.query(LOAD_SESSION_SQL, [sessionId]);
  if (!session) throw new ApiError('not_found');
  return session;
}

/**
 * Loads a session and locks its row until the transaction ends. Everything that changes a session,
 * its signups, draws or charges takes this lock first. The lock order is group, session, club.
 */
export async function lockSession(db: EntityManager, sessionId: string): Promise<StoredSession> {
  await db.query(LOCK_SESSION_SQL, [sessionId]);
  // A second statement, so that it sees what the lock's previous holder committed.
  return loadSession(db, sessionId);
}

/** The columns of the sessions table that follow from the state. */
export function toSessionColumns(session: SessionState): Partial<SessionEntity> {
  return {
    clubId: session.clubId,
    start: session.start,
    durationMin: session.durationMin,
    courts: session.courts,
    courtNumbers: session.courtNumbers,
    cutoff: session.cutoff,
    opensAt: session.opensAt,
    courtCostFils: session.courtCostFils,
    state: session.state,
    isRollCallDue: session.isRollCallDue,
    nextTransitionAt: getNextTransitionAt(session),
  };
}

/** Writes the rows that differ between `before` and `after`, and returns whether there were any. */
export async function saveSession(
  db: EntityManager,
  before: StoredSession,
  after: StoredSession,
): Promise<boolean> {
  const columns = toSessionColumns(after);
  if (after.rules !== before.rules) columns.rulesId = (await insertRules(db, after.rules)).id;
  const hasChangedColumns = !isDeepStrictEqual(columns, toSessionColumns(before));
  if (hasChangedColumns) await db.update(SessionEntity, { id: after.id }, columns);

  const previousSignups = new Map(before.signups.map((signup) => [signup.userId, signup]));
  const changedSignups = after.signups
    .filter((signup) => !isDeepStrictEqual(signup, previousSignups.get(signup.userId)))
    .map((signup) => ({ ...signup, sessionId: after.id }));
  if (changedSignups.length > 0)
    await db.upsert(SignupEntity, changedSignups, ['sessionId', 'userId']);

  return hasChangedColumns || changedSignups.length > 0;
}

/*
 * The SQL that builds a `Session` response in one query. It reads the row aliased `session`, which
 * must have a `role` column. `$1` is the caller's id and `$2` is the current instant.
 */
import { FINISH_AFTER_END_MIN } from '@arba/domain';
import { markPrepared } from '#platform/database/prepared-statements';

/** The role of user `$1` in the row aliased `session`; null if they may not know of it. */
export const SESSION_ROLE_SQL = `COALESCE(
  (SELECT role FROM memberships WHERE "groupId" = session."groupId" AND "userId" = $1),
  (SELECT role FROM game_memberships WHERE "sessionId" = session.id AND "userId" = $1),
  (SELECT 'formerMember' FROM signups
    WHERE "sessionId" = session.id AND $1 IN ("userId", "sponsorId")
      AND (status <> 'dropped' OR "isReplaced")
    LIMIT 1))`;

/** The sessions of the groups and friend games of user `$1`, with their role in each. */
export const MEMBER_SESSIONS_SQL = `
  SELECT sessions.*, role FROM memberships JOIN sessions USING ("groupId") WHERE "userId" = $1
  UNION ALL
  SELECT sessions.*, role FROM game_memberships JOIN sessions ON id = "sessionId" WHERE "userId" = $1`;

export function formatInstant(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Shows `expression` to admins, the player and the player's sponsor; null for everyone else. */
function restrictToOwner(expression: string): string {
  return `CASE WHEN session.role = 'admin' OR $1 IN (signup."userId", signup."sponsorId") THEN ${expression} END`;
}

const SIGNUPS_SQL = `
  SELECT COALESCE(json_agg(entry), '[]') FROM (
    SELECT signup."sessionId", signup."userId", signup."sponsorId", signup."needsRollCall",
      signup.status, signup.position, signup."mayDropFree", signup."offerAudience",
      signup."isReplaced", signup."isRunningLate",
      signup."checkInAt" IS NOT NULL AS "isCheckedIn",
      ${formatInstant('signup."joinedAt"')} AS "joinedAt",
      ${formatInstant('signup."offeredAt"')} AS "offeredAt",
      ${restrictToOwner(formatInstant('signup."dropTappedAt"'))} AS "dropTappedAt",
      ${restrictToOwner(formatInstant('signup."checkInAt"'))} AS "checkInAt",
      ${restrictToOwner(formatInstant('signup."checkInReceivedAt"'))} AS "checkInReceivedAt",
      ${restrictToOwner(formatInstant('signup."claimedCheckInAt"'))} AS "claimedCheckInAt",
      ${restrictToOwner('signup."checkInMethod"')} AS "checkInMethod",
      (SELECT person FROM (
        SELECT id, kind, "displayName", level, "avatarId", "photoUrl"
        FROM users WHERE id = signup."userId"
      ) AS person) AS "user"
    FROM signups AS signup
    WHERE signup."sessionId" = session.id
    ORDER BY signup.position = 0, signup.status = 'standby', signup.position, signup."userId"
  ) AS entry`;

const SESSION_COLUMNS_SQL = `
  session.id, session."groupId", session."hostId", session."clubId", session.role,
  session."durationMin", session.courts, session."courtNumbers", session."courtCostFils",
  session."isRollCallDue",
  ${formatInstant('session.start')} AS start,
  ${formatInstant('session.cutoff')} AS cutoff,
  CASE WHEN session."opensAt" > $2 THEN ${formatInstant('session."opensAt"')} END AS "opensAt",
  CASE WHEN session.state = 'open' AND session.cutoff <= $2 THEN 'locked' ELSE session.state END AS state,
  (SELECT name FROM groups WHERE id = session."groupId") AS "groupName",
  (SELECT "displayName" FROM users WHERE id = session."hostId") AS "hostName",
  (SELECT to_json(rules) FROM rules WHERE id = session."rulesId") AS rules,
  (SELECT to_json(club) FROM (
    SELECT id, name, "bookingMode", lat, lng FROM clubs WHERE id = session."clubId"
  ) AS club) AS club,
  (${SIGNUPS_SQL}) AS signups`;

/** Selects the `id`, `start` and `json` of each row of `sessionsSql`. */
function selectViews(sessionsSql: string): string {
  return markPrepared(`
    SELECT id, start, to_json(view)::text AS json FROM (
      SELECT ${SESSION_COLUMNS_SQL} FROM (${sessionsSql}) AS session
      ORDER BY session.start, session.id
    ) AS view`);
}

export const GET_SESSION_SQL = selectViews(
  `SELECT *, ${SESSION_ROLE_SQL} AS role FROM sessions AS session WHERE id = $3 LIMIT 1`,
);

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

export const LIST_SESSIONS_SQL = selectViews(`
  SELECT * FROM (${MEMBER_SESSIONS_SQL}) AS visible
  WHERE start >= $3 AND (start, id) > ($3, $4)
    AND ($5::uuid IS NULL OR "groupId" = $5)
    AND ($6 OR ("isRollCallDue" AND role = 'admin')
      OR start + make_interval(mins => "durationMin" + ${FINISH_AFTER_END_MIN}) > $2
        AND ${IS_ON_SCHEDULE_SQL})
  ORDER BY start, id
  LIMIT $7`);

/*
 * The SQL that builds a `Session` response in one query. It reads the row aliased `session`, which
 * must have a `role` column. `$1` is the caller's id and `$2` is the current instant.
 */

function formatInstant(column: string): string {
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

export const SESSION_COLUMNS_SQL = `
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

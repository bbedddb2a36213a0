import { getNameIndexKeys } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { lockUsers } from '#modules/users/lock-account';
import { markPrepared } from '#platform/database/prepared-statements';

/** The display name of the user aliased `person`, then those of the records merged into it. */
export const KNOWN_NAMES_SQL = `to_jsonb(
  person."displayName" || ARRAY(SELECT "displayName" FROM users WHERE "mergedIntoId" = person.id))`;

const CLEAR_KEYS_SQL = markPrepared(`
  WITH deleted AS (DELETE FROM member_name_keys WHERE "userId" = ANY($1))
  SELECT id AS "userId", ${KNOWN_NAMES_SQL} AS names FROM users AS person WHERE id = ANY($1)`);

const INSERT_KEYS_SQL = markPrepared(`
  INSERT INTO member_name_keys ("groupId", key, "userId", names)
  SELECT "groupId", key, "userId", names FROM memberships
  JOIN json_to_recordset($2) AS entry (key text, "userId" uuid, names jsonb) USING ("userId")
  WHERE "userId" = ANY($1) FOR KEY SHARE OF memberships`);

/** Rewrites the name keys of `userIds`. Call it after their names change or they join a group. */
export async function indexMemberNames(db: EntityManager, userIds: string[]): Promise<void> {
  // A separate statement, so that the next ones see what a concurrent rename or join committed.
  await lockUsers(db, userIds);
  const users: { userId: string; names: string[] }[] = await db.query(CLEAR_KEYS_SQL, [userIds]);
  const entries = users.flatMap((user) =>
    [...new Set(user.names.flatMap(getNameIndexKeys))].map((key) => ({ ...user, key })),
  );
  await db.query(INSERT_KEYS_SQL, [userIds, JSON.stringify(entries)]);
}

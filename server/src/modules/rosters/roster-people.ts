import { getListSnapshot, type NamedPerson } from '@arba/domain';
import type { EntityManager } from 'typeorm';

import type { StoredSession } from '#modules/sessions/session-storage';
import { toPerson } from '#modules/users/user-views';
import type { UserEntity } from '#modules/users/user.entity';

const ROSTER_PEOPLE_SQL = `
  SELECT id, kind, "displayName", level, "avatarId", "photoUrl",
    ARRAY(SELECT "displayName" FROM users WHERE "mergedIntoId" = person.id) AS "formerNames"
  FROM users AS person
  WHERE id IN (
    SELECT "userId" FROM memberships WHERE "groupId" = $1
    UNION SELECT "userId" FROM game_memberships WHERE "sessionId" = $2
    UNION SELECT unnest($3::uuid[]))
  ORDER BY array_position($3::uuid[], id), "displayName", id`;

/**
 * Everyone whom a list for `session` may name: those on its list, in order, then the other members.
 * An account also has the names of the name-only records merged into it.
 */
export async function loadRosterPeople(
  db: EntityManager,
  session: StoredSession,
): Promise<NamedPerson[]> {
  const { playingIds, standbyIds } = getListSnapshot(session);
  const users: (UserEntity & { formerNames: string[] })[] = await db.query(ROSTER_PEOPLE_SQL, [
    session.groupId,
    session.id,
    [...playingIds, ...standbyIds],
  ]);
  return users.map((user) => ({
    person: toPerson(user),
    names: [user.displayName, ...user.formerNames],
  }));
}

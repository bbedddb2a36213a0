import {
  findNameCandidates,
  getListSnapshot,
  getNameIndexPrefixes,
  type NameCandidate,
  type NamedPerson,
  type Person,
} from '@arba/domain';
import type { EntityManager } from 'typeorm';

import { KNOWN_NAMES_SQL } from '#modules/groups/index-member-names';
import { filterSessionMemberIds } from '#modules/sessions/session-members';
import type { StoredSession } from '#modules/sessions/session-storage';
import { loadPeople } from '#modules/users/user-views';

/**
 * Those on the list `$3`, in order; then, by name, a game's members and the group's members with a
 * key that starts with one of `$4`. `OFFSET 0` makes the planner scan one index range per prefix.
 */
const NAMED_PEOPLE_SQL = `
  SELECT id AS person, names FROM (
    SELECT id, ${KNOWN_NAMES_SQL} AS names FROM users AS person
    WHERE id = ANY($3::uuid[] || ARRAY(SELECT "userId" FROM game_memberships WHERE "sessionId" = $2))
    UNION
    SELECT member.* FROM unnest($4::text[]) AS prefix, LATERAL (
      SELECT "userId", names FROM member_name_keys
      WHERE "groupId" = $1 AND key BETWEEN prefix AND prefix || U&'\\+10FFFF' OFFSET 0
    ) AS member
  ) AS named
  ORDER BY array_position($3, id), names ->> 0, id`;

function getListedIds(session: StoredSession): string[] {
  const { playingIds, standbyIds } = getListSnapshot(session);
  return [...playingIds, ...standbyIds];
}

async function loadPeopleById(db: EntityManager, userIds: string[]): Promise<Map<string, Person>> {
  return new Map((await loadPeople(db, userIds)).map((person) => [person.id, person]));
}

/** The people on the list of `session`, and those of `userIds` who are its members. */
export async function loadRosterPeople(
  db: EntityManager,
  session: StoredSession,
  userIds: string[],
): Promise<Map<string, Person>> {
  const memberIds = await filterSessionMemberIds(db, session, userIds);
  return loadPeopleById(db, [...getListedIds(session), ...memberIds]);
}

/** `findNameCandidates` over the session's list and members. The index omits only those who cannot fit. */
export async function findRosterCandidates(
  db: EntityManager,
  session: StoredSession,
  writtenNames: string[],
): Promise<NameCandidate[][]> {
  const namedIds: NamedPerson<string>[] = await db.query(NAMED_PEOPLE_SQL, [
    session.groupId,
    session.id,
    getListedIds(session),
    [...new Set(writtenNames.flatMap(getNameIndexPrefixes))],
  ]);
  const matchLists = findNameCandidates(writtenNames, namedIds);
  const matchedIds = matchLists.flat().map((match) => match.person);
  const people = await loadPeopleById(db, matchedIds);
  return matchLists.map((matches) =>
    matches.flatMap(({ person: userId, fit }) => {
      const person = people.get(userId);
      return person ? [{ person, fit }] : [];
    }),
  );
}

import type { EntityManager } from 'typeorm';

/** SQL that is true when users `$1` and `$2` both have a row of `table` with the same `column`. */
function buildSharedRowSql(table: string, column: string): string {
  return `EXISTS (
    SELECT FROM ${table} AS viewer JOIN ${table} AS person USING ("${column}")
    WHERE viewer."userId" = $1 AND person."userId" = $2)`;
}

const CAN_SEE_PERSON_SQL = `SELECT ${buildSharedRowSql('memberships', 'groupId')}
  OR ${buildSharedRowSql('game_memberships', 'sessionId')}
  OR ${buildSharedRowSql('club_staff', 'clubId')} AS "canSee"`;

/** Whether the two are the same person, share a group or a friend game, or work at one club. */
export async function canSeePerson(
  db: EntityManager,
  viewerId: string,
  personId: string,
): Promise<boolean> {
  if (viewerId === personId) return true;
  const [row]: [{ canSee: boolean }] = await db.query(CAN_SEE_PERSON_SQL, [viewerId, personId]);
  return row.canSee;
}

import type { EntityManager } from 'typeorm';
import type { ClubEntity } from './club.entity';

/** Selects the groups that play at the row aliased `venue` and have `userIdSql` as an admin. */
function buildAdminGroupsSql(userIdSql: string): string {
  return `
    SELECT "groupId" FROM memberships AS membership
    WHERE "userId" = ${userIdSql} AND role = 'admin' AND EXISTS (
      SELECT FROM sessions WHERE "groupId" = membership."groupId" AND "clubId" = venue.id)`;
}

const CALLER_GROUPS_SQL = buildAdminGroupsSql('$1');
const CREATOR_GROUPS_SQL = buildAdminGroupsSql('venue."createdBy"');

const EDITABLE_VENUES_SQL = `
  SELECT id FROM clubs AS venue
  WHERE id = ANY($2) AND CASE
    WHEN "createdBy" = $1 THEN TRUE
    WHEN EXISTS (${CREATOR_GROUPS_SQL}) THEN EXISTS (${CALLER_GROUPS_SQL} INTERSECT ${CREATOR_GROUPS_SQL})
    ELSE EXISTS (${CALLER_GROUPS_SQL})
  END`;

/**
 * A venue can be edited by its creator and by the admins of the creator's groups that play there.
 * Admins of other groups that play there qualify only once the creator has no such group, because
 * any player can create a group and plan a session at the venue.
 */
export async function findEditableVenueIds(
  db: EntityManager,
  userId: string,
  clubs: ClubEntity[],
): Promise<string[]> {
  const venueIds = clubs.filter((club) => club.bookingMode === 'message').map((club) => club.id);
  if (venueIds.length === 0) return [];
  const rows: { id: string }[] = await db.query(EDITABLE_VENUES_SQL, [userId, venueIds]);
  return rows.map((row) => row.id);
}

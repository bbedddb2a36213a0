import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { ApiError } from '#platform/http/api-error';
import { ClubEntity } from './club.entity';

const IS_KNOWN_CLUB_SQL = `club.id IN (
  SELECT id FROM clubs WHERE "createdBy" = :userId
  UNION
  SELECT "clubId" FROM sessions JOIN memberships USING ("groupId")
  WHERE memberships."userId" = :userId
  UNION
  SELECT "clubId" FROM sessions JOIN game_memberships ON game_memberships."sessionId" = sessions.id
  WHERE game_memberships."userId" = :userId)`;

/** The venues that `userId` added, or that their groups and games use. */
export function selectVenues(db: EntityManager, userId: string): SelectQueryBuilder<ClubEntity> {
  return db
    .createQueryBuilder(ClubEntity, 'club')
    .where(`club.bookingMode = 'message' AND ${IS_KNOWN_CLUB_SQL}`, { userId });
}

/** The clubs that have staff to answer a request. */
export function selectConnectedClubs(db: EntityManager): SelectQueryBuilder<ClubEntity> {
  return db
    .createQueryBuilder(ClubEntity, 'club')
    .where(`club.bookingMode = 'app' AND club.id IN (SELECT "clubId" FROM club_staff)`);
}

/** Every connected club, and the venues of `userId`. */
export function selectVisibleClubs(
  db: EntityManager,
  userId: string,
): SelectQueryBuilder<ClubEntity> {
  return db
    .createQueryBuilder(ClubEntity, 'club')
    .where(`(club.bookingMode = 'app' OR club.createdBy = :userId OR ${IS_KNOWN_CLUB_SQL})`, {
      userId,
    });
}

export async function requireVisibleClub(
  db: EntityManager,
  userId: string,
  clubId: string,
): Promise<ClubEntity> {
  const club = await selectVisibleClubs(db, userId).andWhere({ id: clubId }).getOne();
  if (!club) throw new ApiError('not_found');
  return club;
}

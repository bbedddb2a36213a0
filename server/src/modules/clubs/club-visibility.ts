import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { ApiError } from '#platform/http/api-error';
import { ClubEntity } from './club.entity';

/** Every connected club, and the venues that `userId` added or that their groups and games use. */
export function selectVisibleClubs(
  db: EntityManager,
  userId: string,
): SelectQueryBuilder<ClubEntity> {
  return db.createQueryBuilder(ClubEntity, 'club').where(
    `(club.bookingMode = 'app' OR club.createdBy = :userId OR EXISTS (
      SELECT FROM sessions JOIN memberships USING ("groupId")
      WHERE sessions."clubId" = club.id AND memberships."userId" = :userId
    ) OR EXISTS (
      SELECT FROM sessions JOIN game_memberships ON game_memberships."sessionId" = sessions.id
      WHERE sessions."clubId" = club.id AND game_memberships."userId" = :userId
    ))`,
    { userId },
  );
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

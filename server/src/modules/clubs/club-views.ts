import type { Club, Page, PageQuery } from '@arba/domain';
import { In, type SelectQueryBuilder } from 'typeorm';
import { loadPage, mapPage } from '#platform/database/pagination';
import type { CallerContext } from '#platform/http/route';
import { ClubStaffEntity } from './club-staff.entity';
import { ClubEntity } from './club.entity';
import { findEditableVenueIds } from './venue-editors';

/** Returns a function that converts any of `clubs` to what the caller may see of it. */
async function loadClubMapper(
  { db, userId }: CallerContext,
  clubs: ClubEntity[],
): Promise<(club: ClubEntity) => Club> {
  const editableVenueIds = await findEditableVenueIds(db, userId, clubs);
  const staff = await db.find(ClubStaffEntity, {
    where: { clubId: In(clubs.map((club) => club.id)) },
    order: { userId: 'ASC' },
  });
  return ({ createdBy, ...club }) => {
    const staffIds = staff.filter((row) => row.clubId === club.id).map((row) => row.userId);
    return {
      ...club,
      staffIds: staffIds.includes(userId) ? staffIds : [],
      canEditVenue: editableVenueIds.includes(club.id),
    };
  };
}

export async function getClubView(context: CallerContext, id: string): Promise<Club> {
  const club = await context.db.findOneByOrFail(ClubEntity, { id });
  const toClub = await loadClubMapper(context, [club]);
  return toClub(club);
}

export async function loadClubPage(
  context: CallerContext & { query: PageQuery },
  builder: SelectQueryBuilder<ClubEntity>,
): Promise<Page<Club>> {
  const page = await loadPage(builder, context.query, ['name', 'id']);
  return mapPage(page, await loadClubMapper(context, page.items));
}

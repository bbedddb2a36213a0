import type { EntityManager } from 'typeorm';
import { defineAccess } from '#platform/access';
import { ClubStaffEntity } from './club-staff.entity';
import { selectVisibleClubs } from './club-visibility';
import { findEditableVenueIds } from './venue-editors';

type ClubRole = 'staff' | 'venueEditor' | 'visitor';

export function isClubStaff(db: EntityManager, userId: string, clubId: string): Promise<boolean> {
  return db.existsBy(ClubStaffEntity, { clubId, userId });
}

/** Guards a club's workspace, which nobody but its staff may know of. */
export const allowClub = defineAccess<'staff'>(async (db, userId, { id }) =>
  (await isClubStaff(db, userId, id)) ? 'staff' : null,
);

/** Guards a club's details, which organisers also see. */
export const allowClubDetails = defineAccess<ClubRole>(async (db, userId, { id }) => {
  const club = await selectVisibleClubs(db, userId).andWhere({ id }).getOne();
  if (!club) return null;
  if ((await findEditableVenueIds(db, userId, [club])).includes(club.id)) return 'venueEditor';
  return (await isClubStaff(db, userId, id)) ? 'staff' : 'visitor';
});

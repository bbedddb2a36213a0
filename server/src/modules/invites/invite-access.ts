import type { GroupRole, InviteDestination } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { isClubStaff } from '#modules/clubs/club-access';
import { findGroupRole } from '#modules/groups/group-access';
import { findGameRole } from '#modules/sessions/game-access';
import { defineAccess } from '#platform/access';
import { InviteEntity } from './invite.entity';

/** The role of `userId` where an invite leads. Every member of a club's staff counts as `admin`. */
export async function findDestinationRole(
  db: EntityManager,
  userId: string,
  { groupId, sessionId, clubId }: InviteDestination,
): Promise<GroupRole | null> {
  if (groupId) return findGroupRole(db, userId, groupId);
  if (sessionId) return findGameRole(db, userId, sessionId);
  return clubId && (await isClubStaff(db, userId, clubId)) ? 'admin' : null;
}

export const allowInvite = defineAccess(async (db, userId, { code }) => {
  const invite = await db.findOneBy(InviteEntity, { code });
  return invite && findDestinationRole(db, userId, invite);
});

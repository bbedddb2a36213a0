import type { GroupRole, InviteDestination } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { isClubStaff } from '#modules/clubs/club-access';
import { findGroupRole } from '#modules/groups/group-access';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { defineAccess } from '#platform/access';
import { InviteEntity } from './invite.entity';

async function findGameRole(
  db: EntityManager,
  userId: string,
  sessionId: string,
): Promise<GroupRole | null> {
  const membership = await db.findOneBy(GameMembershipEntity, { sessionId, userId });
  return membership?.role ?? null;
}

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

/** A group session has no invites of its own, so it answers 404. */
export const allowFriendGame = defineAccess((db, userId, { id }) => findGameRole(db, userId, id));

export const allowInvite = defineAccess(async (db, userId, { code }) => {
  const invite = await db.findOneBy(InviteEntity, { code });
  return invite && findDestinationRole(db, userId, invite);
});

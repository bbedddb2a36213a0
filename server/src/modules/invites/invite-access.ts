import { findGroupRole } from '#modules/groups/group-access';
import { defineAccess } from '#platform/access';
import { InviteEntity } from './invite.entity';

export const allowInvite = defineAccess(async (db, userId, { code }) => {
  const invite = await db.findOneBy(InviteEntity, { code });
  return invite && findGroupRole(db, userId, invite.groupId);
});

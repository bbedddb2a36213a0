import { findGroupRole } from '#modules/groups/group-access';
import { canSeePerson } from '#modules/users/person-visibility';
import { defineAccess } from '#platform/access';
import { ImageEntity } from './image.entity';

export const allowImage = defineAccess<'viewer'>(async (db, userId, { id }) => {
  const image = await db.findOne(ImageEntity, {
    select: { id: true, userId: true, groupId: true },
    where: { id },
  });
  if (image?.userId && (await canSeePerson(db, userId, image.userId))) return 'viewer';
  if (image?.groupId && (await findGroupRole(db, userId, image.groupId))) return 'viewer';
  return null;
});

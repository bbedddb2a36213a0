import { In, Not, type EntityManager } from 'typeorm';
import { GroupEntity } from '#modules/groups/group.entity';
import { MembershipEntity } from '#modules/groups/membership.entity';

interface GroupRecipients {
  groupId: string;
  excludedIds: string[];
}

/** User ids, or a whole group, whose members are listed only when the notice is delivered. */
export type Recipients = string[] | GroupRecipients;

function addToGroup({ groupId, excludedIds }: GroupRecipients, added: Recipients): GroupRecipients {
  const isStillExcluded = (userId: string): boolean =>
    Array.isArray(added) ? !added.includes(userId) : added.excludedIds.includes(userId);
  return { groupId, excludedIds: excludedIds.filter(isStillExcluded) };
}

/** The union of `left` and `right`. If either is a group, the other must be members of it. */
export function mergeRecipients(left: Recipients, right: Recipients): Recipients {
  if (!Array.isArray(left)) return addToGroup(left, right);
  return Array.isArray(right) ? [...left, ...right] : addToGroup(right, left);
}

export async function getMaxRecipientCount(
  db: EntityManager,
  recipients: Recipients,
): Promise<number> {
  if (Array.isArray(recipients)) return recipients.length;
  return (await db.findOneByOrFail(GroupEntity, { id: recipients.groupId })).memberCount;
}

export async function findRecipientIds(
  db: EntityManager,
  recipients: Recipients,
): Promise<string[]> {
  if (Array.isArray(recipients)) return recipients;
  const memberships = await db.find(MembershipEntity, {
    select: { userId: true },
    where: { groupId: recipients.groupId, userId: Not(In(recipients.excludedIds)) },
  });
  return memberships.map((membership) => membership.userId);
}

import { hasEnded, isActive, isAtOrAfter, toRefusal, toSuccess, type Decision } from '@arba/domain';
import { MembershipEntity } from '#modules/groups/membership.entity';
import { findPlayerScope } from '#modules/name-only-players/name-only-player-access';
import { SessionEntity } from '#modules/sessions/session.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { InviteEntity } from './invite.entity';

/** Whether the record is unclaimed, the group still has an admin, or the game can be joined. */
export async function isTargetAvailable(
  { db, now }: UnitOfWork,
  { playerId, groupId, sessionId }: Partial<InviteEntity>,
): Promise<boolean> {
  if (groupId && !(await db.existsBy(MembershipEntity, { groupId, role: 'admin' }))) return false;
  if (playerId) return (await findPlayerScope(db, playerId)) !== null;
  if (!sessionId) return true;
  const session = await db.findOneByOrFail(SessionEntity, { id: sessionId });
  return isActive(session) && !hasEnded(session, now);
}

/** Refuses an unknown `code` with `not_found`, and one that no longer works with `invite_invalid`. */
export async function findValidInvite(
  work: UnitOfWork,
  code: string,
): Promise<Decision<InviteEntity>> {
  const invite = await work.db.findOneBy(InviteEntity, { code });
  if (!invite) return toRefusal('not_found');
  const hasExpired = invite.expiresAt !== null && isAtOrAfter(work.now, invite.expiresAt);
  const isValid = !invite.revoked && !hasExpired && (await isTargetAvailable(work, invite));
  return isValid ? toSuccess(invite) : toRefusal('invite_invalid');
}

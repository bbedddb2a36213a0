import type { SessionState } from './schemas';

/** False while `userId` or a guest of theirs is listed, or can still be charged for a late drop. */
export function canDeclineInvitation(session: SessionState, userId: string): boolean {
  return session.signups
    .filter((signup) => signup.userId === userId || signup.sponsorId === userId)
    .every((signup) => signup.status === 'dropped' && !signup.isReplaced);
}

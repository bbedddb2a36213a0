import {
  applySessionCommands,
  type Account,
  type Instant,
  type Session,
  type Signup,
} from '@arba/domain';
import type { Stores } from './createStores';
import { getServerNow } from './serverClock';
import type { OutboxAction, OutboxEntry } from './state';

/** Stores a join, drop or check-in for the sender. Online or not, this is the only path they take. */
export function enqueueAction(
  stores: Stores,
  userId: string,
  sessionId: string,
  action: OutboxAction,
  tappedAt: Instant = getServerNow(stores),
): void {
  stores.outbox.addEntry({ id: stores.services.createUuid(), userId, sessionId, tappedAt, action });
}

/** The entries of the account `userId`, oldest first. */
export function getUnsentEntries({ outbox }: Stores, userId: string): OutboxEntry[] {
  return outbox.getState().entries.filter((entry) => entry.userId === userId);
}

function applyEntry(
  session: Session,
  { action, userId, tappedAt }: OutboxEntry,
  user: Account,
): Session {
  const decision = applySessionCommands(session, [{ ...action, userId }], tappedAt);
  if (!decision.ok) return session;

  const signups = decision.value.session.signups.map((signup): Signup => ({
    // The rules keep the extra fields of an existing signup; a new one is always this user's.
    sessionId: session.id,
    user,
    isCheckedIn: false,
    ...signup,
    ...(signup.userId === userId && { isCheckedIn: signup.checkInAt !== null }),
  }));
  return { ...session, signups };
}

/** Applies `user`'s unsent actions to the server's snapshot, by the same rules as the server. */
export function applyPendingEntries(
  session: Session,
  entries: OutboxEntry[],
  user: Account,
): Session {
  return entries.reduce((current, entry) => applyEntry(current, entry, user), session);
}

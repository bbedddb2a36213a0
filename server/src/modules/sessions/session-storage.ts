import { isDeepStrictEqual } from 'node:util';
import { getNextTransitionAt, type SessionState } from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { insertRules } from '#modules/rules/insert-rules';
import { RulesEntity } from '#modules/rules/rules.entity';
import { SessionEntity } from './session.entity';
import { SignupEntity } from './signup.entity';

/** A session's state together with the columns that identify it. */
export type StoredSession = SessionState &
  Pick<SessionEntity, 'id' | 'groupId' | 'hostId' | 'rulesId'>;

async function loadState(db: EntityManager, session: SessionEntity): Promise<StoredSession> {
  const rules = await db.findOneByOrFail(RulesEntity, { id: session.rulesId });
  const signups = await db.findBy(SignupEntity, { sessionId: session.id });
  return { ...session, rules, signups };
}

export async function loadSession(db: EntityManager, sessionId: string): Promise<StoredSession> {
  return loadState(db, await db.findOneByOrFail(SessionEntity, { id: sessionId }));
}

/**
 * Loads a session and locks its row until the transaction ends. Everything that changes a session,
 * its signups, draws or charges takes this lock first. The lock order is group, session, club.
 */
export async function lockSession(db: EntityManager, sessionId: string): Promise<StoredSession> {
  const session = await db.findOneOrFail(SessionEntity, {
    where: { id: sessionId },
    lock: { mode: 'for_no_key_update' },
  });
  return loadState(db, session);
}

/** The columns of the sessions table that follow from the state. */
export function toSessionColumns(session: SessionState): Partial<SessionEntity> {
  return {
    clubId: session.clubId,
    start: session.start,
    durationMin: session.durationMin,
    courts: session.courts,
    courtNumbers: session.courtNumbers,
    cutoff: session.cutoff,
    opensAt: session.opensAt,
    courtCostFils: session.courtCostFils,
    state: session.state,
    isRollCallDue: session.isRollCallDue,
    nextTransitionAt: getNextTransitionAt(session),
  };
}

/** Writes the rows that differ between `before` and `after`, and returns whether there were any. */
export async function saveSession(
  db: EntityManager,
  before: StoredSession,
  after: StoredSession,
): Promise<boolean> {
  const columns = toSessionColumns(after);
  if (after.rules !== before.rules) columns.rulesId = (await insertRules(db, after.rules)).id;
  const hasChangedColumns = !isDeepStrictEqual(columns, toSessionColumns(before));
  if (hasChangedColumns) await db.update(SessionEntity, { id: after.id }, columns);

  const previousSignups = new Map(before.signups.map((signup) => [signup.userId, { ...signup }]));
  const changedSignups = after.signups
    .filter((signup) => !isDeepStrictEqual(signup, previousSignups.get(signup.userId)))
    .map((signup) => ({ ...signup, sessionId: after.id }));
  if (changedSignups.length > 0)
    await db.upsert(SignupEntity, changedSignups, ['sessionId', 'userId']);

  return hasChangedColumns || changedSignups.length > 0;
}

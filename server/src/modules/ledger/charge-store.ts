import { isDeepStrictEqual } from 'node:util';
import {
  getLedgerId,
  getPendingFils,
  type AuditAction,
  type Charge,
  type ChargeState,
  type LedgerState,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { recordAudit, type NewAuditEntry } from '#modules/audit/record-audit';
import { SessionCommandsService } from '#modules/sessions/session-commands.service';
import { findSessionRoomIds } from '#modules/sessions/session-members';
import { SessionEntity } from '#modules/sessions/session.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { LiveUpdates } from '#platform/live/live-updates';
import { toCharge } from './charge-views';
import { ChargeEntity } from './charge.entity';
import { DeskReceiptEntity } from './desk-receipt.entity';

type SessionScope = Pick<SessionEntity, 'id' | 'groupId' | 'clubId' | 'start'>;

export interface LockedLedger extends LedgerState {
  sessions: SessionScope[];
}

/** One charge's change. `before` is null for a new charge and `after` for a removed one. */
interface ChargeChange {
  session: SessionScope;
  id: string;
  userId: string;
  before: Charge | null;
  after: Charge | null;
}

const UPDATE_SESSION_STATES_SQL = `
  UPDATE sessions SET state = CASE state WHEN 'played' THEN 'settled' ELSE 'played' END
  WHERE id = ANY($1) AND state IN ('played', 'settled')
    AND (state = 'settled') = EXISTS (
      SELECT FROM charges WHERE "sessionId" = sessions.id AND status = 'open')
  RETURNING id`;

export async function loadLedgerState(
  db: EntityManager,
  sessionIds: string[],
): Promise<LedgerState> {
  const where = { sessionId: In(sessionIds) };
  return {
    charges: await db.find(ChargeEntity, { where, order: { playerId: 'ASC', kind: 'ASC' } }),
    receipts: await db.findBy(DeskReceiptEntity, where),
  };
}

function findChanges(ledger: LockedLedger, charges: ChargeState[]): ChargeChange[] {
  const indexById = (list: ChargeState[]): Map<string, Charge> =>
    new Map(list.map((charge) => [charge.id, toCharge(charge)]));
  const beforeById = indexById(ledger.charges);
  const afterById = indexById(charges);
  const sessionsById = new Map(ledger.sessions.map((session) => [session.id, session]));

  return [...new Map([...beforeById, ...afterById]).values()].flatMap(
    ({ id, userId, sessionId }) => {
      const before = beforeById.get(id) ?? null;
      const after = afterById.get(id) ?? null;
      const session = sessionsById.get(sessionId);
      if (!session) throw new Error(`Charge ${id} belongs to unlocked session ${sessionId}.`);
      return isDeepStrictEqual(before, after) ? [] : [{ session, id, userId, before, after }];
    },
  );
}

function toAuditEntry(change: ChargeChange, action: AuditAction): NewAuditEntry {
  const { session, id, userId, before, after } = change;
  const scope = { groupId: session.groupId, sessionId: session.id };
  const entry = { ...scope, targetId: id, subjectId: userId, before, after };
  if (!before) return { ...entry, action: 'charge.created' };
  return { ...entry, action: after ? action : 'charge.removed' };
}

async function writeChanges(db: EntityManager, changes: ChargeChange[]): Promise<void> {
  const removedIds = changes.filter(({ after }) => !after).map(({ id }) => id);
  const rows = changes.flatMap(({ session, after }) =>
    after ? [{ ...after, ledgerId: getLedgerId(session), sessionStart: session.start }] : [],
  );
  if (removedIds.length > 0) await db.delete(ChargeEntity, removedIds);
  if (rows.length > 0) await db.upsert(ChargeEntity, rows, ['id']);
}

async function updateReceipts(
  db: EntityManager,
  { receipts }: LedgerState,
  charges: ChargeState[],
): Promise<void> {
  const rows = receipts.flatMap((receipt) => {
    const pendingFils = getPendingFils(receipt, charges);
    return pendingFils === receipt.pendingFils ? [] : [{ ...receipt, pendingFils }];
  });
  if (rows.length > 0) await db.upsert(DeskReceiptEntity, rows, ['sessionId', 'playerId']);
}

/** The only way to change charges: lock, let the domain decide, store, audit, announce. */
@Injectable()
export class ChargeStore {
  constructor(
    private readonly live: LiveUpdates,
    private readonly sessionCommands: SessionCommandsService,
  ) {}

  /** Takes the row lock of `lockSession` on each of `sessionIds`, in id order, in one query. */
  async lockLedger(db: EntityManager, sessionIds: string[]): Promise<LockedLedger> {
    const sessions = await db.find(SessionEntity, {
      where: { id: In(sessionIds) },
      order: { id: 'ASC' },
      lock: { mode: 'for_no_key_update' },
    });
    return { sessions, ...(await loadLedgerState(db, sessionIds)) };
  }

  /**
   * Replaces the charges of `ledger` with `charges` and returns the ids of those that changed. Each
   * gets one audit entry: `action`, unless the charge was created or removed.
   */
  async saveCharges(
    work: UnitOfWork,
    ledger: LockedLedger,
    charges: ChargeState[],
    action: AuditAction,
  ): Promise<string[]> {
    const changes = findChanges(ledger, charges);
    await writeChanges(work.db, changes);
    await updateReceipts(work.db, ledger, charges);
    await recordAudit(work, ...changes.map((change) => toAuditEntry(change, action)));
    await this.updateSessionStates(work, ledger.sessions);

    const userIds = [...new Set(changes.map((change) => change.userId))];
    for (const session of ledger.sessions) await this.publishLedger(work, session, userIds);
    return changes.map((change) => change.id);
  }

  /** Tells the session's members, its club and `userIds`, who may have left, to read again. */
  async publishLedger(work: UnitOfWork, session: SessionScope, userIds: string[]): Promise<void> {
    const roomIds = [...(await findSessionRoomIds(work.db, session)), session.clubId, ...userIds];
    const ids = [session.id, getLedgerId(session), session.clubId];
    this.live.publish(work, roomIds, { topic: 'ledger', ids });
  }

  /** A finished session is `settled` while none of its charges is open, and `played` otherwise. */
  private async updateSessionStates(work: UnitOfWork, sessions: SessionScope[]): Promise<void> {
    const [rows]: [{ id: string }[]] = await work.db.query(UPDATE_SESSION_STATES_SQL, [
      sessions.map((session) => session.id),
    ]);
    const changedIds = new Set(rows.map((row) => row.id));
    for (const session of sessions.filter(({ id }) => changedIds.has(id))) {
      await this.sessionCommands.publishSession(work, session);
    }
  }
}

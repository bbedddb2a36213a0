import {
  getBilledUserId,
  getChargeBalance,
  isActive,
  splitSessionCost,
  sumBy,
  type DeskReceipt,
  type LedgerState,
  type SessionState,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, IsNull, Not, type EntityManager } from 'typeorm';
import { recordAudit, type NewAuditEntry } from '#modules/audit/record-audit';
import { lockSession, type StoredSession } from '#modules/sessions/session-storage';
import { SessionEntity } from '#modules/sessions/session.entity';
import { SignupEntity } from '#modules/sessions/signup.entity';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { ChargeStore, loadLedgerState } from './charge-store';
import { DeskReceiptEntity } from './desk-receipt.entity';
import { SplitEntity } from './split.entity';

type ReceiptKey = Pick<DeskReceipt, 'sessionId' | 'playerId'>;

export interface DeskAmount extends ReceiptKey {
  /** Still to collect after the receipt; negative if too much was paid. Provisional until the finish. */
  dueFils: number;
  /** Null while the player is not ticked as paid. */
  receiptFils: number | null;
}

/** What each player has outstanding; before the finish, by the provisional split. */
function listOutstanding(
  session: SessionState,
  { charges }: LedgerState,
): { playerId: string; amountFils: number }[] {
  if (isActive(session)) {
    const provisional = splitSessionCost(session).charges;
    return provisional.map(({ userId, amountFils }) => ({ playerId: userId, amountFils }));
  }
  return charges.map((charge) => ({
    playerId: charge.playerId,
    amountFils: getChargeBalance(charge).outstandingFils,
  }));
}

function toDeskAmounts(
  session: SessionState & { id: string },
  ledger: LedgerState,
  isPaidByMember: boolean,
): DeskAmount[] {
  const outstanding = listOutstanding(session, ledger);
  const playerIds = new Set([...outstanding, ...ledger.receipts].map(({ playerId }) => playerId));
  return [...playerIds].map((playerId) => {
    const receipt = ledger.receipts.find((candidate) => candidate.playerId === playerId);
    const lines = outstanding.filter((line) => line.playerId === playerId);
    const dueFils = sumBy(lines, (line) => line.amountFils) - (receipt?.pendingFils ?? 0);
    return {
      sessionId: session.id,
      playerId,
      dueFils: isPaidByMember ? 0 : dueFils,
      receiptFils: receipt?.amountFils ?? null,
    };
  });
}

function getAuditScope(
  { id, groupId }: StoredSession,
  receipt: DeskReceipt,
): Omit<NewAuditEntry, 'action'> {
  return { groupId, sessionId: id, targetId: id, subjectId: receipt.playerId };
}

/** The club desk's paid ticks. The caller checks that the actor is staff of the session's club. */
@Injectable()
export class DeskReceiptsService {
  constructor(private readonly store: ChargeStore) {}

  /** Uses five queries for any number of sessions. A player with no entry has nothing due. */
  async loadDeskAmounts(db: EntityManager, sessionIds: string[]): Promise<DeskAmount[]> {
    const sessionId = In(sessionIds);
    const sessions = await db.find(SessionEntity, {
      where: { id: sessionId },
      relations: { rules: true },
    });
    const signups = await db.findBy(SignupEntity, { sessionId });
    const paidSplits = await db.findBy(SplitEntity, { sessionId, payeeId: Not(IsNull()) });
    const { charges, receipts } = await loadLedgerState(db, sessionIds);

    return sessions.flatMap((session) => {
      const isInSession = (row: { sessionId: string }): boolean => row.sessionId === session.id;
      return toDeskAmounts(
        { ...session, signups: signups.filter(isInSession) },
        { charges: charges.filter(isInSession), receipts: receipts.filter(isInSession) },
        paidSplits.some(isInSession),
      );
    });
  }

  /** `amountFils` is the amount that the desk was shown. Ticking a ticked player changes nothing. */
  async recordReceipt(
    work: UnitOfWork,
    { sessionId, playerId, amountFils }: ReceiptKey & { amountFils: number },
  ): Promise<void> {
    const session = await lockSession(work.db, sessionId);
    const amounts = await this.loadDeskAmounts(work.db, [sessionId]);
    const amount = amounts.find((candidate) => candidate.playerId === playerId);
    if (amount?.receiptFils) return;
    if (!amount || amount.dueFils <= 0 || amountFils <= 0) throw new ApiError('nothing_owed');

    const userId = getBilledUserId(session, playerId);
    const receipt = { sessionId, playerId, userId, amountFils, pendingFils: amountFils };
    await work.db.insert(DeskReceiptEntity, receipt);
    await recordAudit(work, {
      ...getAuditScope(session, receipt),
      action: 'receipt.recorded',
      after: { amountFils },
    });
    await this.store.publishLedger(work, session, [userId]);
  }

  /** Refused once an admin has settled the receipt, until they undo that. */
  async removeReceipt(work: UnitOfWork, { sessionId, playerId }: ReceiptKey): Promise<void> {
    const session = await lockSession(work.db, sessionId);
    const receipt = await work.db.findOneBy(DeskReceiptEntity, { sessionId, playerId });
    if (!receipt) return;
    if (receipt.pendingFils < receipt.amountFils) throw new ApiError('receipt_settled');

    await this.deleteReceipts(work, session, [receipt]);
  }

  /** The caller holds the session's lock, and no admin has settled any of `receipts`. */
  async deleteReceipts(
    work: UnitOfWork,
    session: StoredSession,
    receipts: DeskReceipt[],
  ): Promise<void> {
    const playerIds = receipts.map((receipt) => receipt.playerId);
    const userIds = receipts.map((receipt) => receipt.userId);
    const auditEntries = receipts.map((receipt): NewAuditEntry => ({
      ...getAuditScope(session, receipt),
      action: 'receipt.removed',
      before: { amountFils: receipt.amountFils },
    }));
    await work.db.delete(DeskReceiptEntity, { sessionId: session.id, playerId: In(playerIds) });
    await recordAudit(work, ...auditEntries);
    await this.store.publishLedger(work, session, userIds);
  }
}

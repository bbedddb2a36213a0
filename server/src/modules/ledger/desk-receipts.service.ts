import { getBilledUserId, type DeskReceipt } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, type EntityManager } from 'typeorm';
import { recordAudit, type NewAuditEntry } from '#modules/audit/record-audit';
import { lockSession, type StoredSession } from '#modules/sessions/session-storage';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ApiError } from '#platform/http/api-error';
import { ChargeStore } from './charge-store';
import { DeskReceiptEntity } from './desk-receipt.entity';
import { getDeskAmounts, loadDeskSessions, type DeskAmount } from './desk-sessions';

type ReceiptKey = Pick<DeskReceipt, 'sessionId' | 'playerId'>;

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

  async loadDeskAmounts(db: EntityManager, sessionId: string): Promise<DeskAmount[]> {
    return (await loadDeskSessions(db, [sessionId])).flatMap(getDeskAmounts);
  }

  /** `amountFils` is the amount that the desk was shown. Ticking a ticked player changes nothing. */
  async recordReceipt(
    work: UnitOfWork,
    { sessionId, playerId, amountFils }: ReceiptKey & { amountFils: number },
  ): Promise<void> {
    const session = await lockSession(work.db, sessionId);
    const amounts = await this.loadDeskAmounts(work.db, sessionId);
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

import { randomUUID } from 'node:crypto';
import {
  applyPayee,
  applySplit,
  getDueFils,
  splitSessionCost,
  sumBilledTo,
  type ChargeState,
  type LedgerState,
  type NoticeKind,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { NoticesService } from '#modules/notices/notices.service';
import {
  SessionCommandsService,
  type SessionChange,
} from '#modules/sessions/session-commands.service';
import type { UnitOfWork } from '#platform/database/unit-of-work';
import { ChargeStore } from './charge-store';
import { SplitEntity } from './split.entity';

function getNoticeKind(dueFils: number): NoticeKind {
  if (dueFils === 0) return 'amountCleared';
  return dueFils > 0 ? 'amountOwed' : 'refundDue';
}

/** Groups the billed people whose amount due has changed, by that amount. */
function groupByNewAmountDue(
  previous: LedgerState,
  charges: ChargeState[],
  isFirstSplit: boolean,
): Map<number, string[]> {
  const userIdsByAmount = new Map<number, string[]>();
  const owedCharges = [...previous.charges, ...charges].filter((charge) => !charge.isBilledToPayee);
  const billedIds = [...owedCharges, ...previous.receipts].map(({ userId }) => userId);
  for (const userId of new Set(billedIds)) {
    const getUserDueFils = (list: ChargeState[]): number =>
      getDueFils(sumBilledTo(userId, list, previous.receipts));
    const dueFils = getUserDueFils(charges);
    if (dueFils === (isFirstSplit ? 0 : getUserDueFils(previous.charges))) continue;
    userIdsByAmount.set(dueFils, [...(userIdsByAmount.get(dueFils) ?? []), userId]);
  }
  return userIdsByAmount;
}

/** Splits a session's cost when it is finished, and again after each correction. */
@Injectable()
export class SplitListener {
  constructor(
    commands: SessionCommandsService,
    private readonly store: ChargeStore,
    private readonly notices: NoticesService,
  ) {
    commands.addListener((work, change) => this.splitSession(work, change));
  }

  private async splitSession(work: UnitOfWork, change: SessionChange): Promise<void> {
    const { after: session, events } = change;
    const finishEvent = events.find((event) => event.type === 'finished');
    if (!finishEvent && !events.some((event) => event.type === 'corrected')) return;

    const { id: sessionId, groupId } = session;
    const { working, uncoveredFils, ...split } = splitSessionCost(session);
    await work.db.upsert(SplitEntity, { sessionId, working, uncoveredFils }, ['sessionId']);
    const { payeeId } = await work.db.findOneByOrFail(SplitEntity, { sessionId });

    const ledger = await this.store.lockLedger(work.db, [sessionId]);
    const charges = applyPayee(
      applySplit(session, ledger.charges, split.charges, randomUUID),
      payeeId,
    );
    // A player's request can be the one that finds the session due to finish.
    const actorId = finishEvent?.isAutomatic ? null : work.actorId;
    await this.store.saveCharges({ ...work, actorId }, ledger, charges, 'charge.adjusted');

    for (const [dueFils, userIds] of groupByNewAmountDue(ledger, charges, Boolean(finishEvent))) {
      const params = { amountFils: Math.abs(dueFils) };
      const notice = { kind: getNoticeKind(dueFils), sessionId, groupId, params };
      await this.notices.sendNotice(work, userIds, notice);
    }
  }
}

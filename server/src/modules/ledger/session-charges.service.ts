import { randomUUID } from 'node:crypto';
import {
  applyPayee,
  claimCharges,
  getDueFils,
  isFinished,
  redactWorking,
  settleReceipts,
  sumBilledTo,
  type EntrySelection,
  type SessionCharges,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { recordAudit } from '#modules/audit/record-audit';
import { NoticesService } from '#modules/notices/notices.service';
import { findSessionMemberIds } from '#modules/sessions/session-members';
import { lockSession } from '#modules/sessions/session-storage';
import { SessionsService } from '#modules/sessions/sessions.service';
import { SignupEntity } from '#modules/sessions/signup.entity';
import { loadPeople } from '#modules/users/user-views';
import { ApiError } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { ChargeStore, loadLedgerState } from './charge-store';
import { toCharge } from './charge-views';
import { SplitEntity } from './split.entity';

/** Reads and changes the money of one session as a whole. */
@Injectable()
export class SessionChargesService {
  constructor(
    private readonly store: ChargeStore,
    private readonly sessions: SessionsService,
    private readonly notices: NoticesService,
  ) {}

  async getSessionCharges(context: RequestContext<'getSessionCharges'>): Promise<SessionCharges> {
    const { db, userId, role, params } = context;
    const sessionId = params.id;
    const isVisible = (billedId: string): boolean => role === 'admin' || billedId === userId;

    const split = await db.findOneBy(SplitEntity, { sessionId });
    const { charges, receipts } = await loadLedgerState(db, [sessionId]);
    const signups = await db.findBy(SignupEntity, { sessionId });
    const items = charges.filter((charge) => isVisible(charge.userId)).map(toCharge);
    const visibleIds = [
      ...signups
        .filter((signup) => isVisible(signup.sponsorId ?? signup.userId))
        .map((signup) => signup.userId),
      ...items.flatMap((charge) => [charge.userId, charge.playerId]),
    ];
    const payeeId = split?.payeeId ?? null;
    return {
      items,
      nextCursor: null,
      working: redactWorking(split?.working ?? [], visibleIds),
      uncoveredFils: split?.uncoveredFils ?? 0,
      payeeId,
      receipts: receipts.filter((receipt) => isVisible(receipt.userId)),
      people: await loadPeople(db, payeeId ? [...visibleIds, payeeId] : visibleIds),
    };
  }

  async setSessionPayee(context: RequestContext<'setSessionPayee'>): Promise<object> {
    const { db, params, body } = context;
    const { payeeId } = body;
    const { id: sessionId, groupId, state } = await lockSession(db, params.id);
    if (state === 'cancelled') throw new ApiError('session_cancelled');
    if (payeeId) await this.sessions.requireKnownPlayers(context, [payeeId]);

    const previousPayeeId = (await db.findOneBy(SplitEntity, { sessionId }))?.payeeId ?? null;
    if (previousPayeeId === payeeId) return {};
    await db.upsert(SplitEntity, { sessionId, payeeId }, ['sessionId']);
    await recordAudit(context, {
      groupId,
      sessionId,
      action: 'session.payeeChanged',
      targetId: sessionId,
      before: { payeeId: previousPayeeId },
      after: { payeeId },
    });

    const ledger = await this.store.lockLedger(db, [sessionId]);
    const reopened = { ...ledger, charges: applyPayee(ledger.charges, null) };
    const settledCharges = applyPayee(reopened.charges, payeeId);
    await this.store.saveCharges(context, ledger, reopened.charges, 'charge.reopened');
    await this.store.saveCharges(context, reopened, settledCharges, 'charge.settled');
    return {};
  }

  async settleDeskReceipts(context: RequestContext<'settleDeskReceipts'>): Promise<EntrySelection> {
    const { db, now, params } = context;
    if (!isFinished(await lockSession(db, params.id))) throw new ApiError('session_not_finished');
    const ledger = await this.store.lockLedger(db, [params.id]);
    const charges = settleReceipts(ledger, now, randomUUID);
    const chargeIds = await this.store.saveCharges(context, ledger, charges, 'charge.settled');
    return { chargeIds, recordedAt: now };
  }

  async claimPayment(context: RequestContext<'claimPayment'>): Promise<object> {
    const { db, userId, now, params } = context;
    const session = await lockSession(db, params.id);
    const ledger = await this.store.lockLedger(db, [session.id]);
    const amountFils = getDueFils(sumBilledTo(userId, ledger.charges, ledger.receipts));
    if (amountFils <= 0) throw new ApiError('nothing_owed');

    const charges = claimCharges(ledger.charges, userId, now);
    const claimedIds = await this.store.saveCharges(context, ledger, charges, 'charge.claimed');
    if (claimedIds.length === 0) return {};

    const adminIds = await findSessionMemberIds(db, session, 'admin');
    await this.notices.sendNotice(
      context,
      adminIds.filter((id) => id !== userId),
      {
        kind: 'paymentClaimed',
        sessionId: session.id,
        groupId: session.groupId,
        actorId: userId,
        params: { amountFils },
      },
    );
    return {};
  }
}

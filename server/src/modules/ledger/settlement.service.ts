import { randomUUID } from 'node:crypto';
import {
  addMinutesTo,
  declineClaims,
  getDueFils,
  settleCharge,
  settleCharges,
  settleReceipts,
  sumBilledTo,
  sumCharges,
  undoEntries,
  waiveCharge,
  type AuditAction,
  type Charge,
  type ChargeState,
  type EntrySelection,
} from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, MoreThan, type EntityManager, type FindOptionsWhere } from 'typeorm';
import { NoticesService } from '#modules/notices/notices.service';
import { ApiError, unwrapDecision } from '#platform/http/api-error';
import type { RequestContext } from '#platform/http/route';
import { selectCharges, selectPendingReceipts, type ChargeFilter } from './charge-filter';
import { ChargeStore, type LockedLedger } from './charge-store';
import { toCharge } from './charge-views';
import { ChargeEntity } from './charge.entity';
import { PaymentReminderEntity } from './payment-reminder.entity';

const REMINDER_INTERVAL_MIN = 24 * 60;

type ChargeContext = RequestContext<'settleCharge' | 'waiveCharge'>;
type BalanceContext = RequestContext<
  'settleBalance' | 'declinePaymentClaim' | 'sendPaymentReminder'
>;

function getIds(charges: ChargeState[]): string[] {
  return charges.map((charge) => charge.id);
}

function requireCharge(charges: ChargeState[], chargeId: string): ChargeState {
  const charge = charges.find(({ id }) => id === chargeId);
  if (!charge) throw new ApiError('not_found');
  return charge;
}

function listOpenCharges(charges: ChargeState[], userId: string): Charge[] {
  return charges
    .map(toCharge)
    .filter((charge) => charge.userId === userId && charge.status === 'open');
}

/** What admins do to one charge, or to everything that one player has open. */
@Injectable()
export class SettlementService {
  constructor(
    private readonly store: ChargeStore,
    private readonly notices: NoticesService,
  ) {}

  settleCharge(context: ChargeContext): Promise<Charge> {
    return this.closeCharge(context, settleCharge, 'charge.settled');
  }

  waiveCharge(context: ChargeContext): Promise<Charge> {
    return this.closeCharge(context, waiveCharge, 'charge.waived');
  }

  async undoChargeEntries(context: RequestContext<'undoChargeEntries'>): Promise<object> {
    const { db, params, body } = context;
    const ledger = await this.lockChargeSessions(db, {
      ledgerId: params.id,
      id: In(body.chargeIds),
    });
    for (const chargeId of body.chargeIds) requireCharge(ledger.charges, chargeId);
    const charges = undoEntries(ledger.charges, body.chargeIds, body.recordedAt);
    await this.store.saveCharges(context, ledger, charges, 'charge.reopened');
    return {};
  }

  /** With no open charge, records the player's pending desk receipts as returned. */
  async settleBalance(context: RequestContext<'settleBalance'>): Promise<EntrySelection> {
    const { now: recordedAt, params, body } = context;
    const { ledger, openCharges } = await this.lockBalance(context);
    const isDeskRefund = openCharges.length === 0 && !body.isClaimedOnly;
    const receipts = ledger.receipts.filter((receipt) => receipt.userId === params.userId);
    const charges = isDeskRefund
      ? settleReceipts({ ...ledger, receipts }, recordedAt, randomUUID)
      : ledger.charges;

    const dueCharges = listOpenCharges(charges, params.userId).filter(
      (charge) => charge.claimedAt || !body.isClaimedOnly,
    );
    const { outstandingFils } = sumCharges(dueCharges);
    const isAsExpected = body.expectedFils === undefined || body.expectedFils === outstandingFils;
    if (dueCharges.length > 0 && !isAsExpected) throw new ApiError('balance_changed');

    const details = { reason: null, recordedAt };
    const settled = settleCharges({ ...ledger, charges }, getIds(dueCharges), details);
    const chargeIds = await this.store.saveCharges(context, ledger, settled, 'charge.settled');
    return { chargeIds, recordedAt };
  }

  async declinePaymentClaim(context: BalanceContext): Promise<object> {
    const { ledger, openCharges } = await this.lockBalance(context);
    const claimedCharges = openCharges.filter((charge) => charge.claimedAt);
    if (claimedCharges.length === 0) return {};

    const charges = declineClaims(ledger.charges, getIds(claimedCharges));
    await this.store.saveCharges(context, ledger, charges, 'charge.claimDeclined');
    const amountFils = sumCharges(claimedCharges).outstandingFils;
    await this.notifyPlayer(context, 'paymentDeclined', amountFils);
    return {};
  }

  async sendPaymentReminder(context: BalanceContext): Promise<object> {
    const { db, now, params } = context;
    const { ledger } = await this.lockBalance(context);
    const amountFils = getDueFils(sumBilledTo(params.userId, ledger.charges, ledger.receipts));
    if (amountFils <= 0) throw new ApiError('nothing_owed');

    const key = { ledgerId: params.id, userId: params.userId };
    const sentAt = MoreThan(addMinutesTo(now, -REMINDER_INTERVAL_MIN));
    if (await db.existsBy(PaymentReminderEntity, { ...key, sentAt })) {
      throw new ApiError('reminder_too_soon');
    }
    await db.upsert(PaymentReminderEntity, { ...key, sentAt: now }, ['ledgerId', 'userId']);
    await this.notifyPlayer(context, 'paymentReminder', amountFils);
    return {};
  }

  private async closeCharge(
    context: ChargeContext,
    decideChange: typeof settleCharge,
    action: AuditAction,
  ): Promise<Charge> {
    const { db, now, params, body } = context;
    const ledger = await this.lockChargeSessions(db, { id: params.id });
    const details = { reason: body.reason || null, recordedAt: now };
    const charges = unwrapDecision(
      decideChange(ledger, requireCharge(ledger.charges, params.id), details),
    );
    await this.store.saveCharges(context, ledger, charges, action);
    return toCharge(requireCharge(charges, params.id));
  }

  /** Locks the sessions that have a charge matching `where`. */
  private async lockChargeSessions(
    db: EntityManager,
    where: FindOptionsWhere<ChargeEntity>,
  ): Promise<LockedLedger> {
    const charges = await db.find(ChargeEntity, { select: { sessionId: true }, where });
    return this.store.lockLedger(db, [...new Set(charges.map((charge) => charge.sessionId))]);
  }

  private async lockBalance({
    db,
    params,
    body,
  }: BalanceContext): Promise<{ ledger: LockedLedger; openCharges: Charge[] }> {
    const { id: ledgerId, userId } = params;
    const { sessionId, month } = body;
    const filter: ChargeFilter = { ledgerId, userId, sessionId, month, status: 'open' };
    const charges = await selectCharges(db, filter).getMany();
    const receipts = await selectPendingReceipts(db, filter).getMany();
    const sessionIds = new Set([...charges, ...receipts].map((row) => row.sessionId));
    const ledger = await this.store.lockLedger(db, [...sessionIds]);
    return { ledger, openCharges: listOpenCharges(ledger.charges, userId) };
  }

  private notifyPlayer(
    context: BalanceContext,
    kind: 'paymentDeclined' | 'paymentReminder',
    amountFils: number,
  ): Promise<void> {
    const notice = { kind, actorId: context.userId, params: { amountFils } };
    return this.notices.sendNotice(context, [context.params.userId], notice);
  }
}

import {
  addMonthsTo,
  getMonthStart,
  resolveLedgerMonth,
  type ChargeStatus,
  type GstMonth,
  type Instant,
  type LedgerFilter,
} from '@arba/domain';
import type { EntityManager, SelectQueryBuilder } from 'typeorm';
import { SessionEntity } from '#modules/sessions/session.entity';
import { ChargeEntity } from './charge.entity';
import { DeskReceiptEntity } from './desk-receipt.entity';
import { SplitEntity } from './split.entity';

/** An absent field matches everything. */
export interface ChargeFilter {
  ledgerId?: string;
  sessionId?: string;
  /** The person who is billed. */
  userId?: string;
  status?: ChargeStatus;
  /** The GST month in which the session starts. */
  month?: GstMonth;
  /** Adds the receipts of cancelled sessions, which concern only the player and the desk. */
  includesCancelled?: boolean;
}

function getMonthRange(month: GstMonth): { monthStart: Instant; monthEnd: Instant } {
  return { monthStart: getMonthStart(month), monthEnd: getMonthStart(addMonthsTo(month, 1)) };
}

/** The filter of a read under `/ledgers/:id`. */
export function toChargeFilter(context: {
  params: { id: string };
  query: LedgerFilter;
  now: Instant;
}): ChargeFilter {
  const { params, query, now } = context;
  return {
    ledgerId: params.id,
    status: query.status === 'all' ? undefined : query.status,
    month: resolveLedgerMonth(query, now),
  };
}

export function selectCharges(
  db: EntityManager,
  { ledgerId, sessionId, userId, status, month }: ChargeFilter,
): SelectQueryBuilder<ChargeEntity> {
  const builder = db.createQueryBuilder(ChargeEntity, 'charge');
  if (ledgerId) builder.andWhere({ ledgerId });
  if (sessionId) builder.andWhere({ sessionId });
  if (userId) builder.andWhere({ userId });
  if (status) builder.andWhere({ status });
  if (month) {
    builder.andWhere(
      'charge.sessionStart >= :monthStart AND charge.sessionStart < :monthEnd',
      getMonthRange(month),
    );
  }
  return builder;
}

/**
 * The unsettled desk receipts of finished sessions, which count as `open` with or without a charge.
 * The payee's own receipts are part of what they paid for the court, so they are left out.
 * Parameters are named, so that one statement can combine this query with `selectCharges`.
 */
export function selectPendingReceipts(
  db: EntityManager,
  { ledgerId, sessionId, userId, status = 'open', month, includesCancelled }: ChargeFilter,
): SelectQueryBuilder<DeskReceiptEntity> {
  const sessionStates = ['played', 'settled', ...(includesCancelled ? ['cancelled'] : [])];
  const builder = db
    .createQueryBuilder(DeskReceiptEntity, 'receipt')
    .innerJoin(SessionEntity, 'session', 'session.id = receipt.sessionId')
    .leftJoin(SplitEntity, 'split', `split.sessionId = session.id AND session.state <> 'cancelled'`)
    .where('receipt.pendingFils > 0 AND session.state IN (:...sessionStates)', { sessionStates })
    .andWhere('receipt.userId IS DISTINCT FROM split.payeeId');
  if (ledgerId) builder.andWhere(':ledgerId IN (session.groupId, session.id)', { ledgerId });
  if (sessionId) builder.andWhere('receipt.sessionId = :sessionId', { sessionId });
  if (userId) builder.andWhere('receipt.userId = :userId', { userId });
  if (status !== 'open') builder.andWhere('FALSE');
  if (month) {
    builder.andWhere(
      'session.start >= :monthStart AND session.start < :monthEnd',
      getMonthRange(month),
    );
  }
  return builder;
}

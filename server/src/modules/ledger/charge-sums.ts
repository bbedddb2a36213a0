import {
  chargeSumsSchema,
  sumBy,
  sumCharges,
  type ChargeSums,
  type Page,
  type PageQuery,
  type SessionSums,
} from '@arba/domain';
import { In, type EntityManager, type ObjectLiteral, type SelectQueryBuilder } from 'typeorm';
import { createPage, decodeCursor } from '#platform/database/pagination';
import type { ChargeWhere } from './charge-filter';
import { ChargeEntity } from './charge.entity';
import { DeskReceiptEntity } from './desk-receipt.entity';
import { createLookup, loadLedgerSessions } from './ledger-sessions';

export type UserSumsRow = ChargeSums & { userId: string };

export function selectCharges(
  db: EntityManager,
  where: ChargeWhere,
): SelectQueryBuilder<ChargeEntity> {
  return db.createQueryBuilder(ChargeEntity, 'charge').where(where);
}

const SUM_COLUMNS = Object.keys(chargeSumsSchema.shape);

const PENDING_DESK_FILS_SQL = `
  CASE WHEN bool_or(charge.status = 'open') THEN (
    SELECT sum(receipt."pendingFils") FROM desk_receipts AS receipt
    WHERE receipt."sessionId" = charge."sessionId" AND receipt."userId" = charge."userId"
  ) END`;

/** Selects a `UserSumsRow` for each billed person, from the row alias `sums`. */
export function selectUserSums(
  db: EntityManager,
  where: ChargeWhere,
): SelectQueryBuilder<ObjectLiteral> {
  const sumsBySession = selectCharges(db, where)
    .select('charge.userId', 'userId')
    .addSelect('sum(charge.amountFils)', 'amountFils')
    .addSelect('sum(charge.paidFils)', 'paidFils')
    .addSelect('sum(charge.waivedFils)', 'waivedFils')
    .addSelect('sum(charge.outstandingFils)', 'outstandingFils')
    .addSelect(
      'sum(charge.outstandingFils) FILTER (WHERE charge.claimedAt IS NOT NULL)',
      'claimedFils',
    )
    .addSelect(PENDING_DESK_FILS_SQL, 'pendingDeskFils')
    .addSelect('count(*)', 'chargeCount')
    .addSelect(`count(*) FILTER (WHERE charge.status = 'open')`, 'openCount')
    .groupBy('charge.userId')
    .addGroupBy('charge.sessionId');
  // pg returns numeric as a string and float8 as a number.
  const columns = SUM_COLUMNS.map((name) => `COALESCE(sum("${name}"), 0)::float8 AS "${name}"`);
  const sumsByUserSql = `
    SELECT "userId", ${columns.join(', ')}
    FROM (${sumsBySession.getQuery()}) AS by_session
    GROUP BY "userId"`;
  return db
    .createQueryBuilder()
    .from(`(${sumsByUserSql})`, 'sums')
    .setParameters(sumsBySession.getParameters());
}

/** Sums the charges matching `where` in each of `sessionIds`, and returns a lookup by session id. */
export async function loadSessionSums(
  db: EntityManager,
  sessionIds: string[],
  where: ChargeWhere,
): Promise<(sessionId: string) => SessionSums> {
  const sessionId = In(sessionIds);
  const getSession = createLookup(await loadLedgerSessions(db, sessionIds));
  const charges = await db.findBy(ChargeEntity, { ...where, sessionId });
  const receipts = await db.findBy(DeskReceiptEntity, { sessionId });
  return (id) => {
    const sessionCharges = charges.filter((charge) => charge.sessionId === id);
    const debtorIds = sessionCharges
      .filter(({ status }) => status === 'open')
      .map(({ userId }) => userId);
    const pendingDeskFils = sumBy(
      receipts.filter((receipt) => receipt.sessionId === id && debtorIds.includes(receipt.userId)),
      (receipt) => receipt.pendingFils,
    );
    return { session: getSession(id), ...sumCharges(sessionCharges, pendingDeskFils) };
  };
}

/** Pages through the sessions that have a charge matching `where`, newest first. */
export async function loadSessionSumsPage(
  db: EntityManager,
  where: ChargeWhere,
  { cursor, limit }: PageQuery,
): Promise<Page<SessionSums>> {
  const builder = selectCharges(db, where)
    .select('charge.sessionStart', 'start')
    .addSelect('charge.sessionId', 'id')
    .distinct()
    .orderBy({ 'charge.sessionStart': 'DESC', 'charge.sessionId': 'DESC' })
    .limit(limit + 1);
  if (cursor) {
    builder.andWhere('(charge.sessionStart, charge.sessionId) < (:...cursorValues)', {
      cursorValues: decodeCursor(cursor, 2),
    });
  }
  const rows = await builder.getRawMany<{ start: Date; id: string }>();
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.start.toISOString(), row.id]);
  const sessionIds = items.map((row) => row.id);
  const getSums = await loadSessionSums(db, sessionIds, where);
  return { items: sessionIds.map(getSums), nextCursor };
}

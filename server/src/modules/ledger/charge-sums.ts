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
import { selectCharges, selectPendingReceipts, type ChargeFilter } from './charge-filter';
import { createLookup, loadLedgerSessions } from './ledger-sessions';

export type UserSumsRow = ChargeSums & { userId: string };

const SUM_COLUMNS = Object.keys(chargeSumsSchema.shape);

/** Selects a `UserSumsRow` for each billed person, from the row alias `sums`. */
export function selectUserSums(
  db: EntityManager,
  filter: ChargeFilter,
): SelectQueryBuilder<ObjectLiteral> {
  const chargeSums = selectCharges(db, filter)
    .select('charge.userId', 'userId')
    .addSelect('sum(charge.amountFils)', 'amountFils')
    .addSelect('sum(charge.paidFils)', 'paidFils')
    .addSelect('sum(charge.waivedFils)', 'waivedFils')
    .addSelect('sum(charge.outstandingFils)', 'outstandingFils')
    .addSelect(
      'sum(charge.outstandingFils) FILTER (WHERE charge.claimedAt IS NOT NULL)',
      'claimedFils',
    )
    .addSelect('count(*)', 'chargeCount')
    .addSelect(`count(*) FILTER (WHERE charge.status = 'open')`, 'openCount')
    .groupBy('charge.userId');
  const receiptSums = selectPendingReceipts(db, filter)
    .select('receipt.userId', 'userId')
    .addSelect('sum(receipt.pendingFils)', 'pendingDeskFils')
    .groupBy('receipt.userId');
  // pg returns bigint as a string and float8 as a number.
  const columns = SUM_COLUMNS.map((name) => `COALESCE("${name}", 0)::float8 AS "${name}"`);
  const userSumsSql = `
    SELECT "userId", ${columns.join(', ')}
    FROM (${chargeSums.getQuery()}) AS charge_sums
    FULL JOIN (${receiptSums.getQuery()}) AS receipt_sums USING ("userId")`;
  return db
    .createQueryBuilder()
    .from(`(${userSumsSql})`, 'sums')
    .setParameters({ ...chargeSums.getParameters(), ...receiptSums.getParameters() });
}

/** Sums what matches `filter` in each of `sessionIds`, and returns a lookup by session id. */
export async function loadSessionSums(
  db: EntityManager,
  sessionIds: string[],
  filter: ChargeFilter,
): Promise<(sessionId: string) => SessionSums> {
  const where = { sessionId: In(sessionIds) };
  const getSession = createLookup(await loadLedgerSessions(db, sessionIds));
  const charges = await selectCharges(db, filter).andWhere(where).getMany();
  const receipts = await selectPendingReceipts(db, filter).andWhere(where).getMany();
  return (sessionId) => {
    const isInSession = (row: { sessionId: string }): boolean => row.sessionId === sessionId;
    const pendingDeskFils = sumBy(receipts.filter(isInSession), (receipt) => receipt.pendingFils);
    return {
      session: getSession(sessionId),
      ...sumCharges(charges.filter(isInSession), pendingDeskFils),
    };
  };
}

/** Pages through the sessions with a charge or a pending receipt matching `filter`, newest first. */
export async function loadSessionSumsPage(
  db: EntityManager,
  filter: ChargeFilter,
  { cursor, limit }: PageQuery,
): Promise<Page<SessionSums>> {
  const selectSessionPage = (
    builder: SelectQueryBuilder<ObjectLiteral>,
    startColumn: string,
    idColumn: string,
  ): SelectQueryBuilder<ObjectLiteral> => {
    if (cursor) {
      builder.andWhere(`(${startColumn}, ${idColumn}) < (:...cursorValues)`, {
        cursorValues: decodeCursor(cursor, 2),
      });
    }
    return builder
      .select(startColumn, 'start')
      .addSelect(idColumn, 'id')
      .distinct()
      .orderBy({ [startColumn]: 'DESC', [idColumn]: 'DESC' })
      .limit(limit + 1);
  };
  const byCharge = selectSessionPage(
    selectCharges(db, filter),
    'charge.sessionStart',
    'charge.sessionId',
  );
  const byReceipt = selectSessionPage(
    selectPendingReceipts(db, filter),
    'session.start',
    'session.id',
  );
  const rows = await db
    .createQueryBuilder()
    .from(
      `(SELECT start, id FROM (${byCharge.getQuery()}) AS by_charge
        UNION SELECT start, id FROM (${byReceipt.getQuery()}) AS by_receipt)`,
      'page',
    )
    .setParameters({ ...byCharge.getParameters(), ...byReceipt.getParameters() })
    .orderBy({ start: 'DESC', id: 'DESC' })
    .limit(limit + 1)
    .getRawMany<{ start: Date; id: string }>();
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.start.toISOString(), row.id]);
  const sessionIds = items.map((row) => row.id);
  const getSums = await loadSessionSums(db, sessionIds, filter);
  return { items: sessionIds.map(getSums), nextCursor };
}

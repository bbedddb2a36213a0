import {
  sumBy,
  sumCharges,
  type ChargeSums,
  type Page,
  type PageQuery,
  type SessionSums,
} from '@arba/domain';
import { In, type EntityManager, type SelectQueryBuilder } from 'typeorm';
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

/** Selects a `UserSumsRow` for each billed person. The casts make `pg` return numbers. */
export function selectUserSums(
  db: EntityManager,
  where: ChargeWhere,
): SelectQueryBuilder<ChargeEntity> {
  return selectCharges(db, where)
    .select('charge.userId', 'userId')
    .addSelect('sum(charge.amountFils)::float8', 'amountFils')
    .addSelect('sum(charge.paidFils)::float8', 'paidFils')
    .addSelect('sum(charge.waivedFils)::float8', 'waivedFils')
    .addSelect('sum(charge.outstandingFils)::float8', 'outstandingFils')
    .addSelect(`count(*) FILTER (WHERE charge.status = 'open')::int`, 'openCount')
    .addSelect('bool_or(charge.claimedAt IS NOT NULL)', 'isClaimed')
    .groupBy('charge.userId');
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
  const receipts = await db.findBy(DeskReceiptEntity, {
    sessionId,
    ...(where.userId && { userId: where.userId }),
  });
  return (id) => ({
    session: getSession(id),
    ...sumCharges(charges.filter((charge) => charge.sessionId === id)),
    pendingDeskFils: sumBy(receipts, (row) => (row.sessionId === id ? row.pendingFils : 0)),
  });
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

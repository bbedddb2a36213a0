import type {
  Debt,
  LedgerCharge,
  LedgerTotals,
  Page,
  PageQuery,
  PlayerSums,
  SessionSums,
} from '@arba/domain';
import type { EntityManager } from 'typeorm';
import { loadPeople } from '#modules/users/user-views';
import { createPage, decodeCursor, loadPage, mapPage } from '#platform/database/pagination';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { toLedgerWhere, type ChargeWhere } from './charge-filter';
import {
  loadSessionSumsPage,
  selectCharges,
  selectUserSums,
  type UserSumsRow,
} from './charge-sums';
import { toCharge } from './charge-views';
import { createLookup, loadLedgerSessions } from './ledger-sessions';

/** Nets the caller's open charges and pending desk receipts, by whoever is owed. */
const LIST_DEBTS_SQL = `
  SELECT COALESCE(payee.id, club.id) AS id,
    CASE WHEN payee.id IS NULL THEN 'desk' ELSE 'member' END AS type,
    COALESCE(payee."displayName", club.name) AS name,
    sum(balance."outstandingFils" - receipt."pendingFils")::float8 AS "dueFils"
  FROM (
    SELECT "sessionId", sum("outstandingFils") AS "outstandingFils"
    FROM charges WHERE "userId" = $1 AND status = 'open' GROUP BY "sessionId"
  ) AS balance
  CROSS JOIN LATERAL (
    SELECT COALESCE(sum("pendingFils"), 0) AS "pendingFils"
    FROM desk_receipts WHERE "sessionId" = balance."sessionId" AND "userId" = $1
  ) AS receipt
  JOIN splits AS split USING ("sessionId")
  JOIN sessions AS session ON session.id = balance."sessionId"
  JOIN clubs AS club ON club.id = session."clubId"
  LEFT JOIN users AS payee ON payee.id = split."payeeId"
  GROUP BY 1, 2, 3
  HAVING sum(balance."outstandingFils" - receipt."pendingFils") <> 0
  ORDER BY "dueFils" DESC, id`;

export async function getLedgerTotals(
  context: RequestContext<'getLedgerTotals'>,
): Promise<LedgerTotals> {
  const dueFilsSql = '"outstandingFils" - "pendingDeskFils"';
  const [totals]: [LedgerTotals] = await selectUserSums(context.db, toLedgerWhere(context))
    .select('COALESCE(sum("amountFils"), 0)', 'amountFils')
    .addSelect('COALESCE(sum("paidFils"), 0)', 'paidFils')
    .addSelect('COALESCE(sum("waivedFils"), 0)', 'waivedFils')
    .addSelect('COALESCE(sum("pendingDeskFils"), 0)', 'pendingDeskFils')
    .addSelect(`COALESCE(sum(${dueFilsSql}) FILTER (WHERE ${dueFilsSql} > 0), 0)`, 'owedFils')
    .addSelect(`COALESCE(-sum(${dueFilsSql}) FILTER (WHERE ${dueFilsSql} < 0), 0)`, 'refundFils')
    .execute();
  return totals;
}

export async function listLedgerPlayers(
  context: RequestContext<'listLedgerPlayers'>,
): Promise<Page<PlayerSums>> {
  const { db, query } = context;
  const builder = selectUserSums(db, toLedgerWhere(context))
    .orderBy({ '"claimedFils"': 'DESC', '"outstandingFils"': 'DESC', '"userId"': 'DESC' })
    .limit(query.limit + 1);
  if (query.cursor) {
    builder.where('("claimedFils", "outstandingFils", "userId") < (:...cursorValues)', {
      cursorValues: decodeCursor(query.cursor, 3),
    });
  }
  const rows = await builder.getRawMany<UserSumsRow>();
  const getPerson = createLookup(
    await loadPeople(
      db,
      rows.map((row) => row.userId),
    ),
  );
  return mapPage(
    createPage(rows, query.limit, (row) => [row.claimedFils, row.outstandingFils, row.userId]),
    ({ userId, ...sums }) => ({ ...sums, user: getPerson(userId) }),
  );
}

export function listLedgerSessions(
  context: RequestContext<'listLedgerSessions'>,
): Promise<Page<SessionSums>> {
  return loadSessionSumsPage(context.db, toLedgerWhere(context), context.query);
}

/** Pages through the charges matching `where` by session, newest first. */
export async function loadLedgerChargePage(
  db: EntityManager,
  where: ChargeWhere,
  pageQuery: PageQuery,
): Promise<Page<LedgerCharge>> {
  const page = await loadPage(
    selectCharges(db, where),
    pageQuery,
    ['sessionStart', 'sessionId', 'playerId', 'kind'],
    'DESC',
  );
  const sessionIds = [...new Set(page.items.map((charge) => charge.sessionId))];
  const personIds = page.items.flatMap((charge) => [charge.userId, charge.playerId]);
  const getSession = createLookup(await loadLedgerSessions(db, sessionIds));
  const getPerson = createLookup(await loadPeople(db, personIds));
  return mapPage(page, (charge) => ({
    ...toCharge(charge),
    session: getSession(charge.sessionId),
    user: getPerson(charge.userId),
    player: getPerson(charge.playerId),
  }));
}

export function listLedgerCharges(
  context: RequestContext<'listLedgerCharges'>,
): Promise<Page<LedgerCharge>> {
  const { db, params, query } = context;
  return loadLedgerChargePage(db, { ...toLedgerWhere(context), userId: params.userId }, query);
}

export async function listMyDebts({ db, userId }: CallerContext): Promise<Page<Debt>> {
  return { items: await db.query(LIST_DEBTS_SQL, [userId]), nextCursor: null };
}

export function listMyOpenSessions({
  db,
  userId,
  query,
}: RequestContext<'listMyOpenSessions'>): Promise<Page<SessionSums>> {
  return loadSessionSumsPage(db, { userId, status: 'open' }, query);
}

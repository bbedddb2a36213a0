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
import { selectCharges, toChargeFilter, type ChargeFilter } from './charge-filter';
import { loadSessionSumsPage, selectUserSums, type UserSumsRow } from './charge-sums';
import { toCharge } from './charge-views';
import { createLookup, loadLedgerSessions } from './ledger-sessions';

/** Nets the caller's open charges and pending desk receipts, by whoever is owed. */
const LIST_DEBTS_SQL = `
  SELECT COALESCE(payee.id, club.id) AS id,
    CASE WHEN payee.id IS NULL THEN 'desk' ELSE 'member' END AS type,
    COALESCE(payee."displayName", club.name) AS name,
    sum(balance."dueFils")::float8 AS "dueFils"
  FROM (
    SELECT "sessionId", "outstandingFils" AS "dueFils"
    FROM charges WHERE "userId" = $1 AND status = 'open'
    UNION ALL
    SELECT "sessionId", -"pendingFils" FROM desk_receipts WHERE "userId" = $1 AND "pendingFils" > 0
  ) AS balance
  JOIN sessions AS session ON session.id = balance."sessionId"
  JOIN clubs AS club ON club.id = session."clubId"
  LEFT JOIN splits AS split ON split."sessionId" = session.id AND session.state <> 'cancelled'
  LEFT JOIN users AS payee ON payee.id = split."payeeId"
  WHERE session.state IN ('played', 'settled', 'cancelled') AND split."payeeId" IS DISTINCT FROM $1
  GROUP BY 1, 2, 3
  HAVING sum(balance."dueFils") <> 0
  ORDER BY "dueFils" DESC, id`;

export async function getLedgerTotals(
  context: RequestContext<'getLedgerTotals'>,
): Promise<LedgerTotals> {
  const dueFilsSql = '"outstandingFils" - "pendingDeskFils"';
  const [totals]: [LedgerTotals] = await selectUserSums(context.db, toChargeFilter(context))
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
  const builder = selectUserSums(db, toChargeFilter(context))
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
  return loadSessionSumsPage(context.db, toChargeFilter(context), context.query);
}

/** Pages through the charges matching `filter` by session, newest first. */
export async function loadLedgerChargePage(
  db: EntityManager,
  filter: ChargeFilter,
  pageQuery: PageQuery,
): Promise<Page<LedgerCharge>> {
  const page = await loadPage(
    selectCharges(db, filter),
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
  return loadLedgerChargePage(db, { ...toChargeFilter(context), userId: params.userId }, query);
}

export async function listMyDebts({ db, userId }: CallerContext): Promise<Page<Debt>> {
  return { items: await db.query(LIST_DEBTS_SQL, [userId]), nextCursor: null };
}

export function listMyOpenSessions({
  db,
  userId,
  query,
}: RequestContext<'listMyOpenSessions'>): Promise<Page<SessionSums>> {
  return loadSessionSumsPage(db, { userId, status: 'open', includesCancelled: true }, query);
}

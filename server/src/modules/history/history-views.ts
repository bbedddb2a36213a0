import { computeReliability, type Page, type PastSession, type ResponseOf } from '@arba/domain';
import { loadSessionSums } from '#modules/ledger/charge-sums';
import { loadPage } from '#platform/database/pagination';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { loadCountedOutcomes, type OutcomeRow } from './load-reliability';
import { SessionOutcomeEntity } from './session-outcome.entity';

async function loadPastSessions(
  { db, userId }: CallerContext,
  rows: OutcomeRow[],
): Promise<PastSession[]> {
  const sessionIds = rows.map((row) => row.sessionId);
  const getSums = await loadSessionSums(db, sessionIds, { userId });
  return rows.map(({ sessionId, outcome }) => ({ ...getSums(sessionId), outcome }));
}

export async function listMyHistory(
  context: RequestContext<'listMyHistory'>,
): Promise<Page<PastSession>> {
  const { db, userId, query } = context;
  const builder = db.createQueryBuilder(SessionOutcomeEntity, 'entry').where({ userId });
  const page = await loadPage(builder, query, ['sessionStart', 'sessionId'], 'DESC');
  return { items: await loadPastSessions(context, page.items), nextCursor: page.nextCursor };
}

export async function getMyReliability(
  context: CallerContext,
): Promise<ResponseOf<'getMyReliability'>> {
  const rows = await loadCountedOutcomes(context.db, [context.userId]);
  return {
    ...computeReliability(rows.map((row) => row.outcome)),
    sessions: await loadPastSessions(context, rows),
  };
}

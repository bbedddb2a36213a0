import {
  BOOKED_REQUEST_STATES,
  LIMITS,
  UNANSWERED_REQUEST_STATES,
  addMinutesTo,
  assessSlot,
  findNearestSlots,
  getSlotSearchRange,
  hasEnded,
  toInterval,
  type CourtRequest,
  type CourtSlot,
  type Page,
  type ResponseOf,
} from '@arba/domain';
import { In } from 'typeorm';
import { loadSchedule } from '#modules/availability/club-schedule';
import { SessionEntity } from '#modules/sessions/session.entity';
import { loadPage } from '#platform/database/pagination';
import { ApiError } from '#platform/http/api-error';
import type { CallerContext, RequestContext } from '#platform/http/route';
import { CourtRequestEntity } from './court-request.entity';
import { REQUEST_ROLE_SQL, REQUEST_WITH_SESSION_SQL } from './request-access';
import { loadRequest, selectRequestsEndingAfter } from './request-queries';

const UNREAD_BADGE_WINDOW_MIN = 7 * 24 * 60;

/** The messages by other people, not blocked by user `$1`, that they have not read in `request`. */
const UNREAD_MESSAGES_SQL = `(SELECT FROM booking_messages
  WHERE "requestId" = request.id AND "senderId" <> $1
    AND "senderId" NOT IN (SELECT "blockedId" FROM blocked_people WHERE "blockerId" = $1)
    AND sequence > COALESCE((SELECT "messageSequence" FROM booking_read_markers
      WHERE "userId" = $1 AND "requestId" = request.id), 0))`;

/**
 * Those in the requests to club `$2` with a message after `$3`, up to one more than a badge shows.
 * Chats whose last message is read are skipped; `OFFSET 0` keeps the rest at one index scan each.
 */
const COUNT_CLUB_UNREAD_SQL = `
  WITH request AS (
    SELECT id, "lastMessageSequence" FROM court_requests WHERE "clubId" = $2 AND "lastMessageAt" > $3)
  SELECT count(*)::int AS "unreadCount" FROM (
    SELECT FROM request, LATERAL (${UNREAD_MESSAGES_SQL} OFFSET 0) AS message
    WHERE "lastMessageSequence" NOT IN (
      SELECT "messageSequence" FROM booking_read_markers
      WHERE "userId" = $1 AND "messageSequence"
        BETWEEN (SELECT min("lastMessageSequence") FROM request)
        AND (SELECT max("lastMessageSequence") FROM request))
    LIMIT ${LIMITS.badgeCount + 1}
  ) AS unread`;

type CallerDetails = Pick<CourtRequest, 'id' | 'role' | 'unreadCount'>;

/** Assesses `requests`, which are all to one club, in a fixed number of queries. */
async function loadFits(
  { db }: CallerContext,
  requests: CourtRequestEntity[],
): Promise<Map<string, CourtSlot>> {
  const [first, ...others] = requests;
  if (!first) return new Map();
  const schedule = await loadSchedule(db, first.clubId, [
    toInterval(first),
    ...others.map(toInterval),
  ]);
  return new Map(requests.map((request) => [request.id, assessSlot(schedule, request)]));
}

async function toRequestViews(
  context: CallerContext,
  entities: CourtRequestEntity[],
): Promise<CourtRequest[]> {
  const rows: CallerDetails[] = await context.db.query(
    `SELECT request.id, ${REQUEST_ROLE_SQL} AS role,
      (SELECT count(*)::int FROM ${UNREAD_MESSAGES_SQL} AS message) AS "unreadCount"
    FROM ${REQUEST_WITH_SESSION_SQL} WHERE request.id = ANY($2)`,
    [context.userId, entities.map(({ id }) => id)],
  );
  const requests = entities.flatMap((entity) =>
    rows.filter(({ id }) => id === entity.id).map((details) => ({ ...entity, ...details })),
  );
  const fits = await loadFits(
    context,
    requests.filter(
      (request) =>
        request.role === 'staff' && request.state === 'pending' && !hasEnded(request, context.now),
    ),
  );
  return requests.map(({ sequence, groupId, requestedBy, lastMessageAt, ...request }) => ({
    ...request,
    unreadCount: request.role === 'viewer' ? 0 : request.unreadCount,
    fit: fits.get(request.id) ?? null,
  }));
}

export async function getRequestView(context: CallerContext, id: string): Promise<CourtRequest> {
  const [request] = await toRequestViews(context, [await loadRequest(context.db, id)]);
  if (!request) throw new ApiError('not_found');
  return request;
}

export async function getSessionRequest(
  context: RequestContext<'getSessionRequest'>,
): Promise<ResponseOf<'getSessionRequest'>> {
  const latest = await context.db
    .createQueryBuilder(CourtRequestEntity, 'request')
    .innerJoin(SessionEntity, 'session', 'session.id = request.sessionId')
    .where('session.id = :id AND session.clubId = request.clubId', context.params)
    .orderBy('request.sequence', 'DESC')
    .limit(1)
    .getOne();
  const [request = null] = latest ? await toRequestViews(context, [latest]) : [];
  return { request };
}

function loadRequestPage({
  db,
  now,
  params,
  query,
}: RequestContext<'listClubRequests'>): Promise<Page<CourtRequestEntity>> {
  if (query.filter === 'recent') {
    const builder = db
      .createQueryBuilder(CourtRequestEntity, 'request')
      .where({ clubId: params.id });
    return loadPage(builder, query, ['lastMessageAt', 'sequence'], 'DESC');
  }
  const states = query.filter === 'booked' ? BOOKED_REQUEST_STATES : UNANSWERED_REQUEST_STATES;
  const builder = selectRequestsEndingAfter(db, params.id, now).andWhere({ state: In(states) });
  return loadPage(builder, query, ['start', 'sequence']);
}

export async function listClubRequests(
  context: RequestContext<'listClubRequests'>,
): Promise<Page<CourtRequest>> {
  const { items, nextCursor } = await loadRequestPage(context);
  return { items: await toRequestViews(context, items), nextCursor };
}

export async function countClubRequests({
  db,
  now,
  userId,
  params,
}: RequestContext<'countClubRequests'>): Promise<ResponseOf<'countClubRequests'>> {
  const pendingCount = await selectRequestsEndingAfter(db, params.id, now)
    .andWhere({ state: 'pending' })
    .getCount();
  const [{ unreadCount }]: [{ unreadCount: number }] = await db.query(COUNT_CLUB_UNREAD_SQL, [
    userId,
    params.id,
    addMinutesTo(now, -UNREAD_BADGE_WINDOW_MIN),
  ]);
  return { pendingCount, unreadCount };
}

export async function getRequestSlots({
  db,
  now,
  params,
  query,
}: RequestContext<'getRequestSlots'>): Promise<ResponseOf<'getRequestSlots'>> {
  const request = await loadRequest(db, params.id);
  const demand = { ...request, start: query.start ?? request.start };
  const schedule = await loadSchedule(db, request.clubId, [getSlotSearchRange(demand)]);
  return {
    slot: assessSlot(schedule, demand),
    nearestSlots: findNearestSlots(schedule, demand, now),
  };
}

import { ACTIVE_REQUEST_STATES, LIMITS, addMinutesTo, type Instant } from '@arba/domain';
import { In, MoreThan, type EntityManager, type SelectQueryBuilder } from 'typeorm';
import { lockSession } from '#modules/sessions/session-storage';
import { CourtRequestEntity } from './court-request.entity';

/** What the grid and the desk read of each of a day's bookings. */
export const BOOKING_SUMMARY_COLUMNS = [
  'id',
  'sessionId',
  'state',
  'lastEvent',
  'start',
  'suggestedStart',
  'durationMin',
  'courtNumbers',
  'partyName',
].map((column) => `request.${column}`);

export function loadRequest(db: EntityManager, id: string): Promise<CourtRequestEntity> {
  return db.findOneByOrFail(CourtRequestEntity, { id });
}

/** Loads a request under its session's lock, which every change to the request holds. */
export async function lockRequest(db: EntityManager, id: string): Promise<CourtRequestEntity> {
  await lockSession(db, (await loadRequest(db, id)).sessionId);
  return loadRequest(db, id);
}

export function findActiveRequest(
  db: EntityManager,
  sessionId: string,
): Promise<CourtRequestEntity | null> {
  return db.findOneBy(CourtRequestEntity, { sessionId, state: In(ACTIVE_REQUEST_STATES) });
}

/** The lower bound on `start` is implied by the other condition; it lets the index skip history. */
export function selectRequestsEndingAfter(
  db: EntityManager,
  clubId: string,
  instant: Instant,
): SelectQueryBuilder<CourtRequestEntity> {
  return db
    .createQueryBuilder(CourtRequestEntity, 'request')
    .where({ clubId, start: MoreThan(addMinutesTo(instant, -LIMITS.maxDurationMin)) })
    .andWhere(`request.start + request.durationMin * interval '1 minute' > :instant`, { instant });
}

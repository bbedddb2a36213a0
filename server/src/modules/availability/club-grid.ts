import {
  getBlockOccurrences,
  getBlockedCourts,
  getDayInterval,
  getLater,
  isBooked,
  previewAssignments,
  toBookingEvent,
  toInterval,
  type CourtBlock,
  type GridEntry,
  type Interval,
  type ResponseOf,
} from '@arba/domain';
import { LessThan } from 'typeorm';
import type { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import {
  BOOKING_SUMMARY_COLUMNS,
  selectRequestsEndingAfter,
} from '#modules/bookings/request-queries';
import type { RequestContext } from '#platform/http/route';
import { loadSchedule, selectAllocatedRequests, selectBlocksAfter } from './club-schedule';

function toRequestEntry(request: CourtRequestEntity, kind: GridEntry['kind']): GridEntry {
  const { id, partyName, courtNumbers } = request;
  return { kind, id, title: partyName, courtNumbers, ...toInterval(toBookingEvent(request)) };
}

function toBlockEntries(block: CourtBlock, day: Interval): GridEntry[] {
  return getBlockOccurrences(block, day).map((occurrence) => ({
    ...occurrence,
    kind: 'block',
    id: block.id,
    title: block.label || (block.groupName ?? ''),
    courtNumbers: getBlockedCourts(block),
  }));
}

/** The day's pending requests, on the courts that each would get. */
async function loadPendingEntries(
  { db, now, params }: RequestContext<'getClubGrid'>,
  day: Interval,
): Promise<GridEntry[]> {
  const pending = await selectRequestsEndingAfter(db, params.id, getLater(day.start, now))
    .andWhere({ state: 'pending', start: LessThan(day.end) })
    .orderBy('request.sequence')
    .getMany();
  if (pending.length === 0) return [];
  const schedule = await loadSchedule(db, params.id, [day]);
  return previewAssignments(schedule, pending).map((request) => toRequestEntry(request, 'request'));
}

/** Entries are in drawing order: a group's booking follows the block that is kept for it. */
export async function loadClubGrid(
  context: RequestContext<'getClubGrid'>,
): Promise<ResponseOf<'getClubGrid'>> {
  const { db, params, query } = context;
  const day = getDayInterval(query.date);
  const blocks = await selectBlocksAfter(db, params.id, day.start).getMany();
  const allocated = await selectAllocatedRequests(db, params.id, day)
    .select(BOOKING_SUMMARY_COLUMNS)
    .getMany();
  return {
    entries: [
      ...blocks.flatMap((block) => toBlockEntries(block, day)),
      ...allocated.map((request) =>
        toRequestEntry(request, isBooked(request) ? 'booking' : 'hold'),
      ),
      ...(await loadPendingEntries(context, day)),
    ],
  };
}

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
import { selectRequestsEndingAfter } from '#modules/bookings/request-queries';
import type { RequestContext } from '#platform/http/route';
import { loadSchedule, selectAllocatedRequests } from './club-schedule';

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

/** Entries are in drawing order: a group's booking follows the block that is kept for it. */
export async function loadClubGrid({
  db,
  now,
  params,
  query,
}: RequestContext<'getClubGrid'>): Promise<ResponseOf<'getClubGrid'>> {
  const day = getDayInterval(query.date);
  const schedule = await loadSchedule(db, params.id, [day]);
  const allocated = await selectAllocatedRequests(db, params.id, day).getMany();
  const pending = await selectRequestsEndingAfter(db, params.id, getLater(day.start, now))
    .andWhere({ state: 'pending', start: LessThan(day.end) })
    .orderBy('request.sequence')
    .getMany();
  return {
    entries: [
      ...schedule.blocks.flatMap((block) => toBlockEntries(block, day)),
      ...allocated.map((request) =>
        toRequestEntry(request, isBooked(request) ? 'booking' : 'hold'),
      ),
      ...previewAssignments(schedule, pending).map((request) => toRequestEntry(request, 'request')),
    ],
  };
}

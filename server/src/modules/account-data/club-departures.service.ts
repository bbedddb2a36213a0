import { UNANSWERED_REQUEST_STATES } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, Not } from 'typeorm';
import { BookingsService } from '#modules/bookings/bookings.service';
import type { CourtRequestEntity } from '#modules/bookings/court-request.entity';
import { lockRequest, selectRequestsEndingAfter } from '#modules/bookings/request-queries';
import { ClubStaffEntity } from '#modules/clubs/club-staff.entity';
import type { CallerContext } from '#platform/http/route';

/** The unanswered requests to the clubs whose only staff account is the caller's. */
export async function findOrphanedRequests({
  db,
  now,
  userId,
}: CallerContext): Promise<CourtRequestEntity[]> {
  const requests: CourtRequestEntity[] = [];
  for (const { clubId } of await db.findBy(ClubStaffEntity, { userId })) {
    if (await db.existsBy(ClubStaffEntity, { clubId, userId: Not(userId) })) continue;
    const clubRequests = await selectRequestsEndingAfter(db, clubId, now)
      .andWhere({ state: In(UNANSWERED_REQUEST_STATES) })
      .orderBy('request.sessionId')
      .getMany();
    requests.push(...clubRequests);
  }
  return requests;
}

/** Declines the requests that nobody could answer once a club's last staff account is deleted. */
@Injectable()
export class ClubDeparturesService {
  constructor(private readonly bookings: BookingsService) {}

  async leaveClubs(context: CallerContext): Promise<void> {
    for (const { id } of await findOrphanedRequests(context)) {
      const request = await lockRequest(context.db, id);
      if (!UNANSWERED_REQUEST_STATES.includes(request.state)) continue;
      await this.bookings.applyChange(context, request, { kind: 'declined', reason: '' });
    }
  }
}

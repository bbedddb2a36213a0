import { UNANSWERED_REQUEST_STATES } from '@arba/domain';
import { Injectable } from '@nestjs/common';
import { In, Not } from 'typeorm';
import { BookingsService } from '#modules/bookings/bookings.service';
import { lockRequest, selectRequestsEndingAfter } from '#modules/bookings/request-queries';
import { ClubStaffEntity } from '#modules/clubs/club-staff.entity';
import type { CallerContext } from '#platform/http/route';

/** Declines the requests that nobody could answer once a club's last staff account is deleted. */
@Injectable()
export class ClubDeparturesService {
  constructor(private readonly bookings: BookingsService) {}

  async leaveClubs(context: CallerContext): Promise<void> {
    const { db, userId } = context;
    for (const { clubId } of await db.findBy(ClubStaffEntity, { userId })) {
      const hasOtherStaff = await db.existsBy(ClubStaffEntity, { clubId, userId: Not(userId) });
      if (!hasOtherStaff) await this.declineRequests(context, clubId);
    }
  }

  private async declineRequests(context: CallerContext, clubId: string): Promise<void> {
    const requests = await selectRequestsEndingAfter(context.db, clubId, context.now)
      .andWhere({ state: In(UNANSWERED_REQUEST_STATES) })
      .orderBy('request.sessionId')
      .getMany();
    for (const { id } of requests) {
      const request = await lockRequest(context.db, id);
      if (!UNANSWERED_REQUEST_STATES.includes(request.state)) continue;
      await this.bookings.applyChange(context, request, { kind: 'declined', reason: '' });
    }
  }
}

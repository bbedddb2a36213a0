import type { CourtRequest, Page, ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowClub } from '#modules/clubs/club-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowRequest } from './request-access';
import { RequestActionsService } from './request-actions.service';
import { countClubRequests, getRequestSlots, listClubRequests } from './request-views';

/** A booking from the club's side. */
@Controller()
export class StaffRequestsController {
  constructor(private readonly actions: RequestActionsService) {}

  @Route('listClubRequests', allowClub('staff'))
  listRequests(
    @Context() context: RequestContext<'listClubRequests'>,
  ): Promise<Page<CourtRequest>> {
    return listClubRequests(context);
  }

  @Route('countClubRequests', allowClub('staff'))
  countRequests(
    @Context() context: RequestContext<'countClubRequests'>,
  ): Promise<ResponseOf<'countClubRequests'>> {
    return countClubRequests(context);
  }

  @Route('getRequestSlots', allowRequest('staff'))
  getSlots(
    @Context() context: RequestContext<'getRequestSlots'>,
  ): Promise<ResponseOf<'getRequestSlots'>> {
    return getRequestSlots(context);
  }

  @Route('confirmRequest', allowRequest('staff'))
  confirmRequest(@Context() context: RequestContext<'confirmRequest'>): Promise<CourtRequest> {
    return this.actions.allocateCourts(context, 'confirmed');
  }

  @Route('suggestTime', allowRequest('staff'))
  suggestTime(@Context() context: RequestContext<'suggestTime'>): Promise<CourtRequest> {
    return this.actions.allocateCourts(context, 'suggested');
  }

  @Route('moveBooking', allowRequest('staff'))
  moveBooking(@Context() context: RequestContext<'moveBooking'>): Promise<CourtRequest> {
    return this.actions.allocateCourts(context, 'moved');
  }

  @Route('declineRequest', allowRequest('staff'))
  declineRequest(@Context() context: RequestContext<'declineRequest'>): Promise<CourtRequest> {
    return this.actions.changeRequest(context, { kind: 'declined', ...context.body });
  }

  @Route('cancelBooking', allowRequest('staff'))
  cancelBooking(@Context() context: RequestContext<'cancelBooking'>): Promise<CourtRequest> {
    return this.actions.changeRequest(context, { kind: 'cancelled', ...context.body });
  }
}

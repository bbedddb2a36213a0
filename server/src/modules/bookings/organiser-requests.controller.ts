import type { CourtRequest, ResponseOf, Session } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowRequest } from './request-access';
import { RequestActionsService } from './request-actions.service';
import { getSessionRequest } from './request-views';

/** A booking from the session's side. */
@Controller()
export class OrganiserRequestsController {
  constructor(private readonly actions: RequestActionsService) {}

  @Route('getSessionRequest', allowSession('admin', 'player', 'formerMember'))
  getSessionRequest(
    @Context() context: RequestContext<'getSessionRequest'>,
  ): Promise<ResponseOf<'getSessionRequest'>> {
    return getSessionRequest(context);
  }

  @Route('requestCourts', allowSession('admin'))
  requestCourts(@Context() context: RequestContext<'requestCourts'>): Promise<CourtRequest> {
    return this.actions.requestCourts(context);
  }

  @Route('recordBooking', allowSession('admin'))
  recordBooking(@Context() context: RequestContext<'recordBooking'>): Promise<Session> {
    return this.actions.recordBooking(context);
  }

  @Route('acceptSuggestion', allowRequest('organiser'))
  acceptSuggestion(@Context() context: RequestContext<'acceptSuggestion'>): Promise<CourtRequest> {
    return this.actions.acceptSuggestion(context);
  }

  @Route('refuseSuggestion', allowRequest('organiser'))
  refuseSuggestion(@Context() context: RequestContext<'refuseSuggestion'>): Promise<CourtRequest> {
    return this.actions.changeRequest(context, { kind: 'refused' });
  }

  @Route('withdrawRequest', allowRequest('organiser'))
  withdrawRequest(@Context() context: RequestContext<'withdrawRequest'>): Promise<CourtRequest> {
    return this.actions.changeRequest(context, { kind: 'withdrawn' });
  }
}

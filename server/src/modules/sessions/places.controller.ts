import type { Session } from '@arba/domain';
import { Controller } from '@nestjs/common';
import type { ApiError } from '#platform/http/api-error';
import type { JsonText } from '#platform/http/json-text';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowSession, allowSignup } from './session-access';
import { SessionsService } from './sessions.service';

const allowMembers = allowSession('admin', 'player');

/** What a player does with their own place. */
@Controller()
export class PlacesController {
  constructor(private readonly sessions: SessionsService) {}

  @Route('joinSession', allowSignup('admin', 'player'))
  joinSession(
    @Context() context: RequestContext<'joinSession'>,
  ): Promise<JsonText<Session> | ApiError> {
    return this.sessions.joinSession(context);
  }

  @Route('dropSession', allowMembers)
  dropSession(@Context() context: RequestContext<'dropSession'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'drop',
      userId: context.userId,
      ...context.body,
    });
  }

  @Route('offerPlace', allowMembers)
  offerPlace(@Context() context: RequestContext<'offerPlace'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'offer',
      userId: context.userId,
      ...context.body,
    });
  }

  @Route('acceptOffer', allowSignup('admin', 'player'))
  acceptOffer(@Context() context: RequestContext<'acceptOffer'>): Promise<Session> {
    return this.sessions.runCommands(context, { type: 'acceptOffer', userId: context.userId });
  }

  @Route('withdrawOffer', allowMembers)
  withdrawOffer(@Context() context: RequestContext<'withdrawOffer'>): Promise<Session> {
    return this.sessions.runCommands(context, { type: 'withdrawOffer', userId: context.userId });
  }

  @Route('checkIn', allowMembers)
  checkIn(@Context() context: RequestContext<'checkIn'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'checkIn',
      userId: context.userId,
      ...context.body,
    });
  }

  @Route('reportRunningLate', allowMembers)
  reportRunningLate(@Context() context: RequestContext<'reportRunningLate'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'reportRunningLate',
      userId: context.userId,
    });
  }
}

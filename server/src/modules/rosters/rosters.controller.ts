import type { ResponseOf, Session } from '@arba/domain';
import { Controller } from '@nestjs/common';

import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { Settings } from '#platform/settings';

import { RostersService } from './rosters.service';

@Controller()
export class RostersController {
  constructor(
    private readonly rosters: RostersService,
    private readonly settings: Settings,
  ) {}

  @Route('findRosterCandidates', allowSession('admin'))
  findRosterCandidates(
    @Context() context: RequestContext<'findRosterCandidates'>,
  ): Promise<ResponseOf<'findRosterCandidates'>> {
    return this.rosters.findCandidates(context);
  }

  @Route('applyRoster', allowSession('admin'))
  applyRoster(@Context() context: RequestContext<'applyRoster'>): Promise<Session> {
    return this.rosters.applyRoster(context);
  }

  @Route('getSessionLink', allowSession('admin', 'player', 'formerMember'))
  getSessionLink(
    @Context() context: RequestContext<'getSessionLink'>,
  ): ResponseOf<'getSessionLink'> {
    return { url: `${this.settings.publicUrl}/sessions/${context.params.id}` };
  }
}

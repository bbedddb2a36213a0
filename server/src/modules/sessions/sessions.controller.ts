import type { Page, Session } from '@arba/domain';
import { Controller } from '@nestjs/common';
import type { JsonText } from '#platform/http/json-text';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowSession } from './session-access';
import { getSessionJson, listSessionViews } from './session-views';
import { SessionsService } from './sessions.service';

@Controller()
export class SessionsController {
  constructor(private readonly sessions: SessionsService) {}

  @Route('createSession', 'signedIn')
  createSession(@Context() context: RequestContext<'createSession'>): Promise<Session> {
    return this.sessions.createSession(context);
  }

  @Route('listSessions', 'signedIn')
  listSessions(
    @Context() context: RequestContext<'listSessions'>,
  ): Promise<JsonText<Page<Session>>> {
    return listSessionViews(context);
  }

  @Route('getSession', allowSession('admin', 'player', 'formerMember'))
  getSession(@Context() context: RequestContext<'getSession'>): Promise<JsonText<Session>> {
    return getSessionJson(context, context.params.id);
  }

  @Route('updateSession', allowSession('admin'))
  updateSession(@Context() context: RequestContext<'updateSession'>): Promise<Session> {
    return this.sessions.updateSession(context);
  }

  @Route('cancelSession', allowSession('admin'))
  cancelSession(@Context() context: RequestContext<'cancelSession'>): Promise<Session> {
    return this.sessions.runCommands(context, { type: 'cancel' });
  }

  @Route('finishSession', allowSession('admin'))
  finishSession(@Context() context: RequestContext<'finishSession'>): Promise<Session> {
    return this.sessions.markAttendance(context, { type: 'finish', ...context.body });
  }

  @Route('correctSession', allowSession('admin'))
  correctSession(@Context() context: RequestContext<'correctSession'>): Promise<Session> {
    return this.sessions.markAttendance(context, { type: 'correct', ...context.body });
  }
}

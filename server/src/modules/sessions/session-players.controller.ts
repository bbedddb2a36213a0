import type { Page, Person, Session } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { requireChild } from '#platform/access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { GuestsService } from './guests.service';
import { allowSession, allowSignup } from './session-access';
import { SessionPlayersService } from './session-players.service';
import { SessionsService } from './sessions.service';
import { SignupEntity } from './signup.entity';

const allowAdminOfSignup = requireChild(allowSession('admin'), (db, { id, userId }) =>
  db.existsBy(SignupEntity, { sessionId: id, userId }),
);

/** What an admin does with other people's places, and a member with their guests'. */
@Controller()
export class SessionPlayersController {
  constructor(
    private readonly sessions: SessionsService,
    private readonly players: SessionPlayersService,
    private readonly guests: GuestsService,
  ) {}

  @Route('listSessionCandidates', allowSession('admin'))
  listCandidates(
    @Context() context: RequestContext<'listSessionCandidates'>,
  ): Promise<Page<Person>> {
    return this.players.listCandidates(context);
  }

  @Route('addSessionPlayer', allowSession('admin'))
  addPlayer(@Context() context: RequestContext<'addSessionPlayer'>): Promise<Session> {
    return this.players.addPlayer(context);
  }

  @Route('removeSessionPlayer', allowAdminOfSignup)
  removePlayer(@Context() context: RequestContext<'removeSessionPlayer'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'removePlayer',
      userId: context.params.userId,
    });
  }

  @Route('checkInSessionPlayer', allowAdminOfSignup)
  checkInPlayer(@Context() context: RequestContext<'checkInSessionPlayer'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'checkIn',
      userId: context.params.userId,
      method: 'admin',
    });
  }

  @Route('correctCheckIn', allowAdminOfSignup)
  correctCheckIn(@Context() context: RequestContext<'correctCheckIn'>): Promise<Session> {
    return this.sessions.runCommands(context, {
      type: 'correctCheckIn',
      userId: context.params.userId,
      ...context.body,
    });
  }

  @Route('addGuest', allowSignup('admin', 'player'))
  addGuest(@Context() context: RequestContext<'addGuest'>): Promise<Session> {
    return this.guests.addGuest(context);
  }

  @Route('actForGuest', allowSession('admin', 'player'))
  actForGuest(@Context() context: RequestContext<'actForGuest'>): Promise<Session> {
    return this.guests.actForGuest(context);
  }
}

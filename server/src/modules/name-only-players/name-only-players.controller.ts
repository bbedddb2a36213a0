import type { Person } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowNameOnlyPlayer } from './name-only-player-access';
import { NameOnlyPlayersService } from './name-only-players.service';

@Controller()
export class NameOnlyPlayersController {
  constructor(private readonly players: NameOnlyPlayersService) {}

  @Route('createGroupNameOnlyPlayer', allowGroup('admin'))
  createInGroup(@Context() context: RequestContext<'createGroupNameOnlyPlayer'>): Promise<Person> {
    return this.players.createPlayer(context, { ...context.body, groupId: context.params.id });
  }

  @Route('createSessionNameOnlyPlayer', allowSession('admin'))
  createInSession(
    @Context() context: RequestContext<'createSessionNameOnlyPlayer'>,
  ): Promise<Person> {
    return this.players.createPlayer(context, { ...context.body, sessionId: context.params.id });
  }

  @Route('updateNameOnlyPlayer', allowNameOnlyPlayer('admin'))
  updatePlayer(@Context() context: RequestContext<'updateNameOnlyPlayer'>): Promise<Person> {
    return this.players.updatePlayer(context);
  }
}

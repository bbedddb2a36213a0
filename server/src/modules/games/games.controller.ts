import type { ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGame } from '#modules/sessions/game-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { CoPlayersService } from './co-players.service';

@Controller()
export class GamesController {
  constructor(private readonly coPlayers: CoPlayersService) {}

  @Route('listCoPlayers', allowGame('admin'))
  listCoPlayers(
    @Context() context: RequestContext<'listCoPlayers'>,
  ): Promise<ResponseOf<'listCoPlayers'>> {
    return this.coPlayers.listCoPlayers(context);
  }

  @Route('inviteCoPlayer', allowGame('admin'))
  inviteCoPlayer(@Context() context: RequestContext<'inviteCoPlayer'>): Promise<void> {
    return this.coPlayers.inviteCoPlayer(context);
  }

  @Route('declineGameInvitation', allowGame('player'))
  declineGameInvitation(
    @Context() context: RequestContext<'declineGameInvitation'>,
  ): Promise<void> {
    return this.coPlayers.declineInvitation(context);
  }
}

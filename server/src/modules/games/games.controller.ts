import type { ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { GameMembershipEntity } from '#modules/sessions/game-membership.entity';
import { defineAccess } from '#platform/access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { CoPlayersService } from './co-players.service';

const allowGame = defineAccess(async (db, userId, { id }) => {
  const membership = await db.findOneBy(GameMembershipEntity, { sessionId: id, userId });
  return membership?.role ?? null;
});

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

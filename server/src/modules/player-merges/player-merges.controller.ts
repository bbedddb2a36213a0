import { Controller } from '@nestjs/common';
import { allowNameOnlyPlayer } from '#modules/name-only-players/name-only-player-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { PlayerMergesService } from './player-merges.service';

@Controller()
export class PlayerMergesController {
  constructor(private readonly merges: PlayerMergesService) {}

  @Route('mergeNameOnlyPlayer', allowNameOnlyPlayer('admin'))
  mergePlayer(@Context() context: RequestContext<'mergeNameOnlyPlayer'>): Promise<void> {
    return this.merges.mergeIntoMember(context);
  }
}

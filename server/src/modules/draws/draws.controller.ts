import type { Draw, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowSession } from '#modules/sessions/session-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { listDrawViews } from './draw-views';
import { DrawsService } from './draws.service';

@Controller()
export class DrawsController {
  constructor(private readonly draws: DrawsService) {}

  @Route('listDraws', allowSession('admin', 'player', 'formerMember'))
  listDraws(@Context() context: RequestContext<'listDraws'>): Promise<Page<Draw>> {
    return listDrawViews(context);
  }

  @Route('createDraw', allowSession('admin'))
  createDraw(@Context() context: RequestContext<'createDraw'>): Promise<Draw> {
    return this.draws.createDraw(context);
  }

  @Route('swapDrawPlayers', allowSession('admin'))
  swapDrawPlayers(@Context() context: RequestContext<'swapDrawPlayers'>): Promise<Draw> {
    return this.draws.swapDrawPlayers(context);
  }

  @Route('undoDrawSwap', allowSession('admin'))
  undoDrawSwap(@Context() context: RequestContext<'undoDrawSwap'>): Promise<Draw> {
    return this.draws.undoDrawSwap(context);
  }
}

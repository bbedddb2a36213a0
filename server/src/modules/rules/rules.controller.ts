import type { ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { RulesService } from './rules.service';

@Controller()
export class RulesController {
  constructor(private readonly rules: RulesService) {}

  @Route('updateGroupRules', allowGroup('admin'))
  updateGroupRules(
    @Context() context: RequestContext<'updateGroupRules'>,
  ): Promise<ResponseOf<'updateGroupRules'>> {
    return this.rules.updateRules(context);
  }

  @Route('applyGroupRules', allowGroup('admin'))
  applyGroupRules(@Context() context: RequestContext<'applyGroupRules'>): Promise<void> {
    return this.rules.applyRules(context);
  }
}

import type { Member, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { listMemberViews } from './member-views';

@Controller()
export class MembersController {
  @Route('listMembers', allowGroup('admin', 'player'))
  listMembers(@Context() context: RequestContext<'listMembers'>): Promise<Page<Member>> {
    return listMemberViews(context);
  }
}

import type { Group, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowGroup } from './group-access';
import { GroupsService } from './groups.service';

@Controller()
export class GroupsController {
  constructor(private readonly groups: GroupsService) {}

  @Route('createGroup', 'signedIn')
  createGroup(@Context() context: RequestContext<'createGroup'>): Promise<Group> {
    return this.groups.createGroup(context);
  }

  @Route('listGroups', 'signedIn')
  listGroups(@Context() context: RequestContext<'listGroups'>): Promise<Page<Group>> {
    return this.groups.listGroups(context);
  }

  @Route('getGroup', allowGroup('admin', 'player'))
  getGroup(@Context() context: RequestContext<'getGroup'>): Promise<Group> {
    return this.groups.getGroup(context, context.params.id);
  }

  @Route('renameGroup', allowGroup('admin'))
  renameGroup(@Context() context: RequestContext<'renameGroup'>): Promise<Group> {
    return this.groups.renameGroup(context);
  }
}

import type { Member, Page, ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { DeparturesService } from './departures.service';
import { MemberRolesService } from './member-roles.service';
import { listMemberViews } from './member-views';

@Controller()
export class MembersController {
  constructor(
    private readonly roles: MemberRolesService,
    private readonly departures: DeparturesService,
  ) {}

  @Route('listMembers', allowGroup('admin', 'player'))
  listMembers(@Context() context: RequestContext<'listMembers'>): Promise<Page<Member>> {
    return listMemberViews(context);
  }

  @Route('changeMemberRole', allowGroup('admin'))
  changeMemberRole(@Context() context: RequestContext<'changeMemberRole'>): Promise<void> {
    return this.roles.changeRole(context);
  }

  @Route('handOverGroup', allowGroup('admin'))
  handOverGroup(@Context() context: RequestContext<'handOverGroup'>): Promise<void> {
    return this.roles.handOverGroup(context);
  }

  @Route('removeMember', allowGroup('admin'))
  removeMember(@Context() context: RequestContext<'removeMember'>): Promise<void> {
    return this.departures.removeMember(context);
  }

  @Route('previewLeavingGroup', allowGroup('admin', 'player'))
  previewLeavingGroup(
    @Context() context: RequestContext<'previewLeavingGroup'>,
  ): Promise<ResponseOf<'previewLeavingGroup'>> {
    return this.departures.previewLeaving(context);
  }

  @Route('leaveGroup', allowGroup('admin', 'player'))
  leaveGroup(@Context() context: RequestContext<'leaveGroup'>): Promise<void> {
    return this.departures.leaveGroup(context, context.params.id, context.userId);
  }
}

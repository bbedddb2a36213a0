import type { Invite, ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowGroup } from '#modules/groups/group-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowInvite } from './invite-access';
import { InvitesService } from './invites.service';

@Controller()
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Route('createGroupInvite', allowGroup('admin'))
  createGroupInvite(@Context() context: RequestContext<'createGroupInvite'>): Promise<Invite> {
    return this.invites.createGroupInvite(context);
  }

  @Route('acceptInvite', 'signedIn')
  acceptInvite(
    @Context() context: RequestContext<'acceptInvite'>,
  ): Promise<ResponseOf<'acceptInvite'>> {
    return this.invites.acceptInvite(context);
  }

  @Route('revokeInvite', allowInvite('admin'))
  revokeInvite(@Context() context: RequestContext<'revokeInvite'>): Promise<Invite> {
    return this.invites.revokeInvite(context);
  }
}

import type { Invite, Page } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { allowClub } from '#modules/clubs/club-access';
import { allowGroup } from '#modules/groups/group-access';
import { allowNameOnlyPlayer } from '#modules/name-only-players/name-only-player-access';
import { allowGame } from '#modules/sessions/game-access';
import { Context, Route, type RequestContext } from '#platform/http/route';
import { allowInvite } from './invite-access';
import {
  InvitesService,
  type CreateInviteContext,
  type ListInvitesContext,
} from './invites.service';

/** The calls of those who invite. */
@Controller()
export class InviteLinksController {
  constructor(private readonly invites: InvitesService) {}

  @Route('createGroupInvite', allowGroup('admin'))
  createGroupInvite(@Context() context: CreateInviteContext): Promise<Invite> {
    return this.invites.createInvite(context, { groupId: context.params.id });
  }

  @Route('listGroupInvites', allowGroup('admin'))
  listGroupInvites(@Context() context: ListInvitesContext): Promise<Page<Invite>> {
    return this.invites.listInvites(context, { groupId: context.params.id });
  }

  @Route('createGameInvite', allowGame('admin'))
  createGameInvite(@Context() context: CreateInviteContext): Promise<Invite> {
    return this.invites.createInvite(context, { sessionId: context.params.id });
  }

  @Route('listGameInvites', allowGame('admin'))
  listGameInvites(@Context() context: ListInvitesContext): Promise<Page<Invite>> {
    return this.invites.listInvites(context, { sessionId: context.params.id });
  }

  @Route('createClubInvite', allowClub('staff'))
  createClubInvite(@Context() context: CreateInviteContext): Promise<Invite> {
    return this.invites.createInvite(context, { clubId: context.params.id });
  }

  @Route('listClubInvites', allowClub('staff'))
  listClubInvites(@Context() context: ListInvitesContext): Promise<Page<Invite>> {
    return this.invites.listInvites(context, { clubId: context.params.id });
  }

  @Route('createPersonalInvite', allowNameOnlyPlayer('admin'))
  createPersonalInvite(@Context() context: CreateInviteContext): Promise<Invite> {
    return this.invites.createInvite(context, { playerId: context.params.id });
  }

  @Route('listPersonalInvites', allowNameOnlyPlayer('admin'))
  listPersonalInvites(@Context() context: ListInvitesContext): Promise<Page<Invite>> {
    return this.invites.listInvites(context, { playerId: context.params.id });
  }

  @Route('revokeInvite', allowInvite('admin'))
  revokeInvite(@Context() context: RequestContext<'revokeInvite'>): Promise<Invite> {
    return this.invites.revokeInvite(context);
  }
}

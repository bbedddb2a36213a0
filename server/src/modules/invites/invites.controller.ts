import type { InviteDestination, InvitePreview, ResponseOf } from '@arba/domain';
import { Controller } from '@nestjs/common';
import { Context, Route, type PublicContext, type RequestContext } from '#platform/http/route';
import { InviteAcceptanceService } from './invite-acceptance.service';
import { InvitePreviewsService } from './invite-previews.service';

/** The calls of those who are invited. */
@Controller()
export class InvitesController {
  constructor(
    private readonly previews: InvitePreviewsService,
    private readonly acceptance: InviteAcceptanceService,
  ) {}

  @Route('previewInvite', 'public')
  previewInvite(@Context() context: PublicContext<'previewInvite'>): Promise<InvitePreview> {
    return this.previews.getPreview(context, context.params.code, context.networkAddress);
  }

  @Route('getInviteDestination', 'signedIn')
  getInviteDestination(
    @Context() context: RequestContext<'getInviteDestination'>,
  ): Promise<ResponseOf<'getInviteDestination'>> {
    return this.acceptance.getDestination(context);
  }

  @Route('acceptInvite', 'signedIn')
  acceptInvite(@Context() context: RequestContext<'acceptInvite'>): Promise<InviteDestination> {
    return this.acceptance.acceptInvite(context);
  }
}

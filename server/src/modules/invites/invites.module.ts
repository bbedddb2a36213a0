import { Module } from '@nestjs/common';
import { ClubsModule } from '#modules/clubs/clubs.module';
import { GroupsModule } from '#modules/groups/groups.module';
import { PlayerMergesModule } from '#modules/player-merges/player-merges.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { InviteAcceptanceService } from './invite-acceptance.service';
import { InviteLinksController } from './invite-links.controller';
import { InvitePreviewsService } from './invite-previews.service';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({
  imports: [ClubsModule, GroupsModule, PlayerMergesModule, SessionsModule],
  controllers: [InviteLinksController, InvitesController],
  providers: [InvitesService, InvitePreviewsService, InviteAcceptanceService],
})
export class InvitesModule {}

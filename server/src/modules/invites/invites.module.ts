import { Module } from '@nestjs/common';
import { GroupsModule } from '#modules/groups/groups.module';
import { InvitesController } from './invites.controller';
import { InvitesService } from './invites.service';

@Module({ imports: [GroupsModule], controllers: [InvitesController], providers: [InvitesService] })
export class InvitesModule {}

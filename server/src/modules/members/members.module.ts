import { Module } from '@nestjs/common';
import { GroupsModule } from '#modules/groups/groups.module';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { DeparturesService } from './departures.service';
import { MemberRolesService } from './member-roles.service';
import { MembersController } from './members.controller';

@Module({
  imports: [GroupsModule, NoticesModule, SessionsModule],
  controllers: [MembersController],
  providers: [MemberRolesService, DeparturesService],
  exports: [DeparturesService, MemberRolesService],
})
export class MembersModule {}

import { Module } from '@nestjs/common';
import { GroupsModule } from '#modules/groups/groups.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { RulesController } from './rules.controller';
import { RulesService } from './rules.service';

@Module({
  imports: [GroupsModule, SessionsModule],
  controllers: [RulesController],
  providers: [RulesService],
})
export class RulesModule {}

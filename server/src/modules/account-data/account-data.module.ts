import { Module } from '@nestjs/common';
import { MembersModule } from '#modules/members/members.module';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { AccountDataController } from './account-data.controller';
import { AccountDeletionService } from './account-deletion.service';
import { GameDeparturesService } from './game-departures.service';

@Module({
  imports: [MembersModule, NoticesModule, SessionsModule],
  controllers: [AccountDataController],
  providers: [AccountDeletionService, GameDeparturesService],
})
export class AccountDataModule {}

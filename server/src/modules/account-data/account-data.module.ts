import { Module } from '@nestjs/common';
import { BookingsModule } from '#modules/bookings/bookings.module';
import { MembersModule } from '#modules/members/members.module';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { AccountDataController } from './account-data.controller';
import { AccountDeletionService } from './account-deletion.service';
import { ClubDeparturesService } from './club-departures.service';
import { GameDeparturesService } from './game-departures.service';

@Module({
  imports: [BookingsModule, MembersModule, NoticesModule, SessionsModule],
  controllers: [AccountDataController],
  providers: [AccountDeletionService, ClubDeparturesService, GameDeparturesService],
})
export class AccountDataModule {}

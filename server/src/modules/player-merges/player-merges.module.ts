import { Module } from '@nestjs/common';
import { GroupsModule } from '#modules/groups/groups.module';
import { LedgerModule } from '#modules/ledger/ledger.module';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { HistoryMover } from './history-mover';
import { PlayerMergesController } from './player-merges.controller';
import { PlayerMergesService } from './player-merges.service';
import { SignupMover } from './signup-mover';

@Module({
  imports: [GroupsModule, LedgerModule, NoticesModule, SessionsModule],
  controllers: [PlayerMergesController],
  providers: [PlayerMergesService, SignupMover, HistoryMover],
  exports: [PlayerMergesService],
})
export class PlayerMergesModule {}

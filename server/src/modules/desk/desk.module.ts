import { Module } from '@nestjs/common';
import { LedgerModule } from '#modules/ledger/ledger.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { DeskController } from './desk.controller';
import { DeskService } from './desk.service';

@Module({
  imports: [LedgerModule, SessionsModule],
  controllers: [DeskController],
  providers: [DeskService],
})
export class DeskModule {}

import { Module } from '@nestjs/common';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { ChargeStore } from './charge-store';
import { ChargesController } from './charges.controller';
import { DeskReceiptsService } from './desk-receipts.service';
import { DeskRefundsListener } from './desk-refunds.listener';
import { LedgerController } from './ledger.controller';
import { SessionChargesService } from './session-charges.service';
import { SettlementService } from './settlement.service';
import { SplitListener } from './split.listener';

@Module({
  imports: [SessionsModule, NoticesModule],
  controllers: [ChargesController, LedgerController],
  providers: [
    ChargeStore,
    DeskReceiptsService,
    DeskRefundsListener,
    SessionChargesService,
    SettlementService,
    SplitListener,
  ],
  exports: [ChargeStore, DeskReceiptsService],
})
export class LedgerModule {}

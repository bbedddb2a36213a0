import { Module } from '@nestjs/common';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { HistoryController } from './history.controller';
import { SessionOutcomesListener } from './session-outcomes.listener';

@Module({
  imports: [SessionsModule],
  controllers: [HistoryController],
  providers: [SessionOutcomesListener],
})
export class HistoryModule {}

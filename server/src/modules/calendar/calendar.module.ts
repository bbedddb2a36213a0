import { Module } from '@nestjs/common';

import { SessionsModule } from '#modules/sessions/sessions.module';

import { CalendarRevisionsListener } from './calendar-revisions.listener';
import { CalendarController } from './calendar.controller';
import { CalendarService } from './calendar.service';

@Module({
  imports: [SessionsModule],
  controllers: [CalendarController],
  providers: [CalendarRevisionsListener, CalendarService],
})
export class CalendarModule {}

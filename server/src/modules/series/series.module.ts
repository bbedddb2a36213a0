import { Module } from '@nestjs/common';

import { BookingsModule } from '#modules/bookings/bookings.module';
import { SessionsModule } from '#modules/sessions/sessions.module';

import { OccurrencesService } from './occurrences.service';
import { SeriesController } from './series.controller';
import { SeriesService } from './series.service';

@Module({
  imports: [BookingsModule, SessionsModule],
  controllers: [SeriesController],
  providers: [OccurrencesService, SeriesService],
})
export class SeriesModule {}

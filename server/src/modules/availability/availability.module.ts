import { Module } from '@nestjs/common';
import { ClubsModule } from '#modules/clubs/clubs.module';
import { AvailabilityController } from './availability.controller';
import { ClubRatesService } from './club-rates.service';
import { CourtBlocksService } from './court-blocks.service';

@Module({
  imports: [ClubsModule],
  controllers: [AvailabilityController],
  providers: [CourtBlocksService, ClubRatesService],
})
export class AvailabilityModule {}

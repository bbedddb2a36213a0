import { Module } from '@nestjs/common';
import { ClubStaffService } from './club-staff.service';
import { ClubsController } from './clubs.controller';
import { ClubsService } from './clubs.service';

@Module({
  controllers: [ClubsController],
  providers: [ClubsService, ClubStaffService],
  exports: [ClubsService, ClubStaffService],
})
export class ClubsModule {}

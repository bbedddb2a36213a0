import { Module } from '@nestjs/common';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { BookingChatService } from './booking-chat.service';
import { BookingNotifier } from './booking-notifier';
import { BookingSync } from './booking-sync';
import { BookingThreadController } from './booking-thread.controller';
import { BookingsService } from './bookings.service';
import { OrganiserRequestsController } from './organiser-requests.controller';
import { RequestActionsService } from './request-actions.service';
import { StaffRequestsController } from './staff-requests.controller';

@Module({
  imports: [NoticesModule, SessionsModule],
  controllers: [BookingThreadController, OrganiserRequestsController, StaffRequestsController],
  providers: [
    BookingChatService,
    BookingNotifier,
    BookingSync,
    BookingsService,
    RequestActionsService,
  ],
  exports: [BookingsService],
})
export class BookingsModule {}

import { Module } from '@nestjs/common';
import { NoticesModule } from '#modules/notices/notices.module';
import { ReminderSender } from './reminder-sender';
import { RemindersController } from './reminders.controller';
import { RemindersService } from './reminders.service';

@Module({
  imports: [NoticesModule],
  controllers: [RemindersController],
  providers: [RemindersService, ReminderSender],
})
export class RemindersModule {}

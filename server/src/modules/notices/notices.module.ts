import { Module } from '@nestjs/common';
import { EmailSettingsService } from './email-settings.service';
import { NoticeMailer } from './notice-mailer';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';
import { ReadMarksService } from './read-marks.service';

@Module({
  controllers: [NoticesController],
  providers: [NoticesService, NoticeMailer, ReadMarksService, EmailSettingsService],
  exports: [NoticesService],
})
export class NoticesModule {}

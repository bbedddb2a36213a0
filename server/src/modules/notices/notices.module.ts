import { Module } from '@nestjs/common';
import { NoticeMailer } from './notice-mailer';
import { NoticesController } from './notices.controller';
import { NoticesService } from './notices.service';

@Module({
  controllers: [NoticesController],
  providers: [NoticesService, NoticeMailer],
  exports: [NoticesService],
})
export class NoticesModule {}

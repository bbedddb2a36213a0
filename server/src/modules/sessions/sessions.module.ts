import { Module } from '@nestjs/common';
import { NoticesModule } from '#modules/notices/notices.module';
import { PlacesController } from './places.controller';
import { SessionAuditListener } from './session-audit.listener';
import { SessionCommandsService } from './session-commands.service';
import { SessionNoticesListener } from './session-notices.listener';
import { SessionsController } from './sessions.controller';
import { SessionsService } from './sessions.service';

@Module({
  imports: [NoticesModule],
  controllers: [SessionsController, PlacesController],
  providers: [
    SessionsService,
    SessionCommandsService,
    SessionAuditListener,
    SessionNoticesListener,
  ],
  exports: [SessionsService, SessionCommandsService],
})
export class SessionsModule {}

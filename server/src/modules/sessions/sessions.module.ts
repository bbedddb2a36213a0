import { Module } from '@nestjs/common';
import { NoticesModule } from '#modules/notices/notices.module';
import { GuestsService } from './guests.service';
import { PlacesController } from './places.controller';
import { SessionAuditListener } from './session-audit.listener';
import { SessionCommandsService } from './session-commands.service';
import { SessionNoticesListener } from './session-notices.listener';
import { SessionPlayersController } from './session-players.controller';
import { SessionPlayersService } from './session-players.service';
import { SessionsController } from './sessions.controller';
import { SessionsService } from './sessions.service';

@Module({
  imports: [NoticesModule],
  controllers: [SessionsController, PlacesController, SessionPlayersController],
  providers: [
    SessionsService,
    SessionCommandsService,
    SessionPlayersService,
    GuestsService,
    SessionAuditListener,
    SessionNoticesListener,
  ],
  exports: [SessionsService, SessionCommandsService, GuestsService],
})
export class SessionsModule {}

import { Module } from '@nestjs/common';
import { NoticesModule } from '#modules/notices/notices.module';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { CoPlayersService } from './co-players.service';
import { GamesController } from './games.controller';

@Module({
  imports: [NoticesModule, SessionsModule],
  controllers: [GamesController],
  providers: [CoPlayersService],
})
export class GamesModule {}

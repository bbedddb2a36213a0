import { Module } from '@nestjs/common';

import { NameOnlyPlayersModule } from '#modules/name-only-players/name-only-players.module';
import { SessionsModule } from '#modules/sessions/sessions.module';

import { RostersController } from './rosters.controller';
import { RostersService } from './rosters.service';

@Module({
  imports: [NameOnlyPlayersModule, SessionsModule],
  controllers: [RostersController],
  providers: [RostersService],
})
export class RostersModule {}

import { Module } from '@nestjs/common';
import { SessionsModule } from '#modules/sessions/sessions.module';
import { DrawRosterListener } from './draw-roster.listener';
import { DrawsController } from './draws.controller';
import { DrawsService } from './draws.service';

@Module({
  imports: [SessionsModule],
  controllers: [DrawsController],
  providers: [DrawsService, DrawRosterListener],
})
export class DrawsModule {}

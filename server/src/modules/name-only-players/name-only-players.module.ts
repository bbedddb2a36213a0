import { Module } from '@nestjs/common';
import { GroupsModule } from '#modules/groups/groups.module';
import { NameOnlyPlayersController } from './name-only-players.controller';
import { NameOnlyPlayersService } from './name-only-players.service';

@Module({
  imports: [GroupsModule],
  controllers: [NameOnlyPlayersController],
  providers: [NameOnlyPlayersService],
  exports: [NameOnlyPlayersService],
})
export class NameOnlyPlayersModule {}

import { Module } from '@nestjs/common';
import { BlockedPeopleService } from './blocked-people.service';
import { ModerationController } from './moderation.controller';
import { ReportsService } from './reports.service';

@Module({ controllers: [ModerationController], providers: [BlockedPeopleService, ReportsService] })
export class ModerationModule {}

import { Module } from '@nestjs/common';
import { ImagesModule } from '#modules/images/images.module';
import { GuidesController } from './guides.controller';
import { GuidesService } from './guides.service';

@Module({ imports: [ImagesModule], controllers: [GuidesController], providers: [GuidesService] })
export class GuidesModule {}

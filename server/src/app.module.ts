import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PlatformModule, type PlatformOptions } from '#platform/platform.module';
import { connectDatabase } from './database';
import * as featureModules from './modules';

@Module({})
export class AppModule {
  static register(options: PlatformOptions): DynamicModule {
    return {
      module: AppModule,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({ retryAttempts: 0 }),
          dataSourceFactory: () => connectDatabase(options.settings, options.logger),
        }),
        PlatformModule.register(options),
        ...Object.values(featureModules),
      ],
    };
  }
}

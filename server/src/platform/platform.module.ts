import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR } from '@nestjs/core';
import { IdentityProvider } from './auth/identity-provider';
import { TokenService } from './auth/token.service';
import { Clock } from './clock';
import { CommandRunner } from './commands/command-runner';
import { Transactions } from './database/transactions';
import { ApiErrorFilter } from './http/api-error.filter';
import { RequestPipeline } from './http/request-pipeline';
import { JobQueue } from './jobs/job-queue';
import { Sweeper } from './jobs/sweeper';
import { LiveUpdates } from './live/live-updates';
import { LOGGER, type Logger } from './logger';
import { Mailer } from './mail/mailer';
import { RateLimiter } from './rate-limits/rate-limiter';
import { Settings } from './settings';

export interface PlatformOptions {
  settings: Settings;
  clock: Clock;
  logger: Logger;
}

@Module({})
export class PlatformModule {
  static register({ settings, clock, logger }: PlatformOptions): DynamicModule {
    const sharedProviders = [
      { provide: Settings, useValue: settings },
      { provide: Clock, useValue: clock },
      { provide: LOGGER, useValue: logger },
      IdentityProvider,
      JobQueue,
      LiveUpdates,
      Mailer,
      RateLimiter,
      Sweeper,
      TokenService,
      Transactions,
    ];
    return {
      module: PlatformModule,
      global: true,
      providers: [
        ...sharedProviders,
        CommandRunner,
        { provide: APP_INTERCEPTOR, useClass: RequestPipeline },
        { provide: APP_FILTER, useClass: ApiErrorFilter },
      ],
      exports: sharedProviders,
    };
  }
}

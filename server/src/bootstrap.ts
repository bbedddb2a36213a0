import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { DestinationStream } from 'pino';
import { serveInvitePages } from '#modules/invites/invite-page';
import { TokenService } from '#platform/auth/token.service';
import { systemClock, type Clock } from '#platform/clock';
import { serveAppLinkFiles } from '#platform/http/app-links';
import { createHttpAdapter } from '#platform/http/http-adapter';
import { serveOpenApi } from '#platform/http/openapi';
import { addSecurityHeaders } from '#platform/http/security-headers';
import { acceptUploads } from '#platform/http/uploads';
import { serveWebApp } from '#platform/http/web-app';
import { Sweeper } from '#platform/jobs/sweeper';
import { createLogger, toNestLogger } from '#platform/logger';
import type { Settings } from '#platform/settings';
import { AppModule } from './app.module';
import { runMigrations } from './database';

export { readSettings } from '#platform/settings';

interface BootstrapOptions {
  settings: Settings;
  clock?: Clock;
  /** Receives the log lines instead of standard output. */
  logDestination?: DestinationStream;
  /** The exported web app. Without it only the API is served. */
  webDirectory?: string;
  /** Runs before the server listens, so that an entry point can register Fastify plugins. */
  configure?: (app: NestFastifyApplication) => Promise<void>;
}

interface RunningServer {
  app: NestFastifyApplication;
  /** Does the work that is due by the clock without waiting for the next sweep interval. */
  runSweeps: () => Promise<void>;
}

/** Migrates the database and starts the server. Every entry point goes through this function. */
export async function bootstrap(options: BootstrapOptions): Promise<RunningServer> {
  const { settings, clock = systemClock, logDestination, webDirectory, configure } = options;
  const logger = createLogger(settings, logDestination);
  await runMigrations(settings.databaseUrl);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.register({ settings, clock, logger }),
    createHttpAdapter(settings, clock, logger),
    { logger: toNestLogger(logger), bodyParser: false, abortOnError: false },
  );
  app.setGlobalPrefix('api');
  addSecurityHeaders(app, { hasWebApp: webDirectory !== undefined });
  acceptUploads(app.getHttpAdapter().getInstance(), app.get(TokenService));
  serveOpenApi(app);
  if (webDirectory) {
    await serveWebApp(app, webDirectory);
    await serveInvitePages(app, webDirectory);
    serveAppLinkFiles(app.getHttpAdapter().getInstance(), settings);
  }
  await configure?.(app);
  await app.listen(settings.port, settings.host);
  return { app, runSweeps: () => app.get(Sweeper).runSweeps() };
}

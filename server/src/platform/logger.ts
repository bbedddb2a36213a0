import type { LoggerService } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type Logger } from 'pino';
import type { Settings } from './settings';

export type { Logger };

export const LOGGER = Symbol('LOGGER');

export function createLogger(settings: Settings, destination?: DestinationStream): Logger {
  return pino(
    {
      level: settings.logLevel,
      // A URL can hold an invite code, and a query error holds its parameters, so neither is logged.
      serializers: {
        req: (request: FastifyRequest) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        err: (error: NodeJS.ErrnoException) => ({
          type: error.name,
          code: error.code,
          stack: error.stack,
        }),
      },
    },
    destination,
  );
}

export function toNestLogger(logger: Logger): LoggerService {
  return {
    log: (message: unknown) => logger.debug(message),
    warn: (message: unknown) => logger.warn(message),
    error: (message: unknown) => logger.error(message),
  };
}

import pg from 'pg';
import type { Logger } from '#platform/logger';

/** A pool for a library that keeps a connection checked out. A lost connection is only logged. */
export function createSidePool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'Database connection lost');
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    application_name: 'arba',
  });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

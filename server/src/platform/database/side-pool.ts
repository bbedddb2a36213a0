import pg from 'pg';
import type { Logger } from '#platform/logger';

const SIDE_POOL_TIMEOUT_MS = 20_000;

/** Makes the operating system notice a database host that vanished without closing the socket. */
export const KEEP_ALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 30_000 };

/**
 * Every pooled client needs this listener for its whole life. A pool removes its own when it hands
 * a client out, and an `error` event before the borrower listens would end the process.
 */
export function createConnectionErrorListener(logger: Logger): (error: Error) => void {
  return (error) => logger.warn({ err: error }, 'Database connection lost');
}

/** A pool for a library that keeps a connection checked out. A lost connection is only logged. */
export function createSidePool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const logConnectionError = createConnectionErrorListener(logger);
  const pool = new pg.Pool({
    ...KEEP_ALIVE_OPTIONS,
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: SIDE_POOL_TIMEOUT_MS,
    statement_timeout: SIDE_POOL_TIMEOUT_MS,
    application_name: 'arba',
  });
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

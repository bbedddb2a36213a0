import type { Pool, PoolClient } from 'pg';
import { createSidePool } from '#platform/database/side-pool';
import type { Logger } from '#platform/logger';

/**
 * The pool for socket.io's PostgreSQL adapter. The adapter never releases a LISTEN connection that
 * drops, and does not replay what it missed meanwhile, so this pool releases that connection and
 * calls `onListeningAgain` once its replacement listens.
 */
export function createAdapterPool(
  databaseUrl: string,
  logger: Logger,
  onListeningAgain: () => void,
): Pool {
  const pool = createSidePool(databaseUrl, 2, logger);
  const checkedOutClients = new WeakSet<PoolClient>();
  let hasMissedMessages = false;

  pool.on('acquire', (client) => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', (client) => {
    const isListener = (): boolean => client.listenerCount('notification') > 0;
    client.on('end', () => {
      if (isListener()) hasMissedMessages = true;
      // Deferred, so that a failed pool.query releases its own client first.
      setImmediate(() => checkedOutClients.has(client) && client.release(true));
    });
    // `drain` follows the completion of the LISTEN statement.
    client.on('drain', () => {
      if (!hasMissedMessages || !isListener()) return;
      hasMissedMessages = false;
      onListeningAgain();
    });
  });
  return pool;
}

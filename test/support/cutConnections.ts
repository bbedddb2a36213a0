import type { TestEnvironment } from './testEnvironment';

/**
 * Terminates the servers' connections to the test's own database, and returns how many there were.
 * It waits up to `timeoutMs` for each to end; with 0 it signals all of them at once.
 */
export async function cutDatabaseConnections(
  { database }: Pick<TestEnvironment, 'database'>,
  timeoutMs = 5_000,
) {
  const { rowCount } = await database.query(
    `SELECT pg_terminate_backend(pid, $1) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'arba'`,
    [timeoutMs],
  );
  return rowCount;
}

/** How many server processes are listening for live messages on the test's own database. */
export async function countLiveListeners({ database }: Pick<TestEnvironment, 'database'>) {
  const { rowCount } = await database.query(
    `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND state = 'idle' AND query = 'LISTEN arba_live'`,
  );
  return rowCount;
}

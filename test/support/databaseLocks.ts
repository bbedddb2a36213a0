import { onTestFinished } from 'vitest';
import type { TestEnvironment } from './testEnvironment';

type DatabaseOwner = Pick<TestEnvironment, 'database'>;

export async function countBlockedQueries({ database }: DatabaseOwner) {
  const { rowCount } = await database.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rowCount;
}

/** Runs `sql` in a transaction that stays open until the returned client commits or the test ends. */
export async function holdLocks({ database }: DatabaseOwner, sql: string, values?: unknown[]) {
  const client = await database.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  await client.query(sql, values);
  return client;
}

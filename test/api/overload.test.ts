import { expect, it, onTestFinished } from 'vitest';
import { setUpServer } from './setUpServer';

const POOL_SIZE = 4;
const READ_COUNT = 5 * POOL_SIZE;

const server = await setUpServer({
  variables: { DATABASE_POOL_SIZE: String(POOL_SIZE), DATABASE_TIMEOUT_MS: '120000' },
});

async function countBlockedStatements() {
  const { rowCount } = await server.database.query(
    `SELECT FROM pg_locks WHERE NOT granted AND relation = 'notices'::regclass
      AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`,
  );
  return rowCount;
}

it('answers a write while more reads are waiting than the pool has connections', async () => {
  const user = await server.createUser();
  const lockHolder = await server.database.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; LOCK TABLE notices');
  const reads = Array.from({ length: READ_COUNT }, () => user.request('listNotices'));
  await expect.poll(countBlockedStatements).toBeGreaterThan(1);

  const write = await user.request('updateMe', { body: { level: 5 } });
  await lockHolder.query('ROLLBACK');

  const statuses = [write, ...(await Promise.all(reads))].map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set([200]));
});

import { spawnSync } from 'node:child_process';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createApiClient } from '../../dev/support/apiClient';
import { reservePort } from '../support/reservePort';
import { startServerProcess } from '../support/serverProcess';
import { createTestEnvironment } from '../support/testEnvironment';

const environment = await createTestEnvironment();
const [server, secondServer] = await Promise.all([
  startServerProcess(environment),
  startServerProcess(environment, { PUBLIC_URL: 'https://arba.example' }),
]);
afterAll(async () => {
  await Promise.all([server.stop(), secondServer.stop()]);
  await environment.destroy();
});

it('applies each migration once when two processes start together', async () => {
  const { rows } = await environment.database.query(
    'SELECT DISTINCT count(*)::int AS "runCount" FROM migrations GROUP BY name',
  );

  expect(rows).toEqual([{ runCount: 1 }]);
});

it('exits with one line, without the password, when the database is unreachable', async () => {
  const address = `127.0.0.1:${await reservePort()}`;
  const env = { ...environment.getVariables(0), DATABASE_URL: `postgres://arba:secret@${address}` };

  const result = spawnSync(process.execPath, ['dist/server/main.mjs'], { env, encoding: 'utf8' });

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `Arba cannot start. Cannot connect to PostgreSQL at ${address} (connect ECONNREFUSED ${address}); check DATABASE_URL.\n`,
  });
});

it('answers a write that is running when SIGTERM arrives', async () => {
  const stoppingServer = await startServerProcess(environment);
  onTestFinished(() => stoppingServer.stop('SIGKILL'));
  const client = createApiClient(stoppingServer.origin, (await environment.insertUser()).token);
  const lockHolder = await environment.database.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query('BEGIN; SELECT FROM users FOR UPDATE');
  const write = client.request('updateMe', { body: { level: 5 } });
  const blockedQuerySql = `SELECT FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect
    .poll(() => environment.database.query(blockedQuerySql))
    .toHaveProperty('rowCount', 1);

  const exit = stoppingServer.stop('SIGTERM');
  await expect.poll(() => client.call('getHealth').catch(() => 'refused')).toBe('refused');
  await lockHolder.query('COMMIT');

  expect((await write).status).toBe(200);
  await exit;
});

describe("the web app's page", async () => {
  const { headers } = await fetch(server.origin);

  it('may run only its own scripts', () => {
    expect(headers.get('content-security-policy')).toMatch(/^default-src 'self';/);
    expect(headers.get('content-security-policy')).not.toContain('script-src');
  });

  it('cannot be framed', () => {
    expect(headers.get('content-security-policy')).toContain("frame-ancestors 'none'");
  });

  it('requires HTTPS only when PUBLIC_URL has it', async () => {
    const httpsResponse = await fetch(secondServer.origin);

    expect(headers.has('strict-transport-security')).toBe(false);
    expect(httpsResponse.headers.has('strict-transport-security')).toBe(true);
  });
});

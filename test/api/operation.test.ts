import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { addMinutesTo } from '@arba/domain';
import { bootstrap, readSettings } from '@arba/server/bootstrap';
import { SMTPServer } from 'smtp-server';
import { DataSource } from 'typeorm';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createGroup } from '../support/factories';
import { readSignInCode } from '../support/signInCode';
import { TEST_START } from '../support/testClock';
import { startTestServer, type TestServer } from '../support/testServer';

async function startServer(variables = {}) {
  const logLines: string[] = [];
  const logDestination = { write: (line: string) => logLines.push(line) };
  const server = await startTestServer(
    { readSettings, bootstrap: (options) => bootstrap({ ...options, logDestination }) },
    { variables: { LOG_LEVEL: 'debug', ...variables } },
  );
  return { ...server, logLines };
}

async function startServerForTest(variables = {}) {
  const server = await startServer(variables);
  onTestFinished(() => server.stop());
  return server;
}

async function countRows({ database }: TestServer, table: string) {
  return (await database.query(`SELECT FROM ${table}`)).rowCount;
}

describe('the log', () => {
  it("ties a request's lines to the id in its response", async () => {
    const { visitor, logLines } = await startServerForTest();

    const { headers } = await visitor.request('getHealth');

    expect(logLines.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        reqId: headers['x-request-id'],
        req: { method: 'GET', route: '/api/health' },
      }),
    );
  });

  it('holds no address, sign-in code, token or invite code', async () => {
    const server = await startServerForTest();
    const { admin, invite } = await createGroup(server, { playerCount: 1 });
    const { email } = admin;
    await server.visitor.call('requestEmailCode', { body: { email } });
    const code = readSignInCode(server.mailbox, email);
    const { token } = await server.visitor.call('verifyEmailCode', { body: { email, code } });
    await fetch(`${server.origin}/api/unknown/${invite.code}`);

    const secretPattern = new RegExp(
      `\\b(${[email, code, token, admin.token, invite.code].join('|')})\\b`,
    );

    expect(server.logLines.filter((line) => secretPattern.test(line))).toEqual([]);
  });

  it('holds no address that an SMTP server quotes in a refusal', async () => {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: ({ address }, _, done) => done(new Error(`No mailbox for ${address}`)),
    });
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    onTestFinished(() => smtpServer.close());
    const server = await startServerForTest({
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
    });
    const { admin, players } = await createGroup(server, { playerCount: 1 });

    await server.visitor.request('requestEmailCode', { body: { email: admin.email } });
    await admin.call('reportPerson', { params: { id: players[0].id }, body: { reason: 'spam' } });

    await expect.poll(() => server.logLines.join()).toMatch(/mail_report.*SMTP delivery failed/);
    expect(server.logLines.join()).not.toContain('@example.com');
  });
});

describe('X-Forwarded-For', () => {
  it.each([
    ['is ignored by default', {}, 429],
    ['names the client behind a trusted proxy', { TRUSTED_PROXIES: '127.0.0.1' }, 200],
  ])('%s', async (_, variables, expectedStatus) => {
    const { origin, database } = await startServerForTest(variables);
    const requestCodeFrom = (networkAddress: string) =>
      fetch(`${origin}/api/auth/email-code`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': networkAddress },
        body: JSON.stringify({ email: `${randomUUID()}@example.com` }),
      });
    await requestCodeFrom('192.0.2.1');
    await database.query('UPDATE rate_limits SET points = 300');

    expect((await requestCodeFrom('192.0.2.2')).status).toBe(expectedStatus);
  });
});

describe('a request answers 503', async () => {
  const server = await startServer({ DATABASE_TIMEOUT_MS: '2000', DATABASE_POOL_SIZE: '2' });
  afterAll(() => server.stop());
  const user = await server.createUser();
  const UNAVAILABLE = { status: 503, data: { code: 'unavailable' } };
  const updateLevel = () => user.request('updateMe', { body: { level: 5 } });

  async function runOnUserUpdate(statement: string) {
    await server.database.query(`
      CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN ${statement}; RETURN NEW; END $$;
      CREATE TRIGGER fault BEFORE UPDATE ON users FOR EACH ROW EXECUTE FUNCTION inject_fault()`);
    onTestFinished(() => server.database.query('DROP FUNCTION inject_fault CASCADE'));
  }

  it('when a lock is held for too long', async () => {
    const lockHolder = await server.database.connect();
    onTestFinished(() => lockHolder.release(true));
    await lockHolder.query('BEGIN; SELECT FROM users FOR UPDATE');

    expect(await updateLevel()).toMatchObject(UNAVAILABLE);
  });

  it('when a statement runs for too long', async () => {
    await runOnUserUpdate('PERFORM pg_sleep(600)');

    expect(await updateLevel()).toMatchObject(UNAVAILABLE);
  });

  it('when its connection is terminated', async () => {
    await runOnUserUpdate('PERFORM pg_terminate_backend(pg_backend_pid())');

    expect(await updateLevel()).toMatchObject(UNAVAILABLE);
  });

  it('when no pooled connection becomes free', async () => {
    const runners = [1, 2].map(() => server.app.get(DataSource).createQueryRunner());
    onTestFinished(() => Promise.all(runners.map((runner) => runner.release())));
    await Promise.all(runners.map((runner) => runner.connect()));

    expect(await updateLevel()).toMatchObject(UNAVAILABLE);
  });
});

it('recovers from the loss of a connection that has left the pool and is not yet in use', async () => {
  const server = await startServerForTest();
  const [client, release] = await server.app.get(DataSource).driver.obtainMasterConnection();
  onTestFinished(() => release(true));

  await server.database.query('SELECT pg_terminate_backend($1)', [client.processID]);

  await expect.poll(() => server.logLines.join()).toContain('Database connection lost');
});

describe('a sweep', () => {
  /** Adds a report's job and, in the same transaction, applies the SQL `assignments` to it. */
  async function insertJob(server: TestServer, assignments: string) {
    const { id } = await server.createUser();
    const payload = JSON.stringify({ reason: 'spam', reporterId: id, subjectId: id });
    await server.database.query(`
      SELECT graphile_worker.add_job('mail_report', '${payload}');
      UPDATE graphile_worker._private_jobs SET ${assignments}`);
  }

  it('retries a job that a dead process has held for 3 minutes', async () => {
    const server = await startServerForTest();
    await insertJob(server, `locked_by = 'dead', locked_at = now() - interval '3 minutes'`);

    await server.runSweeps();

    await expect.poll(() => server.mailbox.messages).toHaveLength(1);
  });

  it("starts the job runner again after it failed to record a job's outcome", async () => {
    const server = await startServerForTest();
    await server.database.query(`
      CREATE FUNCTION inject_fault() RETURNS trigger LANGUAGE plpgsql
        AS $$ BEGIN RAISE 'injected fault'; END $$;
      CREATE TRIGGER fault BEFORE DELETE ON graphile_worker._private_jobs
        FOR EACH ROW EXECUTE FUNCTION inject_fault()`);
    await insertJob(server, 'run_at = now()');
    await expect.poll(() => server.logLines.join()).toContain('injected fault');
    await server.database.query('DROP FUNCTION inject_fault CASCADE');
    await insertJob(server, 'run_at = now()');

    await server.runSweeps();

    await expect.poll(() => server.mailbox.messages).toHaveLength(2);
  });

  it('leaves a job with the process that has just taken it', async () => {
    const server = await startServerForTest();
    await insertJob(server, `locked_by = 'running', locked_at = now()`);

    await server.runSweeps();

    expect(await countRows(server, `graphile_worker.jobs WHERE locked_by = 'running'`)).toBe(1);
  });

  it('deletes a job that has used all its attempts', async () => {
    const server = await startServerForTest();
    await insertJob(server, 'attempts = max_attempts');

    await server.runSweeps();

    expect(await countRows(server, 'graphile_worker.jobs')).toBe(0);
  });

  it('deletes old idempotency keys, codes, nonces and tokens', async () => {
    const server = await startServerForTest();
    const user = await server.createUser();
    await user.call('updateMe', { body: { level: 5 } });
    await server.visitor.call('requestEmailCode', { body: { email: user.email } });
    await server.database.query(`INSERT INTO sign_in_nonces VALUES ('hash', $1)`, [TEST_START]);
    await server.database.query('UPDATE auth_tokens SET "expiresAt" = $1', [TEST_START]);
    const tables = ['idempotency_keys', 'sign_in_codes', 'sign_in_nonces', 'auth_tokens'];

    await server.advanceTo(addMinutesTo(TEST_START, 15 * 24 * 60));

    expect(await Promise.all(tables.map((table) => countRows(server, table)))).toEqual([
      0, 0, 0, 0,
    ]);
  });
});

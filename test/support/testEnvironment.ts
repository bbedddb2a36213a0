import { randomBytes, randomUUID } from 'node:crypto';
import { hashSecret } from '@arba/server/platform/auth/hash-secret';
import pg from 'pg';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/support/postgres';
import { reservePort } from './reservePort';

const AUTH_SECRET = randomBytes(32).toString('hex');

export interface UserOptions {
  displayName?: string;
  level?: number;
  role?: 'player' | 'club';
  avatarId?: string | null;
}

/** An empty database and a mailbox, which one or more servers can share. */
export async function createTestEnvironment() {
  const databaseName = `arba_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const databaseUrl = getDatabaseUrl(databaseName);
  const database = new pg.Pool({ connectionString: databaseUrl, max: 2 });
  database.on('error', (error) => console.debug(`Idle test connection closed: ${error.message}`));
  const mailbox = await startMailbox(await reservePort());

  return {
    databaseName,
    databaseUrl,
    database,
    mailbox,

    /** The environment variables of a server that listens on `port`. */
    getVariables: (port: number) => ({
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Arba <arba@example.com>',
      PUBLIC_URL: `http://127.0.0.1:${port}`,
      AUTH_SECRET,
      PORT: String(port),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    }),

    /** Inserts a signed-in account directly, which skips the e-mail round trip and its limits. */
    async insertUser({
      displayName = 'Player',
      level = 3,
      role = 'player',
      avatarId = null,
    }: UserOptions = {}) {
      const id = randomUUID();
      const email = `${id}@example.com`;
      const token = randomUUID();
      await database.query(
        `WITH account AS (
          INSERT INTO users (id, email, "displayName", level, role, "avatarId", "createdAt")
          VALUES ($1, $2, $3, $4, $5, $6, now())
        )
        INSERT INTO auth_tokens ("userId", "tokenHash", "expiresAt") VALUES ($1, $7, '2099-01-01')`,
        [id, email, displayName, level, role, avatarId, hashSecret(AUTH_SECRET, token)],
      );
      return { id, email, displayName, token };
    },

    async destroy() {
      await Promise.all([database.end(), mailbox.close()]);
      await dropDatabase(databaseName);
    },
  };
}

export type TestEnvironment = Awaited<ReturnType<typeof createTestEnvironment>>;

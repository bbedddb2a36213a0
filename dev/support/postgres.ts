import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECT_TIMEOUT_MS = 4_000;

function getAdminUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

async function queryAsAdmin(sql: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getAdminUrl(),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  await client.connect().catch((error: Error) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(getAdminUrl()).host} (${error.message}).\n` +
        'Start a PostgreSQL server there, or set DATABASE_URL to one whose user may create databases.',
    );
  });
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getAdminUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const { rows } = await queryAsAdmin('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rows.length > 0;
}

export async function createDatabase(databaseName: string): Promise<void> {
  await queryAsAdmin(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

export async function renameDatabase(databaseName: string, newName: string): Promise<void> {
  await queryAsAdmin(
    `ALTER DATABASE ${pg.escapeIdentifier(databaseName)} RENAME TO ${pg.escapeIdentifier(newName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryAsAdmin(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`);
}

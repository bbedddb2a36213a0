import type { ClientBase } from 'pg';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { PreparingClient } from '#platform/database/prepared-statements';
import { KEEP_ALIVE_OPTIONS, createConnectionErrorListener } from '#platform/database/side-pool';
import type { Logger } from '#platform/logger';
import type { Settings } from '#platform/settings';
import * as entities from './entities';
import * as migrations from './migrations';

const MIGRATION_LOCK_ID = 4_444_001;
const STARTUP_CONNECT_TIMEOUT_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

type PostgresOptions = Extract<DataSourceOptions, { type: 'postgres' }>;

export function createDataSourceOptions(databaseUrl: string): PostgresOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    applicationName: 'arba',
    entities: Object.values(entities),
    migrations: Object.values(migrations),
    // Selects gen_random_uuid(), which PostgreSQL has built in.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
  };
}

/** Opens a connection without statement timeouts, which a long migration would exceed. */
async function connectForMigration(databaseUrl: string): Promise<DataSource> {
  const dataSource = new DataSource({
    ...createDataSourceOptions(databaseUrl),
    connectTimeoutMS: STARTUP_CONNECT_TIMEOUT_MS,
  });
  return dataSource.initialize().catch((cause: NodeJS.ErrnoException) => {
    const { host } = new URL(databaseUrl);
    // The error for a host name with several addresses has a code and an empty message.
    const reason = cause.message || cause.code;
    throw new Error(`Cannot connect to PostgreSQL at ${host} (${reason}); check DATABASE_URL.`, {
      cause,
    });
  });
}

/** Holds an advisory lock meanwhile, so that processes starting together migrate one at a time. */
export async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = await connectForMigration(databaseUrl);
  try {
    await dataSource.transaction(async (lockHolder) => {
      await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
      await dataSource.runMigrations();
    });
  } finally {
    await dataSource.destroy();
  }
}

export function connectDatabase(settings: Settings, logger: Logger): Promise<DataSource> {
  const { databaseUrl, databasePoolSize, databaseTimeoutMs } = settings;
  return new DataSource({
    ...createDataSourceOptions(databaseUrl),
    poolSize: databasePoolSize,
    connectTimeoutMS: databaseTimeoutMs,
    extra: {
      ...KEEP_ALIVE_OPTIONS,
      Client: PreparingClient,
      onConnect: (client: ClientBase) => client.on('error', createConnectionErrorListener(logger)),
      lock_timeout: Math.ceil(databaseTimeoutMs / 2),
      statement_timeout: databaseTimeoutMs,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
  }).initialize();
}

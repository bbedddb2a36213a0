import { DataSource, type DataSourceOptions } from 'typeorm';
import type { Settings } from '#platform/settings';
import * as entities from './entities';
import * as migrations from './migrations';

const MIGRATION_LOCK_ID = 4_444_001;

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

/** Holds an advisory lock meanwhile, so that processes starting together migrate one at a time. */
async function runMigrations(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  try {
    await dataSource.transaction(async (lockHolder) => {
      await lockHolder.query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
      await dataSource.runMigrations();
    });
  } finally {
    await dataSource.destroy();
  }
}

function createPoolOptions(settings: Settings): PostgresOptions {
  return {
    ...createDataSourceOptions(settings.databaseUrl),
    poolSize: settings.databasePoolSize,
    connectTimeoutMS: 15_000,
    extra: {
      lock_timeout: 10_000,
      statement_timeout: 20_000,
      idle_in_transaction_session_timeout: 60_000,
    },
  };
}

export async function connectDatabase(settings: Settings): Promise<DataSource> {
  await runMigrations(settings.databaseUrl);
  return new DataSource(createPoolOptions(settings)).initialize();
}

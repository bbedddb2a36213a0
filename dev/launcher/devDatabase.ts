import { bootstrap } from '@arba/server/bootstrap';
import { seedDatabase } from '../seed/seedDatabase';
import { SeedClock } from '../seed/seedClock';
import { createDatabase, dropDatabase, hasDatabase, renameDatabase } from '../support/postgres';
import { createDevSettings } from './devSettings';

export const DEV_DATABASE_NAME = 'arba_dev';

/** The seed fills this database first, so that an interrupted run leaves no half-seeded one. */
const STAGING_DATABASE_NAME = 'arba_dev_staging';

/** Creates and seeds the development database, unless it exists. */
export async function ensureDevDatabase(variables: Record<string, string>): Promise<void> {
  if (await hasDatabase(DEV_DATABASE_NAME)) return;

  console.log(`Creating and seeding the database ${DEV_DATABASE_NAME}…`);
  await dropDatabase(STAGING_DATABASE_NAME);
  await createDatabase(STAGING_DATABASE_NAME);
  const clock = new SeedClock();
  const settings = createDevSettings(STAGING_DATABASE_NAME, {
    ...variables,
    HOST: '127.0.0.1',
    PORT: '0',
  });
  const server = await bootstrap({ settings, clock });
  try {
    await seedDatabase(server, clock);
  } finally {
    await server.app.close();
  }
  await renameDatabase(STAGING_DATABASE_NAME, DEV_DATABASE_NAME);
}

import { bootstrap } from '@arba/server/bootstrap';
import { issueCredentials } from '../logins/issueCredentials';
import { seedDatabase } from '../seed/seedDatabase';
import { createApiClient } from '../support/apiClient';
import { createDatabase, dropDatabase, hasDatabase, renameDatabase } from '../support/postgres';
import { createDevSettings } from './devSettings';

export const DEV_DATABASE_NAME = process.env.DEV_DATABASE_NAME ?? 'arba_dev';

/** The seed fills this database first, so that an interrupted run leaves no half-seeded one. */
const STAGING_DATABASE_NAME = `${DEV_DATABASE_NAME}_staging`;

/** Runs the seed against a temporary server whose clock it can set. */
async function seedStagingDatabase(variables: Record<string, string>): Promise<void> {
  const now = new Date().toISOString();
  let clockInstant = now;
  const { app, runSweeps } = await bootstrap({
    settings: createDevSettings(STAGING_DATABASE_NAME, {
      ...variables,
      HOST: '127.0.0.1',
      PORT: '0',
    }),
    clock: { getNow: () => clockInstant },
  });
  const origin = await app.getUrl();
  try {
    await seedDatabase({
      now,
      async signIn(email) {
        const { token, user } = await issueCredentials(app, email);
        return { id: user.id, ...createApiClient(origin, token) };
      },
      async advanceTo(instant) {
        clockInstant = instant;
        await runSweeps();
      },
    });
  } finally {
    await app.close();
  }
}

/** Creates and seeds the development database, unless it exists. */
export async function ensureDevDatabase(variables: Record<string, string>): Promise<void> {
  if (await hasDatabase(DEV_DATABASE_NAME)) return;

  console.log(`Creating and seeding the database ${DEV_DATABASE_NAME}…`);
  await dropDatabase(STAGING_DATABASE_NAME);
  await createDatabase(STAGING_DATABASE_NAME);
  await seedStagingDatabase(variables);
  await renameDatabase(STAGING_DATABASE_NAME, DEV_DATABASE_NAME);
}

import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

const FIXTURES_DIRECTORY = 'test/fixtures';

export const RELEASE_NAME = /^release-\d+$/;

/** The stored tokens are hashed with this secret, and the stored links start with this address. */
export const RELEASE_VARIABLES = {
  AUTH_SECRET: 'secret-of-the-release-fixtures-only',
  PUBLIC_URL: 'https://arba.example',
};

export function getReleasePaths(name: string) {
  const directory = join(FIXTURES_DIRECTORY, name);
  return {
    directory,
    databasePath: join(directory, 'database.sql'),
    devicePath: join(directory, 'device.json'),
  };
}

/** What each release left in its database, and on the phone of a player who was offline. */
export function readReleaseFixtures() {
  return readdirSync(FIXTURES_DIRECTORY)
    .filter((name) => RELEASE_NAME.test(name))
    .map((name) => {
      const { databasePath, devicePath } = getReleasePaths(name);
      return {
        name,
        databaseSql: readFileSync(databasePath, 'utf8'),
        deviceData: JSON.parse(readFileSync(devicePath, 'utf8')),
      };
    });
}

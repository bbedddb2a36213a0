import { readSettings, type Settings } from '@arba/server/platform/settings';
import { getDatabaseUrl } from '../support/postgres';

/** The development defaults, with `variables` on top, for the database named `databaseName`. */
export function createDevSettings(
  databaseName: string,
  variables: Record<string, string>,
): Settings {
  const settings = readSettings({
    MAIL_FROM: 'Arba <arba@example.com>',
    AUTH_SECRET: 'arba-development-secret-not-for-production',
    LOG_LEVEL: 'warn',
    ...variables,
    DATABASE_URL: getDatabaseUrl(databaseName),
  });
  if (!settings.ok) throw new Error(settings.error);
  return settings.value;
}

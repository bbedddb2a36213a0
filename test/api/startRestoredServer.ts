import { bootstrap, readSettings } from '@arba/server/bootstrap';
import { afterAll } from 'vitest';
import { startTestServer } from '../support/testServer';

/** Starts a server for the calling test file, on a new database that `restore` has filled. */
export async function startRestoredServer(
  restore: (databaseUrl: string) => Promise<unknown>,
  variables: Record<string, string>,
) {
  async function restoreAndBootstrap(options) {
    await restore(options.settings.databaseUrl);
    return bootstrap(options);
  }
  const entry = { readSettings, bootstrap: restoreAndBootstrap };
  const server = await startTestServer(entry, { variables });
  afterAll(() => server.stop());
  return server;
}

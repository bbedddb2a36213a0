import type { bootstrap as Bootstrap } from '@arba/server/bootstrap';
import type { readSettings as ReadSettings } from '@arba/server/platform/settings';
import { createApiClient } from '../../dev/support/apiClient';
import { reservePort } from './reservePort';
import { TestClock } from './testClock';
import { createTestEnvironment, type UserOptions } from './testEnvironment';

export interface TestServerOptions {
  webDirectory?: string;
  /** Further environment variables. */
  variables?: Record<string, string>;
}

/** Starts the real server in this process, with a database, a mailbox and a clock of its own. */
export async function startTestServer(
  entry: { bootstrap: typeof Bootstrap; readSettings: typeof ReadSettings },
  { webDirectory, variables }: TestServerOptions = {},
) {
  const environment = await createTestEnvironment();
  const clock = new TestClock();
  const settings = entry.readSettings({
    ...environment.getVariables(await reservePort()),
    ...variables,
  });
  if (!settings.ok) throw new Error(settings.error);
  const { app, runSweeps } = await entry.bootstrap({
    settings: settings.value,
    clock,
    webDirectory,
  });
  const origin = await app.getUrl();

  return {
    ...environment,
    app,
    origin,
    clock,
    runSweeps,
    /** A client that is not signed in. */
    visitor: createApiClient(origin),

    async createUser(options?: UserOptions) {
      const user = await environment.insertUser(options);
      return { ...user, ...createApiClient(origin, user.token) };
    },

    /** Sets the clock and does the work that has fallen due. */
    async advanceTo(instant: string) {
      clock.setNow(instant);
      await runSweeps();
    },

    async stop() {
      await app.close();
      await environment.destroy();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer['createUser']>>;

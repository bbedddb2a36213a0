import * as serverEntry from '@arba/server/bootstrap';
import { afterAll, beforeEach } from 'vitest';
import { TEST_START } from '../support/testClock';
import { startTestServer, type TestServerOptions } from '../support/testServer';

/** Starts one server for the calling test file, and resets its clock before each test. */
export async function setUpServer(options?: TestServerOptions) {
  const server = await startTestServer(serverEntry, options);
  beforeEach(() => server.clock.setNow(TEST_START));
  afterAll(() => server.stop());
  return server;
}

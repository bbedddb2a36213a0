import { AsyncLocalStorage } from 'node:async_hooks';
import { DataSource } from 'typeorm';
import { vi } from 'vitest';
import type { TestServer } from '../support/testServer';

/** Counts the SQL statements of the one HTTP request that `sendRequest` makes, not those of sweeps. */
export async function countQueries(server: TestServer, sendRequest: () => Promise<unknown>) {
  const requestScope = new AsyncLocalStorage<true>();
  let queryCount = 0;
  const logQuery = vi
    .spyOn(server.app.get(DataSource).logger, 'logQuery')
    .mockImplementation(() => {
      if (requestScope.getStore()) queryCount += 1;
    });
  server.app.getHttpServer().prependOnceListener('request', () => requestScope.enterWith(true));

  await sendRequest().finally(() => logQuery.mockRestore());
  if (queryCount === 0) throw new Error('No query was attributed to the request.');
  return queryCount;
}

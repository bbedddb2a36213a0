import pg from 'pg';
import { DataSource } from 'typeorm';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../dev/support/apiClient';
import { RELEASE_VARIABLES, readReleaseFixtures } from '../support/releaseFixtures';
import { startRestoredServer } from './startRestoredServer';

async function runSql(databaseUrl: string, sql: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

describe.each(readReleaseFixtures())('the database of $name', async (fixture) => {
  const { storage, secureStorage } = fixture.deviceData;
  const server = await startRestoredServer(
    (databaseUrl) => runSql(databaseUrl, fixture.databaseSql),
    RELEASE_VARIABLES,
  );
  const phone = createApiClient(server.origin, secureStorage['arba.auth'].state.token);

  it('matches the entities once it is migrated', async () => {
    const { upQueries } = await server.app.get(DataSource).driver.createSchemaBuilder().log();

    expect(upQueries.map(({ query }) => query)).toEqual([]);
  });

  it.each(storage['arba.snapshots'].state.snapshots)(
    'still gives the answer to $key.0 that the phone stored',
    async ({ key: [name, input], response }) => {
      expect(await phone.call(name, input)).toMatchObject(response);
    },
  );

  it("promotes standby when the phone's queued drop arrives", async () => {
    const outboxKey = Object.keys(storage).find((key) => key.startsWith('arba.outbox.'));
    const { id, sessionId, tappedAt } = storage[outboxKey].state;
    const input = { params: { id: sessionId }, body: { tappedAt } };

    const { data } = await phone.request('dropSession', input, id);

    const promoted = data.signups.find(({ user }) => user.displayName === 'Mei Tan');
    expect(promoted.status).toBe('confirmed');
  });
});

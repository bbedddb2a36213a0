import { DataSource } from 'typeorm';
import { expect, it } from 'vitest';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

it('has migrations that agree with the entities', async () => {
  const pendingChanges = await server.app.get(DataSource).driver.createSchemaBuilder().log();

  expect(pendingChanges.upQueries.map(({ query }) => query)).toEqual([]);
});

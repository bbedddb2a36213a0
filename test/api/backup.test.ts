// Runs the backup and restore commands of docs/operating.md.
import { execFileSync } from 'node:child_process';
import { expect, it } from 'vitest';
import { createApiClient } from '../../dev/support/apiClient';
import { TEST_START } from '../support/testClock';
import { setUpRoutes } from './setUpRoutes';
import { startRestoredServer } from './startRestoredServer';

const RESTORE_OPTIONS = ['--no-owner', '--no-comments', '--single-transaction'];

const { server, variables, routes, tenant } = await setUpRoutes();
const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl], {
  maxBuffer: Infinity,
});
const restoredServer = await startRestoredServer(
  async (url) => execFileSync('pg_restore', [...RESTORE_OPTIONS, '--dbname', url], { input: dump }),
  { ...variables, PUBLIC_URL: server.origin },
);
// Some responses contain the current instant.
for (const { clock } of [server, restoredServer]) clock.getNow = () => TEST_START;

it.each(routes.filter(({ endpoint }) => endpoint.method === 'GET'))(
  'a restored database gives the same answer to $name',
  async ({ name, caller, createInput }) => {
    const input = await createInput();

    const response = await createApiClient(restoredServer.origin, caller.token).call(name, input);

    expect(response).toEqual(await caller.call(name, input));
  },
);

it('a restored database continues the audit log', async () => {
  const admin = createApiClient(restoredServer.origin, tenant.admin.token);

  await admin.call('waiveCharge', { params: { id: tenant.playedBooking.memberCharge.id } });

  const { items } = await admin.call('listGroupAudit', { params: { id: tenant.group.id } });
  expect(items[0].action).toBe('charge.waived');
});

it('a restored database still refuses to delete an audit entry', async () => {
  await expect(restoredServer.database.query('DELETE FROM audit_entries')).rejects.toThrow(
    /append-only/,
  );
});

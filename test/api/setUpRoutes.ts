import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { endpoints, type Endpoint, type EndpointName } from '@arba/domain';
import { Transactions } from '@arba/server/platform/database/transactions';
import { afterAll, beforeEach } from 'vitest';
import { startIdentityProvider } from '../../dev/identity/identityProvider';
import { reservePort } from '../support/reservePort';
import { EXPECTED_ACCESS } from '../support/routes/expectedAccess';
import { getSampleInputs } from '../support/routes/sampleInputs';
import { getSignInInputFactories } from '../support/routes/signInInputs';
import { createTenant } from '../support/routes/tenant';
import type { TestServer, TestServerOptions } from '../support/testServer';
import { setUpServer } from './setUpServer';

/** The one route that has no contract. */
const OPENAPI_ROUTE = 'GET /api/openapi.json';

function describeRoute(route: string) {
  const [name, endpoint] =
    Object.entries(endpoints).find(([, { method, path }]) => route === `${method} /api${path}`) ??
    [];
  if (!(name in EXPECTED_ACCESS)) throw new Error(`${route} has no entry in EXPECTED_ACCESS.`);
  return { name: name as EndpointName, endpoint: endpoint as Endpoint, ...EXPECTED_ACCESS[name] };
}

/** Starts a server, and lists the routes that are registered with its router. */
async function setUpServerWithRoutes(options: TestServerOptions) {
  const routes: string[] = [];
  const recordRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify derives a HEAD route, with the same handler, from each GET route.
      if (method !== 'HEAD') routes.push(`${method} ${url}`);
    });
  subscribe('fastify.initialization', recordRoutes);
  const server = await setUpServer(options);
  unsubscribe('fastify.initialization', recordRoutes);
  return { server, routes: routes.filter((route) => route !== OPENAPI_ROUTE).map(describeRoute) };
}

/** From now on each transaction runs in full and gives its response, but is rolled back. */
function rollBackTransactions({ app }: TestServer) {
  const transactions = app.get(Transactions);
  const run = transactions.run.bind(transactions);
  const rollback = new Error('Rolled back by the test');
  transactions.run = async (actorId, perform) => {
    let result;
    await run(actorId, async (work) => {
      result = await perform(work);
      await work.db.query('SET CONSTRAINTS ALL IMMEDIATE');
      throw rollback;
    }).catch((error) => {
      if (error !== rollback) throw error;
    });
    return result;
  };
}

/**
 * Starts a server for tests that visit every route. It holds two unrelated tenants, and signed-in
 * writes do not commit, so every request meets the same data.
 */
export async function setUpRoutes() {
  const providerPort = await reservePort();
  const provider = await startIdentityProvider(providerPort);
  afterAll(() => provider.close());
  const issuer = { url: `http://127.0.0.1:${providerPort}`, signingKey: provider.signingKey };
  const variables = { OIDC_ISSUER: issuer.url, OIDC_CLIENT_ID: 'arba' };
  const { server, routes } = await setUpServerWithRoutes({ variables });

  const tenant = await createTenant(server);
  const otherTenant = await createTenant(server);
  const callers = {
    admin: tenant.admin,
    member: tenant.member,
    staff: tenant.staff,
    removedMember: tenant.removedMember,
    otherAdmin: otherTenant.admin,
    otherStaff: otherTenant.staff,
    stranger: await server.createUser(),
    visitor: server.visitor,
  };
  const inputs = getSampleInputs(tenant);
  const inputFactories = getSignInInputFactories(server, issuer);
  rollBackTransactions(server);
  beforeEach(async () => {
    await server.database.query('DELETE FROM rate_limits');
  });

  return {
    server,
    variables,
    tenant,
    otherTenant,
    callers,
    routes: routes.map((route) => ({
      ...route,
      /** A caller who may use the route. */
      caller: callers[Object.keys(callers).find((role) => route.statuses[role] === 200)],
      createInput: async () => inputFactories[route.name]?.() ?? inputs[route.name] ?? {},
    })),
  };
}

// Runs as a child process, because Jest cannot load the server's ES modules.
import * as serverEntry from '@arba/server/bootstrap';
import { getScreenVisit, listRoutes } from '../browser/screenVisits';
import { seedTestServer } from '../support/seedTestServer';
import { startTestServer } from '../support/testServer';

const server = await startTestServer(serverEntry);
process.once('disconnect', () => server.stop());

const seed = await seedTestServer(server);
const visits = listRoutes().map((route) => {
  const { user, path } = getScreenVisit(route, seed);
  return [route, { token: user.token, path }];
});
process.send({ origin: server.origin, visitsByRoute: Object.fromEntries(visits) });

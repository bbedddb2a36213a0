import { seedDatabase } from '../../dev/seed/seedDatabase';
import type { TestServer } from './testServer';

/** Fills a test server with the development seed. Its people are full test users. */
export function seedTestServer(server: TestServer) {
  return seedDatabase({
    now: server.clock.getNow(),
    signIn: () => server.createUser(),
    advanceTo: server.advanceTo,
  });
}

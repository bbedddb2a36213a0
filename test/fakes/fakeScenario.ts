import { findSignup } from '@arba/domain';
import { createFakeDevice } from './fakeDevice';
import { createFakeServer, type FakeServer } from './fakeServer';

type ScenarioOptions = Partial<Parameters<FakeServer['createSession']>[0]> & {
  /** How many of the players have joined, in order. */
  joinerCount?: number;
};

/** A device, and a server with one session whose admin is Lina and whose first player is Omar. */
export function createFakeScenario({ joinerCount = 0, ...options }: ScenarioOptions = {}) {
  const server = createFakeServer();
  const admin = server.createUser({ displayName: 'Lina' });
  const players = ['Omar', 'Sara', 'Raj', 'Mei', 'Tom'].map((displayName) =>
    server.createUser({ displayName }),
  );
  const { id } = server.createSession({
    admin,
    members: players,
    joiners: players.slice(0, joinerCount),
    ...options,
  });
  const params = { id };
  return {
    server,
    device: createFakeDevice(server),
    admin,
    players,
    player: players[0],
    params,
    readSignup: (userId: string) =>
      findSignup(admin.request('getSession', { params }).value, userId),
  };
}

// The real server and the in-memory fake behind one interface, for the contract suite.
import { createFakeServer } from '../fakes/fakeServer';
import { createClubFixture } from './clubFactories';
import { createSession } from './factories';
import type { TestServer } from './testServer';

const PLAYER_COUNT = 5;

interface ScenarioOptions {
  /** How many of the players have joined, in order. */
  joinerCount?: number;
  startsInMin?: number;
  cutoff?: string;
  courtCostFils?: number;
}

export function createRealTarget(server: TestServer) {
  return {
    visitor: server.visitor,
    createUser: server.createUser,
    readSignInCode: (email: string) =>
      server.mailbox.messages
        .findLast((mail) => mail.recipient === email)
        .subject.match(/\d{6}/)[0],

    async createScenario({ joinerCount = 0, ...options }: ScenarioOptions = {}) {
      const fixture = await createClubFixture(server, { playerCount: PLAYER_COUNT });
      const { admin, players } = fixture;
      const { id } = await createSession(server, fixture, {
        joiners: players.slice(0, joinerCount),
        ...options,
      });
      return { admin, players, params: { id } };
    },
  };
}

/** Gives a fake client's results the `status` and `data` of an HTTP response. */
function toHttpClient(client) {
  function request(...parameters) {
    const result = client.request(...parameters);
    return result.ok
      ? { status: 200, data: result.value }
      : { status: result.error.status, data: result.error };
  }
  return { ...client, request };
}

export function createFakeTarget() {
  const server = createFakeServer();
  return {
    visitor: toHttpClient({
      request: (name, input = {}) => server.handleRequest(name, input, { token: null }),
    }),
    createUser: () => toHttpClient(server.createUser()),
    readSignInCode: (email: string) => server.state.signInCodesByEmail.get(email),

    createScenario({ joinerCount = 0, ...options }: ScenarioOptions = {}) {
      const admin = server.createUser({ displayName: 'Lina' });
      const players = Array.from({ length: PLAYER_COUNT }, () => server.createUser());
      const { id } = server.createSession({
        admin,
        members: players,
        joiners: players.slice(0, joinerCount),
        ...options,
      });
      return { admin: toHttpClient(admin), players: players.map(toHttpClient), params: { id } };
    },
  };
}

// `npm run fixture -- release-<n>`: stores this version's seeded database and one phone's data.
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import * as serverEntry from '@arba/server/bootstrap';
import { z } from 'zod';
import { issueCredentials } from '../dev/logins/issueCredentials';
import { seedDatabase, type SeededData } from '../dev/seed/seedDatabase';
import { createApiClient } from '../dev/support/apiClient';
import { createOutboxStore } from '../src/store/outboxStore';
import { createPersistedStore } from '../src/store/persistedStore';
import {
  authStateSchema,
  chatsStateSchema,
  preferencesStateSchema,
  revocationsStateSchema,
  snapshotsStateSchema,
} from '../src/store/state';
import { RELEASE_NAME, RELEASE_VARIABLES, getReleasePaths } from './support/releaseFixtures';
import { TEST_START } from './support/testClock';
import { startTestServer, type TestServer } from './support/testServer';

const DUMP_OPTIONS = [
  '--rows-per-insert=1000',
  '--no-owner',
  '--no-privileges',
  '--no-comments',
  '--no-toast-compression',
  // The stored responses would make up most of the file.
  '--exclude-table-data=idempotency_keys',
];

/** Comments, blank lines, psql commands, and settings that differ between PostgreSQL versions. */
const OMITTED_LINE = /^(--.*|\\(un)?restrict .*|SET \w+_timeout = 0;|)\n/gm;

function seedServer(server: TestServer) {
  return seedDatabase({
    now: TEST_START,
    advanceTo: server.advanceTo,
    async signIn(email) {
      const { token, user } = await issueCredentials(server.app, email);
      return { id: user.id, ...createApiClient(server.origin, token) };
    },
  });
}

function loadSnapshots(client, { groupId, sessionIds }: SeededData) {
  const keys = [
    ['listSessions', {}, 'paged'],
    ['getSession', { params: { id: sessionIds.full } }, 'single'],
    ['listGroups', {}, 'paged'],
    ['listClubGuides', { params: { id: groupId } }, 'paged'],
    ['listMyHistory', {}, 'paged'],
    ['listMyDebts', {}, 'single'],
    ['listNotices', {}, 'paged'],
  ];
  const updatedAtMs = Date.parse(TEST_START);
  return Promise.all(
    keys.map(async (key) => ({ key, response: await client.call(key[0], key[1]), updatedAtMs })),
  );
}

/** Omar's phone, on which a drop, a chat message and an earlier sign-out wait to be sent. */
async function createDeviceData(server: TestServer, seeded: SeededData) {
  const signedOut = await issueCredentials(server.app, 'omar@example.com');
  const { token, user } = await issueCredentials(server.app, 'omar@example.com');
  const snapshots = await loadSnapshots(createApiClient(server.origin, token), seeded);
  const deviceData = { secureStorage: {}, storage: {} };
  const [secureStorage, storage] = Object.values(deviceData).map((values) => ({
    setItem: async (key: string, json: string) => void (values[key] = JSON.parse(json)),
  }));
  const storeState = (name: string, target, schema: z.ZodType, state: object) =>
    createPersistedStore(name, target, schema, {}).setState(schema.parse(state));

  storeState('auth', secureStorage, authStateSchema, { token, user });
  storeState('revocations', secureStorage, revocationsStateSchema, { tokens: [signedOut.token] });
  storeState('chats', storage, chatsStateSchema, {
    chats: [
      {
        userId: user.id,
        requestId: seeded.requestId,
        draft: 'Is there parking',
        messages: [{ clientId: randomUUID(), text: 'Ten minutes away' }],
      },
    ],
  });
  storeState('snapshots', storage, snapshotsStateSchema, { userId: user.id, snapshots });
  storeState('preferences', storage, preferencesStateSchema, {
    look: user.look,
    locale: 'en',
    clockOffsetMs: 1_500,
    travelMinByClubId: { [seeded.clubId]: 25 },
  });
  createOutboxStore(storage).addEntry({
    id: randomUUID(),
    userId: user.id,
    sessionId: seeded.sessionIds.full,
    tappedAt: TEST_START,
    action: { type: 'drop' },
  });
  return deviceData;
}

const name = process.argv[2] ?? '';
if (!RELEASE_NAME.test(name)) throw new Error('Usage: npm run fixture -- release-<number>');
const { directory, databasePath, devicePath } = getReleasePaths(name);

const server = await startTestServer(serverEntry, { variables: RELEASE_VARIABLES });
try {
  const seeded = await seedServer(server);
  await server.runSweeps();
  const deviceData = await createDeviceData(server, seeded);
  const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, server.databaseUrl], { encoding: 'utf8' });
  mkdirSync(directory, { recursive: true });
  writeFileSync(databasePath, dump.replace(OMITTED_LINE, ''));
  writeFileSync(devicePath, `${JSON.stringify(deviceData)}\n`);
  console.log(`Wrote ${databasePath} and ${devicePath}.`);
} finally {
  await server.stop();
}

import { AVATAR_IDS, addMinutesTo, createRange, type InputOf, type Rules } from '@arba/domain';
import type { TestServer, TestUser } from './testServer';

const PLAYER_NAMES = [
  'Omar',
  'Sara',
  'Raj',
  'Mei',
  'Tom',
  'Yusuf',
  'Nadia',
  'Dan',
  'Farah',
  'José',
  'Aisha',
  'Karim',
];

/** An instant `minutes` from the server's now, on a whole minute. */
export function getInstantIn(server: TestServer, minutes: number) {
  return addMinutesTo(`${server.clock.getNow().slice(0, 16)}:00.000Z`, minutes);
}

export function createPlayers(server: TestServer, count: number, levels: number[] = []) {
  return Promise.all(
    createRange(0, count - 1).map((index) =>
      server.createUser({
        displayName: PLAYER_NAMES[index] ?? `Player ${index + 1}`,
        level: levels[index],
        avatarId: AVATAR_IDS[index % AVATAR_IDS.length],
      }),
    ),
  );
}

interface GroupOptions {
  name?: string;
  playerCount?: number;
  levels?: number[];
  rules?: Partial<Rules>;
}

/** A group with its admin Lina, `playerCount` other members and a venue. */
export async function createGroup(
  server: TestServer,
  { name = 'Dawn Patrol', playerCount = 5, levels, rules }: GroupOptions = {},
) {
  const admin = await server.createUser({ displayName: 'Lina' });
  const group = await admin.call('createGroup', { body: { name, rules } });
  const invite = await admin.call('createGroupInvite', { params: { id: group.id } });
  const players = await createPlayers(server, playerCount, levels);
  for (const player of players)
    await player.call('acceptInvite', { params: { code: invite.code } });
  const club = await admin.call('createClub', {
    body: { name: 'Al Quoz Courts', bookingMode: 'message', lat: 25.1412, lng: 55.2263 },
  });
  return { admin, group, invite, players, club };
}

export type GroupFixture = Awaited<ReturnType<typeof createGroup>>;

type SessionOptions = Partial<InputOf<'createSession'>['body']> & {
  startsInMin?: number;
  /** They join in this order. */
  joiners?: TestUser[];
};

/** A one-court, 90-minute session costing AED 300, three days ahead unless told otherwise. */
export async function createSession(
  server: TestServer,
  { admin, group, club }: GroupFixture,
  { startsInMin = 3 * 24 * 60, joiners = [], ...overrides }: SessionOptions = {},
) {
  const { id } = await admin.call('createSession', {
    body: {
      groupId: group.id,
      clubId: club.id,
      start: getInstantIn(server, startsInMin),
      durationMin: 90,
      courts: 1,
      courtCostFils: 30_000,
      ...overrides,
    },
  });
  for (const joiner of joiners) await joiner.call('joinSession', { params: { id } });
  return admin.call('getSession', { params: { id } });
}

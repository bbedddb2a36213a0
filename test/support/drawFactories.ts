import { createGroup, createSession } from './factories';
import type { TestServer } from './testServer';

/** Snake seeding gives Omar and Dan against Mei and Tom, and Sara and Nadia against Raj and Yusuf. */
const EVEN_LEVELS = [7, 6, 5, 4, 4, 3, 2, 1];

/** A session that one player for each of `levels` has joined, with calls for its draws. */
export async function createDrawSession(
  server: TestServer,
  { levels = EVEN_LEVELS, courts = 2, maxPerCourt = 4, startsInMin = 3 * 24 * 60 } = {},
) {
  const fixture = await createGroup(server, {
    playerCount: levels.length,
    levels,
    rules: { maxPerCourt },
  });
  const { admin, players } = fixture;
  const session = await createSession(server, fixture, { courts, startsInMin, joiners: players });
  const params = { id: session.id };
  return {
    ...fixture,
    session,
    params,
    drawRound: (round: 1 | 2) => admin.call('createDraw', { params, body: { round } }),
    listDraws: async () => (await admin.call('listDraws', { params })).items,
  };
}

import {
  seedFriendGame,
  seedFullSession,
  seedImminentSession,
  seedOpenSession,
  seedSeries,
  seedSessionWithOffer,
} from './comingSessions';
import { getInstantOnDay, seedGroup, type SeededGroup } from './group';
import { seedPastSessions } from './pastSessions';
import { seedPeople } from './people';
import type { SeedServer } from './seedServer';

export interface SeededData extends SeededGroup {
  requestId: string;
  seriesId: string;
  sessionIds: Record<'finished' | 'imminent' | 'withOffer' | 'full' | 'friendGame', string>;
}

/** A group with a month of history and a week ahead, in which every feature has something to show. */
export async function seedDatabase(server: SeedServer): Promise<SeededData> {
  await server.advanceTo(getInstantOnDay(server, -30, '12:00'));
  const group = await seedGroup(server, await seedPeople(server));
  const finished = await seedPastSessions(group);

  await server.advanceTo(server.now);
  const { sessionId: imminent, requestId } = await seedImminentSession(group);
  const withOffer = await seedSessionWithOffer(group);
  const full = await seedFullSession(group);
  await seedOpenSession(group);
  const seriesId = await seedSeries(group);
  const friendGame = await seedFriendGame(group);
  await group.people.lina.call('createGroupAnnouncement', {
    params: { id: group.groupId },
    body: { text: 'Welcome, Mei and Farah! Warm-up starts ten minutes before every session.' },
  });

  return {
    ...group,
    requestId,
    seriesId,
    sessionIds: { finished, imminent, withOffer, full, friendGame },
  };
}

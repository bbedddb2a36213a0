import { readFile } from 'node:fs/promises';
import {
  addDaysTo,
  getWeekday,
  toGstDate,
  toInstant,
  type GstTime,
  type InputOf,
  type Instant,
} from '@arba/domain';
import type { People } from './people';
import type { SeedServer, SeedUser } from './seedServer';

export interface SeededGroup {
  server: SeedServer;
  people: People;
  groupId: string;
  inviteCode: string;
  /** A connected club, whose desk Hessa runs. */
  clubId: string;
  /** A club that books by message. */
  venueId: string;
}

export function getInstantOnDay(
  { now }: SeedServer,
  daysFromToday: number,
  time: GstTime,
): Instant {
  return toInstant(addDaysTo(toGstDate(now), daysFromToday), time);
}

async function seedClub(server: SeedServer, staff: SeedUser): Promise<string> {
  const { id } = await staff.call('createClub', {
    body: {
      name: 'Ghaf Tree Padel',
      bookingMode: 'app',
      lat: 25.1412,
      lng: 55.2263,
      courts: 6,
      rateFils: 20_000,
      contactEmail: 'desk@example.com',
    },
  });
  await staff.call('createClubRate', {
    params: { id },
    body: { hours: { weekdays: [1, 2, 3, 4, 5], from: '18:00', to: '22:00' }, rateFils: 26_000 },
  });
  await staff.call('createCourtBlock', {
    params: { id },
    body: {
      court: 5,
      extraCourts: [6],
      start: getInstantOnDay(server, 0, '16:00'),
      end: getInstantOnDay(server, 0, '18:00'),
      recurringWeekday: getWeekday(toGstDate(server.now)),
      label: 'Junior academy',
    },
  });
  return id;
}

async function seedGuide(admin: SeedUser, params: { id: string; clubId: string }): Promise<void> {
  await admin.call('saveClubGuide', {
    params,
    body: {
      entrancePin: '25.1415, 55.2267',
      notes: 'Park behind the warehouse and use the green side gate. Water is free at the desk.',
    },
  });
  await admin.call('saveCourtMap', { params, body: await readFile('dev/seed/court-map.png') });
}

export async function seedGroup(server: SeedServer, people: People): Promise<SeededGroup> {
  const { lina, hessa, ...members } = people;
  const clubId = await seedClub(server, hessa);
  const venue = await lina.call('createClub', {
    body: { name: 'Creekside Courts', bookingMode: 'message' },
  });

  const { id: groupId } = await lina.call('createGroup', { body: { name: 'Dawn Patrol' } });
  const { code } = await lina.call('createGroupInvite', { params: { id: groupId } });
  for (const member of Object.values(members))
    await member.call('acceptInvite', { params: { code } });
  await lina.call('createGroupNameOnlyPlayer', {
    params: { id: groupId },
    body: { displayName: 'Khalid B', level: 3 },
  });
  await seedGuide(lina, { id: groupId, clubId });

  return { server, people, groupId, inviteCode: code, clubId, venueId: venue.id };
}

/** Creates a group session, lets `joiners` join in order, and returns its id as route params. */
export async function seedSession(
  { people, groupId, clubId }: SeededGroup,
  plan: Partial<InputOf<'createSession'>['body']> & { start: Instant; courts: number },
  joiners: SeedUser[],
): Promise<{ id: string }> {
  const { id } = await people.lina.call('createSession', {
    body: { groupId, clubId, durationMin: 90, courtCostFils: plan.courts * 30_000, ...plan },
  });
  for (const joiner of joiners) await joiner.call('joinSession', { params: { id } });
  return { id };
}

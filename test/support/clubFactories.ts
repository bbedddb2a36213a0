import { toInstant, type InputOf } from '@arba/domain';
import { createGroup, createSession } from './factories';
import type { TestServer } from './testServer';

/** The Thursday after the test clock's start. */
export const BOOKING_DATE = '2027-03-04';

type ClubOptions = Partial<InputOf<'createClub'>['body']>;
type RequestOptions = Parameters<typeof createSession>[2] & { date?: string; time?: string };

/** A two-court club at AED 200 an hour, with Hana at its desk. */
export async function createConnectedClub(server: TestServer, options: ClubOptions = {}) {
  const staff = await server.createUser({ displayName: 'Hana', role: 'club' });
  const club = await staff.call('createClub', {
    body: {
      name: 'Marina Padel',
      bookingMode: 'app',
      courts: 2,
      rateFils: 20_000,
      contactEmail: 'desk@marina.example',
      ...options,
    },
  });
  return { staff, club };
}

/** A group whose `club` is a connected one. */
export async function createClubFixture(
  server: TestServer,
  { playerCount = 0, ...options }: ClubOptions & { playerCount?: number } = {},
) {
  const group = await createGroup(server, { playerCount });
  return { ...group, venue: group.club, ...(await createConnectedClub(server, options)) };
}

export type ClubFixture = Awaited<ReturnType<typeof createClubFixture>>;

/** Another group that plays at the club of `fixture`. */
export async function addClubGroup(
  server: TestServer,
  fixture: ClubFixture,
  name: string,
  playerCount = 0,
) {
  return { ...fixture, ...(await createGroup(server, { name, playerCount })), club: fixture.club };
}

/** A pending request; by default for one court, for 90 minutes from 19:00 on `BOOKING_DATE`. */
export async function createRequest(
  server: TestServer,
  fixture: ClubFixture,
  { date = BOOKING_DATE, time = '19:00', ...options }: RequestOptions = {},
) {
  const { id } = await createSession(server, fixture, { start: toInstant(date, time), ...options });
  return fixture.admin.call('requestCourts', { params: { id } });
}

export async function createBooking(
  server: TestServer,
  fixture: ClubFixture,
  options?: RequestOptions,
) {
  const { id } = await createRequest(server, fixture, options);
  return fixture.staff.call('confirmRequest', { params: { id } });
}

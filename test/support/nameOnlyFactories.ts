import { createSession, type GroupFixture } from './factories';
import type { TestServer } from './testServer';

export function createNameOnlyPlayer({ admin, group }: GroupFixture, displayName = 'Khalid') {
  return admin.call('createGroupNameOnlyPlayer', {
    params: { id: group.id },
    body: { displayName, level: 4 },
  });
}

/** A session to which the admin added `people`, in this order. */
export async function createListedSession(
  server: TestServer,
  fixture: GroupFixture,
  people: { id: string }[],
  options?: Parameters<typeof createSession>[2],
) {
  const params = { id: (await createSession(server, fixture, options)).id };
  for (const { id: userId } of people) {
    await fixture.admin.call('addSessionPlayer', { params, body: { userId } });
  }
  return fixture.admin.call('getSession', { params });
}

/** A finished session that all of `people` attended on time. */
export async function createAttendedSession(
  server: TestServer,
  fixture: GroupFixture,
  people: { id: string }[],
  options?: Parameters<typeof createSession>[2],
) {
  const { id } = await createListedSession(server, fixture, people, {
    startsInMin: -60,
    ...options,
  });
  const marks = people.map((person) => ({ userId: person.id, attendance: 'present' as const }));
  return fixture.admin.call('finishSession', { params: { id }, body: { marks } });
}

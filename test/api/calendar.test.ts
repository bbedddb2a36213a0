import { addMinutesTo } from '@arba/domain';
import ICAL from 'ical.js';
import { describe, expect, it } from 'vitest';
import { findTablesContaining } from '../support/databaseSearch';
import { createGroup, createSession } from '../support/factories';
import type { TestUser } from '../support/testServer';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function createFeedUrl(user: TestUser) {
  await user.call('createCalendarLink');
  return String((await user.call('getCalendarLink')).url);
}

async function readEvents(url: string) {
  const calendar = ICAL.Component.fromString(await (await fetch(url)).text());
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(component);
    const [start, end] = [startDate, endDate].map((time) => time.toJSDate().toISOString());
    return {
      uid,
      sequence,
      summary,
      location,
      start,
      end,
      status: component.getFirstPropertyValue('status'),
    };
  });
}

/** The feed of the last of `playerCount` players who joined a one-court session. */
async function createJoinedFeed({ playerCount = 1, name = 'Dawn Patrol' } = {}) {
  const fixture = await createGroup(server, { playerCount, name });
  const session = await createSession(server, fixture, { joiners: fixture.players });
  const player = fixture.players[playerCount - 1];
  return {
    ...fixture,
    session,
    player,
    params: { id: session.id },
    url: await createFeedUrl(player),
  };
}

describe('events', () => {
  it('describes a session that the player joined', async () => {
    const { session, url } = await createJoinedFeed();

    expect(await readEvents(url)).toEqual([
      {
        uid: session.id,
        sequence: 0,
        summary: 'Padel: Dawn Patrol',
        location: 'Al Quoz Courts',
        start: session.start,
        end: addMinutesTo(session.start, 90),
        status: 'CONFIRMED',
      },
    ]);
  });

  it('updates the same event after a move', async () => {
    const { admin, session, params, url } = await createJoinedFeed();
    const [before] = await readEvents(url);
    const start = addMinutesTo(session.start, 24 * 60);

    await admin.call('updateSession', { params, body: { start } });

    expect(await readEvents(url)).toEqual([
      { ...before, sequence: 1, start, end: addMinutesTo(start, 90) },
    ]);
  });

  it('cancels the same event', async () => {
    const { admin, params, url } = await createJoinedFeed();

    await admin.call('cancelSession', { params });

    expect(await readEvents(url)).toMatchObject([
      { uid: params.id, sequence: 1, status: 'CANCELLED' },
    ]);
  });

  it('is tentative on standby and confirmed after a promotion', async () => {
    const { players, params, url } = await createJoinedFeed({ playerCount: 5 });
    expect(await readEvents(url)).toMatchObject([{ sequence: 0, status: 'TENTATIVE' }]);

    await players[0].call('dropSession', { params });

    expect(await readEvents(url)).toMatchObject([{ sequence: 1, status: 'CONFIRMED' }]);
  });

  it('leaves out a session that the player dropped', async () => {
    const { player, params, url } = await createJoinedFeed();

    await player.call('dropSession', { params });

    expect(await readEvents(url)).toEqual([]);
  });

  it("keeps iCalendar's own characters in a long name as text", async () => {
    const name = 'فريق الفجر في نادي القوز للبادل; END:VEVENT, \\ 🎾🎾🎾🎾';
    const { url } = await createJoinedFeed({ name });

    expect((await readEvents(url))[0].summary).toContain(name);
  });
});

describe('the address', () => {
  it.each(['revokeCalendarLink', 'createCalendarLink', 'deleteMe'] as const)(
    'answers 404 after %s',
    async (endpointName) => {
      const user = await server.createUser();
      const url = await createFeedUrl(user);

      await user.call(endpointName);

      expect((await fetch(url)).status).toBe(404);
    },
  );

  it("answers 404 with another feed's secret", async () => {
    const segments = (await createFeedUrl(await server.createUser())).split('/');
    const otherSegments = (await createFeedUrl(await server.createUser())).split('/');

    const response = await fetch([...segments.slice(0, -2), ...otherSegments.slice(-2)].join('/'));

    expect(response.status).toBe(404);
  });

  it('has a secret that no table holds', async () => {
    const [secret] = (await createFeedUrl(await server.createUser())).split('/').slice(-2);

    expect(await findTablesContaining(server, secret)).toEqual([]);
  });
});

import { addMinutesTo, planReminders } from '@arba/domain';
import * as serverEntry from '@arba/server/bootstrap';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createGroup, createSession } from '../support/factories';
import { reservePort } from '../support/reservePort';
import { setUpServer } from './setUpServer';

const server = await setUpServer();

async function createConfirmedPlayer() {
  const fixture = await createGroup(server, { playerCount: 1 });
  const session = await createSession(server, fixture, { joiners: fixture.players });
  return { admin: fixture.admin, player: fixture.players[0], session, params: { id: session.id } };
}

function advanceToHoursBefore(session, hours) {
  return server.advanceTo(addMinutesTo(session.start, -hours * 60));
}

async function countReminders(user) {
  const { items } = await user.call('listNotices');
  return items.filter((notice) => notice.kind === 'reminder').length;
}

async function scheduleOnPhone(user) {
  const plan = planReminders(await user.call('getReminders'), server.clock.getNow());
  await user.call('reportDeviceReminders', { body: { reminderIds: plan.map(({ id }) => id) } });
}

describe('the reminder schedule', () => {
  it('starts with both reminders on and no alarm', async () => {
    const user = await server.createUser();
    expect(await user.call('getReminders')).toEqual({
      offsetHours: [24, 2],
      alarmTime: null,
      sessions: [],
    });
  });

  it('keeps the saved settings', async () => {
    const user = await server.createUser();
    const body = { offsetHours: [2], alarmTime: '05:15' };
    await user.call('updateReminders', { body });
    expect(await user.call('getReminders')).toMatchObject(body);
  });

  it.each([
    { offsetHours: [3], alarmTime: null },
    { offsetHours: [], alarmTime: '25:00' },
  ])('refuses the settings %j', async (body) => {
    const user = await server.createUser();
    expect((await user.request('updateReminders', { body })).status).toBe(400);
  });

  it('lists a session in which the caller is confirmed', async () => {
    const { player, session } = await createConfirmedPlayer();
    expect((await player.call('getReminders')).sessions).toEqual([
      { id: session.id, start: session.start, clubName: 'Al Quoz Courts' },
    ]);
  });
});

describe.each([
  ['a drop', ({ player, params }) => player.call('dropSession', { params })],
  ['a cancellation', ({ admin, params }) => admin.call('cancelSession', { params })],
])('after %s', (_, applyChange) => {
  it('the session leaves the schedule', async () => {
    const fixture = await createConfirmedPlayer();
    await applyChange(fixture);
    expect((await fixture.player.call('getReminders')).sessions).toEqual([]);
  });

  it('the server sends no reminder', async () => {
    const fixture = await createConfirmedPlayer();
    await applyChange(fixture);
    await advanceToHoursBefore(fixture.session, 24);
    expect(await countReminders(fixture.player)).toBe(0);
  });
});

describe("the server's reminders", () => {
  it('are sent once at 24 hours and once at 2 hours', async () => {
    const { player, session } = await createConfirmedPlayer();
    const counts = [];
    for (const hours of [24.5, 24, 23.5, 2.5, 2, 1.5]) {
      await advanceToHoursBefore(session, hours);
      counts.push(await countReminders(player));
    }
    expect(counts).toEqual([0, 1, 1, 1, 2, 2]);
  });

  it('arrive by e-mail with a link to game day', async () => {
    const { player, session } = await createConfirmedPlayer();
    await advanceToHoursBefore(session, 24);
    await expect
      .poll(() => server.mailbox.messages.find((mail) => mail.recipient === player.email)?.text)
      .toContain(`/sessions/${session.id}/game-day`);
  });

  it('are sent once when two servers sweep at the same time', async () => {
    const { player, session } = await createConfirmedPlayer();
    const variables = server.getVariables(await reservePort());
    const settings = serverEntry.readSettings(variables).value;
    const otherServer = await serverEntry.bootstrap({ settings, clock: server.clock });
    onTestFinished(() => otherServer.app.close());

    await Promise.all([advanceToHoursBefore(session, 24), otherServer.runSweeps()]);

    expect(await countReminders(player)).toBe(1);
  });

  it('skip an offset that is switched off', async () => {
    const { player, session } = await createConfirmedPlayer();
    await player.call('updateReminders', { body: { offsetHours: [2], alarmTime: null } });
    await advanceToHoursBefore(session, 24);
    expect(await countReminders(player)).toBe(0);
  });

  it('skip a player on standby', async () => {
    const fixture = await createGroup(server, { playerCount: 5 });
    const session = await createSession(server, fixture, { joiners: fixture.players });
    await advanceToHoursBefore(session, 24);
    expect(await Promise.all(fixture.players.map(countReminders))).toEqual([1, 1, 1, 1, 0]);
  });

  it('skip a player who joined after the reminder fell due', async () => {
    const fixture = await createGroup(server, { playerCount: 1 });
    await createSession(server, fixture, { startsInMin: 110, joiners: fixture.players });
    await server.runSweeps();
    expect(await countReminders(fixture.players[0])).toBe(0);
  });

  it('skip a reminder that a phone has scheduled', async () => {
    const { player, session } = await createConfirmedPlayer();
    await scheduleOnPhone(player);
    await advanceToHoursBefore(session, 24);
    expect(await countReminders(player)).toBe(0);
  });

  it('follow a move that the phone has not seen', async () => {
    const { admin, player, session, params } = await createConfirmedPlayer();
    await scheduleOnPhone(player);
    const body = { start: addMinutesTo(session.start, 180) };
    await advanceToHoursBefore(await admin.call('updateSession', { params, body }), 24);
    expect(await countReminders(player)).toBe(1);
  });

  it('resume when the phone signs out', async () => {
    const { player, session } = await createConfirmedPlayer();
    await scheduleOnPhone(player);
    await player.call('signOut');
    await advanceToHoursBefore(session, 24);
    await expect
      .poll(() => server.mailbox.messages.map((mail) => mail.recipient))
      .toContain(player.email);
  });
});

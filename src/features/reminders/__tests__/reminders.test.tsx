import { DEFAULT_REMINDER_SETTINGS, addMinutesTo, findSignup, toInstant } from '@arba/domain';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeScheduler } from '@test/fakes/fakePhoneServices';
import { createFakeServer } from '@test/fakes/fakeServer';
import { createRecordingPushGateway } from '@test/fakes/recordingPushGateway';
import { advanceTime, renderApp } from '@test/fakes/renderApp';
import { publishChange } from '@test/fakes/server/state';

const START = toInstant('2027-03-05', '06:00');

async function startApp({
  path = '/',
  promptResult = 'granted',
  hasJoined = true,
  launchPath,
} = {}) {
  const server = createFakeServer();
  const user = server.createUser();
  const joiners = hasJoined ? [user] : [];
  const { id } = server.createSession({ admin: user, joiners, start: START });
  const settings = { ...DEFAULT_REMINDER_SETTINGS };
  const report = { reminderIds: undefined };
  Object.assign(server.handlers, {
    getReminders: ({ sessions }) => ({
      ...settings,
      sessions: [...sessions.values()]
        .filter((session) => findSignup(session, user.id)?.status === 'confirmed')
        .map((session) => ({ id: session.id, start: session.start, clubName: session.club.name })),
    }),
    updateReminders: (_, { body }) => Object.assign(settings, body),
    reportDeviceReminders: (_, { body }) => Object.assign(report, body),
  });
  const scheduler = createFakeScheduler({ promptResult, launchPath });
  const pushGateway = createRecordingPushGateway();
  const device = createFakeDevice(server, { notifications: scheduler, pushGateway });
  const app = await renderApp(path, { device, user });

  async function announceChange() {
    publishChange(server.state, { topic: 'session', ids: [id] });
    await advanceTime(1_000);
  }

  /** The pending fire times by the server's clock, in whole minutes before `START`. */
  function getLeadMinutes() {
    const clockOffsetMs = Date.parse(server.clock.getNow()) - Date.now();
    return scheduler.pending.map(({ fireAtMs }) =>
      Math.round((Date.parse(START) - fireAtMs - clockOffsetMs) / 60_000),
    );
  }
  return {
    app,
    server,
    device,
    id,
    scheduler,
    pushGateway,
    report,
    announceChange,
    getLeadMinutes,
  };
}

describe('device reminders', () => {
  it("fire 24 and 2 hours before the start by the server's clock", async () => {
    const { getLeadMinutes } = await startApp();
    expect(getLeadMinutes()).toEqual([24 * 60, 120]);
  });

  it("follow a correction of the device's clock offset", async () => {
    const { server, announceChange, getLeadMinutes } = await startApp();
    server.clock.setNow(addMinutesTo(server.clock.getNow(), 60));
    await announceChange();
    expect(getLeadMinutes()).toEqual([24 * 60, 120]);
  });

  it('are reported to the server, so that it does not e-mail them', async () => {
    const { id, report } = await startApp();
    expect(report.reminderIds).toEqual([`${id}/${START}/24h`, `${id}/${START}/2h`]);
  });

  it('ask for permission at the first join, not at launch', async () => {
    const { scheduler } = await startApp({ hasJoined: false });
    expect(scheduler.requestPermission).not.toHaveBeenCalled();

    await userEvent.press(screen.getByRole('button', { name: 'Join' }));
    await advanceTime(1_000);

    expect(scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('follow a move', async () => {
    const { server, id, announceChange, getLeadMinutes } = await startApp();
    server.state.sessions.get(id).start = addMinutesTo(START, 30);
    await announceChange();
    expect(getLeadMinutes()).toEqual([24 * 60 - 30, 90]);
  });

  it('are cancelled by a drop that is still in the outbox', async () => {
    const { device, scheduler } = await startApp();
    act(() => device.setOnline(false));
    await userEvent.press(screen.getByRole('button', { name: 'Drop out' }));
    expect(scheduler.pending).toEqual([]);
  });

  it('are cancelled when the account is signed out', async () => {
    const { server, scheduler, announceChange } = await startApp();
    server.state.userIdsByToken.clear();
    await announceChange();
    expect(scheduler.pending).toEqual([]);
  });

  it('stay pending when the app closes', async () => {
    const { app, scheduler } = await startApp();
    app.unmount();
    expect(scheduler.pending).toHaveLength(2);
  });

  it('open game day when tapped', async () => {
    const { app, id, scheduler } = await startApp();
    act(() => scheduler.tapNotification(scheduler.pending[0]));
    await advanceTime(100);
    expect(app.getPathname()).toBe(`/sessions/${id}/game-day`);
  });

  it('open their screen when a tap launches the app', async () => {
    const { app } = await startApp({ launchPath: '/settings/reminders' });
    expect(app.getPathname()).toBe('/settings/reminders');
  });

  it("are left to the server's e-mail when permission is refused", async () => {
    const { scheduler, report } = await startApp({ promptResult: 'denied' });
    expect(scheduler.pending).toEqual([]);
    expect(report.reminderIds).toEqual([]);
  });
});

describe('the settings screen', () => {
  const path = '/settings/reminders';

  it('schedules the alarm once it is saved', async () => {
    const { scheduler, getLeadMinutes } = await startApp({ path });
    await userEvent.press(screen.getByRole('switch', { name: 'Alarm' }));
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTime(100);

    expect(getLeadMinutes().at(-1)).toBe(60);
    expect(scheduler.pending.at(-1)).toMatchObject({
      kind: 'alarm',
      title: 'Wake up: padel at 06:00',
    });
  });

  it('says what silent mode does to the alarm on this platform', async () => {
    await startApp({ path });
    await userEvent.press(screen.getByRole('switch', { name: 'Alarm' }));
    const expected = Platform.select({ ios: /no sound in silent mode/, android: /alarm volume/ });
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it("leads to the system's settings when permission is refused", async () => {
    const { device } = await startApp({ path, promptResult: 'denied' });
    expect(screen.getByText(/The alarm won't ring/)).toBeOnTheScreen();
    await userEvent.press(screen.getByRole('button', { name: 'Open notification settings' }));
    expect(device.services.externalApps.openAppSettings).toHaveBeenCalled();
  });
});

describe('the push gateway', () => {
  const message = { id: 'notice', title: 'Session cancelled', body: 'It is off.', path: '/' };

  it('is registered once, and unsubscribed at sign-out', async () => {
    const { server, pushGateway, announceChange } = await startApp();
    server.state.userIdsByToken.clear();
    await announceChange();
    expect(pushGateway.calls).toEqual(['onMessage', 'register', 'unsubscribe']);
  });

  it.each([
    ['denied', 1],
    ['granted', 0],
  ])('with notifications %s gives %i toasts for a message', async (promptResult, toastCount) => {
    const { pushGateway } = await startApp({ promptResult });
    act(() => pushGateway.emitMessage(message));
    await advanceTime(100);
    expect(screen.queryAllByText(/It is off/)).toHaveLength(toastCount);
  });
});

import { act, screen, userEvent } from '@testing-library/react-native';
import { createFakeScenario } from '@test/fakes/fakeScenario';
import { advanceTime, renderApp } from '@test/fakes/renderApp';
import { TOAST_DURATION_MS } from '@/theme';

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

/** Opens Home, goes offline and taps Join. */
async function joinOffline() {
  const scenario = createFakeScenario();
  await renderApp('/', { device: scenario.device, user: scenario.player });
  act(() => scenario.device.setOnline(false));
  await pressButton('Join');
  return scenario;
}

describe('Home', () => {
  it('tags an offline join as pending until the network returns', async () => {
    const { device, player, readSignup } = await joinOffline();
    expect(screen.getByText('Pending')).toBeOnTheScreen();

    act(() => device.setOnline(true));
    await advanceTime(1_000);

    expect(screen.queryByText('Pending')).toBeNull();
    expect(readSignup(player.id).status).toBe('confirmed');
  });

  it('joins the currency to its number with a no-break space', async () => {
    const { device, player } = createFakeScenario();

    await renderApp('/', { device, user: player });

    expect(screen.getByText(/AED\u00a075\.00/, { normalizer: (text) => text })).toBeOnTheScreen();
  });

  it('seats the players of its court drawing by the draw', async () => {
    const { device, admin, players, params } = createFakeScenario({ joinerCount: 4 });
    players.forEach((player, index) => player.request('updateMe', { body: { level: 7 - index } }));
    await renderApp('/', { device, user: players[0] });

    admin.request('createDraw', { params });
    await advanceTime(1_000);

    const initials = screen.getAllByText(/^[OSRM]$/, { includeHiddenElements: true });
    expect(initials.map((initial) => initial.props.children)).toEqual(['O', 'M', 'S', 'R']);
  });

  it('requests no draw for a session that the player has not joined', async () => {
    const { device, player } = createFakeScenario();

    await renderApp('/', { device, user: player });

    expect(device.services.api.call.mock.calls.map(([name]) => name)).not.toContain('listDraws');
  });

  it('ignores the second tap of a double tap on Join', async () => {
    const { device, player, readSignup } = createFakeScenario();
    await renderApp('/', { device, user: player });

    await pressButton('Join');
    await pressButton('Drop out');
    await advanceTime(1_000);

    expect(readSignup(player.id).status).toBe('confirmed');
  });

  it('removes the toast about a refused join after its duration', async () => {
    const { device, players, params } = await joinOffline();
    for (const other of players.slice(1)) other.request('joinSession', { params });
    act(() => device.setOnline(true));
    await screen.findByText(/The session filled up/);

    await advanceTime(TOAST_DURATION_MS);

    expect(screen.queryByText(/The session filled up/)).toBeNull();
  });

  it("shows another player's join without a refresh", async () => {
    const { device, admin, player, params } = createFakeScenario();
    await renderApp('/', { device, user: player });

    admin.request('joinSession', { params });

    expect(await screen.findByText('1/4 places')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('lists the confirmed players and standby', async () => {
    const { device, admin, params } = createFakeScenario({ joinerCount: 5 });

    await renderApp(`/sessions/${params.id}`, { device, user: admin });

    for (const text of ['Omar', 'Mei', 'Standby', 'Tom'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens from the stored schedule, with its age, after a cold start without a network', async () => {
    const { device, params } = await joinOffline();
    screen.unmount();
    jest.setSystemTime(Date.now() + 30 * 60_000);

    await renderApp(`/sessions/${params.id}`, { device });

    expect(screen.getByText('Last updated 30 min ago')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });
});

it('shows a player their court as soon as the draw is made', async () => {
  const { device, admin, player, params } = createFakeScenario({ joinerCount: 4 });
  await renderApp(`/sessions/${params.id}/draw`, { device, user: player });
  expect(screen.getByText('No draw yet')).toBeOnTheScreen();

  admin.request('createDraw', { params });

  expect(await screen.findByText("You're on court 1")).toBeOnTheScreen();
});

it('shows a player their share of the split', async () => {
  const { device, admin, players, params } = createFakeScenario({
    joinerCount: 4,
    startsInMin: -5,
  });
  const marks = players.slice(0, 4).map(({ id }) => ({ userId: id, attendance: 'present' }));
  admin.request('finishSession', { params, body: { marks } });

  await renderApp(`/sessions/${params.id}/split`, { device, user: players[0] });

  expect(screen.getByText('You owe')).toBeOnTheScreen();
  expect(screen.getAllByText(/AED\s75\.00/)[0]).toBeOnTheScreen();
});

it("sends a player's message to the club chat and shows it once", async () => {
  const { server, device, admin, player, params } = createFakeScenario({ joinerCount: 1 });
  const request = admin.request('requestCourts', { params }).value;
  await renderApp(`/requests/${request.id}`, { device, user: player });

  await userEvent.paste(screen.getByLabelText('Message'), 'Indoor, please');
  await pressButton('Send');
  await advanceTime(1_000);

  expect(server.state.messages[0]).toMatchObject({ senderId: player.id, text: 'Indoor, please' });
  expect(screen.getAllByText('Indoor, please')).toHaveLength(1);
});

it('shows the Inbox without a notice whose kind this version does not know', async () => {
  const { server, device, player, params } = createFakeScenario();
  const now = server.clock.getNow();
  const items = ['promoted', 'unknownKind'].map((kind) => ({
    id: kind,
    kind,
    params: { sessionId: params.id, startAt: now, clubName: 'Al Quoz Courts' },
    createdAt: now,
    readAt: null,
  }));
  server.handlers.listNotices = () => ({ items, nextCursor: null });

  await renderApp('/inbox', { device, user: player });

  expect(screen.getByText("You're in")).toBeOnTheScreen();
  expect(screen.getAllByText('New')).toHaveLength(1);
});

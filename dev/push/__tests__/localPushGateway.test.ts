import { randomUUID } from 'node:crypto';
import { setImmediate as waitForPendingWork } from 'node:timers/promises';
import { createFakeDevice } from '@test/fakes/fakeDevice';
import { createFakeServer } from '@test/fakes/fakeServer';
import { publishChange } from '@test/fakes/server/state';
import { createLocalPushGateway } from '../localPushGateway';

const PARAMS = { sessionId: 'session', startAt: '2027-03-05T02:00:00.000Z', clubName: 'Al Quoz' };

function createFixture() {
  const server = createFakeServer();
  const { token } = server.createUser();
  const { services } = createFakeDevice(server);
  const items = [];
  server.handlers.listNotices = () => ({ items, nextCursor: null });

  async function announceNotices(...kinds) {
    kinds.forEach((kind) => items.unshift({ id: randomUUID(), kind, params: PARAMS }));
    publishChange(server.state, { topic: 'notice', ids: [] });
    await waitForPendingWork();
  }

  async function connectGateway() {
    const gateway = createLocalPushGateway(services);
    const onMessage = jest.fn();
    const onChange = jest.fn();
    gateway.onMessage(onMessage);
    const disconnect = gateway.live.connect(token, { onChange, onReady: jest.fn() });
    await announceNotices();
    return { gateway, onMessage, onChange, disconnect };
  }

  const getShownTitles = () => services.notifications.shown.map(({ title }) => title);
  return { announceNotices, connectGateway, getShownTitles };
}

it('has no push token', async () => {
  const { gateway } = await createFixture().connectGateway();
  expect(await gateway.register()).toBeNull();
});

it('shows promotions and cancellations on the device, oldest first', async () => {
  const { announceNotices, connectGateway, getShownTitles } = createFixture();
  await connectGateway();
  await announceNotices('promoted', 'signupOpened', 'cancelled');
  expect(getShownTitles()).toEqual(["You're in", 'Session cancelled']);
});

it('passes each message to its handlers', async () => {
  const { announceNotices, connectGateway } = createFixture();
  const { onMessage } = await connectGateway();
  await announceNotices('promoted');
  expect(onMessage.mock.calls).toMatchObject([[{ title: "You're in", path: '/sessions/session' }]]);
});

it('passes live changes on to the app', async () => {
  const { onChange } = await createFixture().connectGateway();
  expect(onChange).toHaveBeenCalledWith({ topic: 'notice', ids: [] }, 1);
});

it('skips the notices from before the first connection', async () => {
  const { announceNotices, connectGateway, getShownTitles } = createFixture();
  await announceNotices('promoted');
  await connectGateway();
  expect(getShownTitles()).toEqual([]);
});

it('after a restart shows only what arrived meanwhile', async () => {
  const { announceNotices, connectGateway, getShownTitles } = createFixture();
  const { disconnect } = await connectGateway();
  await announceNotices('promoted');
  disconnect();
  await announceNotices('cancelled');

  await connectGateway();

  expect(getShownTitles()).toEqual(["You're in", 'Session cancelled']);
});

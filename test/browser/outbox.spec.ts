import { addMinutesTo, getMinutesBetween } from '@arba/domain';
import type { Page } from '@playwright/test';
import { createSession } from '../support/factories';
import type { TestServer, TestUser } from '../support/testServer';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import {
  createOpenSession,
  dropFirstResponse,
  getPendingTag,
  goOffline,
  joinOffline,
  readDeviceStorage,
  reconnectAndSync,
  waitForServiceWorker,
} from './offlineSteps';
import { signInByEmail } from './signInSteps';

const HOUR_MS = 60 * 60_000;

/** Collects the last path segment of each write that gets a response. */
function recordWrites(page: Page) {
  const actions: string[] = [];
  page.on('response', (response) => {
    if (response.request().method() === 'POST') actions.push(response.url().split('/').at(-1));
  });
  return actions;
}

/** Queues a join, then lets the device reconnect with a token that has expired meanwhile. */
async function expireTokenWithQueuedJoin(server: TestServer, page: Page, user: TestUser) {
  await joinOffline(page);
  await server.database.query('DELETE FROM auth_tokens WHERE "userId" = $1', [user.id]);
  await page.context().setOffline(false);
}

test('acceptance 10: an offline join shows a pending tag and syncs on reconnect', async ({
  server,
  openApp,
}) => {
  const { player, readSignup } = await createOpenSession(server);
  const page = await openApp(player);

  await joinOffline(page);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expectAccessible(page);
  expect(await readSignup(player)).toBeUndefined();

  await reconnectAndSync(page);
  await expect(getVisibleText(page, "You're in")).toBeVisible();
  await expect(getVisibleText(page, "You're offline")).toBeHidden();
  expect(await readSignup(player)).toMatchObject({ status: 'confirmed' });
});

test('a session that filled meanwhile gives a toast and standby', async ({ server, openApp }) => {
  const { player, others, params } = await createOpenSession(server);
  const page = await openApp(player);
  await joinOffline(page);
  for (const other of others) await other.call('joinSession', { params });

  await reconnectAndSync(page);

  await expect(getVisibleText(page, "The session filled up, so you're on standby.")).toBeVisible();
  await expect(getVisibleText(page, '1st on standby')).toBeVisible();
});

test('join, drop and join replay in order', async ({ server, openApp }) => {
  const { player, readSignup } = await createOpenSession(server);
  const page = await openApp(player);
  const writes = recordWrites(page);
  await joinOffline(page);
  await getButton(page, 'Drop out').click();
  await getButton(page, 'Join').click();

  await reconnectAndSync(page);

  await expect.poll(() => writes).toEqual(['join', 'drop', 'join']);
  expect(await readSignup(player)).toMatchObject({ status: 'confirmed' });
});

test('a queued join survives a reload without a network', async ({ server, openApp }) => {
  const { player, readSignup } = await createOpenSession(server);
  const page = await openApp(player, '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await joinOffline(page);

  await page.reload();
  await expect(getPendingTag(page)).toBeVisible();
  await reconnectAndSync(page);

  expect(await readSignup(player)).toMatchObject({ status: 'confirmed' });
});

test('a join whose response was lost is not applied a second time', async ({ server, openApp }) => {
  const { player, params, readSignup } = await createOpenSession(server);
  const page = await openApp(player);
  const writes = recordWrites(page);
  // A second application of the join would undo this drop from another device.
  await dropFirstResponse(page, '**/join', () => player.call('dropSession', { params }));

  await getButton(page, 'Join').click();

  await expect.poll(() => writes).toEqual(['join']);
  await expect(getPendingTag(page)).toBeHidden();
  await expect(getButton(page, 'Join')).toBeVisible();
  expect(await readSignup(player)).toMatchObject({ status: 'dropped' });
});

test('a 401 returns to sign-in and keeps the queue', async ({ server, openApp }) => {
  const { player, readSignup } = await createOpenSession(server);
  const page = await openApp(player);
  await expireTokenWithQueuedJoin(server, page, player);

  await signInByEmail(page, server.mailbox, player.email);

  await expect.poll(() => readSignup(player)).toMatchObject({ status: 'confirmed' });
});

test("a second account neither sees nor sends the first account's queue", async ({
  server,
  openApp,
}) => {
  const { player, others, readSignup } = await createOpenSession(server);
  const page = await openApp(player);
  await expireTokenWithQueuedJoin(server, page, player);

  await signInByEmail(page, server.mailbox, others[0].email);
  await getButton(page, 'Join').waitFor();
  const writes = recordWrites(page);
  await getButton(page, 'Join').click();

  await expect.poll(() => readSignup(others[0])).toMatchObject({ status: 'confirmed' });
  await expect(getPendingTag(page)).toBeHidden();
  await expect.poll(() => writes).toEqual(['join']);
  expect(await readSignup(player)).toBeUndefined();
  expect(await readDeviceStorage(page)).toContain('arba.outbox.');
});

test("an offline check-in has the server's time on a device that is an hour behind", async ({
  server,
  openApp,
}) => {
  const { player, params, readSignup } = await createOpenSession(server, { startsInMin: 10 });
  const page = await openApp(player);
  await page.clock.setSystemTime(Date.now() - HOUR_MS);
  await page.reload();
  // The Check in button shows only after a response that the device received with its wrong clock.
  await player.call('joinSession', { params });
  await getButton(page, 'Check in').waitFor();
  await goOffline(page);

  const tappedAt = server.clock.getNow();
  await getButton(page, 'Check in').click();
  await expect(getPendingTag(page)).toBeVisible();
  await server.advanceTo(addMinutesTo(tappedAt, 40));
  await reconnectAndSync(page);

  const { checkInAt } = await readSignup(player);
  expect(Math.abs(getMinutesBetween(tappedAt, checkInAt))).toBeLessThanOrEqual(1);
});

test("two tabs keep each other's queued actions", async ({ server, openApp }) => {
  const fixture = await createOpenSession(server);
  await createSession(server, fixture, { startsInMin: 4 * 24 * 60 });
  const firstTab = await openApp(fixture.player);
  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await expect(getButton(secondTab, 'Join')).toHaveCount(2);

  await joinOffline(firstTab);
  await expect(getPendingTag(secondTab)).toBeVisible();
  await getButton(secondTab, 'Join').last().click();
  await firstTab.close();
  await expect(getPendingTag(secondTab)).toHaveCount(2);
  await reconnectAndSync(secondTab);

  const { items } = await fixture.player.call('listSessions');
  expect(items.map((session) => session.signups.length)).toEqual([1, 1]);
});

import { createBlankImage } from '../support/images';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import {
  createOpenSession,
  getPendingTag,
  goOffline,
  joinOffline,
  readDeviceStorage,
  waitForServiceWorker,
} from './offlineSteps';

const LOADED_IMAGE = 'img[src^="blob:"]';

test('a cold start without a network shows the schedule and its age', async ({
  server,
  openApp,
}) => {
  const { player } = await createOpenSession(server);
  const firstPage = await openApp(player, '/', { serviceWorkers: 'allow' });
  const context = firstPage.context();
  await getButton(firstPage, 'Join').waitFor();
  await waitForServiceWorker(firstPage);
  await firstPage.close();
  await context.setOffline(true);
  await context.clock.setSystemTime(Date.now() + 125 * 60_000);

  const page = await context.newPage();
  await page.goto('/');

  await expect(getVisibleText(page, 'Al Quoz Courts')).toBeVisible();
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(getVisibleText(page, /Last updated 2 h \d+ min ago/)).toBeVisible();
});

test('a slow server shows the saved schedule, tagged until it responds', async ({
  server,
  openApp,
}) => {
  const { player } = await createOpenSession(server);
  const page = await openApp(player);
  await getButton(page, 'Join').waitFor();
  let releaseResponses;
  const release = new Promise((resolve) => (releaseResponses = resolve));
  await page.route('**/api/sessions', (route) => release.then(() => route.continue()));

  await page.reload();
  await expect(getVisibleText(page, 'Al Quoz Courts')).toBeVisible();
  await expect(getVisibleText(page, 'Still updating')).toBeVisible();

  releaseResponses();
  await expect(getVisibleText(page, 'Still updating')).toBeHidden();
});

test('the draw and the guide open without a network although only Home was visited', async ({
  server,
  openApp,
}) => {
  const { admin, group, club, others, params } = await createOpenSession(server);
  for (const other of others) await other.call('joinSession', { params });
  await admin.call('createDraw', { params });
  const guideParams = { id: group.id, clubId: club.id };
  await admin.call('saveClubGuide', {
    params: guideParams,
    body: { entrancePin: '', notes: 'Park behind gate 4.' },
  });
  await admin.call('saveCourtMap', {
    params: guideParams,
    body: await createBlankImage().png().toBuffer(),
  });
  const page = await openApp(others[0], '/', { serviceWorkers: 'allow' });
  await waitForServiceWorker(page);
  await page.locator(LOADED_IMAGE).waitFor({ state: 'attached' });
  await expect.poll(() => readDeviceStorage(page)).toContain('listDraws');
  await page.context().setOffline(true);

  await page.goto(`/sessions/${params.id}/draw`);
  await expect(getVisibleText(page, "You're on court 1")).toBeVisible();

  await page.goto(`/sessions/${params.id}/game-day`);
  await expect(getVisibleText(page, 'Park behind gate 4.')).toBeVisible();
  await expect(getButton(page, 'Open the court map').locator(LOADED_IMAGE)).toBeAttached();
});

test('signing out offline asks about unsent actions, then clears every tab', async ({
  server,
  openApp,
}) => {
  const { player } = await createOpenSession(server);
  const accountTab = await openApp(player, '/settings/account');
  await getButton(accountTab, /On this device only/).waitFor();
  const homeTab = await accountTab.context().newPage();
  await homeTab.goto('/');
  await joinOffline(homeTab);

  await getButton(accountTab, /On this device only/).click();
  await getButton(accountTab, 'Stay signed in').click();
  await expect(getPendingTag(homeTab)).toBeVisible();

  await getButton(accountTab, /On this device only/).click();
  await expectAccessible(accountTab);
  await getButton(accountTab, 'Sign out anyway').click();

  await expect(getButton(accountTab, 'Send code')).toBeVisible();
  await expect(accountTab).toHaveURL('/');
  await expect(getButton(homeTab, 'Send code')).toBeVisible();
  await expect
    .poll(() => readDeviceStorage(homeTab))
    .not.toMatch(new RegExp(`${player.id}|Al Quoz`));
});

test('signing out offline revokes the token when the connection returns', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, '/settings/account');
  await getButton(page, /On this device only/).waitFor();
  await goOffline(page);
  await getButton(page, /On this device only/).click();
  await getButton(page, 'Send code').waitFor();

  await page.context().setOffline(false);

  await expect.poll(async () => (await user.request('getMe')).status).toBe(401);
});

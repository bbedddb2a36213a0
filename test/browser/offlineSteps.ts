import { findSignup } from '@arba/domain';
import type { Page } from '@playwright/test';
import { createGroup, createSession } from '../support/factories';
import type { TestServer, TestUser } from '../support/testServer';
import { expect, getButton, getVisibleText } from './fixtures';

/** A group session that `player` has not joined, with four `others` who could fill it. */
export async function createOpenSession(
  server: TestServer,
  options?: Parameters<typeof createSession>[2],
) {
  const fixture = await createGroup(server, { playerCount: 5 });
  const [player, ...others] = fixture.players;
  const params = { id: (await createSession(server, fixture, options)).id };
  const readSignup = async (user: TestUser) =>
    findSignup(await fixture.admin.call('getSession', { params }), user.id);
  return { ...fixture, player, others, params, readSignup };
}

export function getPendingTag(page: Page) {
  return getVisibleText(page, /^Pending$/);
}

/** Waits for the offline strip, which moves the content under it. */
export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
}

/** The server handles the first request to `url`, then `onHandled` runs and the response is lost. */
export function dropFirstResponse(page: Page, url: string, onHandled?: () => Promise<unknown>) {
  let isFirstRequest = true;
  return page.route(url, async (route) => {
    if (!isFirstRequest) return route.continue();
    isFirstRequest = false;
    await route.fetch();
    await onHandled?.();
    return route.abort();
  });
}

/** Goes offline once Home has loaded, and taps the first Join. */
export async function joinOffline(page: Page) {
  await getButton(page, 'Join').first().waitFor();
  await goOffline(page);
  await getButton(page, 'Join').first().click();
  await expect(getPendingTag(page)).toBeVisible();
}

/** Restores the network and waits until the outbox is empty. */
export async function reconnectAndSync(page: Page) {
  await page.context().setOffline(false);
  await expect(getPendingTag(page)).toHaveCount(0);
}

export function waitForServiceWorker(page: Page) {
  return expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** Everything in the origin's local storage, as one text. */
export function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

import type { Page } from '@playwright/test';
import { createGroup } from '../support/factories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { createProfile, signInByEmail } from './signInSteps';

/** A browser that has never run the app. */
const EMPTY_STORAGE = { storageState: undefined };
const APP_CHUNK_URL = /\/webApp-\w+\.js$/;

function listFetchedUrls(page: Page) {
  return page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
}

test("a visitor's invite loads the app's chunk only after Join", async ({ server, openApp }) => {
  const { invite } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(null, invite.url, EMPTY_STORAGE);
  await getButton(page, 'Join group').waitFor();
  expect(await listFetchedUrls(page)).not.toContainEqual(expect.stringMatching(APP_CHUNK_URL));

  await getButton(page, 'Join group').click();

  await getButton(page, 'Send code').waitFor();
  expect(await listFetchedUrls(page)).toContainEqual(expect.stringMatching(APP_CHUNK_URL));
});

test('a visitor who agrees once lands in the group after sign-in', async ({ server, openApp }) => {
  const { group, invite } = await createGroup(server, { playerCount: 1 });
  const page = await openApp(null, invite.url, EMPTY_STORAGE);
  await expect(getVisibleText(page, 'Lina invites you to join')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Join group').click();
  await signInByEmail(page, server.mailbox, 'visitor@example.com');
  await createProfile(page, 'Noor');

  await expect(page).toHaveURL(`/groups/${group.id}`);
});

test("a visitor's invite follows the browser's language", async ({ server, openApp }) => {
  const { invite } = await createGroup(server, { playerCount: 0 });

  const page = await openApp(null, invite.url, { ...EMPTY_STORAGE, locale: 'ar-AE' });

  await expect(getButton(page, 'الانضمام إلى المجموعة')).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test("a stored language overrides the browser's on an invite", async ({ server, openApp }) => {
  const { invite } = await createGroup(server, { playerCount: 0 });

  const page = await openApp(null, invite.url, { language: 'ar', locale: 'en' });

  await expect(getButton(page, 'الانضمام إلى المجموعة')).toBeVisible();
});

test('a visitor with a revoked invite can enter another', async ({ server, openApp }) => {
  const { admin, invite } = await createGroup(server, { playerCount: 0 });
  await admin.call('revokeInvite', { params: { code: invite.code } });
  const page = await openApp(null, invite.url, EMPTY_STORAGE);
  await expect(getVisibleText(page, 'Invite no longer valid')).toBeVisible();

  await getButton(page, 'Enter another invite').click();

  await expect(page.getByLabel('Invite link or code')).toBeVisible();
});

test('a failed download after Join returns to the invite on retry', async ({ server, openApp }) => {
  const { invite } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(null, invite.url, EMPTY_STORAGE);
  await page.route(APP_CHUNK_URL, (route) => route.abort());
  await getButton(page, 'Join group').click();

  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Join group')).toBeEnabled();
});

test('an invite leads to sign-in in a browser that blocks storage', async ({ server, openApp }) => {
  const { invite } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(null, '/manifest.json');
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied.', 'SecurityError');
      },
    }),
  );
  await page.goto(invite.url);

  await getButton(page, 'Join group').click();

  await expect(getButton(page, 'Send code')).toBeVisible();
});

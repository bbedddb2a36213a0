import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createGroup } from '../support/factories';
import { createCameraPhoto } from '../support/images';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';

async function choosePhoto(page: Page, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Use a photo').click(),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('a player changes their name, level and avatar', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/profile/edit');

  await page.getByLabel('Your name').fill('Noor');
  await page.getByRole('radio', { name: 'Level 5' }).click();
  await page.getByRole('radio', { name: 'Oryx' }).click();
  await getButton(page, 'Save').click();

  await expect(page).toHaveURL('/profile');
  expect(await user.call('getMe')).toMatchObject({
    displayName: 'Noor',
    level: 5,
    avatarId: 'oryx',
  });
});

test('a chosen photo is shown to the group', async ({ server, openApp }) => {
  const { admin, group, players } = await createGroup(server, { playerCount: 1 });
  const page = await openApp(admin, '/profile/edit');

  await choosePhoto(page, await createCameraPhoto());
  await getButton(page, 'Remove photo').waitFor();

  const memberPage = await openApp(players[0], `/groups/${group.id}/members`);
  await expect(memberPage.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 320);
  await expectAccessible(page);
});

test('removing a photo brings the avatars back', async ({ server, openApp }) => {
  const user = await server.createUser();
  await user.call('setMyPhoto', { body: await createCameraPhoto() });
  const page = await openApp(user, '/profile/edit');

  await getButton(page, 'Remove photo').click();

  await expect(page.getByRole('radiogroup', { name: 'Avatar' })).toBeVisible();
});

test('a photo over 15 MB is refused, naming the limit', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser({ displayName: '' }));

  await choosePhoto(page, Buffer.alloc(15 * 1024 ** 2 + 1));

  await expect(getVisibleText(page, 'That picture is over 15 MB')).toBeVisible();
});

test('a member reports another to the operator', async ({ server, openApp }) => {
  const { group, players } = await createGroup(server, { playerCount: 2 });
  const page = await openApp(players[0], `/groups/${group.id}/members`);

  await getButton(page, /Sara/).click();
  await getButton(page, /Report this person/).click();
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await expectAccessible(page);
  await getButton(page, 'Send report').click();

  await expect
    .poll(() => server.mailbox.messages.map((mail) => mail.subject))
    .toContain('Arba report: spam');
});

test('a member blocks another, and unblocks them in settings', async ({ server, openApp }) => {
  const { group, players } = await createGroup(server, { playerCount: 2 });
  const page = await openApp(players[0], `/groups/${group.id}/members`);
  await getButton(page, /Sara/).click();
  await getButton(page, /Block this person/).click();
  await getVisibleText(page, 'Sara is blocked.').waitFor();

  await page.goto('/settings/account');
  await getButton(page, 'Blocked people').click();
  await getButton(page, 'Unblock Sara').click();

  await expect(getVisibleText(page, "You haven't blocked anyone")).toBeVisible();
  await expectAccessible(page);
});

test('a player exports their data', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/settings/account');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /Export my data/).click(),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data.profile.email).toBe(user.email);
});

test('signing out everywhere signs another device out', async ({ server, openApp }) => {
  const user = await server.createUser();
  const otherDevice = await openApp(user);
  const page = await openApp(user, '/settings/account');

  await getButton(page, /For a lost or shared phone/).click();
  await getButton(page.getByRole('dialog'), 'Sign out everywhere').click();

  await expect(getButton(otherDevice, 'Send code')).toBeVisible();
});

test('a player deletes their account', async ({ server, openApp }) => {
  const { admin } = await createGroup(server, { playerCount: 1 });
  const page = await openApp(admin, '/settings/account');

  await getButton(page, 'Delete my account').click();
  await page.getByRole('switch').click();
  await expectAccessible(page);
  await getButton(page, 'Delete for good').click();

  await expect(getVisibleText(page, 'Your account is deleted.')).toBeVisible();
  await expect(getButton(page, 'Send code')).toBeVisible();
  expect((await admin.request('getMe')).status).toBe(401);
});

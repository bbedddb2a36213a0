import type { Page } from '@playwright/test';
import type { TestServer } from '../support/testServer';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { createOpenSession, goOffline } from './offlineSteps';

/** `player` is first on standby with an empty Inbox; `promotePlayer` frees a place for them. */
async function createFullSession(server: TestServer) {
  const fixture = await createOpenSession(server);
  const { player, others, params } = fixture;
  for (const joiner of [...others, player]) await joiner.call('joinSession', { params });
  await server.database.query('DELETE FROM notices WHERE "userId" = $1', [player.id]);
  return { ...fixture, promotePlayer: () => others[0].call('dropSession', { params }) };
}

function getUnreadBadge(page: Page) {
  return page.getByRole('tab', { name: 'Inbox' }).getByText(/^\d+$/);
}

test('a notice arrives live, opens its session and is then read', async ({ server, openApp }) => {
  const { player, params, promotePlayer } = await createFullSession(server);
  const page = await openApp(player, '/inbox');
  await expect(getVisibleText(page, 'Nothing new')).toBeVisible();

  await promotePlayer();
  await expect(getUnreadBadge(page)).toHaveText('1');
  await expectAccessible(page);

  await getButton(page, /You're in/).click();
  await expect(page).toHaveURL(`/sessions/${params.id}`);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /You're in/)).not.toContainText('New');
  await expect(getUnreadBadge(page)).toBeHidden();
});

test('one tap marks every notice as read', async ({ server, openApp }) => {
  const { admin, player, params, promotePlayer } = await createFullSession(server);
  await promotePlayer();
  await admin.call('cancelSession', { params });
  const page = await openApp(player, '/inbox');
  await expect(getUnreadBadge(page)).toHaveText('2');

  await getButton(page, 'Mark all as read').click();

  await expect(getUnreadBadge(page)).toBeHidden();
});

test('an admin sees that a promoted player has not looked, until they do', async ({
  server,
  openApp,
}) => {
  const { admin, player, params, promotePlayer } = await createFullSession(server);
  const adminPage = await openApp(admin, `/sessions/${params.id}`);
  const warning = getVisibleText(adminPage, "Omar moved up from standby and hasn't seen it yet.");

  await promotePlayer();
  await expect(warning).toBeVisible();

  await openApp(player, `/sessions/${params.id}`);
  await expect(warning).toBeHidden();
});

test('a category of e-mail is switched off from the Inbox', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/inbox');

  await getButton(page, 'E-mail notices').click();
  await page.getByRole('switch', { name: 'Fees' }).click();

  await expect
    .poll(() => user.call('getEmailSettings'))
    .toMatchObject({ money: false, promotion: true });
  await expect(page.getByRole('switch', { name: 'Fees' })).not.toBeChecked();
});

test('an e-mail switch moves back when the change cannot be sent', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/settings/notices');
  const feesSwitch = page.getByRole('switch', { name: 'Fees' });
  await feesSwitch.waitFor();
  await goOffline(page);

  await feesSwitch.click();

  await expect(getVisibleText(page, /connection/)).toBeVisible();
  await expect(feesSwitch).toBeChecked();
});

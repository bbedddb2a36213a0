import { LIMITS, addMinutesTo } from '@arba/domain';
import type { Page } from '@playwright/test';
import { createGroup, createSession } from '../support/factories';
import { createAttendedSession, createNameOnlyPlayer } from '../support/nameOnlyFactories';
import { createJoinedSession } from '../support/sessionFactories';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  readClipboard,
  test,
  writeClipboard,
} from './fixtures';
import { createInviteLink, getVisibleField, openAdminTool } from './sessionSteps';
import { createProfile, signInByEmail } from './signInSteps';

const CHAT_LIST = `🎾 *Thursday padel* 🎾
📍 Al Quoz, 7-8.30pm
75 AED each

1. Lina
2. Omar ✅
3. Khalid (paid)
4. José
5. Tom & Sara
6. عبد الله
7. @Raj
8. Mei
9. ~Ben~ Yusuf
10. Nadia
11. Anne-Marie

Reserves:
1. Dan
2. Farah`;

async function submitList(page: Page, text: string) {
  await getVisibleField(page, 'The list').fill(text);
  await getButton(page, 'Check the list').click();
}

/** Copies `text` and taps "Paste a list" on the session's screen. */
async function pasteList(page: Page, text: string) {
  await writeClipboard(page, text);
  await getButton(page, 'Paste a list').click();
}

test('an organiser alone takes a chat list of 14 to the split, and a player claims their record', async ({
  server,
  openApp,
}) => {
  test.slow();
  const fixture = await createGroup(server, { playerCount: 0 });
  const session = await createSession(server, fixture, { courts: 3, courtCostFils: 90_000 });
  const page = await openApp(fixture.admin);

  await test.step('the copied list fills the session in three taps', async () => {
    await getButton(page, /^Thu 4 Mar/).click();
    await pasteList(page, CHAT_LIST);
    await getButton(page, 'Add 14 players').click();
    await expect(page).toHaveURL(`/sessions/${session.id}`);
    await expect(getVisibleText(page, 'Farah')).toBeVisible();
  });

  await test.step('she draws', async () => {
    await page.goto(`/sessions/${session.id}/draw`);
    await getButton(page, /^Draw/).click();
    await expect(getButton(page, 'Reshuffle after set 2')).toBeVisible();
  });

  await test.step('she calls the roll and sees the split', async () => {
    await server.advanceTo(addMinutesTo(session.start, 95));
    await page.goto(`/sessions/${session.id}`);
    await openAdminTool(page, /^Call the roll/);
    await getButton(page, 'Tick everyone').click();
    await getButton(page, 'Finish and split').click();
    await expect(getButton(page, /^Khalid/)).toContainText('AED 75.00');
  });

  await test.step('Khalid signs up by link and finds his history and balance', async () => {
    await page.goto(`/groups/${fixture.group.id}/members`);
    await getButton(page, /^Khalid/).click();
    await getButton(page, /^Send personal link/).click();
    const playerPage = await openApp(null, await createInviteLink(page));
    await getButton(playerPage, "I'm Khalid").click();
    await signInByEmail(playerPage, server.mailbox, 'khalid.roster@example.com');
    await createProfile(playerPage, 'Khalid');
    await expect(playerPage).toHaveURL(`/groups/${fixture.group.id}`);

    await playerPage.goto('/profile/history');
    await expect(getVisibleText(playerPage, 'Played · Dawn Patrol')).toBeVisible();
    await playerPage.goto('/profile/balance');
    await expect(getVisibleText(playerPage, 'AED 75.00').first()).toBeVisible();
  });
});

test('the review asks about namesakes, sets levels and adds a skipped line', async ({
  server,
  openApp,
}) => {
  const fixture = await createGroup(server, { playerCount: 0 });
  for (const name of ['Omar Bakr', 'Omar Haddad', 'محمد'])
    await createNameOnlyPlayer(fixture, name);
  const params = { id: (await createSession(server, fixture)).id };
  const page = await openApp(fixture.admin, `/sessions/${params.id}`);

  await pasteList(page, '1. Omar\n2. Hamoodi\n3. Khalid +1\n4. Dan?');
  await expect(getButton(page, 'Answer 1 question first')).toBeDisabled();
  await expectAccessible(page);
  await getButton(page, /^Omar Haddad/).click();
  await getButton(page, "Increase Khalid's level").click();

  await getButton(page, /^Hamoodi/).click();
  await expectAccessible(page);
  await getButton(page, 'Find another member').click();
  await getButton(page, /^محمد/).click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Add 4. Dan?').click();
  await expectAccessible(page);
  await getButton(page.getByRole('dialog'), 'Add').click();
  await getButton(page, 'Use 2 courts · AED 600.00').click();
  await expect(getVisibleText(page, '5 of 8 playing')).toBeVisible();
  await getButton(page, 'Add 5 players').click();

  await expect(page).toHaveURL(`/sessions/${params.id}`);
  const { signups } = await fixture.admin.call('getSession', { params });
  expect(signups.map(({ user }) => `${user.displayName} ${user.level}`)).toEqual([
    'Omar Haddad 4',
    'محمد 4',
    'Khalid 4',
    "Khalid's guest 4",
    'Dan 3',
  ]);
});

test('a newer list shows only what changes, also when someone joins meanwhile', async ({
  server,
  openApp,
}) => {
  const fixture = await createGroup(server);
  const [omar, sara, raj] = fixture.players;
  const params = { id: (await createSession(server, fixture, { joiners: [omar, sara] })).id };
  const page = await openApp(fixture.admin, `/sessions/${params.id}`);

  await pasteList(page, '1. Omar\n2. Mei');
  await expect(getButton(page, 'Keep Sara')).toBeVisible();
  await expect(getVisibleText(page, 'Omar')).toHaveCount(0);

  await raj.call('joinSession', { params });
  await getButton(page, 'Keep Raj').click();
  await getButton(page, "I've checked them").click();
  await getButton(page, 'Make 2 changes').click();

  await expect(page).toHaveURL(`/sessions/${params.id}`);
  await expect(getVisibleText(page, /^(Omar|Sara|Raj|Mei)$/)).toHaveText(['Omar', 'Raj', 'Mei']);
});

test('text past the limit is refused by name', async ({ server, openApp }) => {
  const { admin, params } = await createJoinedSession(server, { joinerCount: 0 });
  const page = await openApp(admin, `/sessions/${params.id}`);
  await pasteList(page, '');

  await submitList(page, ''.padEnd(LIMITS.rosterLength + 1, 'Omar '));

  await expect(getVisibleText(page, 'up to 20,000 characters')).toBeVisible();
});

test('a player previews and copies a call for one more', async ({ server, openApp }) => {
  const { players, params } = await createJoinedSession(server, { joinerCount: 3 });
  const page = await openApp(players[0], `/sessions/${params.id}`);

  await getButton(page, 'Share to chat').click();
  await expect(getVisibleText(page, /1\. Omar\s+2\. Sara\s+3\. Raj\s+4\./)).toBeVisible();
  await page.getByRole('tab', { name: 'Need players' }).click();
  await getButton(page, 'Copy').click();

  await expect
    .poll(() => readClipboard(page))
    .toMatch(new RegExp(`We need 1 more!.*${server.origin}/sessions/${params.id}$`, 's'));
});

test('a finished session shares the cost per head from its split', async ({ server, openApp }) => {
  const fixture = await createGroup(server, { playerCount: 3 });
  const { id } = await createAttendedSession(server, fixture, fixture.players);
  const page = await openApp(fixture.admin, `/sessions/${id}/share`);

  await page.getByRole('switch', { name: 'Add the invite link' }).click();

  await expect(getVisibleText(page, '💰 AED 100.00 each')).toContainText(fixture.invite.url);
});

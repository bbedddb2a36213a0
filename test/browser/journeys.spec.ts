import { toInstant } from '@arba/domain';
import type { Page } from '@playwright/test';
import { createJoinedSession } from '../support/sessionFactories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { createInviteLink, fillSessionForm, getVisibleField, openAdminTool } from './sessionSteps';
import { createProfile, signInByEmail } from './signInSteps';

const DATE = '2027-03-04';

/** Taps a queued action, and waits until the server has it and the screen shows `statusText`. */
async function sendAction(page: Page, label: string, statusText: string) {
  await getButton(page, label).click();
  await expect(getVisibleText(page, statusText)).toBeVisible();
  await expect(getVisibleText(page, 'Pending')).toHaveCount(0);
}

/** Reloads after the server's clock has jumped. Until a response arrives, a tap has the old time. */
async function reloadAtServerTime(page: Page, instant: string) {
  const readAppTimeMs = () =>
    page.evaluate(
      () => Date.now() + JSON.parse(localStorage.getItem('arba.preferences')).state.clockOffsetMs,
    );
  await page.reload();
  await expect.poll(readAppTimeMs).toBeGreaterThanOrEqual(Date.parse(instant));
}

test('five people go from sign-in to the fee split', async ({ server, openApp }) => {
  test.slow();
  async function signUp(page: Page, name: string) {
    await signInByEmail(page, server.mailbox, `${name.toLowerCase()}.journey@example.com`);
    await createProfile(page, name);
  }

  const adminPage = await openApp(null);
  const inviteLink = await test.step('Lina starts a group and invites by link', async () => {
    await signUp(adminPage, 'Lina');
    await getButton(adminPage, 'Create group').click();
    await getVisibleField(adminPage, 'Group name').fill('Thursday Padel');
    await getButton(adminPage, 'Create group').click();
    await getButton(adminPage, 'Invite').click();
    return createInviteLink(adminPage);
  });

  await test.step('she creates a session and joins it', async () => {
    await getButton(adminPage, 'Back').click();
    await getButton(adminPage, 'New session').click();
    await fillSessionForm(adminPage, { date: DATE, time: '19:00', cost: '305' });
    await getButton(adminPage, 'Create session').click();
    await sendAction(adminPage, 'Join', "You're in");
  });

  const playerPages = await test.step('four others join, and the last is on standby', async () => {
    const pages: Page[] = [];
    for (const name of ['Omar', 'Sara', 'Raj', 'Mei']) {
      const page = await openApp(null, inviteLink);
      await getButton(page, 'Join group').click();
      await signUp(page, name);
      await sendAction(page, 'Join', name === 'Mei' ? '1st on standby' : "You're in");
      pages.push(page);
    }
    return pages;
  });
  const [omarPage, saraPage, rajPage, meiPage] = playerPages;

  await test.step('Omar drops out, and Mei is promoted and told', async () => {
    await getButton(omarPage, 'Drop out').click();
    await expect(getButton(meiPage, /Thu 4 Mar.*You're in/)).toBeVisible();
    await meiPage.goto('/inbox');
    await getButton(meiPage, /A place opened up/).click();
    await expect(meiPage.getByRole('heading', { name: 'Thu 4 Mar, 19:00' })).toBeVisible();
  });

  await test.step('three check in on time, and Mei 12 minutes late', async () => {
    const earlyArrival = toInstant(DATE, '18:50');
    await server.advanceTo(earlyArrival);
    for (const page of [adminPage, saraPage, rajPage]) {
      await reloadAtServerTime(page, earlyArrival);
      await sendAction(page, 'Check in', 'Checked in');
    }
    const lateArrival = toInstant(DATE, '19:12');
    await server.advanceTo(lateArrival);
    await reloadAtServerTime(meiPage, lateArrival);
    await sendAction(meiPage, 'Check in', 'Checked in');
  });

  await test.step('Lina finishes, and everyone sees what they owe and why', async () => {
    await openAdminTool(adminPage, /^Call the roll/);
    await getButton(adminPage, 'Finish and split').click();
    await expect(getButton(adminPage, /^(Lina|Mei|Raj|Sara)/)).toContainText([
      'AED 75.00',
      'AED 80.00',
      'AED 75.00',
      'AED 75.00',
    ]);
    await getButton(meiPage, 'See the split').click();
    await expect(meiPage.getByRole('main')).toContainText(
      /You owe\s*AED 80\.00.*How it was worked out/,
    );
  });
});

test('a friend game goes from invite to settled', async ({ server, openApp }) => {
  test.slow();
  const past = await createJoinedSession(server, { joinerCount: 1, startsInMin: -10 });
  const {
    admin: host,
    players: [coPlayer],
  } = past;
  const marks = [host, coPlayer].map(({ id }) => ({ userId: id, attendance: 'present' as const }));
  await host.call('finishSession', { params: past.params, body: { marks } });
  const hostPage = await openApp(host, '/sessions/new');

  await fillSessionForm(hostPage, { date: DATE, time: '19:00', cost: '210' });
  await hostPage.getByRole('radio', { name: /^Relaxed/ }).click();
  await getButton(hostPage, 'Create game').click();
  await getButton(hostPage, 'Invite friends').click();
  const inviteLink = await createInviteLink(hostPage);
  await hostPage.getByRole('tab', { name: 'Played with' }).click();
  await getButton(hostPage, 'Invite Omar').click();
  await expect(getVisibleText(hostPage, 'Invited')).toBeVisible();
  await expectAccessible(hostPage);

  const coPlayerPage = await openApp(coPlayer, '/inbox');
  await getButton(coPlayerPage, /Lina invited you to play/).click();
  const newcomerPage = await openApp(await server.createUser({ displayName: 'Noor' }), inviteLink);
  await getButton(newcomerPage, 'Accept invite').click();
  for (const page of [coPlayerPage, newcomerPage]) await sendAction(page, 'Join', "You're in");

  await server.advanceTo(toInstant(DATE, '19:15'));
  const gameUrl = coPlayerPage.url();
  for (const page of [coPlayerPage, newcomerPage, hostPage]) {
    await page.goto(gameUrl);
    await sendAction(page, 'Check in', 'Checked in');
  }
  await openAdminTool(hostPage, /^Call the roll/);
  await getButton(hostPage, 'Finish and split').click();
  for (const name of ['Lina', 'Noor', 'Omar']) {
    await getButton(hostPage, new RegExp(`^${name}.*AED 70.00`)).click();
    await getButton(hostPage, /^Settle all/).click();
  }

  await expect(getVisibleText(hostPage, 'Nothing owed')).toBeVisible();
  await expect(getVisibleText(newcomerPage, "You're settled up")).toBeVisible();
  expect((await host.call('listSessions')).items).toMatchObject([{ state: 'settled' }]);
});

import { addMinutesTo } from '@arba/domain';
import type { Page } from '@playwright/test';
import { createGroup } from '../support/factories';
import { createPlayedSession, findCharge } from '../support/ledgerFactories';
import { createJoinedSession } from '../support/sessionFactories';
import {
  PHONE,
  expect,
  expectAccessible,
  expectToast,
  getButton,
  getVisibleText,
  test,
} from './fixtures';

/** A finished AED 305 session of Omar, who was late, Sara and Raj. Mei did not join. */
async function setUpSplit(server) {
  const fixture = await createGroup(server, { playerCount: 4 });
  const session = await createPlayedSession(server, fixture, {
    courtCostFils: 30_500,
    minutesLate: [12, 0, 0],
  });
  return { ...fixture, session, path: `/sessions/${session.id}/split` };
}

async function submitRollCall(page: Page, presentNames: string[]) {
  for (const name of presentNames)
    await page.getByRole('checkbox', { name: `${name} came` }).click();
  await getButton(page, 'Finish and split').click();
}

test('acceptance 3: a check-in 12 minutes after the start costs the 500-fils late fee', async ({
  server,
  openApp,
}) => {
  const { admin, players, session, params, path } = await createJoinedSession(server, {
    joinerCount: 1,
    rules: { lateTiers: [{ afterMin: 10, feeFils: 500 }] },
  });
  await server.advanceTo(addMinutesTo(session.start, 12));
  const page = await openApp(players[0], path);

  const checkInResponse = page.waitForResponse(/\/checkin$/);
  await getButton(page, 'Check in').click();
  await checkInResponse;
  await admin.call('finishSession', { params });

  await expect(page.getByRole('main')).toContainText(/Late fee\s*AED\s5\.00/);
  expect((await findCharge(admin, session.id, players[0], 'late')).amountFils).toBe(500);
});

test('acceptance 4: 10,000 fils less 1,000 in fees is 3,000 for each of three, with the working', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await createJoinedSession(server, {
    joinerCount: 4,
    rules: { noShowFeeFils: 1_000 },
    startsInMin: -30,
    courtCostFils: 10_000,
  });
  const page = await openApp(admin, `${path}/roll-call`);

  await submitRollCall(page, ['Omar', 'Sara', 'Raj']);

  await expect(getButton(page, /Court share.*30\.00/)).toHaveCount(3);
  await expect(page.getByRole('listitem')).toContainText([
    'The court cost AED 100.00.',
    "Mei didn't play. The no-show fee is AED 10.00.",
    'Fees cover AED 10.00 first, which leaves AED 90.00.',
    'AED 90.00 shared by the 3 who played is AED 30.00 each.',
  ]);
  await expectAccessible(page);
});

test('acceptance 5: 1,000 fils among three is 334, 333 and 333', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, {
    joinerCount: 3,
    startsInMin: -30,
    courtCostFils: 1_000,
  });
  const page = await openApp(admin, `${path}/roll-call`);

  await submitRollCall(page, ['Omar', 'Sara', 'Raj']);

  await expect(getButton(page, /AED\s3\.34/)).toHaveCount(1);
  await expect(getButton(page, /AED\s3\.33/)).toHaveCount(2);
});

test('acceptance 6: a waived charge is in the audit log with before and after', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await setUpSplit(server);
  const page = await openApp(admin, path);

  await getButton(page, /^Sara/).click();
  await getButton(page, 'Waive').click();
  await page.getByLabel('Reason').fill('Brought the balls');
  await expectAccessible(page);
  await getButton(page, 'Waive AED 100.00').click();

  await expect(page.getByRole('dialog').getByText('Waived', { exact: true })).toBeVisible();
  await page.goto(path.replace('split', 'audit'));
  await expect(getVisibleText(page, "Lina waived Sara's court share.")).toBeVisible();
  await expect(getVisibleText(page, 'Reason: Brought the balls')).toBeVisible();
  await expect(page.getByLabel('Status: was Open, now Waived')).toBeVisible();
  await expectAccessible(page);
});

test('an admin settles one charge and undoes it', async ({ server, openApp }) => {
  const { admin, path } = await setUpSplit(server);
  const page = await openApp(admin, path);
  const lateFeeActions = page.getByRole('group', { name: 'Late fee' });
  await getButton(page, /^Omar/).click();

  await getButton(lateFeeActions, 'Settle').click();
  await expect(getButton(page, 'Settle all · AED 100.00')).toBeVisible();
  await expectAccessible(page);

  await getButton(lateFeeActions, 'Undo').click();
  await expect(getButton(page, 'Settle all · AED 105.00')).toBeVisible();
});

test('someone who is no longer an admin gets the refusal message when they waive', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await setUpSplit(server);
  const page = await openApp(admin, path);
  await getButton(page, /^Sara/).click();
  await getButton(page, 'Waive').click();
  // Any earlier, a background read could close the sheet before the tap.
  await page.route('**/waive', async (route) => {
    await server.database.query(`UPDATE memberships SET role = 'player' WHERE "userId" = $1`, [
      admin.id,
    ]);
    await route.continue();
  });

  await getButton(page, 'Waive AED 100.00').click();

  await expectToast(page, 'Only an admin can do that.');
});

test('a player sees at once that a member paid for the court', async ({ server, openApp }) => {
  const { admin, players, path } = await setUpSplit(server);
  const playerPage = await openApp(players[0], path);
  await expect(getVisibleText(playerPage, 'to Al Quoz Courts desk')).toBeVisible();
  const adminPage = await openApp(admin, path);

  await getButton(adminPage, /^Who is owed/).click();
  await expectAccessible(adminPage);
  await adminPage.getByRole('radio', { name: 'Sara' }).click();

  await expect(getButton(adminPage, /^Sara.*Settled/)).toBeVisible();
  await expect(getVisibleText(playerPage, 'to Sara')).toBeVisible();
});

test('a member who did not play can be the one who is owed', async ({ server, openApp }) => {
  const { admin, path } = await setUpSplit(server);
  const page = await openApp(admin, path);

  await getButton(page, /^Who is owed/).click();
  await getButton(page, 'A member who is not playing').click();
  await getButton(page, /^Mei/).click();

  await expect(getButton(page, /^Who is owed.*Mei/)).toBeVisible();
});

test('a desk payment shows to the player, and an admin settles it in one tap', async ({
  server,
  openApp,
}) => {
  const { admin, players, session, path } = await setUpSplit(server);
  await server.database.query(
    `INSERT INTO desk_receipts ("sessionId", "playerId", "userId", "amountFils", "pendingFils")
    VALUES ($1, $2, $2, 10000, 10000)`,
    [session.id, players[1].id],
  );
  const playerPage = await openApp(players[1], path);
  await expect(getVisibleText(playerPage, 'Paid at desk')).toBeVisible();

  await getButton(await openApp(admin, path), 'Settle 1 desk payment').click();

  await expect(getVisibleText(playerPage, "You're settled up")).toBeVisible();
});

for (const language of ['en', 'ar'] as const) {
  test(`no amount in the working breaks across lines: ${language}`, async ({ server, openApp }) => {
    const { admin, path } = await setUpSplit(server);
    const page = await openApp(admin, path, { language });
    const amounts = page.getByRole('listitem').getByText(/^AED [\d.]+$/);
    await amounts.first().waitFor();

    for (let width = 320; width <= PHONE.width; width += 10) {
      await page.setViewportSize({ ...PHONE, width });
      const lineCounts = await amounts.evaluateAll((elements) =>
        elements.map((element) => new Set([...element.getClientRects()].map(({ y }) => y)).size),
      );
      expect(new Set(lineCounts), `at ${width} px`).toEqual(new Set([1]));
    }
  });
}

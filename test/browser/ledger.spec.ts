import { readFile } from 'node:fs/promises';
import { toInstant } from '@arba/domain';
import { parse as parseCsv } from 'csv-parse/sync';
import { BOOKING_DATE, createBooking, createClubFixture } from '../support/clubFactories';
import { createGroup, getInstantIn } from '../support/factories';
import { createPlayedSession } from '../support/ledgerFactories';
import { expect, expectAccessible, expectToast, getButton, getVisibleText, test } from './fixtures';

/** Three AED 300 sessions of Omar and Sara, on 1, 2 and 3 March. Omar missed the last one. */
async function setUpLedger(server) {
  const fixture = await createGroup(server, { playerCount: 2 });
  for (const arrival of [0, 0, null]) {
    await createPlayedSession(server, fixture, { minutesLate: [arrival, 0] });
    server.clock.setNow(getInstantIn(server, 24 * 60));
  }
  return { ...fixture, path: `/groups/${fixture.group.id}/ledger` };
}

test('an admin settles all that one player owes in two taps, and can undo it', async ({
  server,
  openApp,
}) => {
  const { admin, path } = await setUpLedger(server);
  const page = await openApp(admin, path);

  await getButton(page, /^Omar/).click();
  await getButton(page, 'Settle all · AED 350.00').click();
  await expectToast(page, 'AED 350.00 settled for Omar');
  await expect(getButton(page, /^Omar/)).toHaveCount(0);

  await getButton(page, 'Undo').click();
  await expect(getButton(page, /^Omar.*350\.00/)).toBeVisible();
});

test("an admin marks an excused player's desk payment as returned", async ({ server, openApp }) => {
  const fixture = await createClubFixture(server, { playerCount: 2 });
  const { admin, staff, group, players } = fixture;
  const [omar, sara] = players;
  const booking = await createBooking(server, fixture, { joiners: players, time: '19:00' });
  await server.advanceTo(toInstant(BOOKING_DATE, '19:05'));
  await staff.call('recordDeskReceipt', {
    params: { id: booking.id, playerId: omar.id },
    body: { amountFils: 15_000 },
  });
  const marks = [
    { userId: omar.id, attendance: 'excused' },
    { userId: sara.id, attendance: 'present' },
  ];
  await admin.call('finishSession', { params: { id: booking.sessionId }, body: { marks } });
  const page = await openApp(admin, `/groups/${group.id}/ledger`);

  await getButton(page, /^Omar/).click();
  await getButton(page, 'Mark AED 150.00 as returned').click();

  await expectToast(page, 'AED 150.00 settled for Omar');
  await expect(getButton(page, /^Omar/)).toHaveCount(0);
});

test("a cancelled session's desk payment is to be returned until the desk unticks it", async ({
  server,
  openApp,
}) => {
  const fixture = await createClubFixture(server, { playerCount: 2 });
  const { admin, staff, players } = fixture;
  const booking = await createBooking(server, fixture, {
    joiners: players,
    start: getInstantIn(server, 30),
  });
  await staff.call('recordDeskReceipt', {
    params: { id: booking.id, playerId: players[0].id },
    body: { amountFils: 15_000 },
  });
  await admin.call('cancelSession', { params: { id: booking.sessionId } });
  const playerPage = await openApp(players[0], '/profile/balance');
  const deskPage = await openApp(staff, '/club/desk');
  await expect(playerPage.getByRole('main')).toContainText(
    /Back from Marina Padel desk\s*AED 150\.00/,
  );
  await expect(deskPage.getByRole('main')).toContainText(/To return\s*AED 150\.00/);

  await deskPage.getByRole('checkbox', { name: 'Omar paid AED 150.00' }).click();

  await expect(getVisibleText(playerPage, 'Back from')).toHaveCount(0);
});

test('an admin filters the ledger and opens a session from it', async ({ server, openApp }) => {
  const { admin, group, players, path } = await setUpLedger(server);
  await admin.call('settleBalance', { params: { id: group.id, userId: players[0].id } });
  const page = await openApp(admin, path);

  await getButton(page, 'Filter: Open · All months').click();
  await page.getByRole('radio', { name: 'Settled' }).click();
  await expect(page.getByRole('radio', { name: 'March 2027' })).toBeChecked();
  await expectAccessible(page);
  await getButton(page, 'Done').click();
  await page.getByRole('tab', { name: 'By session' }).click();
  await getButton(page, /^Wed 3 Mar.*50\.00.*Settled/).click();

  await expect(getVisibleText(page, "Omar didn't play.")).toBeVisible();
});

test('an admin downloads the ledger as CSV', async ({ server, openApp }) => {
  const { admin, path } = await setUpLedger(server);
  const page = await openApp(admin, path);
  await getButton(page, 'Export CSV').click();
  await expectAccessible(page);

  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export everything').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('Dawn Patrol ledger.csv');
  expect(
    parseCsv(await readFile(await download.path()), { bom: true, columns: true }),
  ).toHaveLength(6);
});

test("a reminder leads the player to I've paid, which the admin declines and then confirms", async ({
  server,
  openApp,
}) => {
  const { admin, players, path } = await setUpLedger(server);
  const adminPage = await openApp(admin, path);
  await getButton(adminPage, /^Omar/).click();
  await getButton(adminPage, 'Send a private reminder').click();
  const playerPage = await openApp(players[0], '/inbox');
  await getButton(playerPage, /350\.00 is still open/).click();

  for (const answer of ['Not received', 'Confirm payment']) {
    await getButton(playerPage.getByRole('group', { name: 'Wed 3 Mar' }), "I've paid").click();
    await getButton(playerPage, "Yes, I've paid").click();
    await expect(getVisibleText(playerPage, 'Waiting for an admin')).toBeVisible();
    await getButton(adminPage, answer).click();
    await expect(getButton(adminPage, answer)).toBeHidden();
  }

  await expect(playerPage.getByRole('main')).toContainText(/You owe\s*AED\s300\.00/);
});

test('the profile leads from the score to the sessions behind it and their splits', async ({
  server,
  openApp,
}) => {
  const { players } = await setUpLedger(server);
  const page = await openApp(players[0], '/profile');
  await expect(getButton(page, /^You owe.*350\.00.*Al Quoz Courts desk/)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, /^67%/).click();
  await expect(getVisibleText(page, 'Sessions that count')).toBeVisible();
  await getButton(page, /No-show/).click();

  await expect(getVisibleText(page, 'The no-show fee is AED 50.00.')).toBeVisible();
});

test('a new player has no score and owes nothing', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/profile');

  await expect(getButton(page, /^—.*after 3 more sessions/)).toBeVisible();
  await expect(getButton(page, /^You owe nothing/)).toBeVisible();
});

test('the profile switches to the club workspace', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/profile');

  await getButton(page, /^Switch to the club workspace/).click();

  await expect(page).toHaveURL(/\/club/);
  expect((await user.call('getMe')).role).toBe('club');
});

import { createDrawSession } from '../support/drawFactories';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  readClipboard,
  test,
} from './fixtures';

/** Tall enough to show two courts at once. */
const TALL_PHONE = { width: 390, height: 1100 };

function getCourt(page, court) {
  return page.getByRole('group', { name: `Court ${court}` });
}

function getSeat(scope, name) {
  return scope.getByRole('button', { name: `${name}, level` });
}

async function openDrawAsAdmin({ server, openApp }, options = {}) {
  const fixture = await createDrawSession(server);
  const draw = await fixture.drawRound(1);
  const page = await openApp(fixture.admin, `/sessions/${fixture.session.id}/draw`, options);
  return { ...fixture, draw, page };
}

async function swapByTaps(page, firstName, secondName) {
  await getSeat(page, firstName).click();
  await getSeat(page, secondName).click();
}

test('acceptance 8: eight players of mixed levels get courts within one level', async ({
  server,
  openApp,
}) => {
  // Snake seeding alone would give sums of 13 and 11.
  const { admin, session } = await createDrawSession(server, { levels: [2, 2, 2, 2, 3, 3, 4, 6] });
  const page = await openApp(admin, `/sessions/${session.id}`);

  await getButton(page, 'Open draw').click();
  await getButton(page, 'Draw courts').click();

  await expect(getVisibleText(page, /^Level sum/)).toHaveText(['Level sum 12', 'Level sum 12']);
  await expect(getVisibleText(page, 'Courts are perfectly even')).toBeVisible();
  await expectAccessible(page);
});

test('a drag previews the sums and swaps on release', async ({ server, openApp }) => {
  const { page } = await openDrawAsAdmin({ server, openApp }, { viewport: TALL_PHONE });

  await getSeat(page, 'Omar').hover();
  await page.mouse.down();
  await getSeat(page, 'Nadia').hover();
  await expect(getVisibleText(page, /^Level sum/)).toHaveText(['Level sum 11', 'Level sum 21']);
  await page.mouse.up();

  await expect(getVisibleText(page, 'Swapped Omar and Nadia.')).toBeVisible();
  await expect(getSeat(getCourt(page, 2), 'Omar')).toBeVisible();
  await expect(getVisibleText(page, 'Drawing again would make it fairer.')).toBeVisible();
});

test('a drag released beside the seats neither swaps nor selects', async ({ server, openApp }) => {
  const { page } = await openDrawAsAdmin({ server, openApp });

  await getSeat(page, 'Omar').dragTo(page.getByRole('heading', { name: 'Court 1' }));
  await getSeat(page, 'Dan').click();

  await expect(getVisibleText(page, 'Now tap the player to swap with Dan.')).toBeVisible();
  await expectAccessible(page);
});

test('a swap by keyboard can be undone', async ({ server, openApp }) => {
  const { page } = await openDrawAsAdmin({ server, openApp });
  await getSeat(page, 'Omar').press('Enter');
  await getSeat(page, 'Sara').press('Enter');
  await expect(getSeat(getCourt(page, 2), 'Omar')).toBeFocused();

  await getButton(page, 'Undo swap').click();

  await expect(getSeat(getCourt(page, 1), 'Omar')).toBeVisible();
});

test('drawing again over a swap asks first', async ({ server, openApp }) => {
  const { page } = await openDrawAsAdmin({ server, openApp });
  await swapByTaps(page, 'Omar', 'Sara');

  await getButton(page, 'Draw again').click();
  await expect(getVisibleText(page, 'The swaps made by hand will be lost.')).toBeVisible();
  await getButton(page.getByRole('dialog'), 'Draw again').click();

  await expect(getSeat(getCourt(page, 1), 'Omar')).toBeVisible();
});

test('a swap on an outdated draw is refused', async ({ server, openApp }) => {
  const { page, drawRound } = await openDrawAsAdmin({ server, openApp });
  await page.route('**/draw/swap', async (route) => {
    await drawRound(1);
    await route.continue();
  });

  await swapByTaps(page, 'Omar', 'Sara');

  await expect(getVisibleText(page, 'The draw has just changed')).toBeVisible();
  await expect(getSeat(getCourt(page, 1), 'Omar')).toBeVisible();
});

test('the reshuffle asks who is here when some have not checked in', async ({
  server,
  openApp,
}) => {
  const { admin, players, params, drawRound } = await createDrawSession(server, {
    startsInMin: -40,
  });
  await drawRound(1);
  for (const player of players.slice(0, 4)) await player.call('checkIn', { params });
  const page = await openApp(admin, `/sessions/${params.id}/draw`);

  await getButton(page, 'Reshuffle after set 2').click();
  await page.getByRole('switch', { name: 'Dan' }).click();
  await expectAccessible(page);
  await getButton(page, 'Reshuffle 5 players').click();

  await expect(page.getByRole('tab', { name: 'Round 2', selected: true })).toBeVisible();
  await expect(getSeat(page.getByRole('group', { name: 'Rotating in' }), 'Dan')).toBeVisible();
  await expect(getVisibleText(page, 'No pair from round 1 is repeated.')).toBeVisible();
});

test('a player sees their court on the session as soon as it is drawn', async ({
  server,
  openApp,
}) => {
  const { players, session, drawRound } = await createDrawSession(server);
  const page = await openApp(players[1], `/sessions/${session.id}`);
  await expect(getButton(page, 'Open draw')).toBeVisible();

  await drawRound(1);

  await expect(getButton(page, /You're on court 2.*Partner Nadia Against Raj Yusuf/)).toBeVisible();
});

test("the session's courts follow the draw instead of sign-up order", async ({
  server,
  openApp,
}) => {
  const { admin, session, drawRound } = await createDrawSession(server);
  await drawRound(1);

  const page = await openApp(admin, `/sessions/${session.id}`);

  await expect(getVisibleText(page, /^(Court \d|Sara|Dan)$/)).toHaveText([
    'Court 1',
    'Dan',
    'Court 2',
    'Sara',
  ]);
});

test('the draw is shared as text', async ({ server, openApp }) => {
  const { page } = await openDrawAsAdmin({ server, openApp });

  await getButton(page, 'Share the draw').click();

  await expect(getVisibleText(page, 'Copied')).toBeVisible();
  expect((await readClipboard(page)).split('\n')).toEqual([
    'Thu 4 Mar, 12:00 · Al Quoz Courts',
    'Round 1',
    '',
    'Court 1: Omar & Dan vs Mei & Tom',
    'Court 2: Sara & Nadia vs Raj & Yusuf',
  ]);
});

test('too few players are told how many more are needed', async ({ server, openApp }) => {
  const { admin, session } = await createDrawSession(server, { levels: [3, 4] });

  const page = await openApp(admin, `/sessions/${session.id}/draw`);

  await expect(getVisibleText(page, 'A draw needs 2 more players.')).toBeVisible();
});

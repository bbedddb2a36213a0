import { addMinutesTo, findSignup } from '@arba/domain';
import { createGroup, createSession } from '../support/factories';
import { createCoordinates } from '../support/locationFixes';
import { TEST_START } from '../support/testClock';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';

/** 12:45 GST, so that check-in is open. */
const START = addMinutesTo(TEST_START, 45);

/** Opens game day for a confirmed player who is `northM` from the club, or has no location. */
async function openGameDay({ server, openApp }, northM?: number) {
  const fixture = await createGroup(server, { playerCount: 4, levels: [7, 5, 3, 1] });
  const { id } = await createSession(server, fixture, { start: START, joiners: fixture.players });
  const [player] = fixture.players;
  const options =
    northM === undefined
      ? { permissions: [] }
      : { permissions: ['geolocation'], geolocation: createCoordinates(northM) };
  const page = await openApp(player, `/sessions/${id}/game-day`, options);
  const params = { id };
  const readSignup = async () => findSignup(await player.call('getSession', { params }), player.id);
  return { ...fixture, page, params, readSignup };
}

function getTripSwitch(page) {
  return page.getByRole('switch', { name: 'Trip mode' });
}

/** Waits for each point to become a reading, because the browser drops a fix that is replaced. */
async function emitLocationFixes(page, distancesM: number[]) {
  for (const northM of distancesM) {
    const coordinates = createCoordinates(northM);
    await page.context().setGeolocation(coordinates);
    await page.waitForFunction(
      (latitude) => localStorage.getItem('arba.trip')?.includes(String(latitude)),
      coordinates.latitude,
    );
  }
}

async function startTrip(page) {
  await getTripSwitch(page).click();
  await expect(getTripSwitch(page)).toBeChecked();
}

function readStoredTrip(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('arba.trip')).state);
}

test('estimates the leave-by time from the location', async ({ server, openApp }) => {
  const { page } = await openGameDay({ server, openApp }, 10_000);

  await expect(getVisibleText(page, 'Leave by 12:16')).toBeVisible();
  await expect(getVisibleText(page, 'An estimate from your location, 10 km away')).toBeVisible();
  await expectAccessible(page);
});

test("keeps the player's own travel time, which needs no location", async ({ server, openApp }) => {
  const { page } = await openGameDay({ server, openApp });

  await getButton(page, 'Set travel time').click();
  await getButton(page, 'Increase Travel time').click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();

  await expect(getVisibleText(page, 'Leave by 12:10')).toBeVisible();
});

test('hands directions to the entrance pin to a maps page', async ({ server, openApp }) => {
  const { page, admin, group, club } = await openGameDay({ server, openApp });
  await admin.call('saveClubGuide', {
    params: { id: group.id, clubId: club.id },
    body: { entrancePin: 'geo:25.1415,55.227', notes: 'Use the blue door.' },
  });
  await expect(getVisibleText(page, 'Use the blue door.')).toBeVisible();
  await page.evaluate(() => {
    window.open = (url) => void (document.body.dataset.openedUrl = String(url));
  });

  await getButton(page, 'Directions').click();

  await expect(page.locator('body')).toHaveAttribute(
    'data-opened-url',
    /destination=25.1415%2C55.227$/,
  );
});

test('shows the court, and the partner once the draw is made', async ({ server, openApp }) => {
  const { page, admin, params } = await openGameDay({ server, openApp });
  await expect(getVisibleText(page, /court 1/i)).toBeVisible();

  await admin.call('createDraw', { params, body: { round: 1 } });

  await expect(page.getByRole('button', { name: /court 1.*partner.*Mei.*Sara/i })).toBeVisible();
});

test('tells the others in one tap that the player is running late', async ({ server, openApp }) => {
  const { page, players } = await openGameDay({ server, openApp });

  await getButton(page, 'Running late').click();

  await expect(getVisibleText(page, "The others know you're running late")).toBeVisible();
  expect((await players[1].call('listNotices')).items[0].kind).toBe('runningLate');
});

test.describe('check-in', () => {
  test('inside the geofence succeeds and sends no coordinates', async ({ server, openApp }) => {
    const { page, readSignup } = await openGameDay({ server, openApp }, 250);
    const request = page.waitForRequest('**/checkin');

    await getButton(page, 'Check in').click();

    await expect(getVisibleText(page, /^Arrived at/)).toBeVisible();
    expect(Object.keys((await request).postDataJSON())).toEqual(['method', 'tappedAt']);
    await expect.poll(readSignup).toMatchObject({ checkInMethod: 'geofence' });
  });

  test('outside the geofence shows the distance, until a newer fix is inside', async ({
    server,
    openApp,
  }) => {
    const { page, readSignup } = await openGameDay({ server, openApp }, 1_200);

    await getButton(page, 'Check in').click();
    await expect(
      getVisibleText(page, /1.2 km from Al Quoz Courts.*desk or an admin/),
    ).toBeVisible();
    expect((await readSignup()).checkInAt).toBeNull();

    await page.context().setGeolocation(createCoordinates(100));
    await getButton(page, 'Check in').click();
    await expect.poll(readSignup).toMatchObject({ checkInMethod: 'geofence' });
  });

  test('with location denied is manual', async ({ server, openApp }) => {
    const { page, readSignup } = await openGameDay({ server, openApp });

    await getButton(page, 'Check in').click();

    await expect.poll(readSignup).toMatchObject({ checkInMethod: 'manual' });
  });
});

test.describe('trip mode', () => {
  test('warns after three readings that lead away, across a reload', async ({
    server,
    openApp,
  }) => {
    const { page } = await openGameDay({ server, openApp }, 2_000);
    await startTrip(page);
    await emitLocationFixes(page, [2_000, 2_200, 2_400]);
    await page.reload();
    await expect(getTripSwitch(page)).toBeChecked();
    await expect(getVisibleText(page, 'Wrong way?')).toBeHidden();

    await emitLocationFixes(page, [2_600]);

    await expect(page.getByRole('status').getByText('heading away from Al Quoz')).toBeVisible();
    await expect(getVisibleText(page, 'Wrong way?')).toBeVisible();
    await expectAccessible(page);
  });

  test('stops on arrival', async ({ server, openApp }) => {
    const { page } = await openGameDay({ server, openApp }, 2_000);
    await startTrip(page);

    await page.context().setGeolocation(createCoordinates(100));

    await expect(getVisibleText(page, "You've arrived")).toBeVisible();
    await expect(getTripSwitch(page)).not.toBeChecked();
  });

  test('stops on a check-in from another device', async ({ server, openApp }) => {
    const { page, players, params } = await openGameDay({ server, openApp }, 2_000);
    await startTrip(page);

    await players[0].call('checkIn', { params });

    await expect.poll(() => readStoredTrip(page)).toBeNull();
  });

  test('is disabled, with the reason, when location is denied', async ({ server, openApp }) => {
    const { page } = await openGameDay({ server, openApp });

    await expect(getVisibleText(page, 'Trip mode needs your location')).toBeVisible();
    await expect(getTripSwitch(page)).toBeDisabled();
  });
});

test('saves reminder settings, and says that a browser cannot ring', async ({
  server,
  openApp,
}) => {
  const player = await server.createUser();
  const page = await openApp(player, '/settings/reminders');

  await page.getByRole('switch', { name: '24 hours before' }).click();
  await page.getByRole('switch', { name: 'Alarm' }).click();
  await page.getByLabel('Alarm time').fill('5.15');
  await expect(getVisibleText(page, "A browser can't ring")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Save').click();

  await expect(getVisibleText(page, 'Reminders saved')).toBeVisible();
  expect(await player.call('getReminders')).toMatchObject({ offsetHours: [2], alarmTime: '05:15' });
});

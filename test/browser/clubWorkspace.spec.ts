import { getHoursInterval, toInstant } from '@arba/domain';
import {
  BOOKING_DATE,
  createBooking,
  createClubFixture,
  createConnectedClub,
  createRequest,
} from '../support/clubFactories';
import { TABLET, expect, expectAccessible, getButton, test } from './fixtures';

function getTextbox(page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

test('sets up a club and opens its workspace', async ({ server, openApp }) => {
  const owner = await server.createUser({ role: 'club' });
  const page = await openApp(owner, '/', { viewport: TABLET });

  await getTextbox(page, 'Club name').fill('Creek Padel');
  await getTextbox(page, 'Standard rate (AED)').fill('240');
  await page.getByRole('switch', { name: 'Open 24 hours' }).click();
  await getTextbox(page, 'To').fill('2am');
  await expectAccessible(page);
  await getButton(page, 'Create club').click();
  await getButton(page, 'Open the workspace').click();

  await expect(page.getByText('Mon 1 Mar at Creek Padel')).toBeVisible();
  expect((await owner.call('listWorkplaces')).items).toMatchObject([
    { rateFils: 24_000, openingHours: [{ from: '06:00', to: '02:00' }] },
  ]);
});

test('blocks the free slot that was tapped, and removes the block', async ({ server, openApp }) => {
  const { staff } = await createConnectedClub(server);
  const page = await openApp(staff, '/club', { viewport: TABLET });
  const hourLabel = page.getByText('14:00', { exact: true });
  await expect(hourLabel).toBeInViewport();
  const court = await page.getByText('Court 2', { exact: true }).boundingBox();
  const hour = await hourLabel.boundingBox();

  await page.mouse.click(court.x + court.width / 2, hour.y + hour.height * 0.75);
  await getTextbox(page, 'What for (optional)').fill('Net repair');
  await getButton(page, 'Save block').click();
  await getButton(page, 'Blocked · Net repair · 14:30–15:30 · Court 2').click();
  await getButton(page, 'Remove block').click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('Net repair')).toHaveCount(0);
});

test('names the booking in the way of a weekly block, and skips its date', async ({
  server,
  openApp,
}) => {
  const fixture = await createClubFixture(server);
  await createBooking(server, fixture, { date: '2027-03-15', time: '18:00' });
  const page = await openApp(fixture.staff, '/club/blocks');

  await getButton(page, 'Block courts').click();
  await getButton(page, 'Save block').click();
  await expect(page.getByRole('alert')).toContainText(
    'Dawn Patrol already has this court on Mon 15 Mar, 18:00.',
  );
  await expectAccessible(page);
  await getButton(page, 'Skip that date and save').click();

  await expect(getButton(page, /Every Mon · 18:00–19:00.*Skips Mon 15 Mar/)).toBeVisible();
});

test("prices a waiting request at the group's new rate", async ({ server, openApp }) => {
  const fixture = await createClubFixture(server);
  await createRequest(server, fixture);
  const page = await openApp(fixture.staff, '/club/rates', { viewport: TABLET });

  await getButton(page, 'Add a rate').click();
  await getTextbox(page, 'Rate per court, per hour (AED)').fill('150');
  await page.getByRole('radio', { name: 'Dawn Patrol' }).click();
  await page.getByRole('switch', { name: 'Only at certain hours' }).click();
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Requests' }).click();

  await expect(getButton(page, /Fits: Court 1 · AED 225.00/)).toBeVisible();
});

test('finds a player at the desk, checks them in and ticks them paid', async ({
  server,
  openApp,
}) => {
  const fixture = await createClubFixture(server, { playerCount: 2 });
  await createBooking(server, fixture, { joiners: fixture.players });
  await server.advanceTo(toInstant(BOOKING_DATE, '18:40'));
  const page = await openApp(fixture.staff, '/club/desk', { viewport: TABLET });

  await page.getByLabel('Find a player or group').fill('sar');
  await getButton(page, 'Check in Sara').click();
  await page.getByRole('checkbox', { name: 'Sara paid AED 150.00' }).click();

  await expect(page.getByText(/^In 18:4\d$/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(page.getByRole('main')).toContainText(/Collected\s*AED.150\.00/);
  await expectAccessible(page);
});

test('switches to another club', async ({ server, openApp }) => {
  const { staff } = await createConnectedClub(server);
  await staff.call('createClub', { body: { name: 'Yas Padel', bookingMode: 'app' } });
  const page = await openApp(staff, '/club/settings');

  await getButton(page, 'Switch to Yas Padel').click();
  await page.getByRole('tab', { name: 'Desk' }).click();

  await expect(page.getByRole('main')).toContainText('Mon 1 Mar at Yas Padel');
});

test('switches back to playing', async ({ server, openApp }) => {
  const { staff } = await createConnectedClub(server);
  const page = await openApp(staff, '/');

  await page.getByRole('tab', { name: 'Club' }).click();
  await getButton(page, 'Switch to playing').click();

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});

test('skips one date of a weekly block from another day of the grid', async ({
  server,
  openApp,
}) => {
  const { staff, club } = await createConnectedClub(server);
  const params = { id: club.id };
  const body = {
    court: 1,
    ...getHoursInterval(BOOKING_DATE, '17:00', '19:00'),
    recurringWeekday: 4,
  };
  await staff.call('createCourtBlock', { params, body });
  const page = await openApp(staff, '/club', { viewport: TABLET });

  await page.getByRole('radio', { name: 'Thu 4 Mar' }).click();
  await getButton(page, /^Blocked/).click();
  await getButton(page, 'Skip Thu 4 Mar').click();

  await expect(page.getByText('Blocked courts')).toBeHidden();
  expect((await staff.call('listCourtBlocks', { params })).items[0].skippedDates).toEqual([
    BOOKING_DATE,
  ]);
});

test("adds a court in the club's details", async ({ server, openApp }) => {
  const { staff } = await createConnectedClub(server);
  const page = await openApp(staff, '/club/settings');

  await getButton(page, 'Edit details').click();
  await getButton(page, 'Increase Courts').click();
  await getButton(page, 'Save').click();

  await expect(page.getByText('3 courts')).toBeVisible();
});

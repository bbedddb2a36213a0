import { createGroup } from '../support/factories';
import { createSeries } from '../support/seriesFactories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { getVisibleField } from './sessionSteps';

/** Opens a series on Thursdays at 19:00 as its admin. */
async function openSeries(server, openApp) {
  const fixture = await createGroup(server, { playerCount: 0 });
  const { series } = await createSeries(fixture, { opensDaysBefore: 5 });
  const page = await openApp(fixture.admin, `/series/${series.id}`);
  return { page, sessions: getButton(page, /^Thu \d+ Mar/) };
}

test('an admin starts a weekly series, and Home shows only the next unopened session', async ({
  server,
  openApp,
}) => {
  const { admin, group } = await createGroup(server, { playerCount: 1 });
  const page = await openApp(admin, `/groups/${group.id}`, { timezoneId: 'America/New_York' });

  await getButton(page, 'Recurring').click();
  await getButton(page, 'New series').click();
  await page.getByRole('checkbox', { name: 'Mon' }).click();
  await getVisibleField(page, 'Start (GST)').fill('01:00');
  await getButton(page, 'Club: Choose a club').click();
  await getButton(page, /^Al Quoz Courts/).click();
  await getVisibleField(page, 'Court cost (AED)').fill('300');
  await expect(getVisibleText(page, 'Its sign-up opens Wed 3 Mar, 12:00')).toBeVisible();
  await getButton(page, 'Start the series').click();

  await expect(getButton(page, /^Mon \d+ Mar, 01:00/)).toHaveCount(4);
  await page.goto('/');
  await expect(getVisibleText(page, /^Sign-up opens/)).toHaveText([
    'Sign-up opens Wed 3 Mar, 12:00',
  ]);
});

test('a skipped session can be restored', async ({ server, openApp }) => {
  const { page, sessions } = await openSeries(server, openApp);

  await getButton(page, 'Change Thu 11 Mar, 19:00').click();
  await expectAccessible(page);
  await getButton(page, 'Skip this session').click();
  await getButton(page, 'Skip it').click();
  await expect(sessions.nth(1)).toContainText('18 Mar, 19:00');
  await getButton(page, 'Bring back Thu 11 Mar, 19:00').click();

  await expect(sessions.nth(1)).toContainText('11 Mar, 19:00');
});

test('an admin edits one session and all that follow', async ({ server, openApp }) => {
  const { page, sessions } = await openSeries(server, openApp);

  await getButton(page, 'Change Thu 18 Mar, 19:00').click();
  await getButton(page, 'Edit this and all that follow').click();
  await getVisibleField(page, 'Start (GST)').fill('20:30');
  await getButton(page, 'Save').click();

  await expect(sessions).toContainText(['11 Mar, 19:00', '18 Mar, 20:30', '25 Mar, 20:30']);
});

test('ending a series keeps only the session whose sign-up is open', async ({
  server,
  openApp,
}) => {
  const { page, sessions } = await openSeries(server, openApp);

  await getButton(page, 'End the series').click();
  await getButton(page, 'End it').click();

  await expect(getVisibleText(page, 'This series has ended.')).toBeVisible();
  await expect(sessions).toHaveCount(1);
});

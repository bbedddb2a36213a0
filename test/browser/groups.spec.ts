import { createGroup, createSession, getInstantIn } from '../support/factories';
import { createNameOnlyPlayer } from '../support/nameOnlyFactories';
import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';

test('a group starts with the rules of its template', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/groups/new');

  await page.getByLabel('Group name').fill('Night Owls');
  await page.getByRole('radio', { name: 'Strict' }).click();
  await getButton(page, 'Create group').click();

  await getButton(page, 'Rules').click();
  await expect(getVisibleText(page, 'Free until 48 hours before the start.')).toBeVisible();
});

test('an admin renames the group', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(admin, `/groups/${group.id}`);

  await getButton(page, 'Group options').click();
  await expectAccessible(page);
  await getButton(page, 'Rename group').click();
  await page.getByLabel('Group name').fill('Night Owls');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Night Owls' })).toBeVisible();
});

test('edited rules update the example and reach an open session', async ({ server, openApp }) => {
  const fixture = await createGroup(server, { playerCount: 0 });
  const { id } = await createSession(server, fixture);
  const page = await openApp(fixture.admin, `/groups/${fixture.group.id}/rules`);
  await getButton(page, 'Edit rules').click();

  await page.getByRole('radio', { name: 'Relaxed' }).click();
  await page.getByLabel('No-show fee (AED)').fill('60');
  await expect(getVisibleText(page, 'AED 80.00 each')).toBeVisible();
  await getButton(page, 'Save rules').click();
  await getButton(page, 'Apply to open sessions').click();

  await expect(getVisibleText(page, 'AED 60.00, also if nobody takes')).toBeVisible();
  const { rules } = await fixture.admin.call('getSession', { params: { id } });
  expect(rules).toMatchObject({ noShowFeeFils: 6_000, lateTiers: [] });
});

test('a repeated late tier is reported until it is removed', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(admin, `/groups/${group.id}/rules/edit`);
  const newTier = page.getByRole('group', { name: 'Late fee 3' });
  await getButton(page, 'Add a late fee').click();
  await newTier.getByLabel('Minutes late').fill('10');
  await newTier.getByLabel('Fee (AED)').fill('7.50');

  await getButton(page, 'Save rules').click();

  await expect(getVisibleText(page, 'Two late fees start at the same minute')).toBeVisible();
  await getButton(page, 'Remove late fee 1').click();
  await getButton(page, 'Save rules').click();
  await expect(getVisibleText(page, '10 minutes or more: AED 7.50')).toBeVisible();
});

test('an admin promotes a member found by search', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 2 });
  const page = await openApp(admin, `/groups/${group.id}/members`);
  await getButton(page, /^Omar/).waitFor();

  await page.getByLabel('Search by name').fill('sar');
  await expect(getButton(page, /^Omar/)).toBeHidden();
  await getButton(page, /^Sara/).click();
  await expectAccessible(page);
  await getButton(page, 'Make admin').click();
  await getButton(page, 'Change role').click();

  await expect(getButton(page, /^Sara.*Admin$/)).toBeVisible();
});

test('a removed member loses the group on their open screen', async ({ server, openApp }) => {
  const { admin, group, players } = await createGroup(server, { playerCount: 1 });
  const playerPage = await openApp(players[0], `/groups/${group.id}`);
  await expect(getVisibleText(playerPage, '2 members')).toBeVisible();
  const page = await openApp(admin, `/groups/${group.id}/members`);

  await getButton(page, /^Omar/).click();
  await getButton(page, 'Remove from group').click();
  await getButton(page, 'Remove').click();

  await expect(getVisibleText(playerPage, 'you no longer have access')).toBeVisible();
});

test('an admin adds a player by name and corrects it', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(admin, `/groups/${group.id}/members`);
  const nameField = page.getByLabel('Name', { exact: true });

  await getButton(page, 'Add by name').click();
  await nameField.fill('Kalid');
  await getButton(page, 'Increase Level').click();
  await expectAccessible(page);
  await getButton(page, 'Add player').click();
  await getButton(page, /^Kalid Level/).click();
  await getButton(page, 'Edit name and level').click();
  await nameField.fill('Khalid');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Khalid Level 4 Name only')).toBeVisible();
});

test('an admin merges a name-only player into a member', async ({ server, openApp }) => {
  const fixture = await createGroup(server, { playerCount: 1 });
  await createNameOnlyPlayer(fixture, 'Abu Ali');
  const page = await openApp(fixture.admin, `/groups/${fixture.group.id}/members`);

  await getButton(page, /^Abu Ali/).click();
  await getButton(page, /^Merge into a member/).click();
  await getButton(page.getByRole('dialog'), /^Omar/).click();
  await getButton(page, 'Merge').click();

  await expect(getVisibleText(page, '2 members')).toBeVisible();
});

test('a player sees the fee at stake before leaving', async ({ server, openApp }) => {
  const fixture = await createGroup(server, { playerCount: 1 });
  const { group, players } = fixture;
  await createSession(server, fixture, { cutoff: getInstantIn(server, -1), joiners: players });
  const page = await openApp(players[0], `/groups/${group.id}`);

  await getButton(page, 'Group options').click();
  await getButton(page, 'Leave group').click();

  await expect(getVisibleText(page, 'Up to AED 50.00 at stake')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Leave').click();
  await expect(getVisibleText(page, 'No groups yet')).toBeVisible();
});

test('the owner is led to hand over before leaving', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 1 });
  const page = await openApp(admin, `/groups/${group.id}`);

  await getButton(page, 'Group options').click();
  await getButton(page, 'Leave group').click();
  await getButton(page, 'Choose a new owner').click();
  await getButton(page, /^Omar/).click();
  await getButton(page, 'Hand over').click();

  await expect(getVisibleText(page, 'Omar now owns the group')).toBeVisible();
});

test("an announcement appears on a member's open group screen", async ({ server, openApp }) => {
  const { admin, group, players } = await createGroup(server, { playerCount: 1 });
  const playerPage = await openApp(players[0], `/groups/${group.id}`);
  const page = await openApp(admin, `/groups/${group.id}/announcements`);

  await getButton(page, 'New announcement').click();
  await page.getByLabel('Message').fill('New balls from Tuesday');
  await expectAccessible(page);
  await getButton(page, 'Send').click();

  await expect(getVisibleText(playerPage, 'New balls from Tuesday')).toBeVisible();
});

test("a session announcement's draft survives closing its sheet", async ({ server, openApp }) => {
  const fixture = await createGroup(server, { playerCount: 0 });
  const { id } = await createSession(server, fixture);
  const page = await openApp(fixture.admin, `/sessions/${id}`);
  await getButton(page, 'Announcements').click();
  await getButton(page, 'New announcement').click();
  await page.getByLabel('Message').fill('Use gate 2');

  await getButton(page, 'Close').click();
  await getButton(page, 'New announcement').click();
  await getButton(page, 'Send').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getVisibleText(page, 'Use gate 2')).toBeVisible();
});

import { createGroup } from '../support/factories';
import { createAttendedSession, createNameOnlyPlayer } from '../support/nameOnlyFactories';
import {
  expect,
  expectAccessible,
  getButton,
  getVisibleText,
  test,
  writeClipboard,
} from './fixtures';
import { createInviteLink } from './sessionSteps';
import { createProfile, signInByEmail } from './signInSteps';

test('acceptance 7: a revoked link shows "Invite no longer valid"', async ({ server, openApp }) => {
  const { admin, group, invite } = await createGroup(server, { playerCount: 0 });
  const adminPage = await openApp(admin, `/groups/${group.id}/invites`);
  await getButton(adminPage, `Revoke ${invite.code}`).click();
  await getButton(adminPage, 'Revoke link').click();
  await expect(getVisibleText(adminPage, 'Link revoked')).toBeVisible();

  const page = await openApp(null, invite.url);

  await expect(getVisibleText(page, 'Invite no longer valid')).toBeVisible();
  await expectAccessible(page);
});

test('an invite opened signed out survives sign-in and profile creation', async ({
  server,
  openApp,
}) => {
  const { group, invite } = await createGroup(server, { playerCount: 1 });
  const page = await openApp(null, invite.url);
  await expect(getVisibleText(page, 'Lina invites you to join')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Join group').click();
  await signInByEmail(page, server.mailbox, 'invited@example.com');
  await createProfile(page, 'Noor');

  await expect(page).toHaveURL(`/groups/${group.id}`);
  await expect(getVisibleText(page, '3 members')).toBeVisible();
});

test('a member who opens an invite lands in the group', async ({ server, openApp }) => {
  const { group, invite, players } = await createGroup(server, { playerCount: 1 });

  const page = await openApp(players[0], invite.url);

  await expect(page).toHaveURL(`/groups/${group.id}`);
});

test('a pasted message leads into the group', async ({ server, openApp }) => {
  const { group, invite } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(await server.createUser(), '/groups');
  await getButton(page, 'Paste invite link').click();
  const message = `Join us: ${invite.url.toLowerCase()}.`;
  await writeClipboard(page, message);

  await getButton(page, 'Paste from clipboard').click();
  await getButton(page, 'Join group').click();

  await expect(page).toHaveURL(`/groups/${group.id}`);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Dawn Patrol/)).toBeVisible();
});

test('an unknown code is reported and can be corrected', async ({ openApp }) => {
  const page = await openApp(null, '/join');
  await page.getByLabel('Invite link or code').fill('k7m2qx9pta');

  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'Invite not found')).toBeVisible();
  await getButton(page, 'Enter another invite').click();
  await expect(page.getByLabel('Invite link or code')).toHaveValue('k7m2qx9pta');
});

test("a phone's browser hands the invite to the app", async ({ server, openApp }) => {
  const { invite } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(null, invite.url);
  const appRequest = page.waitForRequest(/^arba:/);

  await getButton(page, 'Open in the app').click();

  expect((await appRequest).url()).toBe(`arba://join/${invite.code}`);
});

test("a staff invite leads to the club's workspace", async ({ server, openApp }) => {
  const manager = await server.createUser({ role: 'club' });
  const club = await manager.call('createClub', {
    body: { name: 'Marina Padel', bookingMode: 'app' },
  });
  const invite = await manager.call('createClubInvite', { params: { id: club.id } });
  const page = await openApp(await server.createUser(), invite.url);

  await getButton(page, 'Join the staff').click();

  await expect(page).toHaveURL('/club');
  await expect(getVisibleText(page, 'Marina Padel')).toBeVisible();
});

test('a new link can expire', async ({ server, openApp }) => {
  const { admin, group } = await createGroup(server, { playerCount: 0 });
  const page = await openApp(admin, `/groups/${group.id}/invites`);

  await getButton(page, 'New link').click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await expectAccessible(page);
  await getButton(page, 'Create link').click();

  await expect(getVisibleText(page, 'Expires Mon 8 Mar')).toBeVisible();
});

test('a personal link brings a name-only player their history and balance', async ({
  server,
  openApp,
}) => {
  const fixture = await createGroup(server, { playerCount: 2 });
  const khalid = await createNameOnlyPlayer(fixture);
  await createAttendedSession(server, fixture, [khalid, ...fixture.players]);
  const adminPage = await openApp(fixture.admin, `/groups/${fixture.group.id}/members`);
  await getButton(adminPage, /^Khalid/).click();
  await getButton(adminPage, /^Send personal link/).click();
  const personalLink = await createInviteLink(adminPage);
  await expectAccessible(adminPage);

  const page = await openApp(null, personalLink);
  await getButton(page, "I'm Khalid").click();
  await signInByEmail(page, server.mailbox, 'khalid@example.com');
  await createProfile(page, 'Khalid');

  await expect(page).toHaveURL(`/groups/${fixture.group.id}`);
  await page.goto('/profile/history');
  await expect(getVisibleText(page, 'Played · Dawn Patrol')).toBeVisible();
  await page.goto('/profile/balance');
  await expect(getVisibleText(page, 'AED 100.00').first()).toBeVisible();
});

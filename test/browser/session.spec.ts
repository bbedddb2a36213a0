import { createJoinedSession, createLockedSession } from '../support/sessionFactories';
import { expect, expectAccessible, expectToast, getButton, getVisibleText, test } from './fixtures';
import { getVisibleField, openAdminTool } from './sessionSteps';

test('a player widens an offer and then withdraws it', async ({ server, openApp }) => {
  const { players, path } = await createLockedSession(server, { joinerCount: 5 });
  const page = await openApp(players[0], path);

  await getButton(page, 'Offer place').click();
  await getButton(page, 'Offer to standby').click();
  await getButton(page, 'Offer to everyone').click();
  await expect(getVisibleText(page, 'Your place is offered to everyone')).toBeVisible();
  await getButton(page, 'Withdraw offer').click();

  await expect(getVisibleText(page, "You're in")).toBeVisible();
});

test('a member brings a guest and drops them again', async ({ server, openApp }) => {
  const { players, path } = await createJoinedSession(server, { joinerCount: 1 });
  const page = await openApp(players[0], path);

  await getButton(page, 'Bring a guest').click();
  await getVisibleField(page, "Guest's name").fill('Hamad');
  await expectAccessible(page);
  await getButton(page, 'Add guest').click();
  await expect(getVisibleText(page, '2/4 places')).toBeVisible();
  await getButton(page.getByRole('group', { name: 'Hamad' }), 'Drop out').click();

  await expect(getVisibleText(page, '1/4 places')).toBeVisible();
});

test('rules that forbid guests are shown, and offer no guest button', async ({
  server,
  openApp,
}) => {
  const { players, path } = await createJoinedSession(server, {
    joinerCount: 1,
    rules: { allowGuests: false, noShowFeeFils: 7_700 },
  });
  const page = await openApp(players[0], path);

  await getButton(page, 'Rules and fees').click();

  await expect(page.getByRole('dialog')).toContainText('AED 77.00');
  await expect(page.getByText('Bring a guest')).toHaveCount(0);
  await expectAccessible(page);
});

test('an admin of a short session releases a court in one tap', async ({ server, openApp }) => {
  const { admin, path } = await createLockedSession(server, { joinerCount: 4, courts: 2 });
  const page = await openApp(admin, path);

  await getButton(page, 'Release a court').click();

  await expect(getVisibleText(page, '4/4 places')).toBeVisible();
  await expect(getVisibleText(page, 'About AED 37.50 each')).toBeVisible();
});

test('releasing a court asks before players lose their place', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 6, courts: 2 });
  const page = await openApp(admin, path);

  await openAdminTool(page, 'Release a court');
  await expect(getVisibleText(page, 'The last 2 players')).toBeVisible();
  await getButton(page, 'Change courts').click();

  await expectToast(page, 'Now 1 court for AED 150.00');
  await expectAccessible(page);
});

test('an admin cancels a session after confirming', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 1 });
  const page = await openApp(admin, path);

  await openAdminTool(page, 'Cancel session');
  await getButton(page, 'Yes, cancel it').click();

  await expect(getVisibleText(page, 'This session was cancelled')).toBeVisible();
  await expect(getButton(page, 'Join')).toHaveCount(0);
});

test('a player who opens an admin screen is refused', async ({ server, openApp }) => {
  const { players, path } = await createJoinedSession(server, { joinerCount: 1 });

  const page = await openApp(players[0], `${path}/players`);

  await expect(getVisibleText(page, 'Admins only')).toBeVisible();
});

import { createJoinedSession } from '../support/sessionFactories';
import { expect, test } from './fixtures';

for (const key of ['Space', 'Enter']) {
  test(`${key} selects a radio`, async ({ server, openApp }) => {
    const page = await openApp(await server.createUser(), '/groups/new');
    const radio = page.getByRole('radio', { name: /^Strict/ });

    await radio.press(key);

    await expect(radio).toBeChecked();
  });
}

test('Space toggles a switch', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser({ role: 'club' }), '/club/setup');
  const alwaysOpenSwitch = page.getByRole('switch', { name: 'Open 24 hours' });

  await alwaysOpenSwitch.press('Space');

  await expect(alwaysOpenSwitch).not.toBeChecked();
});

test('Space ticks a checkbox', async ({ server, openApp }) => {
  const { admin, path } = await createJoinedSession(server, { joinerCount: 1, startsInMin: -10 });
  const page = await openApp(admin, `${path}/roll-call`);
  const checkbox = page.getByRole('checkbox', { name: 'Omar came' });

  await checkbox.press('Space');

  await expect(checkbox).toBeChecked();
});

test('Space selects a tab', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser());

  await page.getByRole('tab', { name: 'Inbox' }).press('Space');

  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

import { expect, expectAccessible, test } from './fixtures';
import { signInByEmail } from './signInSteps';

const DUNE_PAGE_COLOR = 'rgb(248, 240, 225)';

test('a look applies at once and follows the account to another device', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ avatarId: 'falcon' });
  const page = await openApp(user, '/settings/appearance');

  await page.getByRole('radio', { name: 'Dune' }).click();
  await expect(page.getByRole('main')).toHaveCSS('background-color', DUNE_PAGE_COLOR);
  await expectAccessible(page);
  await expect.poll(async () => (await user.call('getMe')).look).toBe(3);

  const otherDevice = await openApp(null, '/settings/appearance');
  await signInByEmail(otherDevice, server.mailbox, user.email);
  await expect(otherDevice.getByRole('radio', { name: 'Dune' })).toBeChecked();
});

test('the stored look is painted before the app has loaded', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/settings/appearance', { look: 3 });
  await page.getByRole('radio', { name: 'Dune' }).waitFor();

  await page.route('**/_expo/**', (route) => route.abort());
  await page.reload();

  await expect(page.locator('html')).toHaveCSS('background-color', DUNE_PAGE_COLOR);
});

test('Arabic mirrors the layout and becomes the language of e-mail', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ avatarId: 'falcon' });
  const page = await openApp(user, '/settings/appearance');

  await page.getByRole('radio', { name: 'العربية' }).click();

  const backButton = page.getByRole('button', { name: 'رجوع' });
  await expect
    .poll(async () => (await backButton.boundingBox())?.x)
    .toBeGreaterThan(page.viewportSize().width / 2);
  await expect.poll(async () => (await user.call('getMe')).locale).toBe('ar');
});

import { expect, expectAccessible, getButton, getVisibleText, test } from './fixtures';
import { createProfile, signInByEmail } from './signInSteps';

test('an opened link survives sign-in and profile creation', async ({ server, openApp }) => {
  const page = await openApp(null, '/groups');

  await signInByEmail(page, server.mailbox, 'noor@example.com');
  await createProfile(page, 'Noor');

  await expect(page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
  await expect(page).toHaveURL('/groups');
});

test('a wrong field gets its message and keeps the typing', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByLabel('E-mail').fill('lina@');
  await getButton(page, 'Send code').click();

  await expect(getVisibleText(page, 'Enter an e-mail address')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue('lina@');
  await expectAccessible(page);
});
